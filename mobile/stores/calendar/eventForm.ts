import { EVENT_DEFAULTS, findCategoryOrDefault, type EventFields } from '@daycomb/core/calendar';
import type { Profile } from '@daycomb/core/chat';
import { getChangedFields } from '@daycomb/core/records';
import { moveRule } from '@daycomb/core/recurrence';
import {
  addMinutes,
  countMinutesBetween,
  toInstant,
  toLocalDateTime,
  type LocalDateTime,
} from '@daycomb/core/time';
import { useLocale } from '../clock';
import { getRecords, getUser } from '../records';
import { getNow } from '../runtime';
import type { NewEventParams } from './navigation';

const DEFAULT_DURATION_MINUTES = 60;

export interface EventFormValues extends Omit<EventFields, 'categoryId'> {
  /** Wall times in `timeZone`. An all-day event keeps them, for when the switch is turned off. */
  start: LocalDateTime;
  end: LocalDateTime;
  /** Undefined until the categories have been pulled. */
  categoryId: string | undefined;
  /** False while `rrule` has changed only by following the start date. */
  isRuleEdited: boolean;
  invitees: Profile[];
}

function addWallMinutes(time: LocalDateTime, minuteCount: number): LocalDateTime {
  return addMinutes(`${time}Z`, minuteCount).slice(0, 19);
}

export function convertToFormValues(
  fields: EventFields,
  invitees: Profile[] = [],
): EventFormValues {
  const { start, end, allDay, timeZone } = fields;
  const times = allDay
    ? { start: `${start}T09:00:00`, end: `${end}T10:00:00` }
    : { start: toLocalDateTime(start, timeZone), end: toLocalDateTime(end, timeZone) };
  return { ...fields, ...times, invitees, isRuleEdited: false };
}

export function convertToEventFields({ isRuleEdited, invitees, ...values }: EventFormValues) {
  function convertTime(time: LocalDateTime): string {
    return values.allDay ? time.slice(0, 10) : toInstant(time, values.timeZone);
  }
  const rrule = isRuleEdited ? values.rrule : undefined;
  return { ...values, start: convertTime(values.start), end: convertTime(values.end), rrule };
}

/** A new event starts at the next full hour unless `params` says otherwise. */
export function createNewEventValues({ date, time, fields }: NewEventParams = {}): EventFormValues {
  const { zone } = useLocale.getState();
  const { defaultReminder } = getUser();
  const nextHour = toLocalDateTime(addMinutes(getNow(), 60), zone);
  const localStart = `${date ?? nextHour.slice(0, 10)}T${time ?? `${nextHour.slice(11, 13)}:00`}:00`;
  const start = fields?.start ?? toInstant(localStart, zone);
  const values = convertToFormValues({
    ...EVENT_DEFAULTS,
    title: '',
    categoryId: '',
    start,
    end: fields?.allDay ? start : addMinutes(start, DEFAULT_DURATION_MINUTES),
    timeZone: zone,
    reminders: defaultReminder === null ? [] : [defaultReminder],
    ...fields,
  });
  return {
    ...values,
    categoryId: findCategoryOrDefault(getRecords(), fields?.categoryId)?.id,
    isRuleEdited: true,
  };
}

/** Moving the start keeps the duration, and adapts the rule to the new date. */
export function moveFormStart(values: EventFormValues, start: LocalDateTime) {
  const minuteCount = countMinutesBetween(`${values.start}Z`, `${values.end}Z`);
  return {
    start,
    end: addWallMinutes(start, minuteCount < 0 ? DEFAULT_DURATION_MINUTES : minuteCount),
    rrule: values.rrule && moveRule(values.rrule, values.start.slice(0, 10), start.slice(0, 10)),
  };
}

/** The timing is sent whole, so that it cannot merge with another device's into an invalid range. */
export function getEditedFields(
  initialValues: EventFormValues,
  values: EventFormValues,
): Partial<EventFields> {
  const initialFields = convertToEventFields({
    ...initialValues,
    isRuleEdited: values.isRuleEdited,
  });
  const { start, end, allDay, timeZone, ...details } = convertToEventFields(values);
  const timing = { start, end, allDay, timeZone };
  const isTimingChanged = Object.keys(getChangedFields(initialFields, timing)).length > 0;
  return { ...getChangedFields(initialFields, details), ...(isTimingChanged && timing) };
}

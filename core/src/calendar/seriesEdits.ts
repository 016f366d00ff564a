import { createInputError } from '../errors';
import {
  alignDateToRule,
  findNextRuleStart,
  formatRule,
  getRemainingRule,
  localizeRule,
  moveRule,
  parseRule,
  setRuleUntil,
} from '../recurrence';
import { addDays, countDaysBetween, type LocalDate, type LocalDateTime } from '../time';
import type { EventExceptions, EventFields, EventTiming, OccurrenceFields } from './event';
import { getTimingErrors } from './eventSchemas';
import {
  getLocalStart,
  isScheduledStart,
  moveTiming,
  type EventDraft,
  type Occurrence,
} from './occurrences';

const TIMING_KEYS = ['start', 'end', 'allDay', 'timeZone'];
const MAX_ALIGNMENT_ATTEMPT_COUNT = 366;

function getStartDate(timing: EventTiming): LocalDate {
  return getLocalStart(timing).slice(0, 10);
}

function filterKeys<Value extends object>(value: Value, isKept: (key: string) => boolean): Value {
  return Object.fromEntries(Object.entries(value).filter(([key]) => isKept(key))) as Value;
}

/** Returns the validated timing after `fields`, or null if `fields` has no timing field. */
function mergeTiming(timing: EventTiming, fields: Partial<EventTiming>): EventTiming | null {
  if (!TIMING_KEYS.some((key) => key in fields)) return null;
  const { start, end, allDay, timeZone } = { ...timing, ...fields };
  const errors = getTimingErrors({ start, end, allDay, timeZone });
  if (errors) throw createInputError(errors);
  return { start, end, allDay, timeZone };
}

export function editOneOccurrence(
  event: EventDraft,
  occurrence: Occurrence,
  fields: Partial<OccurrenceFields>,
): EventDraft {
  const { originalStart } = occurrence;
  const overrides = {
    ...event.exceptions[originalStart],
    ...fields,
    ...mergeTiming(occurrence, fields),
  };
  return { ...event, exceptions: { ...event.exceptions, [originalStart]: overrides } };
}

/** Keeps each exception on its date if that still occurs, or else moves it by `dayShift`. */
function rescheduleExceptions(event: EventDraft, dayShift: number): EventExceptions {
  const timeSuffix = getLocalStart(event).slice(10);
  const exceptions: EventExceptions = {};
  for (const [previousStart, exception] of Object.entries(event.exceptions)) {
    const date = previousStart.slice(0, 10);
    const candidates = [previousStart, date + timeSuffix, addDays(date, dayShift) + timeSuffix];
    const originalStart = candidates.find((start) => isScheduledStart(event, start));
    if (originalStart) exceptions[originalStart] = exception;
  }
  return exceptions;
}

/** Applies `fields` to a single event or a whole series. Times are the first occurrence's. */
export function editEvent(
  event: EventDraft,
  fields: Partial<EventFields>,
  dayShift?: number,
): EventDraft {
  const edited = { ...event, ...fields, ...mergeTiming(event, fields) };
  if (event.rrule && !edited.rrule) return { ...edited, extraStarts: [], exceptions: {} };

  const [previousDate, date] = [getStartDate(event), getStartDate(edited)];
  if (fields.rrule) edited.rrule = localizeRule(fields.rrule, edited.timeZone);
  else if (event.rrule) edited.rrule = moveRule(event.rrule, previousDate, date);

  edited.exceptions = {};
  for (const [originalStart, overrides] of Object.entries(event.exceptions)) {
    edited.exceptions[originalStart] =
      overrides && filterKeys(overrides, (key) => TIMING_KEYS.includes(key) || !(key in fields));
  }

  const [previousStart, start] = [getLocalStart(event), getLocalStart(edited)];
  if (start === previousStart && edited.rrule === event.rrule) return edited;
  if (start.slice(10) !== previousStart.slice(10)) {
    edited.extraStarts = event.extraStarts.map((time) => time.slice(0, 10) + start.slice(10));
  }
  const exceptions = rescheduleExceptions(edited, dayShift ?? countDaysBetween(previousDate, date));
  return { ...edited, exceptions };
}

/** The date near `startDate` from which `rrule` reaches `targetDate`, the edited occurrence's. */
function findAlignedStartDate(
  startDate: LocalDate,
  dayShift: number,
  rrule: string,
  targetDate: LocalDate,
): LocalDate {
  const endlessRule = formatRule({ ...parseRule(rrule), COUNT: undefined, UNTIL: undefined });
  const alignedTarget = alignDateToRule(endlessRule, targetDate);
  const shiftedDate = addDays(startDate, dayShift);
  if (shiftedDate === targetDate) return alignedTarget;

  let date = alignDateToRule(endlessRule, dayShift < 0 ? shiftedDate : startDate);
  // A rule with an interval reaches the target from only some of its matching dates.
  for (
    let attemptCount = 0;
    attemptCount < MAX_ALIGNMENT_ATTEMPT_COUNT && date < alignedTarget;
    attemptCount++
  ) {
    const recurrence = { rrule: endlessRule, start: `${date}T00:00:00` };
    if (findNextRuleStart(recurrence, `${alignedTarget}T00:00:00`)?.startsWith(alignedTarget))
      return date;
    date = alignDateToRule(endlessRule, addDays(date, 1));
  }
  return alignedTarget;
}

/** Applies an edit of `occurrence` to its whole series. Times in `fields` are that occurrence's. */
export function editAllOccurrences(
  event: EventDraft,
  occurrence: Occurrence,
  fields: Partial<EventFields>,
): EventDraft {
  if (event.rrule && fields.rrule === null) {
    // The occurrence on screen is the one that remains when the repeat is turned off.
    const { start, end, originalStart } = occurrence;
    return editEvent(event, { start, end, ...event.exceptions[originalStart], ...fields });
  }
  // A new rule can move the first occurrence, so it is treated as a change of timing.
  const timing = mergeTiming(
    occurrence,
    fields.rrule ? { start: occurrence.start, ...fields } : fields,
  );
  if (!timing) return editEvent(event, fields);

  const originalDate = occurrence.originalStart.slice(0, 10);
  const isDateChanged = getStartDate(timing) !== getStartDate(occurrence);
  const targetDate = isDateChanged ? getStartDate(timing) : originalDate;
  const dayShift = countDaysBetween(originalDate, targetDate);
  const rrule = fields.rrule ?? (event.rrule && moveRule(event.rrule, originalDate, targetDate));
  const startDate =
    rrule && (rrule !== event.rrule || dayShift !== 0)
      ? findAlignedStartDate(getStartDate(event), dayShift, rrule, targetDate)
      : addDays(getStartDate(event), dayShift);
  const seriesTiming = moveTiming(timing, startDate + getLocalStart(timing).slice(10));

  const exceptions = { ...event.exceptions };
  const overrides = exceptions[occurrence.originalStart];
  if (overrides) {
    const isOnSchedule = getStartDate(timing) === targetDate;
    exceptions[occurrence.originalStart] = isOnSchedule
      ? filterKeys(overrides, (key) => !TIMING_KEYS.includes(key))
      : { ...overrides, ...timing };
  }
  const extraStarts = event.extraStarts.map(
    (time) => addDays(time.slice(0, 10), dayShift) + time.slice(10),
  );
  return editEvent(
    { ...event, exceptions, extraStarts },
    { ...fields, ...seriesTiming, rrule },
    dayShift,
  );
}

function filterSeriesStarts(event: EventDraft, isKept: (start: LocalDateTime) => boolean) {
  const exceptions = filterKeys(event.exceptions, isKept);
  return { ...event, extraStarts: event.extraStarts.filter(isKept), exceptions };
}

/** The part of the series before the occurrence `splitStart`, or null if there is none. */
export function getSeriesBefore(event: EventDraft, splitStart: LocalDateTime): EventDraft | null {
  const start = getLocalStart(event);
  const head = filterSeriesStarts(event, (time) => time < splitStart);
  if (start >= splitStart) {
    const [firstStart] = [...head.extraStarts, ...Object.keys(head.exceptions)].sort();
    return firstStart ? { ...head, ...moveTiming(event, firstStart), rrule: null } : null;
  }
  if (event.rrule && findNextRuleStart({ rrule: event.rrule, start }, splitStart)) {
    const splitDate = splitStart.slice(0, 10);
    const isAfterRuleTime =
      splitStart.slice(10) > start.slice(10) && event.extraStarts.includes(splitStart);
    head.rrule = setRuleUntil(event.rrule, isAfterRuleTime ? splitDate : addDays(splitDate, -1));
  }
  return head;
}

/** The part of the series from the occurrence `splitStart` on. */
export function getSeriesFrom(event: EventDraft, splitStart: LocalDateTime): EventDraft {
  const tail = filterSeriesStarts(event, (time) => time >= splitStart);
  const recurrence = { rrule: event.rrule ?? '', start: getLocalStart(event) };
  if (recurrence.start >= splitStart) return tail;

  let start = event.rrule && findNextRuleStart(recurrence, splitStart);
  if (start && getLocalStart(moveTiming(event, start)) !== start) {
    // A clock change skips this wall time, so as the first start it would shift the whole series.
    tail.extraStarts = [start, ...tail.extraStarts];
    start = findNextRuleStart(recurrence, `${start.slice(0, 10)}T23:59:59`);
  }
  if (start) {
    return { ...tail, ...moveTiming(event, start), rrule: getRemainingRule(recurrence, start) };
  }
  const extraStarts = tail.extraStarts.filter((time) => time !== splitStart);
  return { ...tail, ...moveTiming(event, splitStart), extraStarts, rrule: null };
}

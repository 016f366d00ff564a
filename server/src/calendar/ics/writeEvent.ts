import {
  getLocalStart,
  isScheduledStart,
  listOverriddenOccurrences,
  type CalendarEvent,
  type EventTiming,
  type OccurrenceFields,
} from '@daycomb/core/calendar';
import { formatRule, getRuleUntil, parseRule, toCompactTime } from '@daycomb/core/recurrence';
import {
  addDays,
  toInstant,
  toLocalDateTime,
  type Instant,
  type LocalDateTime,
} from '@daycomb/core/time';
import ICAL from 'ical.js';
import { createRuleProperty, type Component, type Property } from './components';
import { ALL_DAY_REMINDER_MINUTE, TRAVEL_ALERT_PROPERTY } from './readFields';

function createTextProperty(name: string, text: string): Property {
  // ical.js escapes line feeds only, and a bare carriage return would end the content line.
  return [name, {}, 'text', text.replace(/\r\n?|[\u2028\u2029]/g, '\n')];
}

function createUtcProperty(name: string, time: Instant): Property {
  return [name, {}, 'date-time', `${time.slice(0, 19)}Z`];
}

function createLocalProperty(name: string, time: LocalDateTime, timing: EventTiming): Property {
  if (timing.allDay) return [name, {}, 'date', time.slice(0, 10)];
  if (timing.timeZone === 'UTC') return createUtcProperty(name, time);
  return [name, { tzid: timing.timeZone }, 'date-time', time];
}

function createTimeProperty(name: string, time: string, timing: EventTiming): Property {
  if (timing.allDay) return createLocalProperty(name, time, timing);
  const localTime = toLocalDateTime(time, timing.timeZone);
  // Wall time cannot name the second pass of a repeated hour.
  const isUnambiguous = toInstant(localTime, timing.timeZone).slice(0, 19) === time.slice(0, 19);
  return isUnambiguous
    ? createLocalProperty(name, localTime, timing)
    : createUtcProperty(name, time);
}

/** RFC 5545 requires UNTIL to be a date for an all-day series, and UTC for a timed one. */
function formatExportedRule(rrule: string, { allDay, timeZone }: EventTiming): string {
  const until = getRuleUntil(rrule);
  if (!until) return rrule;
  const time = allDay ? until.slice(0, 10) : toInstant(until, until < '9999' ? timeZone : 'UTC');
  return formatRule({ ...parseRule(rrule), UNTIL: toCompactTime(time) });
}

function createAlarm({ title, allDay }: OccurrenceFields, minutesBefore: number): Component {
  const minutesAfterStart = (allDay ? ALL_DAY_REMINDER_MINUTE : 0) - minutesBefore;
  const trigger = ICAL.Duration.fromSeconds(minutesAfterStart * 60).toString();
  const properties: Property[] = [
    createTextProperty('action', 'DISPLAY'),
    createTextProperty('description', title),
    ['trigger', {}, 'duration', trigger],
  ];
  return ['valarm', properties, []];
}

function listRecurrenceProperties(event: CalendarEvent): Property[] {
  const properties = event.extraStarts
    .filter((start) => start !== getLocalStart(event))
    .map((start) => createLocalProperty('rdate', start, event));
  if (event.rrule) properties.push(createRuleProperty(formatExportedRule(event.rrule, event)));
  for (const [start, overrides] of Object.entries(event.exceptions)) {
    if (!overrides) properties.push(createLocalProperty('exdate', start, event));
    else if (!isScheduledStart(event, start))
      properties.push(createLocalProperty('rdate', start, event));
  }
  return properties;
}

/** The VEVENT of `event`, followed by one for each overridden occurrence. */
export function createEventComponents(
  event: CalendarEvent,
  categoryNamesById: Map<string, string>,
): Component[] {
  function createComponent(fields: OccurrenceFields, recurrenceProperties: Property[]): Component {
    const properties = [
      createTextProperty('uid', event.uid),
      createUtcProperty('dtstamp', event.updatedAt),
      createTextProperty('summary', fields.title),
      createTimeProperty('dtstart', fields.start, fields),
      ...recurrenceProperties,
    ];
    const end = fields.allDay ? addDays(fields.end, 1) : fields.end;
    const categoryName = categoryNamesById.get(fields.categoryId);
    if (end > fields.start) properties.push(createTimeProperty('dtend', end, fields));
    if (categoryName) properties.push(createTextProperty('categories', categoryName));
    if (fields.notes) properties.push(createTextProperty('description', fields.notes));
    if (fields.locationName) properties.push(createTextProperty('location', fields.locationName));
    if (fields.lat !== null) properties.push(['geo', {}, 'float', [fields.lat, fields.lng]]);
    if (fields.travelAlert)
      properties.push([TRAVEL_ALERT_PROPERTY, {}, 'unknown', fields.travelMode]);
    return ['vevent', properties, fields.reminders.map((minutes) => createAlarm(fields, minutes))];
  }

  const overrides = listOverriddenOccurrences(event).map((occurrence) =>
    createComponent(occurrence, [
      createLocalProperty('recurrence-id', occurrence.originalStart, event),
    ]),
  );
  return [createComponent(event, listRecurrenceProperties(event)), ...overrides];
}

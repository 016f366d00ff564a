import { sortBy } from '../collections';
import { findRuleEnd, listRuleStarts } from '../recurrence';
import { addDays, toInstant, toLocalDateTime, type LocalDate, type LocalDateTime } from '../time';
import { isSeries, type CalendarEvent, type EventTiming, type OccurrenceFields } from './event';

/** Most series occur within a week, which spares expanding a year of them. */
const SEARCH_DAY_COUNTS = [7, 366];

/** An event before its date bounds are computed. */
export type EventDraft = Omit<CalendarEvent, 'firstDate' | 'lastDate'>;

export interface Occurrence extends OccurrenceFields {
  /** Identifies the occurrence in its series, even after it is moved. */
  originalStart: LocalDateTime;
}

export function getLocalStart({ start, allDay, timeZone }: EventTiming): LocalDateTime {
  return allDay ? `${start}T00:00:00` : toLocalDateTime(start, timeZone);
}

function getDurationMs({ start, end }: EventTiming): number {
  return Date.parse(end) - Date.parse(start);
}

/** Moves `timing` to `localStart`, keeping its duration. */
export function moveTiming(timing: EventTiming, localStart: LocalDateTime): EventTiming {
  const { allDay, timeZone } = timing;
  // Converting again would move a start in the second pass of a repeated hour to the first.
  if (localStart === getLocalStart(timing)) {
    return { start: timing.start, end: timing.end, allDay, timeZone };
  }
  const start = allDay ? localStart.slice(0, 10) : toInstant(localStart, timeZone);
  const end = new Date(Date.parse(start) + getDurationMs(timing)).toISOString();
  return { start, end: allDay ? end.slice(0, 10) : end, allDay, timeZone };
}

function buildOccurrence(event: EventDraft, originalStart: LocalDateTime): Occurrence {
  const overrides = event.exceptions[originalStart];
  return { ...event, ...moveTiming(event, originalStart), ...overrides, originalStart };
}

/** The starts that the rule and the extra dates give from `from` to `to`, ignoring exceptions. */
function listScheduledStarts(event: EventDraft, from: LocalDateTime, to: LocalDateTime) {
  const start = getLocalStart(event);
  const ruleStarts = event.rrule
    ? listRuleStarts({ rrule: event.rrule, start }, from, to)
    : [start];
  const starts = [...ruleStarts, ...event.extraStarts];
  return [...new Set(starts.filter((time) => from <= time && time <= to))];
}

export function isScheduledStart(event: EventDraft, localStart: LocalDateTime): boolean {
  return listScheduledStarts(event, localStart, localStart).length > 0;
}

export function listOverriddenOccurrences(event: EventDraft): Occurrence[] {
  return Object.keys(event.exceptions)
    .filter((originalStart) => event.exceptions[originalStart])
    .map((originalStart) => buildOccurrence(event, originalStart));
}

/** Returns undefined if the series has no occurrence at `originalStart`, or it was deleted. */
export function findOccurrence(
  event: EventDraft,
  originalStart: LocalDateTime,
): Occurrence | undefined {
  // A link from outside the app can carry any text.
  if (Number.isNaN(Date.parse(`${originalStart}Z`))) return undefined;
  const exception = event.exceptions[originalStart];
  const exists = exception === undefined ? isScheduledStart(event, originalStart) : exception;
  return exists ? buildOccurrence(event, originalStart) : undefined;
}

/** The occurrences that touch the given dates in the event's own zone, in no particular order. */
export function listOccurrences(
  event: EventDraft,
  firstDate: LocalDate,
  lastDate: LocalDate,
): Occurrence[] {
  function getEarliestStart(timing: EventTiming): LocalDateTime {
    return new Date(Date.parse(firstDate) - getDurationMs(timing)).toISOString().slice(0, 19);
  }
  const latestStart = `${lastDate}T23:59:59`;

  function isWithinDates(occurrence: Occurrence, localStart: LocalDateTime): boolean {
    return (
      localStart <= latestStart &&
      (firstDate <= localStart || getEarliestStart(occurrence) <= localStart)
    );
  }

  if (!isSeries(event)) {
    const occurrence = { ...event, originalStart: getLocalStart(event) };
    return isWithinDates(occurrence, occurrence.originalStart) ? [occurrence] : [];
  }
  const scheduled = listScheduledStarts(event, getEarliestStart(event), latestStart)
    .filter((start) => event.exceptions[start] === undefined)
    .map((start) => buildOccurrence(event, start));
  const overridden = listOverriddenOccurrences(event).filter((occurrence) =>
    isWithinDates(occurrence, getLocalStart(occurrence)),
  );
  return [...scheduled, ...overridden];
}

/** The first occurrence within a year from `date`, or else the event's first. */
export function findNearestOccurrence(event: EventDraft, date: LocalDate): Occurrence | undefined {
  for (const firstDate of [date, getLocalStart(event).slice(0, 10)]) {
    for (const dayCount of SEARCH_DAY_COUNTS) {
      const occurrences = listOccurrences(event, firstDate, addDays(firstDate, dayCount));
      if (occurrences.length > 0) return sortBy(occurrences, ({ start }) => start)[0];
    }
  }
  return undefined;
}

/** Completes `event` with `firstDate` and `lastDate`. Every write of an event goes through it. */
export function addDateBounds(event: EventDraft): CalendarEvent {
  let [firstDate, lastDate] = [event.start.slice(0, 10), event.end.slice(0, 10)];
  if (!isSeries(event)) return { ...event, firstDate, lastDate };

  const ruleEnd = event.rrule && findRuleEnd({ rrule: event.rrule, start: getLocalStart(event) });
  const starts = ruleEnd ? [ruleEnd, ...event.extraStarts] : event.extraStarts;
  const timings = starts.map((start) => moveTiming(event, start));
  for (const { start, end } of [...timings, ...listOverriddenOccurrences(event)]) {
    if (start < firstDate) firstDate = start.slice(0, 10);
    if (end > lastDate) lastDate = end.slice(0, 10);
  }
  return { ...event, firstDate, lastDate: event.rrule && !ruleEnd ? null : lastDate };
}

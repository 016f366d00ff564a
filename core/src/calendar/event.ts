import { defineKind, type RecordIndex } from '../records';
import { countDaysBetween, type Instant, type LocalDate, type LocalDateTime } from '../time';

export const TRAVEL_MODES = ['driving', 'walking', 'cycling'] as const;
export type TravelMode = (typeof TRAVEL_MODES)[number];

export interface EventTiming {
  /** An instant, or the first date if `allDay`. */
  start: Instant | LocalDate;
  /** An instant, or the last date (inclusive) if `allDay`. */
  end: Instant | LocalDate;
  allDay: boolean;
  /** The zone whose wall time a repeat keeps. It has no effect on an all-day event. */
  timeZone: string;
}

export interface TravelFields {
  locationName: string | null;
  lat: number | null;
  lng: number | null;
  travelAlert: boolean;
  travelMode: TravelMode;
}

/** The fields in which one occurrence can differ from its series. */
export interface OccurrenceFields extends EventTiming, TravelFields {
  title: string;
  categoryId: string;
  /** Minutes before the start. */
  reminders: number[];
  notes: string | null;
}

export const PERSONAL_FIELD_NAMES = [
  'categoryId',
  'reminders',
  'travelAlert',
  'travelMode',
] as const;

/** The fields that each user sets for themselves. An event holds those of its owner. */
export type PersonalFields = Pick<OccurrenceFields, (typeof PERSONAL_FIELD_NAMES)[number]>;

export interface EventFields extends OccurrenceFields {
  /** The shared calendar that the event is in, if any. */
  calendarId: string | null;
  /** An RRULE value whose UNTIL, if any, is wall time. */
  rrule: string | null;
}

/** Overridden fields by the occurrence's original local start. Null deletes the occurrence. */
export type EventExceptions = Record<LocalDateTime, Partial<OccurrenceFields> | null>;

/** A single event or a series. The timing of a series is that of its first occurrence. */
export interface CalendarEvent extends EventFields {
  id: string;
  ownerId: string;
  /** The iCalendar UID. It equals `id` unless the event was imported or changed owner. */
  uid: string;
  /** Local starts in addition to the rule's (RDATE). */
  extraStarts: LocalDateTime[];
  exceptions: EventExceptions;
  /** The in-app path of the message that the event was made from. */
  sourceLink: string | null;
  /**
   * Bounds of all occurrences, exact to a day in any zone; `lastDate` is null for an endless series.
   * They are computed on each write, so that listing a range expands only the rules that reach it.
   */
  firstDate: LocalDate;
  lastDate: LocalDate | null;
  updatedAt: Instant;
}

const MAX_BUCKETED_DAY_COUNT = 27;
const MAX_INDEXED_DAY_COUNT = 366;

/** The key in `eventsByMonth` of events that are too long to list under each of their months. */
export const LONG_RUNNING_KEY = 'long-running';

export const eventKind = defineKind<CalendarEvent>('event', ({ firstDate, lastDate }) =>
  lastDate && countDaysBetween(firstDate, lastDate) <= MAX_BUCKETED_DAY_COUNT
    ? firstDate.slice(0, 7)
    : null,
);

function getMonthIndex(date: LocalDate): number {
  return Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7));
}

/** The keys in `eventsByMonth` of the months from `firstDate` to `lastDate`. */
export function listMonthKeys(firstDate: LocalDate, lastDate: LocalDate): number[] {
  const keys = [];
  const lastKey = getMonthIndex(lastDate);
  for (let key = getMonthIndex(firstDate); key <= lastKey; key++) keys.push(key);
  return keys;
}

export const eventsByMonth: RecordIndex<CalendarEvent, number | typeof LONG_RUNNING_KEY> = {
  kind: eventKind,
  name: 'month',
  getKeys: ({ firstDate, lastDate }) =>
    lastDate && countDaysBetween(firstDate, lastDate) <= MAX_INDEXED_DAY_COUNT
      ? listMonthKeys(firstDate, lastDate)
      : [LONG_RUNNING_KEY],
};

export function isSeries(event: Pick<CalendarEvent, 'rrule' | 'extraStarts' | 'exceptions'>) {
  const { rrule, extraStarts, exceptions } = event;
  return rrule !== null || extraStarts.length > 0 || Object.keys(exceptions).length > 0;
}

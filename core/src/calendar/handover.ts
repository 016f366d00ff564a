import { defineKind, type RecordReader } from '../records';
import type { LocalDateTime } from '../time';
import { isSeries, type CalendarEvent, type OccurrenceFields, type PersonalFields } from './event';
import { findOccurrence, getLocalStart, type Occurrence } from './occurrences';

export type SharedFields = Omit<OccurrenceFields, keyof PersonalFields>;

/** One occurrence that its sender has offered to a conversation. */
export interface Handover {
  id: string;
  eventId: string;
  /** Null for an event that does not repeat, whose start changes when it is moved. */
  originalStart: LocalDateTime | null;
  senderId: string;
  /** Null until someone takes it. */
  assigneeId: string | null;
  /** A copy that the server keeps current, so that the assignee never receives the whole series. */
  details: SharedFields;
}

export const handoverKind = defineKind<Handover>('handover');

export function pickSharedFields(fields: SharedFields): SharedFields {
  const { title, start, end, allDay, timeZone, locationName, lat, lng, notes } = fields;
  return { title, start, end, allDay, timeZone, locationName, lat, lng, notes };
}

function getOriginalStart(event: CalendarEvent, occurrence: Occurrence): LocalDateTime | null {
  return isSeries(event) ? occurrence.originalStart : null;
}

/** The fields of a hand-over that follow its occurrence. */
export function getHandoverTarget(
  event: CalendarEvent,
  occurrence: Occurrence,
): Pick<Handover, 'eventId' | 'originalStart' | 'details'> {
  return {
    eventId: event.id,
    originalStart: getOriginalStart(event, occurrence),
    details: pickSharedFields(occurrence),
  };
}

export function findHandover(
  records: RecordReader,
  event: CalendarEvent,
  occurrence: Occurrence,
): Handover | undefined {
  return records
    .listBy(handoverKind, 'eventId', event.id)
    .find(({ originalStart }) => originalStart === getOriginalStart(event, occurrence));
}

/** Changing a series' time changes every original start, so the date is matched as a fallback. */
export function findHandoverOccurrence(
  event: CalendarEvent,
  { originalStart }: Handover,
): Occurrence | undefined {
  const firstStart = getLocalStart(event);
  if (originalStart === null) return findOccurrence(event, firstStart);
  const startOnSameDate = originalStart.slice(0, 10) + firstStart.slice(10);
  return findOccurrence(event, originalStart) ?? findOccurrence(event, startOnSameDate);
}

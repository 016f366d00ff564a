import { userKind } from '../accounts';
import type { RecordReader } from '../records';
import { addDays, type LocalDate, type LocalDateTime } from '../time';
import { CATEGORY_COLORS, findCategoryOrDefault } from './category';
import {
  compareEntries,
  getDateRange,
  isInRange,
  type CalendarEntry,
  type TimeRange,
} from './entry';
import {
  eventsByMonth,
  isSeries,
  listMonthKeys,
  LONG_RUNNING_KEY,
  type CalendarEvent,
  type OccurrenceFields,
} from './event';
import { findHandover } from './handover';
import { listOccurrences, type Occurrence } from './occurrences';
import { personalizeOccurrence } from './preferences';

/** No zone is more than a day from UTC, and a clock change can add an hour to that. */
const ZONE_MARGIN_DAYS = 2;

export function getEventLink(eventId: string, occurrence?: LocalDateTime): string {
  const query = occurrence ? `?occurrence=${encodeURIComponent(occurrence)}` : '';
  return `/events/${eventId}${query}`;
}

/** Also the key of the occurrence's entry. */
export function getOccurrenceLink(event: CalendarEvent, { originalStart }: Occurrence): string {
  return getEventLink(event.id, isSeries(event) ? originalStart : undefined);
}

export function createOccurrenceEntry(
  records: RecordReader,
  occurrence: OccurrenceFields,
  link: string,
  zone: string,
): CalendarEntry {
  const { start, end, allDay } = occurrence;
  const category = findCategoryOrDefault(records, occurrence.categoryId);
  return {
    key: link,
    title: occurrence.title,
    ...(allDay ? getDateRange(start, end, zone) : { start, end }),
    allDay,
    color: category?.color ?? CATEGORY_COLORS.self,
    label: category?.name ?? '',
    locationName: occurrence.locationName,
    lat: occurrence.lat,
    lng: occurrence.lng,
    travelAlert: occurrence.travelAlert,
    travelMode: occurrence.travelMode,
    reminders: occurrence.reminders,
    link,
  };
}

/** A device holds the `User` record of its own user only. */
function isDeviceUser(records: RecordReader, userId: string | null | undefined): boolean {
  return Boolean(userId && records.get(userKind, userId));
}

/** The entry as the device's user sees it. One that they have handed over raises no alerts. */
export function createEventEntry(
  records: RecordReader,
  event: CalendarEvent,
  occurrence: Occurrence,
  zone: string,
): CalendarEntry {
  const fields = personalizeOccurrence(records, event, occurrence);
  const entry = createOccurrenceEntry(records, fields, getOccurrenceLink(event, occurrence), zone);
  const handover = findHandover(records, event, occurrence);
  if (!handover?.assigneeId || !isDeviceUser(records, handover.senderId)) return entry;
  return { ...entry, reminders: [], travelAlert: false, assigneeId: handover.assigneeId };
}

function listEventsBetween(records: RecordReader, firstDate: LocalDate, lastDate: LocalDate) {
  const candidates = new Set([
    ...records.listByIndex(eventsByMonth, LONG_RUNNING_KEY),
    ...listMonthKeys(firstDate, lastDate).flatMap((key) => records.listByIndex(eventsByMonth, key)),
  ]);
  return [...candidates].filter(
    (event) => event.firstDate <= lastDate && (event.lastDate ?? lastDate) >= firstDate,
  );
}

/**
 * Every occurrence of an event in `range`, sorted, as seen by a viewer in `zone`. One that the user
 * has taken over is left to `listHandoverEntries`.
 */
export function listEventEntries(
  records: RecordReader,
  range: TimeRange,
  zone: string,
): CalendarEntry[] {
  const firstDate = addDays(range.start.slice(0, 10), -ZONE_MARGIN_DAYS);
  const lastDate = addDays(range.end.slice(0, 10), ZONE_MARGIN_DAYS);
  return listEventsBetween(records, firstDate, lastDate)
    .flatMap((event) =>
      listOccurrences(event, firstDate, lastDate)
        .filter(
          (occurrence) =>
            !isDeviceUser(records, findHandover(records, event, occurrence)?.assigneeId),
        )
        .map((occurrence) => createEventEntry(records, event, occurrence, zone)),
    )
    .filter((entry) => isInRange(entry, range))
    .sort(compareEntries);
}

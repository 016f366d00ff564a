import { userKind, type User } from '../accounts';
import {
  createOccurrenceEntry,
  getPersonalFields,
  handoverKind,
  isInRange,
  type CalendarEntry,
  type Handover,
  type TimeRange,
} from '../calendar';
import type { RecordReader } from '../records';

export function getHandoverLink(handoverId: string): string {
  return `/handovers/${handoverId}`;
}

export function createHandoverEntry(
  records: RecordReader,
  assignee: User,
  { id, details }: Handover,
  zone: string,
): CalendarEntry {
  const fields = { ...details, ...getPersonalFields(records, assignee, [id]) };
  return createOccurrenceEntry(records, fields, getHandoverLink(id), zone);
}

/** The occurrences in `range` that the device's user has taken from other users. */
export function listHandoverEntries(
  records: RecordReader,
  range: TimeRange,
  zone: string,
): CalendarEntry[] {
  const [user] = records.list(userKind);
  if (!user) return [];
  return records
    .listBy(handoverKind, 'assigneeId', user.id)
    .map((handover) => createHandoverEntry(records, user, handover, zone))
    .filter((entry) => isInRange(entry, range));
}

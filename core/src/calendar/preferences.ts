import { userKind, type User } from '../accounts';
import { defineKind, deriveId, type RecordReader } from '../records';
import { findCategoryOrDefault } from './category';
import type { CalendarEvent, PersonalFields } from './event';
import type { Occurrence } from './occurrences';

/** A user's own fields for another user's event, a shared calendar or a hand-over. */
export interface Preference extends PersonalFields {
  id: string;
  userId: string;
  targetId: string;
}

export const preferenceKind = defineKind<Preference>('calendarPreference');

export function getPreferenceId(targetId: string, userId: string): string {
  return deriveId('preference', targetId, userId);
}

export function pickPersonalFields(fields: PersonalFields): PersonalFields {
  const { categoryId, reminders, travelAlert, travelMode } = fields;
  return { categoryId, reminders, travelAlert, travelMode };
}

/**
 * The preference of the first of `targetIds` that has one, or else the defaults of `user`.
 * `records` must hold the categories and preferences of that user only, as a device does.
 */
export function getPersonalFields(
  records: RecordReader,
  { defaultReminder }: Pick<User, 'defaultReminder'>,
  targetIds: (string | null)[],
): PersonalFields {
  const [preference] = targetIds.flatMap((id) =>
    id ? records.listBy(preferenceKind, 'targetId', id) : [],
  );
  const categoryId = findCategoryOrDefault(records, preference?.categoryId)?.id ?? '';
  if (preference) return pickPersonalFields({ ...preference, categoryId });
  const reminders = defaultReminder === null ? [] : [defaultReminder];
  return { categoryId, reminders, travelAlert: false, travelMode: 'driving' };
}

/** Replaces the owner's personal fields with those of the device's user, if that is someone else. */
export function personalizeOccurrence(
  records: RecordReader,
  event: CalendarEvent,
  occurrence: Occurrence,
): Occurrence {
  const [user] = records.list(userKind);
  if (!user || user.id === event.ownerId) return occurrence;
  return { ...occurrence, ...getPersonalFields(records, user, [event.id, event.calendarId]) };
}

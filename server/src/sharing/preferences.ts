import { getPersonalFields, type PersonalFields } from '@daycomb/core/calendar';
import { createNotFoundError } from '@daycomb/core/errors';
import { setPreference } from '@daycomb/core/sharing';
import { and, eq } from 'drizzle-orm';
import { syncedUsers } from '../accounts/synced';
import { users } from '../accounts/tables';
import { syncedCategories, syncedEvents } from '../calendar/synced';
import { categories } from '../calendar/tables';
import { isAnyOf } from '../db/columns';
import { serveCommand } from '../sync/commandRoute';
import type { UserWrite, Write } from '../sync/write';
import { syncedHandovers, syncedPreferences, syncedSharedCalendars } from './synced';
import { calendarPreferences } from './tables';

export function loadPreferences(write: Write, userId: string, targetIds: string[]) {
  return write.loadWhere(
    syncedPreferences,
    and(eq(calendarPreferences.userId, userId), isAnyOf(calendarPreferences.targetId, targetIds)),
  );
}

/** `write` must hold no other user's categories or preferences. */
export async function loadPersonalFields(
  write: Write,
  userId: string,
  targetIds: string[],
): Promise<PersonalFields> {
  const [user] = await write.loadWhere(syncedUsers, eq(users.id, userId));
  if (!user) throw createNotFoundError();
  await write.loadWhere(syncedCategories, eq(categories.userId, userId));
  await loadPreferences(write, userId, targetIds);
  return getPersonalFields(write.records, user, targetIds);
}

/** A user who commits to being somewhere is told when to leave, until they turn that off. */
export async function enableTravelAlert(
  write: UserWrite,
  targetId: string,
  calendarId?: string | null,
) {
  const targetIds = calendarId ? [targetId, calendarId] : [targetId];
  const fields = await loadPersonalFields(write, write.userId, targetIds);
  await write.applyCommand(setPreference, { ...fields, targetId, travelAlert: true });
}

export const preferenceCommand = serveCommand(setPreference, {
  async prepare(write, { targetId }) {
    const target =
      (await write.find(syncedEvents, targetId, 'share')) ??
      (await write.find(syncedSharedCalendars, targetId, 'share')) ??
      (await write.find(syncedHandovers, targetId, 'share'));
    if (!target) throw createNotFoundError();
    await loadPreferences(write, write.userId, [targetId]);
  },
});

import { userKind } from '@daycomb/core/accounts';
import {
  eventKind,
  handoverKind,
  preferenceKind,
  sharedCalendarKind,
} from '@daycomb/core/calendar';
import { conversationKind } from '@daycomb/core/chat';
import { deleteRecord, type Change } from '@daycomb/core/records';
import { and, eq, sql } from 'drizzle-orm';
import { events, sharedCalendars } from '../calendar/tables';
import { isAnyOf } from '../db/columns';
import type { Write } from '../sync/write';
import { signalCardChanges } from './cardSignals';
import { syncedPreferences } from './synced';
import { calendarMembers, calendarPreferences, eventAttendees, handovers } from './tables';

const TARGET_KIND_NAMES = [eventKind, sharedCalendarKind, handoverKind, conversationKind].map(
  ({ name }) => name,
);

async function deletePreferences(write: Write, targetIds: string[]): Promise<void> {
  if (targetIds.length === 0) return;
  const { targetId } = calendarPreferences;
  // Devices choose ids, so a deleted record can share its id with another kind of target.
  const hasNoTarget = [events, sharedCalendars, handovers].map(
    (table) => sql`not exists (select from ${table} where ${table.id} = ${targetId})`,
  );
  const isOrphaned = and(isAnyOf(targetId, targetIds), ...hasNoTarget);
  const preferences = await write.loadWhere(syncedPreferences, isOrphaned);
  await write.apply(preferences.map(({ id }) => deleteRecord(preferenceKind, id)));
}

function isUserRename(change: Change): boolean {
  return (
    change.kind === userKind.name && change.type === 'update' && 'displayName' in change.fields
  );
}

/** Keeps cards, preferences and participants' names in step with any feature's `changes`. */
export async function handleChanges(write: Write, changes: Change[]): Promise<void> {
  const targetChanges = changes.filter(({ kind }) => TARGET_KIND_NAMES.includes(kind));
  const updatedIds = targetChanges.filter(({ type }) => type === 'update').map(({ id }) => id);
  const deletedIds = targetChanges.filter(({ type }) => type === 'delete').map(({ id }) => id);
  await signalCardChanges(write, [...updatedIds, ...deletedIds]);
  await deletePreferences(write, deletedIds);

  for (const { id } of changes.filter(isUserRename)) {
    await write.stamps.markWhere(eventAttendees, eq(eventAttendees.userId, id));
    await write.stamps.markWhere(calendarMembers, eq(calendarMembers.userId, id));
  }
}

import { userKind, type User } from '@daycomb/core/accounts';
import { businessKind, type Business } from '@daycomb/core/business';
import type { Change, RecordKind, SyncedRecord } from '@daycomb/core/records';
import { isAnyOf } from '../db/columns';
import type { Write } from '../sync/write';
import { businesses, teamMembers } from './tables';

function listUpdatedIds<Item extends SyncedRecord>(
  changes: Change[],
  kind: RecordKind<Item>,
  fieldNames: (keyof Item & string)[],
): string[] {
  return changes
    .filter(
      (change) =>
        change.type === 'update' &&
        change.kind === kind.name &&
        fieldNames.some((name) => name in change.fields),
    )
    .map(({ id }) => id);
}

/** Businesses and team members select fields from other rows, and must sync when those change. */
export async function markDerivedFields({ stamps }: Write, changes: Change[]): Promise<void> {
  const dependents = [
    {
      table: businesses,
      foreignKey: businesses.ownerId,
      ids: listUpdatedIds<User>(changes, userKind, ['plan', 'planExpiresAt']),
    },
    {
      table: teamMembers,
      foreignKey: teamMembers.userId,
      ids: listUpdatedIds<User>(changes, userKind, ['displayName', 'handle']),
    },
    {
      table: teamMembers,
      foreignKey: teamMembers.businessId,
      ids: listUpdatedIds<Business>(changes, businessKind, ['name']),
    },
  ];
  for (const { table, foreignKey, ids } of dependents) {
    if (ids.length > 0) await stamps.markWhere(table, isAnyOf(foreignKey, ids));
  }
}

import type { SyncedRecord } from '@daycomb/core/records';
import { and, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../db/connect';
import { includesUser, type SyncedTable } from './syncedTable';

export type RowLock = 'share' | 'no key update';

/** Reads whole records, whoever may see them. */
export async function readRecords<Item extends SyncedRecord>(
  db: Queryable,
  syncedTable: SyncedTable<Item>,
  where: SQL | undefined,
  lock?: RowLock,
): Promise<Item[]> {
  const { fields, table }: SyncedTable = syncedTable;
  const query = db.select(fields).from(table).where(where);
  return (await (lock ? query.for(lock) : query)) as Item[];
}

/** Reads records as `userId` may see them: hidden rows left out, restricted fields replaced. */
export async function readVisibleRecords<Item extends SyncedRecord>(
  db: Queryable,
  syncedTable: SyncedTable<Item>,
  userId: string,
  where: SQL | undefined,
): Promise<Item[]> {
  const { fields, table, viewers, restricted }: SyncedTable = syncedTable;
  const isVisible = and(where, includesUser(viewers, userId));
  if (!restricted) return readRecords(db, syncedTable, isVisible);

  const rows = await db
    .select({ ...fields, isUnrestricted: sql`${includesUser(restricted.viewers, userId)}` })
    .from(table)
    .where(isVisible);
  return rows.map(({ isUnrestricted, ...record }) =>
    isUnrestricted ? record : { ...record, ...restricted.replacement },
  ) as Item[];
}

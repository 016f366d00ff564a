import { groupBy } from '@daycomb/core/collections';
import type { FeedChange, FeedPage } from '@daycomb/core/records';
import { and, eq, gt, sql } from 'drizzle-orm';
import { memoizePerServer, type ServerContext } from '../context';
import { isAnyOf } from '../db/columns';
import { readVisibleRecords } from './readRecords';
import { feedEntries } from './tables';

const PAGE_SIZE = 1000;

const getFeedQuery = memoizePerServer(({ db }) =>
  db
    .select({ kind: feedEntries.kind, id: feedEntries.recordId, position: feedEntries.position })
    .from(feedEntries)
    .where(
      and(
        eq(feedEntries.userId, sql.placeholder('userId')),
        gt(feedEntries.position, sql.placeholder('cursor')),
      ),
    )
    .orderBy(feedEntries.position)
    .limit(PAGE_SIZE)
    .prepare('read_feed'),
);

export async function readFeed(
  context: ServerContext,
  userId: string,
  cursor: number,
): Promise<FeedPage> {
  const entries = await getFeedQuery(context).execute({ userId, cursor });

  const changes: FeedChange[] = [];
  for (const [kind, kindEntries] of groupBy(entries, (entry) => entry.kind)) {
    const syncedTable = context.tables.getByKind(kind);
    const ids = kindEntries.map(({ id }) => id);
    const where = isAnyOf(syncedTable.table.id, ids);
    const records = await readVisibleRecords(context.db, syncedTable, userId, where);
    const recordsById = new Map(records.map((record) => [record.id, record]));
    for (const id of ids) changes.push({ kind, id, record: recordsById.get(id) ?? null });
  }
  return {
    cursor: entries.at(-1)?.position ?? cursor,
    more: entries.length === PAGE_SIZE,
    changes,
  };
}

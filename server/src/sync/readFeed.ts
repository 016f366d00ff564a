import { groupBy } from '@daycomb/core/collections';
import type { FeedChange, FeedPage } from '@daycomb/core/records';
import { and, eq, gt, sql } from 'drizzle-orm';
import { createSignedOutError } from '../accounts/sessions';
import { memoizePerServer, type ServerContext } from '../context';
import { isAnyOf } from '../db/columns';
import { createPageLimit } from '../db/pageLimit';
import { readVisibleRecords } from './readRecords';
import { feedCounters, feedEntries } from './tables';

const PAGE_SIZE = 1000;

// Restoring a dump creates the table again, under a new OID, which changes every user's epoch.
const COUNTER_FIELDS = {
  position: feedCounters.position,
  epoch: sql<string>`${feedCounters.epoch} || '.' || tableoid`,
};

const getCounterQuery = memoizePerServer(({ db }) =>
  db
    .select(COUNTER_FIELDS)
    .from(feedCounters)
    .where(eq(feedCounters.userId, sql.placeholder('userId')))
    .prepare('read_feed_counter'),
);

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
    .limit(createPageLimit(PAGE_SIZE))
    .prepare('read_feed'),
);

/** A `cursor` past the counter was issued before a restore, so it starts a new epoch. */
async function readCounter(context: ServerContext, userId: string, cursor: number) {
  let [counter] = await getCounterQuery(context).execute({ userId });
  if (counter && cursor > counter.position) {
    [counter] = await context.db
      .update(feedCounters)
      .set({ epoch: sql`default` })
      .where(eq(feedCounters.userId, userId))
      .returning(COUNTER_FIELDS);
  }
  if (!counter) throw createSignedOutError();
  return counter;
}

export async function readFeed(
  context: ServerContext,
  userId: string,
  cursor: number,
): Promise<FeedPage> {
  const { epoch, position } = await readCounter(context, userId, cursor);
  if (cursor >= position) return { epoch, cursor: position, more: false, changes: [] };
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
    epoch,
    cursor: entries.at(-1)?.position ?? cursor,
    more: entries.length === PAGE_SIZE,
    changes,
  };
}

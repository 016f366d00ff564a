import { isNotNull } from 'drizzle-orm';
import { bigint, boolean, index, json, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { instant, parentId } from '../db/columns';

/** One row per user and record: the position at which that record last changed for that user. */
export const feedEntries = pgTable(
  'feed_entries',
  {
    recordId: uuid().notNull(),
    kind: text().notNull(),
    userId: parentId(() => users.id),
    position: bigint({ mode: 'number' }).notNull(),
    /** Whether the user could see the record when it was stamped. */
    visible: boolean().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.recordId, table.kind, table.userId] }),
    index().on(table.userId, table.position),
  ],
);

/** A locked counter row, unlike a sequence, hands out positions in commit order. */
export const feedCounters = pgTable('feed_counters', {
  userId: parentId(() => users.id).primaryKey(),
  position: bigint({ mode: 'number' }).notNull(),
  /** Setting a new value makes the user's devices replace their caches. */
  epoch: uuid().notNull().defaultRandom(),
});

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    userId: parentId(() => users.id),
    key: text().notNull(),
    /** The method and path of the first request that used the key. */
    route: text().notNull(),
    /** The response body. It is a copy of user content, so it is erased long before the key. */
    result: json(),
    feedPosition: bigint({ mode: 'number' }).notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.key] }),
    index().on(table.createdAt).where(isNotNull(table.result)),
  ],
);

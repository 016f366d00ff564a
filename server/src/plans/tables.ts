import { PAID_PLANS, STORES, SUBSCRIPTION_STATUSES } from '@daycomb/core/plans';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { instant, parentId } from '../db/columns';

export const subscriptions = pgTable(
  'subscriptions',
  {
    /** Derived from the store and the token, so that a purchase has one row and one owner. */
    id: uuid().primaryKey(),
    userId: parentId(() => users.id),
    store: text({ enum: STORES }).notNull(),
    token: text().notNull(),
    plan: text({ enum: PAID_PLANS }).notNull(),
    status: text({ enum: SUBSCRIPTION_STATUSES }).notNull(),
    expiresAt: instant().notNull(),
    /** When the request that returned this state was sent to the store. */
    checkedAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);

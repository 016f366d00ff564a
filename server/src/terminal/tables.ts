import { CHARGE_STATES } from '@daycomb/core/terminal';
import { bigint, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { businesses } from '../business/tables';
import { instant, parentId } from '../db/columns';
import { payments } from '../documents/tables';

export const cardAccounts = pgTable('card_accounts', {
  id: parentId(() => businesses.id).primaryKey(),
  merchantAccount: text().notNull(),
  encryptedApiKey: text().notNull(),
});

export const cardTerminals = pgTable(
  'card_terminals',
  {
    id: uuid().primaryKey(),
    businessId: parentId(() => cardAccounts.id),
    poiId: text().notNull(),
    enrolledAt: instant().notNull(),
  },
  (table) => [index().on(table.businessId)],
);

/** The exchange with a terminal behind one `card_tap` payment. */
export const cardCharges = pgTable(
  'card_charges',
  {
    paymentId: parentId(() => payments.id).primaryKey(),
    businessId: parentId(() => businesses.id),
    poiId: text().notNull(),
    serviceId: text().notNull(),
    currency: text().notNull(),
    amount: bigint({ mode: 'number' }).notNull(),
    state: text({ enum: CHARGE_STATES }).notNull(),
    createdAt: instant().notNull(),
    /**
     * When the request was sent or last reported in progress. It is committed before sending, and
     * once it is set the request is never sent again.
     */
    lastActiveAt: instant(),
  },
  (table) => [index().on(table.businessId)],
);

export type CardCharge = typeof cardCharges.$inferSelect;

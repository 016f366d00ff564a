import {
  AUTHORIZATION_STATUSES,
  CONNECTION_STATUSES,
  SYNCED_RECORD_TYPES,
  type LedgerMapping,
  type LedgerOptions,
} from '@daycomb/core/accounting';
import { isNotNull } from 'drizzle-orm';
import { boolean, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { businesses } from '../business/tables';
import { instant, parentId } from '../db/columns';
import type { Organisation } from './ports';

/** The tokens of one Xero user, shared by every business that they connected. */
export const accountingGrants = pgTable('accounting_grants', {
  /** The user's id at Xero. */
  id: text().primaryKey(),
  encryptedTokens: text().notNull(),
  refreshLeasedUntil: instant(),
});

/** An OAuth flow. Its id is the `state` parameter. */
export const accountingAuthorizations = pgTable(
  'accounting_authorizations',
  {
    id: uuid().primaryKey(),
    businessId: parentId(() => businesses.id),
    userId: parentId(() => users.id),
    status: text({ enum: AUTHORIZATION_STATUSES }).notNull(),
    expiresAt: instant().notNull(),
    grantId: text().references(() => accountingGrants.id),
    organisations: jsonb().$type<Organisation[]>(),
  },
  (table) => [index().on(table.businessId), index().on(table.userId), index().on(table.grantId)],
);

/** Kept after disconnecting, so that the same organisation can carry on where it stopped. */
export const accountingConnections = pgTable(
  'accounting_connections',
  {
    id: parentId(() => businesses.id).primaryKey(),
    status: text({ enum: CONNECTION_STATUSES }).notNull(),
    tenantId: text().notNull(),
    tenantName: text().notNull(),
    grantId: text().references(() => accountingGrants.id),
    options: jsonb().$type<LedgerOptions>(),
    optionsReadAt: instant(),
    salesAccountId: text(),
    paymentAccountId: text(),
    taxTypes: jsonb().$type<LedgerMapping['taxTypes']>().notNull().default({}),
    pendingCount: integer().notNull().default(0),
    lastSyncAt: instant(),
    lastError: text(),
    failureCount: integer().notNull().default(0),
    retryAt: instant(),
    /** Whether `retryAt` comes from a Retry-After header, which not even the user may skip. */
    isRateLimited: boolean().notNull().default(false),
  },
  (table) => [index().on(table.grantId)],
);

/** The sync state of a client, or of an invoice with its payments. */
export const accountingRecords = pgTable(
  'accounting_records',
  {
    id: uuid().primaryKey(),
    businessId: parentId(() => accountingConnections.id),
    recordType: text({ enum: SYNCED_RECORD_TYPES }).notNull(),
    /** Of the client or invoice. Records are pushed in this order. */
    createdAt: instant().notNull(),
    /** Replaced at each change, so that a change made during a push is not marked as pushed. */
    revision: uuid().notNull().defaultRandom(),
    /** Null once pushed. */
    dueAt: instant(),
    message: text(),
    failureCount: integer().notNull().default(0),
  },
  (table) => [
    index().on(table.businessId),
    index('accounting_records_due_index')
      .on(table.businessId, table.recordType, table.createdAt)
      .where(isNotNull(table.dueAt)),
  ],
);

export type Authorization = typeof accountingAuthorizations.$inferSelect;
export type ConnectionRow = typeof accountingConnections.$inferSelect;
export type QueuedRecord = typeof accountingRecords.$inferSelect;

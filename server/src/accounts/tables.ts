import { MESSAGE_POLICIES, PLANS } from '@daycomb/core/accounts';
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, parentId } from '../db/columns';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey(),
    email: text().notNull().unique(),
    handle: text().unique(),
    displayName: text().notNull().default(''),
    avatarKey: uuid(),
    plan: text({ enum: PLANS }).notNull().default('free'),
    planExpiresAt: instant(),
    messagePolicy: text({ enum: MESSAGE_POLICIES }).notNull().default('everyone'),
    readReceipts: boolean().notNull().default(true),
    holidayCountry: text(),
    defaultReminder: integer().default(10),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('users_handle_prefix_index').on(table.handle.op('text_pattern_ops')),
    index().on(table.avatarKey),
  ],
);

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey(),
    userId: parentId(() => users.id),
    /** The number of the newest refresh token. */
    generation: integer().notNull(),
    createdAt: instant().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** A one-time code that was mailed to an address. */
export const emailCodes = pgTable(
  'email_codes',
  {
    id: uuid().primaryKey(),
    email: text().notNull(),
    codeHash: text().notNull(),
    attemptCount: integer().notNull().default(0),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.email)],
);

/** An OAuth authorization code, issued once an address is verified. */
export const authorizationCodes = pgTable('authorization_codes', {
  codeHash: text().primaryKey(),
  email: text().notNull(),
  codeChallenge: text().notNull(),
  redirectUri: text().notNull(),
  expiresAt: instant().notNull(),
});

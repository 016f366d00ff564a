import {
  CONVERSATION_TYPES,
  MEMBER_STATUSES,
  MESSAGE_KINDS,
  REPORT_REASONS,
  type Message,
  type MessageInvite,
} from '@daycomb/core/chat';
import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { instant, parentId } from '../db/columns';

function createOptionalUserId() {
  return uuid().references(() => users.id, { onDelete: 'set null' });
}

/** Two rows for each pair, one in each direction. */
export const contacts = pgTable(
  'contacts',
  {
    id: uuid().primaryKey(),
    userId: parentId(() => users.id),
    contactUserId: parentId(() => users.id),
  },
  (table) => [
    unique('contacts_pair_unique').on(table.userId, table.contactUserId),
    index().on(table.contactUserId),
  ],
);

export const blocks = pgTable(
  'blocks',
  {
    id: uuid().primaryKey(),
    userId: parentId(() => users.id),
    blockedUserId: parentId(() => users.id),
  },
  (table) => [
    unique('blocks_pair_unique').on(table.userId, table.blockedUserId),
    index().on(table.blockedUserId),
  ],
);

export const conversations = pgTable(
  'conversations',
  {
    id: uuid().primaryKey(),
    type: text({ enum: CONVERSATION_TYPES }).notNull(),
    name: text(),
    /** Derived from both user ids, so that a pair has one direct conversation. */
    pairKey: uuid().unique('conversations_pair_key_unique'),
    /** The user whose plan limits the size of the group. */
    creatorId: createOptionalUserId(),
    /**
     * Incremented by every change to the facts that decide who may send. It starts at a random value,
     * so that facts cached for a deleted conversation do not match a new one that reuses its id.
     */
    version: integer()
      .notNull()
      .default(sql`floor(random() * 1e9)`),
    lastSeq: integer().notNull().default(0),
    /** Incremented by every edit, deletion and reaction. */
    rev: integer().notNull().default(0),
    lastMessageAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.creatorId)],
);

export const conversationMembers = pgTable(
  'conversation_members',
  {
    id: uuid().primaryKey().defaultRandom(),
    conversationId: parentId(() => conversations.id),
    userId: parentId(() => users.id),
    status: text({ enum: MEMBER_STATUSES }).notNull(),
    isAdmin: boolean().notNull().default(false),
    isMuted: boolean().notNull().default(false),
    readSeq: integer().notNull().default(0),
    invitedById: createOptionalUserId(),
    joinedAt: instant().notNull(),
    /** When an admin last removed the user. An invite card sent before then no longer admits them. */
    removedAt: instant(),
  },
  (table) => [
    unique('conversation_members_unique').on(table.conversationId, table.userId),
    index().on(table.userId),
    index().on(table.invitedById),
  ],
);

export const messages = pgTable(
  'messages',
  {
    id: uuid().primaryKey(),
    conversationId: parentId(() => conversations.id),
    seq: integer().notNull(),
    rev: integer().notNull().default(0),
    senderId: createOptionalUserId(),
    clientId: text().notNull(),
    kind: text({ enum: MESSAGE_KINDS }).notNull(),
    body: text(),
    attachmentKey: uuid(),
    fileName: text(),
    sizeBytes: integer(),
    aspectRatio: doublePrecision(),
    invite: jsonb().$type<MessageInvite>(),
    replyToSeq: integer(),
    reactions: jsonb().$type<Message['reactions']>().notNull().default({}),
    sentAt: instant().notNull(),
    editedAt: instant(),
    deletedAt: instant(),
  },
  (table) => [
    unique('messages_seq_unique').on(table.conversationId, table.seq),
    unique('messages_client_id_unique').on(table.senderId, table.clientId),
    // Partial, so that a new text message writes to neither index.
    index()
      .on(table.conversationId, table.rev)
      .where(sql`rev > 0`),
    index()
      .on(table.attachmentKey)
      .where(sql`attachment_key is not null`),
  ],
);

export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey(),
    reporterId: createOptionalUserId(),
    /** Not a foreign key: a report outlives its conversation. */
    conversationId: uuid().notNull(),
    reason: text({ enum: REPORT_REASONS }).notNull(),
    details: text(),
    /** The reported messages at the time of the report, because their sender can delete them. */
    transcript: text().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.reporterId)],
);

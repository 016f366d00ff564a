import {
  listReaderIds,
  listReceiptPeers,
  MAX_UNREAD_COUNT,
  type ConversationChanges,
  type MessagePage,
  type SummaryPage,
} from '@daycomb/core/chat';
import { createNotFoundError } from '@daycomb/core/errors';
import { and, between, desc, eq, gt, sql } from 'drizzle-orm';
import { isAnyOf } from '../db/columns';
import type { Queryable } from '../db/connect';
import { includesUser } from '../sync/syncedTable';
import { findFacts } from './facts';
import { isReader, selectReaders } from './synced';
import { conversationMembers, conversations, messages } from './tables';

const MAX_CHANGE_COUNT = 200;
const SUMMARY_PAGE_SIZE = 50;

export interface PageQuery {
  /** The conversation. */
  id: string;
  after?: number;
  before?: number;
  limit: number;
}

/** The messages after `after`, or else those before `before`, or else the latest. */
export async function readMessagePage(
  db: Queryable,
  userId: string,
  { id, after, before = Infinity, limit }: PageQuery,
): Promise<MessagePage> {
  const [conversation] = await db
    .select({ lastSeq: conversations.lastSeq })
    .from(conversations)
    .where(and(eq(conversations.id, id), includesUser(selectReaders(id), userId)));
  if (!conversation) throw createNotFoundError();

  // `seq` has no gaps, so a page is a closed range of the index.
  const maxSeq = Math.min(conversation.lastSeq, before - 1);
  const firstSeq = Math.min(after ?? maxSeq - limit, maxSeq) + 1;
  const lastSeq = Math.min(firstSeq + limit - 1, maxSeq);
  const page = await db
    .select()
    .from(messages)
    .where(and(eq(messages.conversationId, id), between(messages.seq, firstSeq, lastSeq)))
    .orderBy(messages.seq);
  return { messages: page, more: after === undefined ? firstSeq > 1 : lastSeq < maxSeq };
}

/** Without `afterRev`, returns only the current `rev` and the receipts. */
export async function readChanges(
  db: Queryable,
  userId: string,
  conversationId: string,
  afterRev?: number,
): Promise<ConversationChanges> {
  const facts = await findFacts(db, conversationId);
  if (!facts || !listReaderIds(facts).includes(userId)) throw createNotFoundError();

  const peerIds = listReceiptPeers(facts, userId).map((peer) => peer.userId);
  const receipts = await db
    .select({ userId: conversationMembers.userId, readSeq: conversationMembers.readSeq })
    .from(conversationMembers)
    .where(
      and(
        eq(conversationMembers.conversationId, conversationId),
        isAnyOf(conversationMembers.userId, peerIds),
      ),
    );
  const changedMessages = await db
    .select()
    .from(messages)
    .where(
      and(eq(messages.conversationId, conversationId), gt(messages.rev, afterRev ?? facts.rev)),
    )
    .limit(MAX_CHANGE_COUNT + 1);

  const more = changedMessages.length > MAX_CHANGE_COUNT;
  return {
    rev: facts.rev,
    messages: more ? [] : changedMessages,
    more,
    readSeqs: Object.fromEntries(receipts.map((receipt) => [receipt.userId, receipt.readSeq])),
  };
}

/** One page of the user's conversations that have messages, the most recent first. */
export async function readSummaries(
  db: Queryable,
  userId: string,
  offset: number,
): Promise<SummaryPage> {
  const { id, type, lastSeq, rev, lastMessageAt } = conversations;
  const page = db
    .select({ id, lastSeq, rev, readSeq: conversationMembers.readSeq })
    .from(conversationMembers)
    .innerJoin(conversations, eq(id, conversationMembers.conversationId))
    .where(
      and(
        eq(conversationMembers.userId, userId),
        isReader(type, conversationMembers.status),
        gt(lastSeq, 0),
      ),
    )
    .orderBy(desc(lastMessageAt), id)
    .limit(SUMMARY_PAGE_SIZE + 1)
    .offset(offset)
    .as('page');
  const unreadCount = sql<number>`(
    select count(*)::int from messages unread
    where unread.conversation_id = ${page.id}
      and unread.seq > greatest(${page.readSeq}, ${page.lastSeq} - ${MAX_UNREAD_COUNT})
      and unread.sender_id <> ${userId} and unread.deleted_at is null
      and unread.sender_id not in (select blocked_user_id from blocks where user_id = ${userId}))`;

  const rows = await db
    .select({ lastMessage: messages, rev: page.rev, readSeq: page.readSeq, unreadCount })
    .from(page)
    .innerJoin(messages, and(eq(messages.conversationId, page.id), eq(messages.seq, page.lastSeq)))
    .orderBy(desc(messages.sentAt), page.id);
  return { summaries: rows.slice(0, SUMMARY_PAGE_SIZE), more: rows.length > SUMMARY_PAGE_SIZE };
}

import type { ConversationFacts } from '@daycomb/core/chat';
import { createNotFoundError } from '@daycomb/core/errors';
import { deriveId } from '@daycomb/core/records';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Queryable } from '../db/connect';
import type { Write } from '../sync/write';
import { conversationMembers, conversations } from './tables';

export type VersionedFacts = Pick<ConversationFacts, keyof ConversationFacts> & {
  version: number;
  lastSeq: number;
  rev: number;
};

export function getPairKey(firstUserId: string, secondUserId: string): string {
  return deriveId('pair', ...[firstUserId, secondUserId].sort());
}

/** Matches one row of `conversationMembers`. */
export function isMember(conversationId: string, userId: string): SQL | undefined {
  return and(
    eq(conversationMembers.conversationId, conversationId),
    eq(conversationMembers.userId, userId),
  );
}

export async function findFacts(
  db: Queryable,
  conversationId: string,
): Promise<VersionedFacts | undefined> {
  const { rows } = await db.execute<VersionedFacts>(sql`
    with members as (
      select user_id, status from conversation_members
      where conversation_id = ${conversationId} and status <> 'left'
    )
    select type, version, rev, last_seq as "lastSeq",
      type = 'direct' and exists (
        select from contacts
        where user_id in (select user_id from members)
          and contact_user_id in (select user_id from members)
      ) as "areContacts",
      (
        select coalesce(json_agg(json_build_object(
          'userId', users.id, 'status', status,
          'messagePolicy', message_policy, 'readReceipts', read_receipts,
          'blockedIds', array(
            select blocked_user_id from blocks
            where blocks.user_id = users.id and blocked_user_id in (select user_id from members)
          )
        )), '[]')
        from members join users on users.id = members.user_id
      ) as members
    from conversations where id = ${conversationId}`);
  return rows[0];
}

/** Lock before reading members: a locking query's subqueries see the snapshot from before its wait. */
export async function lockConversation({ db }: Write, conversationId: string): Promise<void> {
  await db.execute(sql`select from conversations where id = ${conversationId} for no key update`);
}

/** Returns facts that stay true until `write` ends. */
export async function lockFacts(write: Write, conversationId: string): Promise<VersionedFacts> {
  await lockConversation(write, conversationId);
  const facts = await findFacts(write.db, conversationId);
  if (!facts) throw createNotFoundError();
  return facts;
}

/** Call after any change to a conversation's members: invalidates cached facts and stamps feeds. */
export async function markMembersChanged(write: Write, conversationId: string): Promise<void> {
  await write.db
    .update(conversations)
    .set({ version: sql`${conversations.version} + 1` })
    .where(eq(conversations.id, conversationId));
  const members = await write.db
    .select({ id: conversationMembers.id, userId: conversationMembers.userId })
    .from(conversationMembers)
    .where(eq(conversationMembers.conversationId, conversationId));

  write.stamps.mark(conversations, [conversationId]);
  for (const { id, userId } of members) {
    write.stamps.mark(conversationMembers, [id]);
    write.stamps.mark(users, [userId]);
  }
}

/** Orders a new direct conversation against `invalidateDirectFacts`, which could not see it yet. */
export async function lockPrivacySettings({ db }: Write, userId: string): Promise<void> {
  await db.execute(sql`select pg_advisory_xact_lock_shared(hashtextextended(${userId}, 0))`);
}

/** Call after a change to the policy, blocks or contacts of `userId`. */
export async function invalidateDirectFacts({ db }: Write, userId: string): Promise<void> {
  await db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${userId}, 0))`);
  await db.execute(sql`
    update conversations set version = version + 1
    where id in (
      select id from conversations
      where type = 'direct'
        and id in (select conversation_id from conversation_members where user_id = ${userId})
      order by id for no key update
    )`);
}

import {
  findInvitationRefusal,
  getContactId,
  type Profile,
  type Relationship,
} from '@daycomb/core/chat';
import { createNotFoundError } from '@daycomb/core/errors';
import { and, eq, like, ne, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Queryable } from '../db/connect';
import type { Write } from '../sync/write';
import { getPairKey, markMembersChanged } from './facts';
import { profileColumns } from './synced';
import { contacts, conversationMembers, conversations } from './tables';

const MAX_SEARCH_RESULT_COUNT = 20;

/** Throws a 404 if `recipientId` has no account. */
export async function readRelationship(
  db: Queryable,
  senderId: string,
  recipientId: string,
): Promise<Relationship> {
  const { rows } = await db.execute<Pick<Relationship, keyof Relationship>>(sql`
    select message_policy as "recipientPolicy",
      exists (select from contacts where user_id = users.id and contact_user_id = ${senderId})
        as "areContacts",
      exists (select from blocks where user_id = users.id and blocked_user_id = ${senderId})
        as "hasRecipientBlocked",
      exists (select from blocks where user_id = ${senderId} and blocked_user_id = users.id)
        as "hasSenderBlocked",
      exists (
        select from conversations join conversation_members on conversation_id = conversations.id
        where pair_key = ${getPairKey(senderId, recipientId)}
          and user_id = users.id and status = 'declined'
      ) as "hasRecipientDeclined"
    from users where id = ${recipientId}`);
  const [relationship] = rows;
  if (!relationship) throw createNotFoundError('This person could not be found.');
  return relationship;
}

/** Throws a 403 if the privacy settings of `inviteeId` refuse an invitation from `inviterId`. */
export async function assertCanInvite(
  db: Queryable,
  inviterId: string,
  inviteeId: string,
): Promise<Relationship> {
  const relationship = await readRelationship(db, inviterId, inviteeId);
  const refusal = findInvitationRefusal(relationship);
  if (refusal) throw refusal;
  return relationship;
}

/** Makes two users mutual contacts, and accepts any message request between them. Idempotent. */
export async function makeContacts(write: Write, firstId: string, secondId: string): Promise<void> {
  const [conversation] = await write.db
    .select({ id: conversations.id })
    .from(conversations)
    .where(eq(conversations.pairKey, getPairKey(firstId, secondId)))
    .for('no key update');

  const rows = [
    { id: getContactId(firstId, secondId), userId: firstId, contactUserId: secondId },
    { id: getContactId(secondId, firstId), userId: secondId, contactUserId: firstId },
  ];
  await write.db.insert(contacts).values(rows).onConflictDoNothing();
  for (const { id } of rows) write.stamps.mark(contacts, [id]);
  write.stamps.mark(users, [firstId, secondId]);

  if (!conversation) return;
  await write.db
    .update(conversationMembers)
    .set({ status: 'active' })
    .where(eq(conversationMembers.conversationId, conversation.id));
  await markMembersChanged(write, conversation.id);
}

/** The other users whose handle starts with `prefix`. An exact match sorts first. No avatars. */
export function searchProfiles(db: Queryable, userId: string, prefix: string): Promise<Profile[]> {
  const pattern = `${prefix.replace(/[\\%_]/g, '\\$&')}%`;
  return db
    .select({ ...profileColumns, avatarKey: sql<null>`null` })
    .from(users)
    .where(and(like(users.handle, pattern), ne(users.id, userId)))
    .orderBy(sql`${users.handle} using ~<~`)
    .limit(MAX_SEARCH_RESULT_COUNT);
}

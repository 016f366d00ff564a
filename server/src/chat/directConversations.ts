import { randomUUID } from 'node:crypto';
import { createConflictError, createInputError } from '@daycomb/core/errors';
import { and, eq } from 'drizzle-orm';
import type { Write } from '../sync/write';
import { getPairKey, isMember, lockPrivacySettings, markMembersChanged } from './facts';
import { conversationMembers, conversations } from './tables';

/**
 * Returns the id of the pair's one direct conversation, creating it as `newId` if there is none.
 * `peerId` sees nothing until the first message, which is also where their policy applies.
 */
export async function openDirectConversation(
  write: Write,
  userId: string,
  peerId: string,
  newId: string = randomUUID(),
): Promise<string> {
  if (peerId === userId) throw createInputError({ memberIds: 'Choose someone else to chat with.' });
  const { db, now } = write;
  const pairKey = getPairKey(userId, peerId);
  await lockPrivacySettings(write, peerId);
  await db
    .insert(conversations)
    .values({ id: newId, type: 'direct', pairKey, createdAt: now })
    .onConflictDoNothing();
  const [conversation] = await db
    .select({ conversationId: conversations.id })
    .from(conversations)
    .where(eq(conversations.pairKey, pairKey))
    .for('no key update');
  if (!conversation) throw createConflictError('This already exists.');

  const { conversationId } = conversation;
  const member = { conversationId, status: 'hidden', joinedAt: now } as const;
  await db
    .insert(conversationMembers)
    .values([userId, peerId].map((id) => ({ ...member, userId: id })))
    .onConflictDoNothing();
  const { rowCount } = await db
    .update(conversationMembers)
    .set({ status: 'active' })
    .where(and(isMember(conversationId, userId), eq(conversationMembers.status, 'hidden')));
  if (rowCount) await markMembersChanged(write, conversationId);
  return conversationId;
}

import { getDeletedFields } from '@daycomb/core/chat';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { UserWrite } from '../sync/write';
import { publishSignal } from './delivery';
import { lockFacts, markMembersChanged } from './facts';
import { endMembership } from './groups';
import { conversationMembers, conversations, messages } from './tables';

async function eraseMessagesAndReactions(write: UserWrite, conversationId: string, rev: number) {
  const { db, userId, now } = write;
  const isInConversation = eq(messages.conversationId, conversationId);
  await db.update(conversations).set({ rev }).where(eq(conversations.id, conversationId));
  await db
    .update(messages)
    .set({ ...getDeletedFields(now), senderId: null, rev })
    .where(and(isInConversation, eq(messages.senderId, userId)));
  await db
    .update(messages)
    .set({ reactions: sql`${messages.reactions} - ${userId}::text`, rev })
    .where(and(isInConversation, gt(messages.rev, 0), sql`${messages.reactions} ? ${userId}`));
}

/** Erases what the user wrote, and leaves every group with an admin. */
export async function removeUserFromChats(write: UserWrite): Promise<void> {
  const { db, userId } = write;
  const memberships = await db
    .select({ conversationId: conversationMembers.conversationId })
    .from(conversationMembers)
    .where(eq(conversationMembers.userId, userId))
    .orderBy(conversationMembers.conversationId);

  for (const { conversationId } of memberships) {
    const { type, members, rev } = await lockFacts(write, conversationId);
    await eraseMessagesAndReactions(write, conversationId, rev + 1);
    if (type === 'group') await endMembership(write, conversationId, userId);
    else await markMembersChanged(write, conversationId);

    const userIds = members
      .filter((member) => member.userId !== userId && member.status !== 'hidden')
      .map((member) => member.userId);
    await publishSignal(db, { userIds, frame: { type: 'conversation.changed', conversationId } });
    if (userIds.length === 0) {
      await db.delete(conversations).where(eq(conversations.id, conversationId));
    }
  }
}

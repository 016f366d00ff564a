import { eq } from 'drizzle-orm';
import { isMember } from '../../chat/facts';
import { joinGroup } from '../../chat/groups';
import { syncedConversations } from '../../chat/synced';
import { conversationMembers, conversations } from '../../chat/tables';
import type { InvitationTarget } from './target';

const UNNAMED_GROUP_TITLE = 'Group chat';

export const groupTarget: InvitationTarget = {
  table: conversations,

  async findState(write, { targetId, senderId }) {
    const [group] = await write.loadWhere(syncedConversations, eq(conversations.id, targetId));
    if (!group?.adminIds.includes(senderId)) return undefined;

    const [member] = await write.db
      .select({ removedAt: conversationMembers.removedAt })
      .from(conversationMembers)
      .where(isMember(targetId, write.userId));
    return {
      details: {
        title: group.name ?? UNNAMED_GROUP_TITLE,
        participantCount: group.memberIds.length,
      },
      hasJoined: group.memberIds.includes(write.userId),
      removedAt: member?.removedAt,
    };
  },

  accept: (write, { targetId }) => joinGroup(write, targetId),
};

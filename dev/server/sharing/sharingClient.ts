import { randomUUID } from 'node:crypto';
import type { GrantedRole } from '@daycomb/core/calendar';
import type { InvitationCard, NewInvitation } from '@daycomb/core/sharing';
import type { UserClient } from '../apiClient';
import { createDirectChat } from '../chat/chatClient';

/** Returns the card's id. */
export async function sendCard(sender: UserClient, invitation: NewInvitation): Promise<string> {
  return (await sender.call('POST', '/invitations', invitation)).id;
}

export function acceptCard(user: UserClient, cardId: string) {
  return user.call<InvitationCard>('POST', `/invitations/${cardId}/accept`);
}

/** Sends a card in the pair's direct conversation, and returns its id. */
export async function sendDirectCard(
  sender: UserClient,
  recipient: UserClient,
  invitation: Omit<NewInvitation, 'conversationId'>,
): Promise<string> {
  const conversationId = await createDirectChat(sender, recipient);
  return sendCard(sender, { ...invitation, conversationId });
}

export async function createCalendarWithMembers(
  owner: UserClient,
  name: string,
  members: [UserClient, GrantedRole][] = [],
): Promise<string> {
  const { id } = await owner.call('POST', '/calendars', { id: randomUUID(), name });
  for (const [member, role] of members) {
    const cardId = await sendDirectCard(owner, member, { type: 'calendar', targetId: id, role });
    await acceptCard(member, cardId);
  }
  return id;
}

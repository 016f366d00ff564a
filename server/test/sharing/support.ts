import { randomUUID } from 'node:crypto';
import { eventKind } from '@daycomb/core/calendar';
import type { InvitationCard } from '@daycomb/core/sharing';
import type { UserClient } from '../../../dev/server/apiClient';
import { createGroupChat, listMessages } from '../../../dev/server/chat/chatClient';
import type { ScratchServer } from '../../../dev/server/scratchServer';

export * from '../../../dev/server/sharing/sharingClient';

export const WEEKLY = { rrule: 'FREQ=WEEKLY' };
export const SECOND_OCCURRENCE = '2027-03-09T15:15:00';

export function createUsers(server: ScratchServer, userCount: number) {
  return Promise.all(Array.from({ length: userCount }, () => server.createUser()));
}

/** By default, Tuesday 2 March 2027 from 15:15 to 16:00 UTC. Returns the event's id. */
export async function addEvent(owner: UserClient, fields = {}) {
  const timing = { start: '2027-03-02T15:15:00Z', end: '2027-03-02T16:00:00Z' };
  const body = { id: randomUUID(), title: 'Swimming', ...timing, ...fields };
  return (await owner.call('POST', '/events', body)).id;
}

export async function createActiveGroup(admin: UserClient, members: UserClient[]) {
  const groupId = await createGroupChat(admin, 'Family', members);
  for (const member of members) await member.call('POST', `/conversations/${groupId}/accept`);
  return groupId;
}

export function readCard(user: UserClient, cardId: string) {
  return user.call<InvitationCard>('GET', `/invitations/${cardId}`);
}

export async function findLastMessageId(user: UserClient, conversationId: string) {
  return (await listMessages(user, conversationId)).at(-1).id;
}

export async function listEventIds(user: UserClient) {
  return (await user.listRecords(eventKind)).map(({ id }) => id);
}

/** The feed entries that `action` causes for a device of `user` that was up to date before it. */
export async function captureChanges(user: UserClient, action: () => Promise<unknown>) {
  const { cursor } = await user.pullChanges();
  await action();
  return (await user.pullChanges(cursor)).changes;
}

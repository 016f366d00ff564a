import { conversationKind, membershipKind, type SummaryPage } from '@daycomb/core/chat';
import { expect } from 'vitest';
import type { UserClient } from '../../../dev/server/apiClient';
import {
  connectChatSocket,
  createAcceptedChat,
  createGroupChat,
  listMessages,
  type ChatSocket,
} from '../../../dev/server/chat/chatClient';
import type { ScratchServer } from '../../../dev/server/scratchServer';

export * from '../../../dev/server/chat/chatClient';

export const NOT_ACCEPTING = {
  status: 403,
  code: 'not_accepting',
  message: "This person isn't accepting messages",
};

/** Two contacts with a socket each. Their conversation holds one message, from `sender`. */
export async function createContactPair(server: ScratchServer, recipientServerUrl = server.url) {
  const sender = await server.createUser();
  const recipient = await server.createUser();
  const conversationId = await createAcceptedChat(sender, recipient);
  const senderSocket = await connectChatSocket(sender);
  const recipientSocket = await connectChatSocket(recipient, recipientServerUrl);
  return { sender, recipient, conversationId, senderSocket, recipientSocket };
}

/** A group whose members joined in the order admin, first, second. */
export async function createGroupOfThree(server: ScratchServer) {
  const admin = await server.createUser();
  const first = await server.createUser();
  const second = await server.createUser();
  const groupId = await createGroupChat(admin, 'Family', [first, second]);
  for (const member of [first, second])
    await member.call('POST', `/conversations/${groupId}/accept`);
  return { admin, first, second, groupId };
}

export async function listBodies(user: UserClient, conversationId: string) {
  return (await listMessages(user, conversationId)).map(({ body }) => body);
}

export async function getConversation(user: UserClient, conversationId: string) {
  return (await user.listRecords(conversationKind)).find(({ id }) => id === conversationId);
}

export async function getMemberStatus(user: UserClient, conversationId: string) {
  const memberships = await user.listRecords(membershipKind);
  return memberships.find((membership) => membership.conversationId === conversationId)?.status;
}

export async function listSummaries(user: UserClient) {
  return (await user.call<SummaryPage>('GET', '/conversations')).summaries;
}

export function expectFrames(socket: ChatSocket, type: string, expected: object[]) {
  return expect.poll(() => socket.listFrames(type), { timeout: 5000 }).toMatchObject(expected);
}

/** Allows time for a frame that must not arrive. */
export async function expectNoFrame(socket: ChatSocket, type: string) {
  await new Promise((resolve) => setTimeout(resolve, 200));
  expect(socket.listFrames(type)).toEqual([]);
}

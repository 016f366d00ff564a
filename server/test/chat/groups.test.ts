import { describe, expect, test } from 'vitest';
import { setUpTestServer } from '../support/testServer';
import {
  connectChatSocket,
  createContactPair,
  createGroupChat,
  createGroupOfThree,
  expectNoFrame,
  getConversation,
  listMessages,
  listSummaries,
  NOT_ACCEPTING,
  sendTextAs,
} from './support';

const server = setUpTestServer();

function createUsers(count: number) {
  return Promise.all(Array.from({ length: count }, () => server.createUser()));
}

describe('membership', () => {
  test('an invited user can neither read nor send before accepting', async () => {
    const invitee = await server.createUser();
    const groupId = await createGroupChat(await server.createUser(), 'Club', [invitee]);

    await expect(listMessages(invitee, groupId)).rejects.toThrow('404');
    await expect(sendTextAs(invitee, groupId, 'Hi')).rejects.toThrow('refused');
  });

  test('a removed member receives no further message', async () => {
    const { admin, first, groupId } = await createGroupOfThree(server);
    await sendTextAs(admin, groupId, 'Before');
    const socket = await connectChatSocket(first);
    await admin.call('DELETE', `/conversations/${groupId}/members/${first.id}`);
    await sendTextAs(admin, groupId, 'After');

    await expectNoFrame(socket, 'message.new');
    expect(await listSummaries(first)).toEqual([]);
    expect(await getConversation(first, groupId)).toBeUndefined();
  });

  test.each(['rename', 'add', 'remove', 'promote'] as const)(
    'only an admin can %s',
    async (action) => {
      const { first, second, groupId } = await createGroupOfThree(server);
      const requests = {
        rename: ['PATCH', '', { name: 'Mine' }],
        add: ['POST', '/members', { memberIds: [(await server.createUser()).id] }],
        remove: ['DELETE', `/members/${second.id}`, {}],
        promote: ['PATCH', `/members/${first.id}`, { isAdmin: true }],
      } as const;
      const [method, path, body] = requests[action];
      expect((await first.request(method, `/conversations/${groupId}${path}`, body)).status).toBe(
        403,
      );
    },
  );

  test('the last admin cannot be demoted', async () => {
    const { admin, groupId } = await createGroupOfThree(server);
    const path = `/conversations/${groupId}/members/${admin.id}`;
    expect((await admin.request('PATCH', path, { isAdmin: false })).status).toBe(409);
  });

  test('the longest-standing member takes over when the last admin leaves', async () => {
    const { admin, first, second, groupId } = await createGroupOfThree(server);
    await admin.call('POST', `/conversations/${groupId}/leave`);
    expect(await getConversation(second, groupId)).toMatchObject({ adminIds: [first.id] });
  });

  test('an invitation disappears when the last member leaves', async () => {
    const admin = await server.createUser();
    const invitee = await server.createUser();
    const groupId = await createGroupChat(admin, 'Club', [invitee]);
    await admin.call('POST', `/conversations/${groupId}/leave`);
    expect(await getConversation(invitee, groupId)).toBeUndefined();
  });

  test("a blocked member's messages are not counted as unread", async () => {
    const { first, second, groupId } = await createGroupOfThree(server);
    await first.call('PUT', `/blocks/${second.id}`);
    await sendTextAs(second, groupId, 'Hi all');
    expect(await listSummaries(first)).toMatchObject([{ unreadCount: 0 }]);
  });
});

describe('size', () => {
  test('a Free group stops at 10 people, invitations included', async () => {
    const admin = await server.createUser();
    const groupId = await createGroupChat(admin, 'Ten', await createUsers(9));
    const memberIds = [(await server.createUser()).id];

    const response = await admin.request('POST', `/conversations/${groupId}/members`, {
      memberIds,
    });
    expect(response).toMatchObject({ status: 403, body: { error: { code: 'plan_limit' } } });
  });

  test('a Pro group can have more than 10 people', async () => {
    const admin = await server.createUser('pro');
    const groupId = await createGroupChat(admin, 'Eleven', await createUsers(10));
    expect((await getConversation(admin, groupId))?.invitedIds).toHaveLength(10);
  });
});

describe('account deletion', () => {
  test('a group keeps an admin', async () => {
    const { admin, first, second, groupId } = await createGroupOfThree(server);
    await admin.call('DELETE', '/account');
    expect(await getConversation(second, groupId)).toMatchObject({
      memberIds: [first.id, second.id],
      adminIds: [first.id],
    });
  });

  test("the user's messages and reactions are erased", async () => {
    const { admin, first, groupId } = await createGroupOfThree(server);
    await sendTextAs(admin, groupId, 'Private');
    const { id } = await sendTextAs(first, groupId, 'Kept');
    await admin.call('PUT', `/messages/${id}/reaction`, { emoji: '👍' });
    await admin.call('DELETE', '/account');

    const messages = await listMessages(first, groupId);
    expect(messages.map(({ senderId, body, reactions }) => [senderId, body, reactions])).toEqual([
      [null, null, {}],
      [first.id, 'Kept', {}],
    ]);
  });

  test('a direct conversation accepts no further message', async () => {
    const { recipient, conversationId, senderSocket } = await createContactPair(server);
    await senderSocket.sendText(conversationId, 'Before');
    await recipient.call('DELETE', '/account');
    expect(await senderSocket.sendMessage({ conversationId, body: 'After' })).toMatchObject({
      error: NOT_ACCEPTING,
    });
  });
});

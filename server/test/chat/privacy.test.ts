import { randomUUID } from 'node:crypto';
import { blockKind, contactKind, profileKind, type Profile } from '@daycomb/core/chat';
import { describe, expect, test } from 'vitest';
import { signInAs } from '../../../dev/server/apiClient';
import { setUpTestServer } from '../support/testServer';
import {
  connectChatSocket,
  createContactPair,
  createDirectChat,
  expectFrames,
  expectNoFrame,
  getConversation,
  getMemberStatus,
  NOT_ACCEPTING,
  sendTextAs,
} from './support';

const server = setUpTestServer();

/** The sender has written once, so the server has cached facts from before the relationship changed. */
async function createRelationship(relationship: string, messagePolicy = 'everyone') {
  const sender = await server.createUser();
  const recipient = await server.createUser();
  const conversationId = await createDirectChat(sender, recipient);
  const socket = await connectChatSocket(sender);
  const { id: messageId } = await socket.sendText(conversationId, 'Hello');

  const answer = relationship === 'declined' ? 'decline' : 'accept';
  if (relationship !== 'stranger')
    await recipient.call('POST', `/conversations/${conversationId}/${answer}`);
  if (relationship === 'blocked') {
    await socket.sendText(conversationId, 'Hello again');
    await recipient.call('PUT', `/blocks/${sender.id}`);
  }
  if (messagePolicy !== 'everyone') await recipient.call('PATCH', '/me', { messagePolicy });
  return { sender, recipient, conversationId, messageId, socket };
}

type Fixture = Awaited<ReturnType<typeof createRelationship>>;

async function getRequestOutcome({ sender }: Fixture, method: string, path: string, body: object) {
  const response = await sender.request<{ error?: { code: string } }>(method, path, body);
  return response.body.error?.code ?? 'ok';
}

async function getSendOutcome({ socket, conversationId }: Fixture, fields: object) {
  const ack = await socket.sendMessage({ conversationId, ...fields });
  return 'error' in ack ? ack.error.code : 'ok';
}

async function uploadFile({ sender }: Pick<Fixture, 'sender'>) {
  const attachmentKey = randomUUID();
  await sender.call('POST', `/media?kind=file&key=${attachmentKey}`, Buffer.from('notes'), {
    'content-type': 'application/octet-stream',
  });
  return { kind: 'file', attachmentKey, fileName: 'notes.txt' };
}

const REFUSED = NOT_ACCEPTING.code;

describe.each([
  ['stranger', 'everyone', 'ok', 'ok', 'pending'],
  ['stranger', 'contacts', 'ok', 'text_only', 'pending'],
  ['stranger', 'nobody', REFUSED, REFUSED, REFUSED],
  ['contact', 'everyone', 'ok', 'ok', 'active'],
  ['contact', 'contacts', 'ok', 'ok', 'active'],
  ['contact', 'nobody', REFUSED, REFUSED, 'active'],
  ['declined', 'everyone', REFUSED, REFUSED, REFUSED],
  ['declined', 'contacts', REFUSED, REFUSED, REFUSED],
  ['blocked', 'everyone', REFUSED, REFUSED, REFUSED],
  ['blocked', 'contacts', REFUSED, REFUSED, REFUSED],
])(
  'a %s sender under the policy %s',
  (relationship, policy, expectedText, expectedFile, expectedGroup) => {
    test(`text: ${expectedText}`, async () => {
      const fixture = await createRelationship(relationship, policy);
      expect(await getSendOutcome(fixture, { body: 'Hi' })).toBe(expectedText);
    });

    test(`edit: ${expectedText}`, async () => {
      const fixture = await createRelationship(relationship, policy);
      expect(
        await getRequestOutcome(fixture, 'PATCH', `/messages/${fixture.messageId}`, { body: 'Hi' }),
      ).toBe(expectedText);
    });

    test(`reaction: ${expectedText}`, async () => {
      const fixture = await createRelationship(relationship, policy);
      const path = `/messages/${fixture.messageId}/reaction`;
      expect(await getRequestOutcome(fixture, 'PUT', path, { emoji: '👍' })).toBe(expectedText);
    });

    test(`file: ${expectedFile}`, async () => {
      const fixture = await createRelationship(relationship, policy);
      expect(await getSendOutcome(fixture, await uploadFile(fixture))).toBe(expectedFile);
    });

    test(`group: ${expectedGroup}`, async () => {
      const fixture = await createRelationship(relationship, policy);
      const group = { id: randomUUID(), type: 'group', memberIds: [fixture.recipient.id] };
      const outcome = await getRequestOutcome(fixture, 'POST', '/conversations', group);
      expect((await getMemberStatus(fixture.recipient, group.id)) ?? outcome).toBe(expectedGroup);
    });
  },
);

describe('requests', () => {
  test('the recipient sees nothing before the first message', async () => {
    const recipient = await server.createUser();
    const conversationId = await createDirectChat(await server.createUser(), recipient);
    expect(await getConversation(recipient, conversationId)).toBeUndefined();
  });

  test('accepting makes both users contacts', async () => {
    const { sender, recipient } = await createRelationship('contact');
    expect(await sender.listRecords(contactKind)).toMatchObject([{ contactUserId: recipient.id }]);
    expect(await recipient.listRecords(contactKind)).toMatchObject([{ contactUserId: sender.id }]);
  });

  test('a sender cannot accept their own request', async () => {
    const { sender, recipient, conversationId } = await createRelationship('stranger');
    await sender.call('POST', `/conversations/${conversationId}/accept`);
    expect(await getMemberStatus(recipient, conversationId)).toBe('pending');
  });

  test('a decline ends when the recipient writes', async () => {
    const fixture = await createRelationship('declined');
    await sendTextAs(fixture.recipient, fixture.conversationId, 'Sorry, wrong button');
    expect(await getSendOutcome(fixture, { body: 'No problem' })).toBe('ok');
  });

  test('a removed contact lands in requests again', async () => {
    const { sender, recipient, conversationId, socket } = await createRelationship('contact');
    await socket.sendText(conversationId, 'As a contact');
    await recipient.call('DELETE', `/contacts/${sender.id}`);
    await socket.sendText(conversationId, 'As a stranger');
    expect(await getMemberStatus(recipient, conversationId)).toBe('pending');
  });

  test('unblocking lets messages through again', async () => {
    const fixture = await createRelationship('blocked');
    await fixture.recipient.call('DELETE', `/blocks/${fixture.sender.id}`);
    expect(await getSendOutcome(fixture, { body: 'Hi' })).toBe('ok');
  });

  test('a blocked user does not receive the block', async () => {
    const { sender } = await createRelationship('blocked');
    expect(await sender.listRecords(blockKind)).toEqual([]);
  });
});

describe('signals', () => {
  test.each([
    ['typing', 'stranger', {}],
    ['read', 'stranger', { seq: 1 }],
    ['typing', 'blocked', {}],
    ['read', 'blocked', { seq: 1 }],
  ])('no %s frame reaches a %s sender', async (type, relationship, fields) => {
    const { recipient, conversationId, socket } = await createRelationship(relationship);
    (await connectChatSocket(recipient)).sendFrame({ type, conversationId, ...fields });
    await expectNoFrame(socket, type);
  });

  test.each(['sender', 'recipient'] as const)(
    'receipts are hidden if the %s has them off',
    async (role) => {
      const pair = await createContactPair(server);
      const { sender, conversationId, senderSocket, recipientSocket } = pair;
      await pair[role].call('PATCH', '/me', { readReceipts: false });
      recipientSocket.sendFrame({ type: 'read', conversationId, seq: 1 });
      await expectFrames(recipientSocket, 'read', [{ seq: 1 }]);

      await expectNoFrame(senderSocket, 'read');
      expect(await sender.call('GET', `/conversations/${conversationId}/changes`)).toHaveProperty(
        'readSeqs',
        {},
      );
    },
  );
});

describe('outsiders', () => {
  test.each([
    ['GET', '/conversations/:conversation/messages', undefined],
    ['GET', '/conversations/:conversation/changes', undefined],
    ['POST', '/conversations/:conversation/accept', undefined],
    ['PUT', '/conversations/:conversation/mute', { isMuted: true }],
    ['PUT', '/messages/:message/reaction', { emoji: '👍' }],
    ['DELETE', '/messages/:message', undefined],
  ])('%s %s is a 404', async (method, pattern, body) => {
    const { conversationId, messageId } = await createRelationship('contact');
    const path = pattern.replace(':conversation', conversationId).replace(':message', messageId);
    expect((await (await server.createUser()).request(method, path, body)).status).toBe(404);
  });

  test('an outsider cannot send', async () => {
    const fixture = await createRelationship('stranger');
    const socket = await connectChatSocket(await server.createUser());
    expect(await getSendOutcome({ ...fixture, socket }, { body: 'Hi' })).toBe('not_found');
  });

  test("another user's upload cannot be attached", async () => {
    const attachment = await uploadFile({ sender: await server.createUser() });
    expect(await getSendOutcome(await createRelationship('contact'), attachment)).toBe('not_found');
  });

  test('a profile holds no private field', async () => {
    const { sender, recipient } = await createRelationship('stranger');
    const { id, handle, displayName } = sender.session.user;
    expect(await recipient.listRecords(profileKind)).toContainEqual({
      id,
      handle,
      displayName,
      avatarKey: null,
    });
  });

  test.each([
    [' @ZOE', ['zoe', 'zoe_b', 'zoey']],
    ['zoe_', ['zoe_b']],
    ['%%', []],
    ['z', []],
  ])('a handle search for "%s" finds %j', async (query, expectedHandles) => {
    for (const handle of ['zoey', 'zoe_b', 'zoe']) await signInAs(server.url, handle);
    const user = await server.createUser();
    const { profiles } = await user.call<{ profiles: Profile[] }>(
      'GET',
      `/users?q=${encodeURIComponent(query)}`,
    );
    expect(profiles.map(({ handle }) => handle)).toEqual(expectedHandles);
  });
});

import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { setImmediate } from 'node:timers/promises';
import type { MessagePage } from '@daycomb/core/chat';
import { describe, expect, test } from 'vitest';
import { setUpTestServer } from '../support/testServer';
import {
  connectChatSocket,
  createContactPair,
  createDirectChat,
  expectFrames,
  expectNoFrame,
  listBodies,
  listMessages,
  listSummaries,
} from './support';

const server = setUpTestServer();

function createBodies(count: number) {
  return Array.from({ length: count }, (_, index) => `message ${index}`);
}

describe('sending', () => {
  test('the recipient receives each message exactly as it is stored', async () => {
    const { recipient, conversationId, senderSocket, recipientSocket } =
      await createContactPair(server);
    await senderSocket.sendText(conversationId, 'first');
    await senderSocket.sendText(conversationId, '"quoted" \\ 🐝 <b>', 1);

    const [, ...stored] = await listMessages(recipient, conversationId);
    expect(stored[1]).toMatchObject({ seq: 3, body: '"quoted" \\ 🐝 <b>', replyToSeq: 1 });
    await expectFrames(
      recipientSocket,
      'message.new',
      stored.map((message) => ({ message })),
    );
  });

  test("only the sender's other devices receive their own message", async () => {
    const { sender, conversationId, senderSocket } = await createContactPair(server);
    const otherDevice = await connectChatSocket(sender);
    await senderSocket.sendText(conversationId, 'from the phone');

    await expectFrames(otherDevice, 'message.new', [{ message: { body: 'from the phone' } }]);
    await expectNoFrame(senderSocket, 'message.new');
  });

  test('a burst larger than one batch keeps its order', async () => {
    const { recipient, conversationId, senderSocket } = await createContactPair(server);
    const bodies = createBodies(500);
    await Promise.all(bodies.map((body) => senderSocket.sendText(conversationId, body)));

    expect(await listBodies(recipient, conversationId)).toEqual(['Hello', ...bodies]);
  });

  test('conversations that are split between batches are each delivered in order', async () => {
    const pairs = await Promise.all(Array.from({ length: 20 }, () => createContactPair(server)));
    const bodies = createBodies(30);
    const acks = [];
    for (const body of bodies) {
      for (const pair of pairs) acks.push(pair.senderSocket.sendText(pair.conversationId, body));
      await setImmediate();
    }
    await Promise.all(acks);

    const expected = bodies.map((body) => ({ message: { body } }));
    for (const { recipientSocket } of pairs)
      await expectFrames(recipientSocket, 'message.new', expected);
  });

  test('a repeated clientId gets the same ack and stores nothing', async () => {
    const { recipient, conversationId, senderSocket } = await createContactPair(server);
    await senderSocket.sendText(conversationId, 'first');
    const message = { conversationId, clientId: randomUUID(), body: 'once' };
    const [firstAck] = await Promise.all([1, 2].map(() => senderSocket.sendMessage(message)));

    expect(await senderSocket.sendMessage(message)).toEqual(firstAck);
    expect(await listBodies(recipient, conversationId)).toEqual(['Hello', 'first', 'once']);
  });

  test('a resend after a block is acknowledged, because the original was delivered', async () => {
    const { sender, recipient, conversationId, senderSocket } = await createContactPair(server);
    const message = { conversationId, clientId: randomUUID(), body: 'once' };
    const firstAck = await senderSocket.sendMessage(message);
    await recipient.call('PUT', `/blocks/${sender.id}`);

    expect(await senderSocket.sendMessage(message)).toEqual(firstAck);
  });

  test('a locked conversation delays no other', async () => {
    const locked = await createContactPair(server);
    const other = await createContactPair(server);
    for (const pair of [locked, other])
      await pair.senderSocket.sendText(pair.conversationId, 'first');
    const client = await server.context.db.$client.connect();
    await client.query('begin');
    await client.query('select from conversations where id = $1 for share', [
      locked.conversationId,
    ]);

    const delayedAck = locked.senderSocket.sendText(locked.conversationId, 'delayed');
    expect(await other.senderSocket.sendText(other.conversationId, 'prompt')).toMatchObject({
      seq: 3,
    });
    client.release(true);
    expect(await delayedAck).toMatchObject({ seq: 3 });
  });

  test('a socket closes when its session ends', async () => {
    const { sender, senderSocket } = await createContactPair(server);
    const closed = once(senderSocket.webSocket, 'close');
    await sender.call('DELETE', '/auth/session');
    expect((await closed)[0]).toBe(4401);
  });

  test('a message of 10,000 characters is accepted', async () => {
    const { conversationId, senderSocket } = await createContactPair(server);
    expect(await senderSocket.sendText(conversationId, '語'.repeat(10_000))).toMatchObject({
      seq: 2,
    });
  });

  test.each<[string, object]>([
    ['10,001 characters', { body: 'x'.repeat(10_001) }],
    ['a blank body', { body: ' \n ' }],
    ['an unknown kind', { kind: 'video', body: 'x' }],
    ['a malformed conversationId', { conversationId: 'x', body: 'x' }],
    ['a reply to a missing seq', { body: 'x', replyToSeq: 99 }],
    ['an attachmentKey on text', { body: 'x', attachmentKey: randomUUID() }],
  ])('a message with %s is refused with a 400', async (_name, fields) => {
    const { conversationId, senderSocket } = await createContactPair(server);
    await senderSocket.sendText(conversationId, 'first');
    const ack = await senderSocket.sendMessage({ conversationId, ...fields });
    expect(ack).toMatchObject({ error: { status: 400, code: 'invalid_input' } });
  });
});

describe('reading', () => {
  test('a pair has one direct conversation, even if both create it at once', async () => {
    const first = await server.createUser();
    const second = await server.createUser();
    const ids = await Promise.all(
      [1, 2, 3].flatMap(() => [createDirectChat(first, second), createDirectChat(second, first)]),
    );
    expect(new Set(ids).size).toBe(1);
  });

  test.each([
    ['limit=2', [6, 7], true],
    ['limit=2&before=6', [4, 5], true],
    ['limit=5&before=3', [1, 2], false],
    ['limit=2&after=0', [1, 2], true],
    ['limit=2&after=5', [6, 7], false],
    ['after=2147483647', [], false],
  ])('the page for %s holds seqs %j', async (query, expectedSeqs, expectedMore) => {
    const { sender, conversationId, senderSocket } = await createContactPair(server);
    await Promise.all(createBodies(6).map((body) => senderSocket.sendText(conversationId, body)));

    const page = await sender.call<MessagePage>(
      'GET',
      `/conversations/${conversationId}/messages?${query}`,
    );
    expect([page.messages.map(({ seq }) => seq), page.more]).toEqual([expectedSeqs, expectedMore]);
  });

  test("the unread count leaves out read messages and the user's own", async () => {
    const { recipient, conversationId, senderSocket, recipientSocket } =
      await createContactPair(server);
    await senderSocket.sendText(conversationId, 'unread');
    await recipientSocket.sendText(conversationId, 'own');
    recipientSocket.sendFrame({ type: 'read', conversationId, seq: 1 });

    await expect
      .poll(() => listSummaries(recipient))
      .toMatchObject([{ lastMessage: { body: 'own' }, readSeq: 1, unreadCount: 1 }]);
  });
});

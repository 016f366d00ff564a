import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { connectChatSocket, expectFrames, getMemberStatus } from '../chat/support';
import { setUpTestServer } from '../support/testServer';
import { createErrorShape } from './shapes';

const server = setUpTestServer();

/** One message from a stranger to a user whose policy is `contacts`. */
async function createMessageRequest() {
  const [sender, recipient] = await Promise.all([server.createUser(), server.createUser()]);
  await recipient.call('PATCH', '/me', { messagePolicy: 'contacts' });
  const id = randomUUID();
  await sender.call('POST', '/conversations', { id, type: 'direct', memberIds: [recipient.id] });
  const socket = await connectChatSocket(sender);
  const message = { conversationId: id, clientId: 'first', kind: 'text', body: 'Hello' };
  const ack = await socket.sendMessage(message);
  return { sender, recipient, socket, message, ack, path: `/conversations/${id}` };
}

test.each([{ type: 'direct' }, { type: 'group' }, { type: 'group', name: 'Quiz team' }])(
  'POST /conversations with %o returns the conversation',
  async (fields) => {
    const [user, peer] = await Promise.all([server.createUser(), server.createUser()]);
    const input = { id: randomUUID(), ...fields, memberIds: [peer.id] };

    expect(await user.call('POST', '/conversations', input)).toMatchObject({
      ...input,
      memberIds: expect.arrayContaining([user.id]),
    });
  },
);

test('auth is answered with ready', async () => {
  const socket = await connectChatSocket(await server.createUser());

  expect(socket.frames[0]).toEqual({ type: 'ready' });
});

test('message.send is answered with message.ack', async () => {
  const { ack } = await createMessageRequest();

  expect(ack).toMatchObject({
    type: 'message.ack',
    clientId: 'first',
    id: expect.any(String),
    seq: 1,
  });
});

test('a repeated clientId gets the same ack', async () => {
  const { socket, message, ack } = await createMessageRequest();

  expect(await socket.sendMessage(message)).toEqual(ack);
});

test.each(['recipient', 'sender'])('another socket of the %s gets message.new', async (role) => {
  const request = await createMessageRequest();
  const otherSocket = await connectChatSocket(request[role]);
  const message = { ...request.message, clientId: 'second' };

  const { id } = await request.socket.sendMessage(message);

  await expectFrames(otherSocket, 'message.new', [
    { message: { ...message, id, seq: 2, senderId: request.sender.id } },
  ]);
});

test("a stranger's message is a pending request", async () => {
  const { recipient, message } = await createMessageRequest();

  expect(await getMemberStatus(recipient, message.conversationId)).toBe('pending');
});

test('after a decline, the ack carries the refusal', async () => {
  const { recipient, socket, message, path } = await createMessageRequest();

  await recipient.call('POST', `${path}/decline`);

  expect(await socket.sendMessage({ ...message, clientId: 'second' })).toMatchObject({
    type: 'message.ack',
    clientId: 'second',
    error: { code: expect.any(String), message: "This person isn't accepting messages" },
  });
});

test('a repeated accept returns the same membership', async () => {
  const { recipient, path } = await createMessageRequest();
  const membership = await recipient.call('POST', `${path}/accept`);

  expect(await recipient.call('POST', `${path}/accept`)).toEqual({
    ...membership,
    status: 'active',
  });
});

test('accepting adds no message', async () => {
  const { recipient, message, path } = await createMessageRequest();

  await recipient.call('POST', `${path}/accept`);

  expect(await recipient.call('GET', `${path}/messages?after=0`)).toMatchObject({
    messages: [{ ...message, seq: 1 }],
    more: false,
  });
});

test.each([
  ['', 1],
  ['0', 1],
  ['2', 3],
])('messages?after=%s starts at seq %i', async (after, expectedSeq) => {
  const { recipient, socket, message, path } = await createMessageRequest();
  await Promise.all(Array.from({ length: 60 }, () => socket.sendText(message.conversationId, '.')));

  const { messages, more } = await recipient.call('GET', `${path}/messages?after=${after}`);

  expect({ seq: messages[0].seq, more }).toEqual({ seq: expectedSeq, more: true });
});

test.each([
  ['GET', 'messages'],
  ['POST', 'accept'],
  ['POST', 'decline'],
])('%s /conversations/:id/%s by a non-member is a 404', async (method, action) => {
  const { path } = await createMessageRequest();
  const stranger = await server.createUser();

  expect(await stranger.request(method, `${path}/${action}`)).toMatchObject(createErrorShape(404));
});

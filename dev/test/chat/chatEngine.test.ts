import { randomUUID } from 'node:crypto';
import { blockUser, leaveGroup, unblockUser } from '@daycomb/core/chat';
import { expect, onTestFinished, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { ChatEngine } from '@/services/chat/chatEngine';
import { createSession, resumeSession } from '@/services/session';
import { COMMAND_TRANSPORT } from '@/services/sync/commands';
import {
  createContactPair,
  createGroupOfThree,
  listBodies,
  sendTextAs,
} from '../../../server/test/chat/support';
import { setUpTestServer } from '../../../server/test/support/testServer';
import { startNewEpoch, takeSnapshot } from '../support/backup';
import { createMemoryStorage } from '../support/memoryStorage';

const POLL_OPTIONS = { timeout: 10_000 };
const COMMANDS = [blockUser, unblockUser, leaveGroup];
const server = setUpTestServer();

/** Receives every frame except acks. */
class AckDroppingSocket extends WebSocket {
  emit(event, ...values) {
    return event === 'message' && String(values[0]).includes('message.ack')
      ? false
      : super.emit(event, ...values);
  }
}

/** The app's session and chat engine. It stays offline until `connect` is called. */
async function openDevice(user, storage = createMemoryStorage(), Socket = WebSocket) {
  const services = { clock: { now: () => new Date() }, createId: randomUUID };
  const listeners = { onError: vi.fn(), onUnreadMessage: vi.fn(async () => undefined) };
  const session = createSession(
    {
      ...services,
      storage,
      apiUrl: user.serverUrl,
      createSocket: (url) => new Socket(url).on('error', listeners.onError),
    },
    { ...listeners, userId: user.id, tokens: user.session, kinds: [], commands: COMMANDS },
  );
  await session.sync.load();
  const engine = new ChatEngine(session, { ...services, ...listeners });
  const stopEngine = engine.start();
  session.sync.outbox.start();

  function kill() {
    stopEngine();
    session.sync.stop();
    session.socket.stop();
  }
  onTestFinished(kill);
  return {
    ...listeners,
    engine,
    session,
    storage,
    kill,
    async connect() {
      resumeSession(session);
      await vi.waitUntil(() => session.socket.isReady, POLL_OPTIONS);
      await session.sync.pull();
      await engine.refresh();
    },
    pollBodies: (conversationId) =>
      expect.poll(
        () => engine.timelines.get(conversationId)?.messages.map(({ body }) => body),
        POLL_OPTIONS,
      ),
  };
}

async function openSyncedDevice(user, storage?, Socket?) {
  const device = await openDevice(user, storage, Socket);
  await device.connect();
  return device;
}

test('after a lost ack and a kill, both sides see A, B, C and X once, with A, B, C in order', async () => {
  const { sender, recipient, conversationId, recipientSocket } = await createContactPair(server);
  const recipientDevice = await openSyncedDevice(recipient);
  const device = await openSyncedDevice(sender, undefined, AckDroppingSocket);
  for (const body of ['A', 'B', 'C'])
    device.engine.queueMessage(conversationId, { kind: 'text', body });
  await recipientDevice.pollBodies(conversationId).toEqual(['Hello', 'A']);
  device.kill();
  await recipientSocket.sendText(conversationId, 'X');

  const restartedDevice = await openSyncedDevice(sender, device.storage);
  const expectedBodies = ['Hello', 'A', 'X', 'B', 'C'];
  await restartedDevice.pollBodies(conversationId).toEqual(expectedBodies);
  await recipientDevice.pollBodies(conversationId).toEqual(expectedBodies);
  expect(await listBodies(sender, conversationId)).toEqual(expectedBodies);
});

test('a gap in seq is filled from the server', async () => {
  const { recipient, conversationId, senderSocket, recipientSocket } =
    await createContactPair(server);
  const device = await openDevice(recipient);
  await device.engine.refresh();
  for (const body of ['missed', 'received']) await senderSocket.sendText(conversationId, body);
  const frame = await vi.waitUntil(() => recipientSocket.listFrames('message.new')[1]);

  await device.engine.timelines.receive(frame.message);
  await device.pollBodies(conversationId).toEqual(['Hello', 'missed', 'received']);
});

test('a read made offline reaches the sender after reconnecting', async () => {
  const { recipient, conversationId, senderSocket } = await createContactPair(server);
  const device = await openDevice(recipient);
  await device.engine.refresh();
  device.engine.summaries.markRead(conversationId);

  await device.connect();
  await expect
    .poll(() => senderSocket.listFrames('read'), POLL_OPTIONS)
    .toMatchObject([{ seq: 1 }]);
});

test('a message is announced once, although both the socket and a refresh report it', async () => {
  const { recipient, conversationId, senderSocket } = await createContactPair(server);
  const device = await openSyncedDevice(recipient);
  await senderSocket.sendText(conversationId, 'News');
  await device.engine.refresh();

  expect(device.onUnreadMessage.mock.calls).toMatchObject([
    [{ lastMessage: { body: 'News' }, unreadCount: 2 }],
  ]);
});

test('more changes than one response holds leave no stale text on the device', async () => {
  const { sender, recipient, conversationId, senderSocket } = await createContactPair(server);
  const device = await openSyncedDevice(recipient);
  await Promise.all(
    Array.from({ length: 249 }, () => senderSocket.sendText(conversationId, 'Private')),
  );
  await device.pollBodies(conversationId).toHaveLength(250);

  await sender.call('DELETE', '/account');
  await device.pollBodies(conversationId).toEqual(Array(50).fill(null));
});

test("removal from a group removes its messages from the device's storage", async () => {
  const { admin, first, groupId } = await createGroupOfThree(server);
  await sendTextAs(admin, groupId, 'Members only');
  const { timelines } = (await openSyncedDevice(first)).engine;
  await expect.poll(() => timelines.listStoredMessages()).toHaveLength(1);

  await admin.call('DELETE', `/conversations/${groupId}/members/${first.id}`);
  await expect.poll(() => timelines.listStoredMessages(), POLL_OPTIONS).toEqual([]);
});

test('after a restore from a backup, a message that reuses a seq replaces the lost one', async () => {
  const { recipient, conversationId, senderSocket } = await createContactPair(server);
  const restoreSnapshot = await takeSnapshot(server);
  await senderSocket.sendText(conversationId, 'Lost');
  const device = await openSyncedDevice(recipient);
  device.kill();
  await restoreSnapshot();
  await startNewEpoch(server);
  await senderSocket.sendText(conversationId, 'New');

  const restartedDevice = await openSyncedDevice(recipient, device.storage);

  await restartedDevice.pollBodies(conversationId).toEqual(['Hello', 'New']);
});

/** Lets the queued REST commands run before the socket connects, as they do after an outage. */
async function connectAfterCommands({ session, connect }) {
  await Promise.all(session.sync.outbox.listAttempts(COMMAND_TRANSPORT));
  await connect();
}

test('a message queued before leaving its group is delivered', async () => {
  const { admin, first, groupId } = await createGroupOfThree(server);
  const device = await openDevice(first);
  await device.session.sync.pull();

  device.engine.queueMessage(groupId, { kind: 'text', body: 'Goodbye' });
  device.session.sync.runCommand(leaveGroup, { id: groupId });
  await connectAfterCommands(device);

  await expect.poll(() => listBodies(admin, groupId), POLL_OPTIONS).toEqual(['Goodbye']);
});

test('a message queued before blocking its recipient is delivered', async () => {
  const { sender, recipient, conversationId } = await createContactPair(server);
  const device = await openDevice(sender);
  await device.session.sync.pull();

  device.engine.queueMessage(conversationId, { kind: 'text', body: 'Goodbye' });
  device.session.sync.runCommand(blockUser, { otherUserId: recipient.id });
  await connectAfterCommands(device);

  await expect.poll(() => listBodies(recipient, conversationId), POLL_OPTIONS).toContain('Goodbye');
});

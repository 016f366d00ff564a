import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { findFreePort, LOOPBACK_HOST } from '../../../dev/server/standIn';
import { MAX_FRAMES_PER_MINUTE } from '../../src/realtime/frameLimiter';
import { setUpTestServer } from '../support/testServer';
import {
  connectChatSocket,
  createContactPair,
  expectFrames,
  listBodies,
  NOT_ACCEPTING,
} from './support';

const DEV_ENTRY = fileURLToPath(new URL('../../../dev/server/main.ts', import.meta.url));
const STARTUP_TIMEOUT_MS = 90_000;

const server = setUpTestServer();
const serverProcesses: { child: ChildProcess; exited: Promise<unknown> }[] = [];
let secondUrl = '';
let thirdUrl = '';

/** Starts an operating system process, with rate limits, on the test server's database. */
async function startServerProcess() {
  const port = await findFreePort();
  const env = {
    ...process.env,
    PORT: String(port),
    DATABASE_URL: server.context.settings.databaseUrl,
  };
  const child = spawn(process.execPath, ['--import', 'tsx', DEV_ENTRY], { env, stdio: 'ignore' });
  serverProcesses.push({ child, exited: once(child, 'exit') });
  const url = `http://${LOOPBACK_HOST}:${port}`;
  await vi.waitFor(() => fetch(`${url}/health`), STARTUP_TIMEOUT_MS);
  return url;
}

beforeAll(async () => {
  [secondUrl, thirdUrl] = await Promise.all([startServerProcess(), startServerProcess()]);
}, STARTUP_TIMEOUT_MS);

afterAll(async () => {
  for (const { child } of serverProcesses) child.kill('SIGKILL');
  await Promise.all(serverProcesses.map(({ exited }) => exited));
});

test('a message larger than a NOTIFY payload reaches another process', async () => {
  const { conversationId, senderSocket, recipientSocket } = await createContactPair(
    server,
    secondUrl,
  );
  const body = '語'.repeat(10_000);
  await senderSocket.sendText(conversationId, body);
  await expectFrames(recipientSocket, 'message.new', [{ message: { body } }]);
});

test.each([
  ['typing', {}],
  ['read', { seq: 1 }],
])('a %s frame reaches another process', async (type, fields) => {
  const { recipient, conversationId, senderSocket, recipientSocket } = await createContactPair(
    server,
    secondUrl,
  );
  recipientSocket.sendFrame({ type, conversationId, ...fields });
  await expectFrames(senderSocket, type, [{ conversationId, userId: recipient.id, ...fields }]);
});

test('an edit reaches another process', async () => {
  const { sender, conversationId, senderSocket, recipientSocket } = await createContactPair(
    server,
    secondUrl,
  );
  const { id } = await senderSocket.sendText(conversationId, 'Six');
  await sender.call('PATCH', `/messages/${id}`, { body: 'Seven' });
  await expectFrames(recipientSocket, 'message.changed', [
    { message: { id, body: 'Seven', rev: 1 } },
  ]);
});

test("a block overrides another process's cached facts", async () => {
  const { sender, recipient, conversationId } = await createContactPair(server);
  const remoteSocket = await connectChatSocket(sender, secondUrl);
  await remoteSocket.sendText(conversationId, 'Before');
  await recipient.call('PUT', `/blocks/${sender.id}`);
  expect(await remoteSocket.sendMessage({ conversationId, body: 'After' })).toMatchObject({
    error: NOT_ACCEPTING,
  });
});

test("bursts through two processes are delivered once, in each sender's order", async () => {
  const { sender, conversationId, senderSocket, recipientSocket } = await createContactPair(
    server,
    secondUrl,
  );
  const sockets = [senderSocket, recipientSocket];
  const indexes = Array.from({ length: 400 }, (_, index) => index);
  await Promise.all(
    indexes.flatMap((index) =>
      sockets.map((socket, side) => socket.sendText(conversationId, `${side} ${index}`)),
    ),
  );

  const bodies = await listBodies(sender, conversationId);
  for (const [side, socket] of sockets.entries()) {
    expect(bodies.filter((body) => body?.startsWith(`${side} `))).toEqual(
      indexes.map((index) => `${side} ${index}`),
    );
    await expectFrames(
      socket,
      'message.new',
      indexes.map(() => ({})),
    );
  }
});

test('pings past the frame limit close the socket', async () => {
  const socket = await connectChatSocket(await server.createUser(), secondUrl);
  for (let index = 0; index <= MAX_FRAMES_PER_MINUTE; index++) socket.sendFrame({ type: 'ping' });
  expect((await once(socket.webSocket, 'close'))[0]).toBe(4429);
});

test('the frame limit is shared between processes', async () => {
  const { sender, conversationId } = await createContactPair(server);
  const firstSocket = await connectChatSocket(sender, secondUrl);
  const secondSocket = await connectChatSocket(sender, thirdUrl);
  await Promise.all(
    Array.from({ length: MAX_FRAMES_PER_MINUTE }, () => firstSocket.sendText(conversationId, 'x')),
  );

  expect(await secondSocket.sendMessage({ conversationId, body: 'x' })).toMatchObject({
    error: { status: 429, code: 'rate_limited' },
  });
});

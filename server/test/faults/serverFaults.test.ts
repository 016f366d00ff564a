import { once } from 'node:events';
import { createEvent, eventKind } from '@daycomb/core/calendar';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { signInAs } from '../../../dev/server/apiClient';
import { findFreePort } from '../../../dev/server/standIn';
import { startDevice } from '../../../dev/test/support/simulatedDevice';
import { createAcceptedChat, listBodies } from '../chat/support';
import { createEventInput } from '../support/events';
import { openSocket } from '../support/openSocket';
import { prepareDevProcess } from '../support/serverProcess';
import { setUpTestServer } from '../support/testServer';

const WRITE_COUNT = 100;
const MESSAGE_COUNT = 300;
const POLL_OPTIONS = { interval: 5, timeout: 40_000 };

const server = setUpTestServer({ environment: { LOG_LEVEL: 'silent' } });

/** Queues writes on a device, and resolves when some but not all have been accepted. */
async function startWrites(user) {
  const device = await startDevice(user);
  for (let index = 0; index < WRITE_COUNT; index++)
    device.sync.runCommand(createEvent, createEventInput());
  await expect
    .poll(
      () => device.sync.outbox.entries.filter(({ status }) => status === 'queued').length,
      POLL_OPTIONS,
    )
    .toBeLessThan(WRITE_COUNT - 5);
  return device;
}

async function expectEveryWriteOnce(device, user) {
  await expect
    .poll(() => device.synchronize().then(() => device.sync.outbox.entries), { timeout: 40_000 })
    .toEqual([]);
  expect(await user.listRecords(eventKind)).toHaveLength(WRITE_COUNT);
}

/** Sends every body without waiting, and returns the set that collects the acknowledged ones. */
async function sendBurst(user, conversationId, bodies) {
  const socket = await openSocket(user);
  const acknowledgedBodies = new Set();
  socket.on('error', () => socket.terminate());
  socket.on('message', (data) => {
    const frame = JSON.parse(data);
    if (frame.type === 'message.ack' && !frame.error) acknowledgedBodies.add(frame.clientId);
  });
  for (const body of bodies) {
    socket.send(
      JSON.stringify({ type: 'message.send', conversationId, clientId: body, kind: 'text', body }),
    );
  }
  return acknowledgedBodies;
}

test.each(['SIGKILL', 'SIGTERM'])('%s during writes loses and doubles none', async (signal) => {
  const startProcess = await prepareDevProcess();
  const firstProcess = await startProcess();
  const user = await signInAs(firstProcess.url, 'writer');
  const device = await startWrites(user);

  await firstProcess.kill(signal);
  await startProcess();

  await expectEveryWriteOnce(device, user);
});

test.each(['SIGKILL', 'SIGTERM'])(
  '%s during a burst of messages loses and doubles none',
  async (signal) => {
    const startProcess = await prepareDevProcess();
    const firstProcess = await startProcess();
    const sender = await signInAs(firstProcess.url, 'sender');
    const conversationId = await createAcceptedChat(
      sender,
      await signInAs(firstProcess.url, 'recipient'),
    );
    const bodies = Array.from({ length: MESSAGE_COUNT }, () => crypto.randomUUID());
    const acknowledgedBodies = await sendBurst(sender, conversationId, bodies);
    await expect.poll(() => acknowledgedBodies.size, POLL_OPTIONS).toBeGreaterThan(0);

    await firstProcess.kill(signal);
    await startProcess();
    await sendBurst(
      sender,
      conversationId,
      bodies.filter((body) => !acknowledgedBodies.has(body)),
    );

    await expect
      .poll(async () => (await listBodies(sender, conversationId)).slice(1))
      .toEqual(bodies);
  },
);

test('a graceful stop under load exits with code 0', async () => {
  const serverProcess = await (await prepareDevProcess())();
  await startWrites(await signInAs(serverProcess.url, 'writer'));

  expect(await serverProcess.kill('SIGTERM')).toBe(0);
});

test('a pull hint and a sign-out reach a socket in another process', async () => {
  const startProcess = await prepareDevProcess();
  const [first, second] = await Promise.all([
    startProcess(),
    startProcess({ PORT: await findFreePort() }),
  ]);
  const user = await signInAs(first.url, 'traveller');
  const socket = await openSocket({ serverUrl: second.url, accessToken: user.accessToken });
  const [received, closed] = [once(socket, 'message'), once(socket, 'close')];

  await user.call('POST', '/events', createEventInput());
  await user.call('DELETE', '/auth/session');

  expect([String((await received)[0]), (await closed)[0]]).toEqual(['{"type":"pull"}', 4401]);
});

function cutDatabaseConnections() {
  return server.context.db.execute(sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and pid <> pg_backend_pid()`);
}

test('cutting the database connections during writes loses and doubles none', async () => {
  const user = await server.createUser();
  const device = await startWrites(user);

  await cutDatabaseConnections();

  await expectEveryWriteOnce(device, user);
});

test('losing the LISTEN connection closes the sockets, and hints resume afterwards', async () => {
  const user = await server.createUser();
  await expect.poll(() => server.context.bus.isConnected).toBe(true);
  const closed = once(await openSocket(user), 'close');

  await cutDatabaseConnections();
  await closed;
  await expect.poll(() => server.context.bus.isConnected).toBe(true);
  const received = once(await openSocket(user), 'message');
  await user.call('POST', '/events', createEventInput());

  expect(JSON.parse((await received)[0])).toEqual({ type: 'pull' });
});

test('a socket that never reads is dropped', async () => {
  const user = await server.createUser();
  (await openSocket(user)).pause();

  for (let index = 0; index < 300; index++) {
    server.context.sockets.send([user.id], { type: 'padding', text: 'x'.repeat(100_000) });
  }

  await expect.poll(() => server.context.sockets.listConnections(user.id).length).toBe(0);
});

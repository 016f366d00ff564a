import { once } from 'node:events';
import { eventKind } from '@daycomb/core/calendar';
import { FEED_POSITION_HEADER } from '@daycomb/core/records';
import { expect, test } from 'vitest';
import { createEventInput } from '../support/events';
import { openSocket } from '../support/openSocket';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

test("a write's feed position is the cursor of the pull that contains it", async () => {
  const user = await server.createUser();

  const { headers } = await user.request('POST', '/events', createEventInput());

  expect(Number(headers.get(FEED_POSITION_HEADER))).toBe((await user.pullChanges()).cursor);
});

test('a deleted record is reported with a null record', async () => {
  const user = await server.createUser();
  const { id } = await user.call('POST', '/events', createEventInput());
  const { cursor } = await user.pullChanges();

  await user.call('DELETE', `/events/${id}`);

  expect((await user.pullChanges(cursor)).changes).toEqual([{ kind: 'event', id, record: null }]);
});

test("another user's feed is not stamped", async () => {
  const [user, otherUser] = [await server.createUser(), await server.createUser()];
  const { cursor } = await otherUser.pullChanges();

  await user.call('POST', '/events', createEventInput());

  expect((await otherUser.pullChanges(cursor)).changes).toEqual([]);
});

test('simultaneous requests with one idempotency key make one write', async () => {
  const user = await server.createUser();
  const input = createEventInput();

  const responses = await Promise.all(
    [1, 2, 3].map(() => user.request('POST', '/events', input, { 'Idempotency-Key': 'key-1' })),
  );

  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
  expect(await user.listRecords(eventKind)).toHaveLength(1);
});

test('an idempotency key cannot be reused on another route', async () => {
  const user = await server.createUser();
  const headers = { 'Idempotency-Key': 'key-1' };
  const { id } = await user.call('POST', '/events', createEventInput(), headers);

  expect((await user.request('DELETE', `/events/${id}`, undefined, headers)).status).toBe(409);
});

test('a reader that pulls during concurrent writes misses none', async () => {
  const user = await server.createUser();
  const inputs = Array.from({ length: 40 }, () => createEventInput());
  const pulledIds = new Set();
  let { cursor } = await user.pullChanges();
  async function pullIds() {
    const page = await user.pullChanges(cursor);
    cursor = page.cursor;
    for (const { id } of page.changes) pulledIds.add(id);
  }

  let isWriting = true;
  const writes = Promise.all(inputs.map((input) => user.call('POST', '/events', input))).finally(
    () => (isWriting = false),
  );
  while (isWriting) await pullIds();
  await writes;
  await pullIds();

  expect(pulledIds).toEqual(new Set(inputs.map(({ id }) => id)));
});

test("a write sends a pull frame to the user's sockets", async () => {
  const user = await server.createUser();
  const received = once(await openSocket(user), 'message');

  await user.call('POST', '/events', createEventInput());

  expect(JSON.parse((await received)[0])).toEqual({ type: 'pull' });
});

import { createEvent, eventKind, updateEvent } from '@daycomb/core/calendar';
import { DAY_MS } from '@daycomb/core/time';
import { expect, test } from 'vitest';
import { listTypedText } from '@/services/sync/typedText';
import { createEventInput } from '../../../server/test/support/events';
import { setUpTestServer } from '../../../server/test/support/testServer';
import { startDevice } from '../support/simulatedDevice';

const server = setUpTestServer();

async function createDeviceWithEvent() {
  const user = await server.createUser();
  const { id } = await user.call('POST', '/events', createEventInput());
  return { user, id, device: await startDevice(user) };
}

test('an offline write is still shown after a restart', async () => {
  const { id, device } = await createDeviceWithEvent();
  device.network = 'offline';
  device.sync.runCommand(updateEvent, { id, title: 'Optician' });

  await device.restart();

  expect(device.records.get(eventKind, id).title).toBe('Optician');
});

test("two devices' edits of different fields both survive", async () => {
  const { user, id, device } = await createDeviceWithEvent();
  device.network = 'offline';
  device.sync.runCommand(updateEvent, { id, title: 'Optician' });
  await user.call('PATCH', `/events/${id}`, { notes: 'Bring glasses' });

  await device.synchronize();

  expect(device.records.get(eventKind, id)).toMatchObject({
    title: 'Optician',
    notes: 'Bring glasses',
  });
});

test('a refused write keeps what the user typed, and does not block its lane', async () => {
  const { user, id, device } = await createDeviceWithEvent();
  await user.call('DELETE', `/events/${id}`);
  device.sync.runCommand(updateEvent, { id, notes: 'Ask about the crown' });
  device.sync.runCommand(createEvent, createEventInput({ title: 'Lunch' }));

  await device.synchronize();

  expect(device.sync.outbox.entries.map(({ payload }) => listTypedText(payload))).toEqual([
    ['Ask about the crown'],
  ]);
  expect(await user.listRecords(eventKind)).toMatchObject([{ title: 'Lunch' }]);
});

test('a refused create takes its dependent writes with it', async () => {
  const { id: takenId } = await createDeviceWithEvent();
  const device = await startDevice(await server.createUser());
  device.sync.runCommand(createEvent, createEventInput({ id: takenId }));
  device.sync.runCommand(updateEvent, { id: takenId, title: 'Optician' });

  await device.synchronize();

  expect(device.sync.outbox.entries.map(({ refusal }) => refusal.code)).toEqual([
    'conflict',
    'conflict',
  ]);
  expect(device.records.list(eventKind)).toEqual([]);
});

test('retrying a write also retries the refused write that it depends on', async () => {
  const { user: otherUser, id } = await createDeviceWithEvent();
  const device = await startDevice(await server.createUser());
  device.sync.runCommand(createEvent, createEventInput({ id }));
  device.sync.runCommand(updateEvent, { id, title: 'Optician' });
  await device.synchronize();
  await otherUser.call('DELETE', `/events/${id}`);

  device.sync.outbox.retry(device.sync.outbox.entries[1].id);
  await device.synchronize();

  expect(device.records.list(eventKind)).toMatchObject([{ title: 'Optician' }]);
});

test('an entry that never completes delays no other lane', async () => {
  const { user, id, device } = await createDeviceWithEvent();
  device.sync.outbox.setSender('stalled', () => new Promise(() => undefined));
  device.sync.outbox.add({
    id: 'upload-1',
    transport: 'stalled',
    lane: 'uploads',
    payload: {},
    createdIds: [],
  });

  device.sync.runCommand(updateEvent, { id, title: 'Optician' });

  await expect.poll(() => user.listRecords(eventKind)).toMatchObject([{ title: 'Optician' }]);
});

test.each(['cache/event/', 'cache-manifest'])(
  'a damaged %s entry is refilled from the server',
  async (keyPart) => {
    const { id, device } = await createDeviceWithEvent();
    const key = (await device.storage.listKeys()).find((candidate) => candidate.includes(keyPart));
    await device.storage.write([[key, '{"trunc']]);

    await device.restart();
    await device.synchronize();

    expect(device.records.get(eventKind, id).title).toBe('Dentist');
  },
);

test('a write reaches the server although the storage is full', async () => {
  const { user, id, device } = await createDeviceWithEvent();
  device.storage.isFull = true;

  device.sync.runCommand(updateEvent, { id, title: 'Optician' });
  await device.sync.outbox.flush();

  expect(device.sync.outbox.hasStorageError).toBe(true);
  expect(await user.listRecords(eventKind)).toMatchObject([{ title: 'Optician' }]);
});

test('changes pulled while the storage was full are stored once it has room', async () => {
  const { user, id, device } = await createDeviceWithEvent();
  device.storage.isFull = true;
  await user.call('PATCH', `/events/${id}`, { title: 'Optician' });
  await expect(device.synchronize()).rejects.toThrow('disk is full');

  device.storage.isFull = false;
  await device.synchronize();
  await device.restart();

  expect(device.records.get(eventKind, id).title).toBe('Optician');
});

test("the later edit wins although its device's clock is a day behind", async () => {
  const { user, id, device } = await createDeviceWithEvent();
  device.clockOffsetMs = -DAY_MS;
  await user.call('PATCH', `/events/${id}`, { title: 'Earlier edit' });

  device.sync.runCommand(updateEvent, { id, title: 'Later edit' });
  await device.synchronize();

  expect(await user.listRecords(eventKind)).toMatchObject([{ title: 'Later edit' }]);
});

test('no cache entry grows past its size cap', async () => {
  const user = await server.createUser();
  for (let index = 0; index < 120; index++) {
    await user.call('POST', '/events', createEventInput({ notes: 'x'.repeat(5000) }));
  }

  const device = await startDevice(user);

  const entryLengths = [...device.storage.values.values()].map((text) => text.length);
  expect(Math.max(...entryLengths)).toBeLessThan(210_000);
});

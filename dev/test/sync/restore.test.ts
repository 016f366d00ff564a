import { createEvent, eventKind } from '@daycomb/core/calendar';
import { expect, test } from 'vitest';
import { createEventInput } from '../../../server/test/support/events';
import { setUpTestServer } from '../../../server/test/support/testServer';
import { startNewEpoch, takeSnapshot } from '../support/backup';
import { startDevice } from '../support/simulatedDevice';

const server = setUpTestServer();

async function createEvents(user, titles) {
  for (const title of titles) await user.call('POST', '/events', createEventInput({ title }));
}

function listTitles(events) {
  return events.map(({ title }) => title).sort();
}

/** A device that holds one event from before the backup and one from after it. */
async function startDeviceAheadOfBackup() {
  const user = await server.createUser();
  await createEvents(user, ['Backed up']);
  const restoreSnapshot = await takeSnapshot(server);
  await createEvents(user, ['Lost']);
  return { user, device: await startDevice(user), restoreSnapshot };
}

test('in a new epoch, a device receives the changes that reuse its old positions', async () => {
  const { user, device, restoreSnapshot } = await startDeviceAheadOfBackup();
  await restoreSnapshot();
  await startNewEpoch(server);
  await createEvents(user, ['New 1', 'New 2']);

  await device.synchronize();

  expect(listTitles(device.records.list(eventKind))).toEqual(['Backed up', 'New 1', 'New 2']);
});

test('a cursor past the end of the feed starts a new epoch', async () => {
  const { device, restoreSnapshot } = await startDeviceAheadOfBackup();
  await restoreSnapshot();

  await device.synchronize();

  expect(listTitles(device.records.list(eventKind))).toEqual(['Backed up']);
});

test('the replaced cache is stored although its cursor equals the old one', async () => {
  const { user, device, restoreSnapshot } = await startDeviceAheadOfBackup();
  await restoreSnapshot();
  await startNewEpoch(server);
  await createEvents(user, ['New']);
  await device.synchronize();

  await device.restart();

  expect(listTitles(device.records.list(eventKind))).toEqual(['Backed up', 'New']);
});

test('writes in the outbox, accepted or queued, reach the restored server', async () => {
  const { user, device, restoreSnapshot } = await startDeviceAheadOfBackup();
  const unsubscribe = device.sync.outbox.changed.subscribe(() => {
    if (device.sync.outbox.entries[0].status === 'accepted') device.network = 'offline';
  });
  for (const title of ['Accepted', 'Queued']) {
    device.sync.runCommand(createEvent, createEventInput({ title }));
  }
  await device.sync.outbox.flush();
  unsubscribe();
  await restoreSnapshot();
  await startNewEpoch(server);

  await device.synchronize();

  expect(listTitles(await user.listRecords(eventKind))).toEqual([
    'Accepted',
    'Backed up',
    'Queued',
  ]);
});

test('a session that was refreshed after the backup stays valid', async () => {
  const user = await server.createUser();
  const restoreSnapshot = await takeSnapshot(server);
  let { refreshToken } = user.session;
  for (let index = 0; index < 3; index++) {
    ({ refreshToken } = await user.call('POST', '/auth/refresh', { refreshToken }));
  }
  await restoreSnapshot();

  expect((await user.request('POST', '/auth/refresh', { refreshToken })).status).toBe(200);
});

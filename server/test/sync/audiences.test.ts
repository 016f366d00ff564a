import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readVisibleRecords } from '../../src/sync/readRecords';
import { listSummaries } from '../chat/support';
import { setUpTestServer } from '../support/testServer';
import { listRequests } from './randomRequests';

const USER_COUNT = 3;
const STEP_COUNT = Number(process.env.TEST_STEP_COUNT ?? 300);
const MAX_PICKS_PER_STEP = 30;
const TIMEOUT_MS = STEP_COUNT * 1000;

const server = setUpTestServer();

async function createDevice() {
  return { api: await server.createUser('max'), cursor: 0, records: new Map() };
}

async function pullRecords(device) {
  const { cursor, changes } = await device.api.pullChanges(device.cursor);
  device.cursor = cursor;
  for (const { kind, id, record } of changes) {
    if (record) device.records.set(`${kind} ${id}`, record);
    else device.records.delete(`${kind} ${id}`);
  }
}

/** Reads the tables directly, so the result does not depend on the feed's stamps. */
async function readExpectedRecords(userId) {
  const { db, tables } = server.context;
  const entries = await Promise.all(
    tables.all.map(async (syncedTable) => {
      const records = await readVisibleRecords(db, syncedTable, userId, undefined);
      return records.map((record) => [`${syncedTable.kind.name} ${record.id}`, record]);
    }),
  );
  return new Map(entries.flat());
}

async function pickRequest({ api, records }, otherDevice, name, pickItem) {
  const lastMessageIds = (await listSummaries(api)).map(({ lastMessage }) => lastMessage.id);
  const requests = listRequests({
    user: api.session.user,
    otherUser: otherDevice.api.session.user,
    cardId: pickItem(lastMessageIds.slice(0, 2)),
    name,
    pickItem,
    pickRecord: (kind) =>
      records.get(pickItem([...records.keys()].filter((key) => key.startsWith(`${kind} `)))) ?? {},
  });
  return pickItem(requests.flatMap(([weight, ...request]) => Array(weight).fill(request)));
}

test(
  'after each random write, every device holds exactly the records that its user may see',
  async () => {
    const randomValues = fc.sample(fc.noBias(fc.nat()), STEP_COUNT * MAX_PICKS_PER_STEP);
    function pickItem(items) {
      return items[randomValues.pop() % items.length];
    }
    const devices = await Promise.all(Array.from({ length: USER_COUNT }, createDevice));

    for (let step = 0; step < STEP_COUNT; step++) {
      const device = pickItem(devices);
      const otherDevice = pickItem(devices.filter((candidate) => candidate !== device));
      const request = await pickRequest(device, otherDevice, `Name ${step}`, pickItem);
      const description = `step ${step}: ${JSON.stringify(request)}`;

      const { status } = await device.api.request(...request);
      expect(status, description).toBeLessThan(500);
      if (status >= 400) continue;
      if (request[1] === '/account') devices[devices.indexOf(device)] = await createDevice();

      await Promise.all(devices.map(pullRecords));
      for (const { api, records } of devices) {
        expect(records, description).toEqual(await readExpectedRecords(api.id));
      }
    }
  },
  TIMEOUT_MS,
);

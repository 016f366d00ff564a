import { randomUUID } from 'node:crypto';
import {
  categoryKind,
  createCategory,
  createEvent,
  deleteCategory,
  deleteEvent,
  eventKind,
  updateEvent,
} from '@daycomb/core/calendar';
import { sortBy } from '@daycomb/core/collections';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createEventInput } from '../../../server/test/support/events';
import { setUpTestServer } from '../../../server/test/support/testServer';
import { startDevice } from '../support/simulatedDevice';

const server = setUpTestServer();

function pickItem(items, number) {
  return items[number % items.length];
}

/** Each action gets a device, a random number, and the ids of the events that must survive. */
const ACTIONS = {
  createEvent({ sync, records }, number, expectedIds) {
    const input = createEventInput({ categoryId: pickItem(records.list(categoryKind), number).id });
    sync.runCommand(createEvent, input);
    expectedIds.add(input.id);
  },
  renameEvent({ sync, records }, number) {
    const event = pickItem(records.list(eventKind), number);
    if (event) sync.runCommand(updateEvent, { id: event.id, title: `Title ${number}` });
  },
  moveEvent({ sync, records }, number) {
    const event = pickItem(records.list(eventKind), number);
    const start = new Date(Date.UTC(2026, number % 24, 15)).toISOString();
    if (event) sync.runCommand(updateEvent, { id: event.id, start, end: start });
  },
  deleteEvent({ sync, records }, number, expectedIds) {
    const event = pickItem(records.list(eventKind), number);
    if (event) sync.runCommand(deleteEvent, { id: event.id });
    expectedIds.delete(event?.id);
  },
  createCategory({ sync }) {
    const id = randomUUID();
    sync.runCommand(createCategory, { id, name: id.slice(0, 8), color: '#123456' });
  },
  deleteCategory({ sync, records }, number) {
    const category = pickItem(records.list(categoryKind), number);
    if (!category.isDefault) sync.runCommand(deleteCategory, { id: category.id });
  },
  changeNetwork(device, number) {
    device.network = pickItem(['online', 'offline', 'losesResponses'], number);
  },
  flush: ({ sync }) => sync.outbox.flush(),
  pull: ({ sync }) => Promise.allSettled([sync.pull()]),
  restart: (device) => device.restart(),
};

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(1),
  actionName: fc.constantFrom(...Object.keys(ACTIONS)),
  number: fc.nat(1000),
});

test('two devices agree with the server after random edits, lost responses and restarts', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 30, maxLength: 60 }),
    async (steps) => {
      const user = await server.createUser();
      const devices = [await startDevice(user), await startDevice(user)];
      const expectedIds = new Set();

      for (const { deviceIndex, actionName, number } of steps) {
        await ACTIONS[actionName](devices[deviceIndex], number, expectedIds);
      }
      for (const device of [...devices, ...devices]) await device.synchronize();

      expect(new Set((await user.listRecords(eventKind)).map(({ id }) => id))).toEqual(expectedIds);
      for (const device of devices) {
        device.network = 'offline';
        await device.restart();
        for (const kind of [eventKind, categoryKind]) {
          const expectedRecords = sortBy(await user.listRecords(kind), ({ id }) => id);
          expect(sortBy(device.records.list(kind), ({ id }) => id)).toEqual(expectedRecords);
        }
      }
    },
  );
  await fc.assert(property, { numRuns: 25 });
});

import { randomUUID } from 'node:crypto';
import { categoryKind, eventKind } from '@daycomb/core/calendar';
import { beforeEach, expect, test } from 'vitest';
import { setUpTestServer } from '../support/testServer';
import { createEventInput, listSummaries } from './support';

const server = setUpTestServer();
let user;
beforeEach(async () => {
  user = await server.createUser();
});

async function findCategory(name) {
  return (await user.listRecords(categoryKind)).find((category) => category.name === name);
}

test('a new account has three categories, one of them the default', async () => {
  const categories = await user.listRecords(categoryKind);
  expect(Object.fromEntries(categories.map(({ name, isDefault }) => [name, isDefault]))).toEqual({
    Work: false,
    Family: false,
    Self: true,
  });
});

test('the feed carries the record that a write answered with', async () => {
  const event = await user.call('POST', '/events', createEventInput({ reminders: [30] }));
  expect(await user.listRecords(eventKind)).toEqual([event]);
});

test('a PATCH that puts the end before the start is refused', async () => {
  const { id } = await user.call('POST', '/events', createEventInput());
  const response = await user.request('PATCH', `/events/${id}`, { start: '2027-04-01T10:00:00Z' });
  expect(response).toMatchObject({
    status: 400,
    body: { error: { fields: { end: expect.any(String) } } },
  });
});

test('simultaneous edits of different occurrences both survive', async () => {
  const { id } = await user.call(
    'POST',
    '/events',
    createEventInput({ rrule: 'FREQ=DAILY;COUNT=3' }),
  );
  await Promise.all([
    user.call('PATCH', `/events/${id}/occurrences/2027-03-02T15:15:00/this`, { title: 'Gala' }),
    user.call('DELETE', `/events/${id}/occurrences/2027-03-03T15:15:00/this`),
  ]);
  expect(await listSummaries(user)).toEqual(['2027-03-02T15:15 Gala', '2027-03-04T15:15 Swim']);
});

test('editing the following occurrences stores both parts of the series', async () => {
  const { id } = await user.call(
    'POST',
    '/events',
    createEventInput({ rrule: 'FREQ=DAILY;COUNT=2' }),
  );
  await user.call('PATCH', `/events/${id}/occurrences/2027-03-03T15:15:00/following`, {
    newId: randomUUID(),
    title: 'Dive',
  });
  expect(await listSummaries(user)).toEqual(['2027-03-02T15:15 Swim', '2027-03-03T15:15 Dive']);
});

test('deleting a category sends its moved events to other devices', async () => {
  const [work, self] = [await findCategory('Work'), await findCategory('Self')];
  await user.call('POST', '/events', createEventInput({ categoryId: work.id }));
  const { cursor } = await user.pullChanges();
  await user.call('DELETE', `/categories/${work.id}`);
  const { changes } = await user.pullChanges(cursor);
  expect(changes.find(({ kind }) => kind === 'event').record.categoryId).toBe(self.id);
});

test('the default category cannot be deleted', async () => {
  const { id } = await findCategory('Self');
  expect((await user.request('DELETE', `/categories/${id}`)).status).toBe(409);
});

test.each([
  ['PATCH', '/events/EVENT'],
  ['DELETE', '/events/EVENT'],
  ['PATCH', '/events/EVENT/occurrences/2027-03-02T15:15:00/this'],
  ['DELETE', '/events/EVENT/occurrences/2027-03-02T15:15:00/all'],
  ['PATCH', '/categories/CATEGORY'],
  ['DELETE', '/categories/CATEGORY'],
])('%s %s is not found for another user', async (method, pathTemplate) => {
  const { id, categoryId } = await user.call('POST', '/events', createEventInput());
  const stranger = await server.createUser();
  const path = pathTemplate.replace('EVENT', id).replace('CATEGORY', categoryId);
  expect((await stranger.request(method, path, {})).status).toBe(404);
});

test("an event cannot be put in another user's category", async () => {
  const input = createEventInput({ categoryId: (await findCategory('Work')).id });
  const stranger = await server.createUser();
  expect((await stranger.request('POST', '/events', input)).status).toBe(404);
});

test('an account with events can be deleted', async () => {
  await user.call('POST', '/events', createEventInput());
  expect((await user.request('DELETE', '/account')).status).toBe(200);
});

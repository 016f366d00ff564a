import { randomUUID } from 'node:crypto';
import { getHabitLogId, habitKind, habitLogKind } from '@daycomb/core/habits';
import { beforeEach, describe, expect, test } from 'vitest';
import { signInAs } from '../../../dev/server/apiClient';
import { setUpTestServer } from '../support/testServer';

const DATE = '2027-03-01';
const PLAN_LIMIT_RESPONSE = { status: 403, body: { error: { code: 'plan_limit' } } };

const server = setUpTestServer();
let user;
beforeEach(async () => {
  user = await server.createUser();
});

function postHabit(fields = {}) {
  return user.request('POST', '/habits', { id: randomUUID(), name: 'Run', ...fields });
}

async function createHabits(count) {
  const ids = [];
  while (ids.length < count) ids.push((await postHabit({ startDate: DATE })).body.id);
  return ids;
}

function postTick(habitId, delta = 1, headers = {}) {
  return user.request('POST', `/habits/${habitId}/ticks`, { date: DATE, delta }, headers);
}

test('the feed carries the habit that a write answered with', async () => {
  const { body } = await postHabit({ weekdays: [5, 1], targetPerDay: 3, reminderTime: '07:30' });
  expect(await user.listRecords(habitKind)).toEqual([{ ...body, weekdays: [1, 5] }]);
});

test.each([
  ['name', ' '],
  ['weekdays', []],
  ['targetPerDay', 21],
  ['reminderTime', '25:00'],
  ['startDate', '1000-01-01'],
])('an invalid %s is refused by name', async (field, value) => {
  const { body } = await postHabit({ [field]: value });
  expect(Object.keys(body.error.fields)).toEqual([field]);
});

test('simultaneous ticks all count, in one log', async () => {
  const [habitId] = await createHabits(1);
  await Promise.all([1, 2, 3, 4].map(() => postTick(habitId)));
  expect(await user.listRecords(habitLogKind)).toEqual([
    { id: getHabitLogId(habitId, DATE), habitId, date: DATE, count: 4 },
  ]);
});

test('a resent tick counts once', async () => {
  const [habitId] = await createHabits(1);
  const headers = { 'Idempotency-Key': randomUUID() };
  await postTick(habitId, 1, headers);
  await postTick(habitId, 1, headers);
  expect(await user.listRecords(habitLogKind)).toMatchObject([{ count: 1 }]);
});

test('a tick undone on two devices leaves zero', async () => {
  const [habitId] = await createHabits(1);
  for (const delta of [1, -1, -1]) await postTick(habitId, delta);
  expect(await user.listRecords(habitLogKind)).toMatchObject([{ count: 0 }]);
});

test('a change on the first day preserves the target of days already filled in', async () => {
  const { id } = (await postHabit({ startDate: '2027-03-02' })).body;
  await postTick(id);
  const change = { targetPerDay: 3, effectiveDate: '2027-03-02' };
  const habit = await user.call('PATCH', `/habits/${id}`, change);
  expect(habit.pastSchedules).toMatchObject([{ endDate: '2027-03-02', targetPerDay: 1 }]);
});

test('simultaneous skips of adjoining days merge into one range', async () => {
  const [id] = await createHabits(1);
  await Promise.all(
    ['2027-03-02', '2027-03-03'].map((date) =>
      user.call('POST', `/habits/${id}/skips`, { firstDate: date, lastDate: date }),
    ),
  );
  const [habit] = await user.listRecords(habitKind);
  expect(habit.skips).toEqual([{ firstDate: '2027-03-02', lastDate: '2027-03-03' }]);
});

test('deleting a habit removes its logs from the feed', async () => {
  const [id] = await createHabits(1);
  const log = (await postTick(id)).body;
  const { cursor } = await user.pullChanges();
  await user.call('DELETE', `/habits/${id}`);
  const { changes } = await user.pullChanges(cursor);
  expect(changes).toContainEqual({ kind: 'habitLog', id: log.id, record: null });
});

test.each([
  ['PATCH', '', { name: 'Mine' }],
  ['DELETE', '', undefined],
  ['POST', '/ticks', { date: DATE }],
  ['POST', '/skips', { firstDate: DATE, lastDate: DATE }],
])("%s /habits/:id%s on another user's habit is a 404", async (method, suffix, body) => {
  const [id] = await createHabits(1);
  const otherUser = await server.createUser();
  expect((await otherUser.request(method, `/habits/${id}${suffix}`, body)).status).toBe(404);
});

test('of eight simultaneous creates on Free, five succeed', async () => {
  const responses = await Promise.all(Array.from({ length: 8 }, () => postHabit()));
  const statuses = responses.map(({ status }) => status).sort();
  expect(statuses).toEqual([200, 200, 200, 200, 200, 403, 403, 403]);
});

test('an archived habit cannot be restored above the limit', async () => {
  const [id] = await createHabits(5);
  await user.call('PATCH', `/habits/${id}`, { archived: true });
  await createHabits(1);
  const response = await user.request('PATCH', `/habits/${id}`, { archived: false });
  expect(response).toMatchObject(PLAN_LIMIT_RESPONSE);
});

describe('with six habits after a downgrade', () => {
  let ids;
  beforeEach(async () => {
    const { handle } = user.session.user;
    await signInAs(server.url, handle, 'pro');
    ids = await createHabits(6);
    await signInAs(server.url, handle, 'free');
  });

  test('only the oldest five can be ticked', async () => {
    const responses = await Promise.all(ids.map((id) => postTick(id)));
    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200, 200, 200, 403]);
  });

  test('the newest cannot be edited', async () => {
    const response = await user.request('PATCH', `/habits/${ids[5]}`, { name: 'Swim' });
    expect(response).toMatchObject(PLAN_LIMIT_RESPONSE);
  });

  test.each([
    ['archived', 'PATCH', { archived: true }],
    ['deleted', 'DELETE', undefined],
  ])('the newest can be %s', async (_action, method, body) => {
    expect((await user.request(method, `/habits/${ids[5]}`, body)).status).toBe(200);
  });

  test('archiving an older one makes the newest editable', async () => {
    await user.call('PATCH', `/habits/${ids[0]}`, { archived: true });
    expect((await postTick(ids[5])).status).toBe(200);
  });
});

import { randomUUID } from 'node:crypto';
import { countdownKind } from '@daycomb/core/countdowns';
import { expect, test } from 'vitest';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

function postCountdown(user, fields = { targetAt: '2090-06-01T12:00:00Z' }) {
  return user.request('POST', '/countdowns', { id: randomUUID(), title: 'Trip', ...fields });
}

test('with no time chosen the target is local midnight', async () => {
  const user = await server.createUser();
  await postCountdown(user, { emoji: '👩‍👩‍👧‍👦', targetDate: '2090-12-25', timeZone: 'Asia/Tokyo' });
  expect(await user.listRecords(countdownKind)).toMatchObject([
    { emoji: '👩‍👩‍👧‍👦', targetDate: '2090-12-25', targetAt: '2090-12-24T15:00:00.000Z' },
  ]);
});

test.each([
  ['no target', {}],
  ['a date without a zone', { targetDate: '2090-12-25' }],
  ['two targets', { targetAt: '2090-06-01T12:00Z', targetDate: '2090-12-25', timeZone: 'UTC' }],
])('a countdown with %s is refused', async (_description, fields) => {
  expect((await postCountdown(await server.createUser(), fields)).status).toBe(400);
});

test('of five simultaneous creates on Free, three succeed', async () => {
  const user = await server.createUser();
  const responses = await Promise.all(Array.from({ length: 5 }, () => postCountdown(user)));
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 200, 403, 403]);
});

test('an archived countdown cannot be restored above the limit', async () => {
  const user = await server.createUser();
  const path = `/countdowns/${(await postCountdown(user)).body.id}`;
  await user.call('PATCH', path, { archived: true });
  await Promise.all([1, 2, 3].map(() => postCountdown(user)));
  const { body } = await user.request('PATCH', path, { archived: false });
  expect(body.error.code).toBe('plan_limit');
});

test.each(['PATCH', 'DELETE'])("%s on another user's countdown is a 404", async (method) => {
  const { id } = (await postCountdown(await server.createUser())).body;
  const otherUser = await server.createUser();
  expect((await otherUser.request(method, `/countdowns/${id}`, {})).status).toBe(404);
});

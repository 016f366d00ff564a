import { once } from 'node:events';
import { DAY_MS, MINUTE_MS } from '@daycomb/core/time';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { ApiClient } from '../../../dev/server/apiClient';
import { sessions } from '../../src/accounts/tables';
import { deleteExpiredRows } from '../../src/cleanup';
import { openSocket } from '../support/openSocket';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

function refreshTokens({ refreshToken }) {
  return new ApiClient(server.url).request('POST', '/auth/refresh', { refreshToken });
}

test('an access token expires after 15 minutes', async () => {
  const user = await server.createUser();

  server.advanceClock(15 * MINUTE_MS);

  expect((await user.request('GET', '/sync')).status).toBe(401);
});

test('a refresh whose response was lost can be repeated', async () => {
  const { session } = await server.createUser();
  const lostResponse = await refreshTokens(session);

  const repeatedResponse = await refreshTokens(session);

  expect(repeatedResponse.body.refreshToken).toBe(lostResponse.body.refreshToken);
  expect(repeatedResponse.body.refreshToken).not.toBe(session.refreshToken);
});

test('reuse of a superseded refresh token ends the session', async () => {
  const { session } = await server.createUser();
  const second = await refreshTokens(session);
  const third = await refreshTokens(second.body);

  await refreshTokens(session);

  expect((await refreshTokens(third.body)).status).toBe(401);
});

test('a refresh token with a changed generation is refused', async () => {
  const { session } = await server.createUser();

  const response = await refreshTokens({
    refreshToken: session.refreshToken.replace('.0.', '.1.'),
  });

  expect(response.status).toBe(401);
});

test('signing out invalidates the access token at once', async () => {
  const user = await server.createUser();

  await user.call('DELETE', '/auth/session');

  expect((await user.request('GET', '/sync')).status).toBe(401);
});

test("signing out closes the session's socket", async () => {
  const user = await server.createUser();
  const closed = once(await openSocket(user), 'close');

  await user.call('DELETE', '/auth/session');

  expect((await closed)[0]).toBe(4401);
});

test.each([
  [179, 1],
  [181, 0],
])('after %i idle days the cleanup leaves %i sessions', async (dayCount, expectedCount) => {
  const user = await server.createUser();
  server.advanceClock(dayCount * DAY_MS);

  await deleteExpiredRows(server.context);

  expect(await server.context.db.$count(sessions, eq(sessions.userId, user.id))).toBe(
    expectedCount,
  );
});

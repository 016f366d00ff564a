import { DAY_MS } from '@daycomb/core/time';
import { expect, onTestFinished, test, vi } from 'vitest';
import { ApiClient } from '@/services/api/apiClient';
import { ConnectionError } from '@/services/api/http';
import { setUpTestServer } from '../../../server/test/support/testServer';
import { listenOnFreePort } from '../../server/standIn';

const server = setUpTestServer();

async function createClient(apiUrl = server.url) {
  const user = await server.createUser();
  const callbacks = { saveTokens: vi.fn(), onSessionExpired: vi.fn() };
  return { user, ...callbacks, api: new ApiClient({ apiUrl, tokens: user.session, ...callbacks }) };
}

test('after a month offline, waiting requests share one refresh', async () => {
  const { api, saveTokens } = await createClient();
  server.advanceClock(31 * DAY_MS);

  await Promise.all([api.get('/sync'), api.get('/sync'), api.get('/me')]);

  expect(saveTokens).toHaveBeenCalledOnce();
});

test('a refused refresh reports that the session has expired', async () => {
  const { user, api, onSessionExpired } = await createClient();
  await user.call('DELETE', '/auth/session');

  await expect(api.get('/sync')).rejects.toMatchObject({ status: 401 });

  expect(onSessionExpired).toHaveBeenCalledOnce();
});

test("a captive portal's 401 does not end the session", async () => {
  const portal = await listenOnFreePort((_request, response) =>
    response.writeHead(401).end('<h1>Wi-Fi</h1>'),
  );
  onTestFinished(portal.stop);
  const { api, onSessionExpired } = await createClient(portal.url);

  await expect(api.get('/sync')).rejects.toThrow(ConnectionError);

  expect(onSessionExpired).not.toHaveBeenCalled();
});

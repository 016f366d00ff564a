import { once } from 'node:events';
import fc from 'fast-check';
import { beforeAll, expect, test, vi } from 'vitest';
import { ApiClient, signInAs } from '../../../dev/server/apiClient';
import { createContactPair } from '../chat/support';
import { openSocket } from '../support/openSocket';
import { setUpTestServer } from '../support/testServer';
import { BAD_VALUES, createInputGenerator, listRoutes } from './fuzzInputs';

const REQUESTS_PER_ROUTE = Number(process.env.FUZZ_REQUEST_COUNT ?? 15);
/** These would end the session that the test uses. */
const SKIPPED_ROUTES = ['DELETE /account', 'DELETE /auth/session'];
/** The fields of routes that have no command in core. */
const ROUTE_FIELDS = {
  'GET /sync': ['cursor'],
  'GET /users': ['q'],
  'GET /places': ['q'],
  'GET /route': ['from', 'to', 'mode'],
  'GET /holidays': ['country', 'year'],
  'GET /conversations/:id/messages': ['after', 'before'],
  'GET /conversations/:id/changes': ['after'],
  'POST /auth/refresh': ['refreshToken'],
  'POST /auth/session': ['code', 'codeVerifier', 'redirectUri'],
  'POST /conversations': ['id', 'type', 'memberIds', 'name'],
  'POST /link-previews': ['url'],
  'POST /accounting/connect': ['businessId'],
};
/** Pages that are mounted as routers of their own. */
const PAGE_ROUTES = ['/auth/authorize', '/delete-account', '/accounting/callback'].flatMap((path) =>
  ['GET', 'POST'].map((method) => ({ method, path, fields: ['email', 'codeId', 'code', 'state'] })),
);

const server = setUpTestServer();
const randomNumbers = fc.sample(fc.noBias(fc.nat()), 100_003);
let drawCount = 0;

function pickItem(items) {
  return items[randomNumbers[drawCount++ % randomNumbers.length] % items.length];
}

beforeAll(() => new ApiClient(server.url).call('POST', '/dev/samples', { zone: 'Europe/London' }));

test.each(['robin', 'morgan'])(
  'no route answers bad input from %s with a 500',
  async (handle) => {
    const user = await signInAs(server.url, handle);
    const generateInput = createInputGenerator((await user.pullChanges()).changes, pickItem);
    const routes = [...listRoutes(server.context), ...PAGE_ROUTES];

    const failures = [];
    for (const route of routes) {
      const name = `${route.method} ${route.path}`;
      if (SKIPPED_ROUTES.includes(name)) continue;
      for (let index = 0; index < REQUESTS_PER_ROUTE; index++) {
        const { path, body } = generateInput({ fields: ROUTE_FIELDS[name], ...route });
        const { status } = await user.request(route.method, path, body);
        if (status === 500)
          failures.push(`${route.method} ${path} ${JSON.stringify(body)}`.slice(0, 600));
      }
    }

    expect(routes.length).toBeGreaterThan(80);
    expect(failures).toEqual([]);
  },
  600_000,
);

test('no frame with a bad value causes an unexpected error', async () => {
  const { sender, conversationId } = await createContactPair(server);
  const logError = vi.spyOn(server.context.logger, 'error');
  const validFrames = [
    { type: 'message.send', conversationId, clientId: 'c1', kind: 'text', body: 'Hello' },
    {
      type: 'message.send',
      conversationId,
      clientId: 'c2',
      kind: 'file',
      attachmentKey: sender.id,
    },
    {
      type: 'message.send',
      conversationId,
      clientId: 'c3',
      kind: 'invite',
      invite: { type: 'event', targetId: sender.id },
    },
    { type: 'read', conversationId, seq: 1 },
    { type: 'typing', conversationId },
  ];

  for (let index = 0; index < 20 * REQUESTS_PER_ROUTE; index++) {
    const frame = pickItem(validFrames);
    const socket = await openSocket(sender);
    socket.send(JSON.stringify({ ...frame, [pickItem(Object.keys(frame))]: pickItem(BAD_VALUES) }));
    socket.close();
    await once(socket, 'close');
  }

  expect(logError.mock.calls).toEqual([]);
});

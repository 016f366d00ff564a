import { afterEach, beforeAll, describe, expect, test, vi } from 'vitest';
import { symbols } from 'pino';
import { ApiClient } from '../../../dev/server/apiClient';
import { setUpTestServer } from '../support/testServer';

const ROUTE_PATH = '/route?from=51.4,-2.5&to=51.46,-2.46';
const PLACES_PATH = '/places?q=hillside';

describe('with both engines', () => {
  const server = setUpTestServer({
    environment: { TRAVEL_TIMEOUT_MS: '1500', LOG_LEVEL: 'silent' },
  });
  let user;

  beforeAll(async () => {
    user = await server.createUser();
  });
  afterEach(() => server.standIns.travel.setState('up'));

  test('a place has a name, an address and coordinates', async () => {
    expect(await user.call('GET', PLACES_PATH)).toEqual({
      places: [
        { name: 'Hillside School', address: 'Beacon Road, Combeford', lat: 51.46, lng: -2.46 },
      ],
    });
  });

  test('a house is named by its street address', async () => {
    const { places } = await user.call('GET', '/places?q=14 Mill Lane&near=51.4,-2.5');

    expect(places).toMatchObject([{ name: '14 Mill Lane', address: 'Combeford' }]);
  });

  test.each([
    ['driving', 1200],
    ['cycling', 2400],
    ['walking', 7200],
  ])('%s takes %i seconds', async (mode, durationSeconds) => {
    expect(await user.call('GET', `${ROUTE_PATH}&mode=${mode}`)).toEqual({ durationSeconds });
  });

  test('an unreachable place gives no_route', async () => {
    const response = await user.request('GET', '/route?from=51.4,-2.5&to=-33.9,151.2');

    expect(response).toMatchObject({ status: 404, body: { error: { code: 'no_route' } } });
  });

  test.each([
    ['/places', 'q'],
    ['/places?q=a', 'q'],
    ['/places?q=ab&q=cd', 'q'],
    ['/route?from=91,0&to=0,0', 'from'],
    ['/route?from=0,0&to=school', 'to'],
    ['/route?from=0,0&to=,', 'to'],
    [`${ROUTE_PATH}&mode=flying`, 'mode'],
  ])('%s is refused for its %s', async (path, field) => {
    const { status, body } = await user.request('GET', path);

    expect([status, Object.keys(body.error.fields)]).toEqual([400, [field]]);
  });

  describe.each([PLACES_PATH, ROUTE_PATH])('%s', (path) => {
    test.each(['down', 'unresponsive'])('gives 503 when the engine is %s', async (state) => {
      server.standIns.travel.setState(state);

      expect((await user.request('GET', path)).status).toBe(503);
    });

    test('needs an access token', async () => {
      expect((await new ApiClient(server.url).request('GET', path)).status).toBe(401);
    });
  });

  test('the log of a failed route holds no position', async () => {
    const { logger } = server.context;
    logger.level = 'debug';
    const writeLine = vi.spyOn(logger[symbols.streamSym], 'write').mockReturnValue(true);
    server.standIns.travel.setState('down');

    await user.request('GET', '/route?from=51.41234,-2.51234&to=51.46,-2.46');

    logger.level = 'silent';
    const output = writeLine.mock.calls.join('\n');
    expect(output).toContain('travel engine request failed');
    expect(output).not.toMatch(/51\.41234|2\.51234/);
  });
});

describe('without engines', () => {
  const server = setUpTestServer({ environment: { PHOTON_URL: '', VALHALLA_URL: '' } });

  test('place search is reported as off', async () => {
    expect(await new ApiClient(server.url).call('GET', '/capabilities')).toMatchObject({
      placeSearch: false,
    });
  });

  test('a route gives 503', async () => {
    const user = await server.createUser();

    expect((await user.request('GET', ROUTE_PATH)).status).toBe(503);
  });
});

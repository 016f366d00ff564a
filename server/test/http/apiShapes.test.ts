import { randomUUID } from 'node:crypto';
import { describe, expect, test, vi } from 'vitest';
import { ApiClient } from '../../../dev/server/apiClient';
import { RateLimitRefusal } from '../../src/http/errors';
import { createEventInput } from '../support/events';
import { setUpTestServer } from '../support/testServer';
import { createErrorShape, createHabitInput } from './shapes';

const rateLimiter = { consume: vi.fn(async () => undefined), close: async () => undefined };
const server = setUpTestServer({ adapters: { rateLimiter } });

const FLOATING_CALENDAR = [
  'BEGIN:VCALENDAR',
  ...['BEGIN:VEVENT', 'UID:1', 'SUMMARY:Choir', 'DTSTART:20270701T190000', 'END:VEVENT'],
  ...['BEGIN:VEVENT', 'UID:2', 'SUMMARY:No start', 'END:VEVENT'],
  'END:VCALENDAR',
].join('\r\n');

describe('accounts', () => {
  test('GET /health needs no token', async () => {
    expect((await new ApiClient(server.url).request('GET', '/health')).status).toBe(200);
  });

  test('POST /dev/session returns the same user for the same handle', async () => {
    const api = new ApiClient(server.url);
    const { user } = await api.call('POST', '/dev/session', { handle: 'a_1' });

    expect(await api.call('POST', '/dev/session', { handle: 'a_1', plan: 'max' })).toMatchObject({
      accessToken: expect.any(String),
      user: { id: user.id, plan: 'max' },
    });
  });

  test('PATCH /me returns the user', async () => {
    const user = await server.createUser();

    expect(await user.call('PATCH', '/me', { messagePolicy: 'nobody' })).toMatchObject({
      id: user.id,
      handle: user.session.user.handle,
      plan: 'free',
      messagePolicy: 'nobody',
      readReceipts: true,
    });
  });

  test('DELETE /account invalidates the token', async () => {
    const user = await server.createUser();

    await user.call('DELETE', '/account');

    expect(await user.request('GET', '/sync')).toMatchObject(createErrorShape(401));
  });
});

describe.each([
  ['/events', 'event', createEventInput, { title: 'Optician' }],
  ['/habits', 'habit', createHabitInput, { targetPerDay: 3 }],
])('%s', (path, kind, createInput, patch) => {
  async function createUserWithRecord() {
    const user = await server.createUser();
    const input = createInput();
    const record = await user.call('POST', path, input);
    return { user, input, record, recordPath: `${path}/${input.id}` };
  }

  test('POST returns the record', async () => {
    const { input, record } = await createUserWithRecord();

    expect(record).toMatchObject(input);
  });

  test('PATCH returns the whole record', async () => {
    const { user, input, recordPath } = await createUserWithRecord();

    expect(await user.call('PATCH', recordPath, patch)).toMatchObject({ ...input, ...patch });
  });

  test.each(['/sync', '/sync?cursor='])('GET %s lists the record', async (syncPath) => {
    const { user, record } = await createUserWithRecord();

    expect(await user.call('GET', syncPath)).toMatchObject({
      more: false,
      changes: expect.arrayContaining([{ kind, id: record.id, record }]),
    });
  });

  test('after DELETE, the feed reports a null record', async () => {
    const { user, record, recordPath } = await createUserWithRecord();
    const { cursor } = await user.call('GET', '/sync');

    await user.call('DELETE', recordPath);

    const { changes } = await user.call('GET', `/sync?cursor=${cursor}`);
    expect(changes).toEqual([{ kind, id: record.id, record: null }]);
  });

  test.each(['PATCH', 'DELETE'])("%s of another user's record is a 404", async (method) => {
    const { recordPath } = await createUserWithRecord();
    const stranger = await server.createUser();

    expect(await stranger.request(method, recordPath)).toMatchObject(createErrorShape(404));
  });

  test("POST with the id of another user's record is a 409", async () => {
    const { input } = await createUserWithRecord();
    const stranger = await server.createUser();

    expect(await stranger.request('POST', path, input)).toMatchObject(createErrorShape(409));
  });

  test('simultaneous requests with one Idempotency-Key return the same record', async () => {
    const user = await server.createUser();
    const request = ['POST', path, createInput(), { 'Idempotency-Key': randomUUID() }];

    const [first, second] = await Promise.all([user.call(...request), user.call(...request)]);

    expect(second).toEqual(first);
  });
});

describe('calendar files', () => {
  function importCalendar(user) {
    return user.call('POST', '/imports/ics?zone=Europe/Berlin', FLOATING_CALENDAR, {
      'content-type': 'text/calendar',
    });
  }

  test('POST /imports/ics counts the imported events and names the skipped ones', async () => {
    expect(await importCalendar(await server.createUser())).toMatchObject({
      imported: 1,
      skipped: [{ title: 'No start', reason: expect.any(String) }],
    });
  });

  test('GET /exports/calendar.ics has a floating time in the zone of its import', async () => {
    const user = await server.createUser();
    await importCalendar(user);

    const calendar = String(await user.call('GET', '/exports/calendar.ics'));

    expect(calendar).toContain('DTSTART;TZID=Europe/Berlin:20270701T190000');
  });
});

describe('errors', () => {
  test('invalid input is a 400 that names the field', async () => {
    const user = await server.createUser();

    const response = await user.request('POST', '/habits', createHabitInput({ targetPerDay: 21 }));

    expect(response).toMatchObject(
      createErrorShape(400, { fields: { targetPerDay: expect.any(String) } }),
    );
  });

  test.each([undefined, 'not-a-token'])('the access token %s is a 401', async (accessToken) => {
    const response = await new ApiClient(server.url, accessToken).request('GET', '/sync');

    expect(response).toMatchObject(createErrorShape(401));
  });

  test('a sixth habit on the Free plan is a 403 with the code plan_limit', async () => {
    const user = await server.createUser();
    for (let count = 0; count < 5; count++) await user.call('POST', '/habits', createHabitInput());

    const response = await user.request('POST', '/habits', createHabitInput());

    expect(response).toMatchObject(createErrorShape(403, { code: 'plan_limit' }));
  });

  test('an oversized body is a 413', async () => {
    const user = await server.createUser();

    const response = await user.request('POST', '/events', { notes: 'x'.repeat(2 ** 21) });

    expect(response).toMatchObject(createErrorShape(413));
  });

  test('a request past the rate limit is a 429', async () => {
    const user = await server.createUser();
    rateLimiter.consume.mockRejectedValueOnce(new RateLimitRefusal(1000));

    expect(await user.request('GET', '/sync')).toMatchObject(createErrorShape(429));
  });
});

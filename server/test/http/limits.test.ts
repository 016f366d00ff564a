import { once } from 'node:events';
import { expect, test } from 'vitest';
import { createEventInput } from '../support/events';
import { openSocket } from '../support/openSocket';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

test.each([
  ['malformed JSON', '{"title":', 400],
  ['deeply nested JSON', '['.repeat(100_000) + ']'.repeat(100_000), 400],
  ['a body over 1 MB', JSON.stringify({ notes: 'x'.repeat(2 ** 20) }), 413],
])('%s is refused', async (_name, body, expectedStatus) => {
  const user = await server.createUser();

  const response = await user.request('POST', '/events', body);

  expect(response).toMatchObject({
    status: expectedStatus,
    body: { error: { message: expect.any(String) } },
  });
});

test('an invalid field is named in the error', async () => {
  const user = await server.createUser();

  const { body } = await user.request('POST', '/events', createEventInput({ title: ' ' }));

  expect(body.error.fields).toEqual({ title: 'Title is needed.' });
});

test('characters that PostgreSQL cannot store are dropped from text', async () => {
  const user = await server.createUser();

  const event = await user.call('POST', '/events', createEventInput({ title: 'Tea\0 \ud83d🍵' }));

  expect(event.title).toBe('Tea 🍵');
});

test.each([
  ['a frame that is not JSON', 'hello', 4400],
  ['a frame of an unknown type', '{"type":"constructor"}', 4400],
  ['a frame over 128 kB', 'x'.repeat(200_000), 1009],
])('%s closes the socket', async (_name, frame, expectedCode) => {
  const socket = await openSocket(await server.createUser());

  socket.send(frame);

  expect((await once(socket, 'close'))[0]).toBe(expectedCode);
});

import { once } from 'node:events';
import { expect, onTestFinished, test, vi } from 'vitest';
import { messagesTopic } from '../../src/chat/delivery';
import { defineTopic, publishMessage } from '../../src/realtime/messageBus';
import { runUserWrite } from '../../src/sync/runWrite';
import { createContactPair, expectFrames } from '../chat/support';
import { createEventInput } from '../support/events';
import { openSocket } from '../support/openSocket';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer({ environment: { LOG_LEVEL: 'silent' } });

function failQuery() {
  throw new Error('Connection terminated unexpectedly');
}

test("one user's slow writes leave database connections for other users", async () => {
  const [slowUser, otherUser] = [await server.createUser(), await server.createUser()];
  const controller = new AbortController();
  const released = once(controller.signal, 'abort');
  const slowWrites = Array.from({ length: 2 * server.context.settings.databasePoolSize }, () =>
    runUserWrite(server.context, slowUser.id, () => released),
  );
  onTestFinished(async () => {
    controller.abort();
    await Promise.all(slowWrites);
  });

  const { status } = await otherUser.request('POST', '/events', createEventInput());

  expect(status).toBe(200);
});

test('connections that are lost before BEGIN are returned to the pool', async () => {
  const { db, settings } = server.context;
  function cutConnection(client) {
    client.connection.stream.destroy();
  }

  db.$client.on('acquire', cutConnection);
  for (let index = 0; index < settings.databasePoolSize; index++) {
    await expect(db.transaction(vi.fn())).rejects.toThrow();
  }
  db.$client.off('acquire', cutConnection);

  expect((await fetch(`${server.url}/health`)).status).toBe(200);
});

test('a message relay whose query fails is retried', async () => {
  const { conversationId, senderSocket, recipientSocket } = await createContactPair(server);
  const { id } = await senderSocket.sendText(conversationId, 'Six');
  const select = vi.spyOn(server.context.db, 'select').mockImplementationOnce(failQuery);

  await publishMessage(server.context.db, messagesTopic, {
    type: 'message.changed',
    messageIds: [id],
  });

  await expectFrames(recipientSocket, 'message.changed', [{ message: { id } }]);
  expect(select.mock.results[0].type).toBe('throw');
});

test('a relay that fails on every attempt closes the sockets, so that the apps catch up', async () => {
  const closed = once(await openSocket(await server.createUser()), 'close');
  const topic = defineTopic('failing');
  server.context.bus.subscribe(topic, failQuery);

  await publishMessage(server.context.db, topic, null);

  expect((await closed)[0]).toBe(1006);
});

import { randomUUID } from 'node:crypto';
import { habitLogKind } from '@daycomb/core/habits';
import { DAY_MS } from '@daycomb/core/time';
import { expect, test } from 'vitest';
import { deleteExpiredRows } from '../../src/cleanup';
import { createBusiness } from '../business/support';
import { createContactPair } from '../chat/support';
import { listTablesContaining } from '../support/tableContents';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

function createIdempotentRequest(method, path, body) {
  return [method, path, body, { 'Idempotency-Key': randomUUID() }];
}

async function runCleanupAfter(dayCount) {
  server.advanceClock(dayCount * DAY_MS);
  await deleteExpiredRows(server.context);
  server.advanceClock(-dayCount * DAY_MS);
}

async function createMessageWithReaction() {
  const pair = await createContactPair(server);
  const body = randomUUID();
  const { id } = await pair.senderSocket.sendText(pair.conversationId, body);
  const reaction = createIdempotentRequest('PUT', `/messages/${id}/reaction`, { emoji: '👍' });
  await pair.recipient.call(...reaction);
  return { ...pair, id, body, reaction };
}

test('no table holds the text of a deleted message that had a reaction', async () => {
  const { sender, id, body } = await createMessageWithReaction();

  await sender.call('DELETE', `/messages/${id}`);

  expect(await listTablesContaining(server, body)).toEqual([]);
});

test('a repeated reaction returns the message as it is now', async () => {
  const { sender, recipient, id, reaction } = await createMessageWithReaction();

  await sender.call('DELETE', `/messages/${id}`);

  expect(await recipient.call(...reaction)).toMatchObject({ id, body: null });
});

test("another user's stored response does not keep the handle of a deleted account", async () => {
  const [owner, invitee] = await Promise.all([server.createUser('pro'), server.createUser()]);
  const { handle } = invitee.session.user;
  const businessId = (await createBusiness(owner)).id;
  await owner.call(...createIdempotentRequest('POST', '/team-members', { businessId, handle }));

  await invitee.call('DELETE', '/account');

  expect(await listTablesContaining(server, handle)).toEqual([]);
});

test('no table holds the name of a deleted habit after two days', async () => {
  const user = await server.createUser();
  const habit = { id: randomUUID(), name: randomUUID() };
  await user.call(...createIdempotentRequest('POST', '/habits', habit));
  await user.call('DELETE', `/habits/${habit.id}`);

  await runCleanupAfter(2);

  expect(await listTablesContaining(server, habit.name)).toEqual([]);
});

test('a tick that is repeated after two days counts once', async () => {
  const user = await server.createUser();
  const { id } = await user.call('POST', '/habits', { id: randomUUID(), name: 'Read' });
  const tick = createIdempotentRequest('POST', `/habits/${id}/ticks`, { date: '2027-01-04' });
  await user.call(...tick);
  await runCleanupAfter(2);

  await user.call(...tick);

  expect(await user.listRecords(habitLogKind)).toMatchObject([{ count: 1 }]);
});

test("a report's copy of a message is deleted after 90 days", async () => {
  const { recipient, conversationId, id, body } = await createMessageWithReaction();
  await recipient.call('POST', '/reports', { conversationId, messageId: id, reason: 'spam' });

  await runCleanupAfter(91);

  expect(await listTablesContaining(server, body)).toEqual(['messages']);
});

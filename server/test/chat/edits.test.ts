import { expect, test } from 'vitest';
import { setUpTestServer } from '../support/testServer';
import { createContactPair, listMessages } from './support';

const server = setUpTestServer();

async function createSentMessage(body = 'Dinner at six') {
  const pair = await createContactPair(server);
  const { id } = await pair.senderSocket.sendText(pair.conversationId, body);
  return { ...pair, messageId: id, path: `/messages/${id}` };
}

test('the changes after a rev hold only the messages changed since', async () => {
  const { sender, recipient, conversationId, senderSocket, path } = await createSentMessage();
  const { id } = await senderSocket.sendText(conversationId, 'Mistake');
  await sender.call('DELETE', `/messages/${id}`);
  await sender.call('PATCH', path, { body: 'Dinner at seven' });

  expect(
    await recipient.call('GET', `/conversations/${conversationId}/changes?after=1`),
  ).toMatchObject({
    rev: 2,
    messages: [{ body: 'Dinner at seven', editedAt: expect.any(String) }],
  });
});

test('a user has one reaction to a message', async () => {
  const { recipient, path } = await createSentMessage();
  await recipient.call('PUT', `${path}/reaction`, { emoji: '👍' });
  const message = await recipient.call('PUT', `${path}/reaction`, { emoji: '😂' });
  expect(message).toHaveProperty('reactions', { [recipient.id]: '😂' });
});

test('simultaneous reactions both survive', async () => {
  const { sender, recipient, conversationId, path } = await createSentMessage();
  await Promise.all(
    [sender, recipient].map((user) => user.call('PUT', `${path}/reaction`, { emoji: '👍' })),
  );
  const [, message] = await listMessages(sender, conversationId);
  expect(message?.reactions).toEqual({ [sender.id]: '👍', [recipient.id]: '👍' });
});

test.each([
  ['PATCH', { body: 'Changed' }],
  ['DELETE', {}],
])("%s of another member's message is a 403", async (method, body) => {
  const { recipient, path } = await createSentMessage();
  expect((await recipient.request(method, path, body)).status).toBe(403);
});

test('a deleted message cannot be edited', async () => {
  const { sender, path } = await createSentMessage();
  await sender.call('DELETE', path);
  expect((await sender.request('PATCH', path, { body: 'Back' })).status).toBe(409);
});

test('a blocked sender can still delete their message', async () => {
  const { sender, recipient, path } = await createSentMessage();
  await recipient.call('PUT', `/blocks/${sender.id}`);
  expect(await sender.call('DELETE', path)).toMatchObject({
    body: null,
    deletedAt: expect.any(String),
  });
});

test('a report is mailed to the operator with the reported text', async () => {
  const { sender, recipient, conversationId, messageId, path } = await createSentMessage('Buy now');
  await recipient.call('POST', '/reports', { conversationId, messageId, reason: 'spam' });
  await sender.call('DELETE', path);

  await expect
    .poll(() => server.standIns.mailbox.listMail(server.context.settings.operatorEmail), {
      timeout: 10_000,
    })
    .toMatchObject([
      { subject: 'Daycomb report: spam', text: expect.stringContaining('"Buy now"') },
    ]);
});

test('a message of another conversation cannot be reported', async () => {
  const { messageId } = await createSentMessage();
  const { sender, conversationId } = await createContactPair(server);
  const response = await sender.request('POST', '/reports', {
    conversationId,
    messageId,
    reason: 'spam',
  });
  expect(response.status).toBe(404);
});

import { expect, test } from 'vitest';
import { setUpTestServer } from '../support/testServer';
import { connectChatSocket, createGroupChat } from './support';

const server = setUpTestServer();

test('a member of a deleted group cannot write to a new group that has its id', async () => {
  const [formerMember, creator, invitee] = await Promise.all(
    Array.from({ length: 3 }, () => server.createUser()),
  );
  const id = await createGroupChat(formerMember, 'Old', [invitee]);
  const socket = await connectChatSocket(formerMember);
  await socket.sendText(id, 'Fills the cache of facts');
  await formerMember.call('POST', `/conversations/${id}/leave`);
  await creator.call('POST', '/conversations', { id, type: 'group', memberIds: [invitee.id] });

  const ack = await socket.sendMessage({ conversationId: id, body: 'Hello' });

  expect(ack).toMatchObject({ error: { status: 404 } });
});

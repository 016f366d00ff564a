import { once } from 'node:events';
import type { UserClient } from '../server/apiClient';
import {
  connectChatSocket,
  createAcceptedChat,
  createDirectChat,
  createGroupChat,
  sendTextAs,
} from '../server/chat/chatClient';
import type { SampleAccounts } from './sampleAccounts';

async function markRead(user: UserClient, conversationId: string, seq: number): Promise<void> {
  const socket = await connectChatSocket(user);
  socket.sendFrame({ type: 'read', conversationId, seq });
  await once(socket.events, 'read');
  socket.close();
}

export async function seedChat({ robin, sam, alex, morgan }: SampleAccounts): Promise<void> {
  const samChatId = await createAcceptedChat(sam, robin, 'Are we out of oat milk?');
  const answer = await sendTextAs(robin, samChatId, 'Nearly. I will get some on the way home.');
  for (const user of [robin, sam]) await markRead(user, samChatId, answer.seq);

  const alexChatId = await createAcceptedChat(robin, alex, 'Adding you to the family group.');
  await markRead(alex, alexChatId, 1);

  const groupId = await createGroupChat(robin, 'Family', [sam, alex]);
  const question = await sendTextAs(sam, groupId, 'The lido reopens this weekend. Who is in?');
  await sendTextAs(sam, groupId, `${sam.serverUrl}/dev/web/lido`);
  const reply = await sendTextAs(robin, groupId, 'Me, if there is cake afterwards.', question.seq);
  for (const user of [sam, alex])
    await user.call('PUT', `/messages/${reply.id}/reaction`, { emoji: '😂' });
  for (const user of [robin, sam, alex]) await markRead(user, groupId, reply.seq);
  await sendTextAs(alex, groupId, 'I can drive. Room for three and the picnic.');

  const requestId = await createDirectChat(morgan, robin);
  await sendTextAs(morgan, requestId, 'Hello Robin, Alex says your porch light needs a look?');
}

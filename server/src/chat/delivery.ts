import { randomUUID } from 'node:crypto';
import type {
  ConversationChangedFrame,
  MessageFrame,
  ReadFrame,
  TypingFrame,
} from '@daycomb/core/chat';
import { sql } from 'drizzle-orm';
import { memoizePerServer, type ServerContext } from '../context';
import { isAnyOf } from '../db/columns';
import type { Queryable } from '../db/connect';
import { defineTopic, publishMessage } from '../realtime/messageBus';
import { selectReaders } from './synced';
import { messages } from './tables';

/** This many UUIDs fit in the 8,000 bytes of one NOTIFY. */
export const MAX_IDS_PER_NOTIFICATION = 180;

interface MessageNotification {
  type: MessageFrame['type'];
  messageIds: string[];
  /** The server that delivers to its own sockets directly, if any. */
  originId?: string | null;
}

interface SignalNotification {
  userIds: string[];
  frame: TypingFrame | ReadFrame | ConversationChangedFrame;
}

export const messagesTopic = defineTopic<MessageNotification>('messages');
const signalTopic = defineTopic<SignalNotification>('chatSignal');

export const getOrigin = memoizePerServer(() => ({ id: randomUUID() }));

/** Sends `frame` to the sockets of `userIds` in every server process. */
export async function publishSignal(db: Queryable, { userIds, frame }: SignalNotification) {
  for (let index = 0; index < userIds.length; index += MAX_IDS_PER_NOTIFICATION) {
    const chunk = userIds.slice(index, index + MAX_IDS_PER_NOTIFICATION);
    await publishMessage(db, signalTopic, { userIds: chunk, frame });
  }
}

async function deliverMessages(context: ServerContext, notification: MessageNotification) {
  const { type, messageIds, originId } = notification;
  if (originId === getOrigin(context).id) return;
  const rows = await context.db
    .select({
      message: messages,
      readerIds: sql<string[]>`array(${selectReaders(messages.conversationId)})`,
    })
    .from(messages)
    .where(isAnyOf(messages.id, messageIds))
    .orderBy(messages.seq);
  for (const { message, readerIds } of rows) context.sockets.send(readerIds, { type, message });
}

export function subscribeToChatTopics(context: ServerContext): void {
  context.bus.subscribe(messagesTopic, (notification) => deliverMessages(context, notification));
  context.bus.subscribe(signalTopic, ({ userIds, frame }) => context.sockets.send(userIds, frame));
}

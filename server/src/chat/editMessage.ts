import { applyMessageEdit, decideSend, type Message, type MessageEdit } from '@daycomb/core/chat';
import { createNotFoundError, Refusal } from '@daycomb/core/errors';
import { and, eq } from 'drizzle-orm';
import type { Queryable } from '../db/connect';
import { publishMessage } from '../realtime/messageBus';
import { includesUser } from '../sync/syncedTable';
import type { UserWrite } from '../sync/write';
import { messagesTopic } from './delivery';
import { lockFacts } from './facts';
import { selectReaders } from './synced';
import { conversations, messages } from './tables';

/** Throws a 404 unless the message exists and `userId` may read its conversation. */
export async function requireReadableMessage(
  db: Queryable,
  userId: string,
  id: string,
): Promise<Message> {
  const isReadable = includesUser(selectReaders(messages.conversationId), userId);
  const [message] = await db
    .select()
    .from(messages)
    .where(and(eq(messages.id, id), isReadable));
  if (!message) throw createNotFoundError();
  return message;
}

export async function editMessage(write: UserWrite, id: string, edit: MessageEdit): Promise<void> {
  const { db, userId, now } = write;
  const { conversationId } = await requireReadableMessage(db, userId, id);
  const facts = await lockFacts(write, conversationId);
  const lockedMessage = await requireReadableMessage(db, userId, id);
  // An edit or a reaction reaches the recipient like a new message. Deleting is always allowed.
  const decision = decideSend(facts, userId, 'text');
  if (decision instanceof Refusal && edit.type !== 'delete') throw decision;

  const rev = facts.rev + 1;
  const message = { ...applyMessageEdit(lockedMessage, edit, userId, now), rev };
  await db.update(conversations).set({ rev }).where(eq(conversations.id, conversationId));
  await db.update(messages).set(message).where(eq(messages.id, id));
  await publishMessage(db, messagesTopic, { type: 'message.changed', messageIds: [id] });
}

import {
  applyMessageEdit,
  decideSend,
  listReaderIds,
  type Message,
  type MessageEdit,
} from '@daycomb/core/chat';
import { createNotFoundError, Refusal } from '@daycomb/core/errors';
import { eq } from 'drizzle-orm';
import type { Queryable } from '../db/connect';
import { publish } from '../realtime/messageBus';
import type { UserWrite } from '../sync/write';
import { messagesTopic } from './delivery';
import { lockFacts } from './facts';
import { conversations, messages } from './tables';

/** Reads a message without checking who may see it. */
export async function requireMessage(db: Queryable, id: string): Promise<Message> {
  const [message] = await db.select().from(messages).where(eq(messages.id, id));
  if (!message) throw createNotFoundError();
  return message;
}

export async function editMessage(
  write: UserWrite,
  id: string,
  edit: MessageEdit,
): Promise<Message> {
  const { db, userId, now } = write;
  const { conversationId } = await requireMessage(db, id);
  const facts = await lockFacts(write, conversationId);
  if (!listReaderIds(facts).includes(userId)) throw createNotFoundError();
  // An edit or a reaction reaches the recipient like a new message. Deleting is always allowed.
  const decision = decideSend(facts, userId, 'text');
  if (decision instanceof Refusal && edit.type !== 'delete') throw decision;

  const rev = facts.rev + 1;
  const lockedMessage = await requireMessage(db, id);
  const message = { ...applyMessageEdit(lockedMessage, edit, userId, now), rev };
  await db.update(conversations).set({ rev }).where(eq(conversations.id, conversationId));
  await db.update(messages).set(message).where(eq(messages.id, id));
  await publish(db, messagesTopic, { type: 'message.changed', messageIds: [id] });
  return message;
}

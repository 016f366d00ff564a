import { randomUUID } from 'node:crypto';
import {
  createMessage,
  decideSend,
  type Message,
  type MessageContent,
  type NewMessage,
} from '@daycomb/core/chat';
import { createInputError, Refusal } from '@daycomb/core/errors';
import { and, eq } from 'drizzle-orm';
import type { Write } from '../sync/write';
import { makeContacts } from './contacts';
import { isMember, lockFacts, markMembersChanged, type VersionedFacts } from './facts';
import { prepareMessageInserter } from './insertMessages';
import { conversationMembers, messages } from './tables';

interface StoreOptions {
  /** The server that will deliver to its own sockets after the commit. */
  originId?: string;
  /** Runs for a message that is new and allowed. Returns the content to store, or throws. */
  verifyContent?(): Promise<NewMessage>;
}

export interface StoredMessage {
  message: Message;
  facts: VersionedFacts;
  /** True if the sender had already used this `clientId`, and nothing was stored. */
  isDuplicate: boolean;
}

/** Opens or accepts a message request if the message does so. Returns the facts after that. */
async function authorizeSend(
  write: Write,
  facts: VersionedFacts,
  senderId: string,
  { conversationId, kind }: NewMessage,
): Promise<VersionedFacts> {
  const decision = decideSend(facts, senderId, kind);
  if (decision instanceof Refusal) throw decision;
  const recipient = facts.members.find(({ userId }) => userId !== senderId);
  if (decision === 'deliver' || !recipient) return facts;

  if (decision === 'accept') {
    await makeContacts(write, senderId, recipient.userId);
  } else {
    await write.db
      .update(conversationMembers)
      .set({ status: 'pending' })
      .where(isMember(conversationId, recipient.userId));
    await markMembersChanged(write, conversationId);
  }
  return lockFacts(write, conversationId);
}

/** Decides and stores one message under its conversation's lock. */
export async function storeMessage(
  write: Write,
  senderId: string,
  input: NewMessage,
  { originId, verifyContent }: StoreOptions = {},
): Promise<StoredMessage> {
  const initialFacts = await lockFacts(write, input.conversationId);
  const [original] = await write.db
    .select()
    .from(messages)
    .where(and(eq(messages.senderId, senderId), eq(messages.clientId, input.clientId)));
  if (original) return { message: original, facts: initialFacts, isDuplicate: true };

  const facts = await authorizeSend(write, initialFacts, senderId, input);
  if ((input.replyToSeq ?? 0) > facts.lastSeq) {
    throw createInputError({ replyToSeq: 'The message that you replied to does not exist.' });
  }
  const content = (await verifyContent?.()) ?? input;
  const message = createMessage(content, { id: randomUUID(), seq: 0, senderId, sentAt: write.now });
  const insertMessages = prepareMessageInserter(write.db);
  const seqs = await insertMessages([{ ...facts, messages: [message] }], originId ?? null);
  const seq = seqs.get(message.id);
  if (!seq) throw new Error(`Insert was skipped in locked conversation ${input.conversationId}`);
  return { message: { ...message, seq }, facts, isDuplicate: false };
}

/**
 * Posts as `senderId`, under the same privacy rules as the socket; delivery follows the commit.
 * The caller is responsible for the sender's right to the attachment or the invite's target.
 */
export async function postMessage(
  write: Write,
  senderId: string,
  conversationId: string,
  content: MessageContent,
): Promise<Message> {
  const input = { ...content, conversationId, clientId: randomUUID() };
  return (await storeMessage(write, senderId, input)).message;
}

import {
  listReaderIds,
  listReceiptPeers,
  listTypingPeers,
  seqSchema,
  validateNewMessage,
  type AckFrame,
} from '@daycomb/core/chat';
import { idSchema, validateInput } from '@daycomb/core/validation';
import { and, lt } from 'drizzle-orm';
import Joi from 'joi';
import { memoizePerServer } from '../context';
import { toRefusal } from '../http/errors';
import { sendFrame } from '../realtime/socketRegistry';
import type { FrameHandler } from '../realtime/socketServer';
import { publishSignal } from './delivery';
import { findFacts, isMember } from './facts';
import { consumeFrame } from '../realtime/frameLimiter';
import { SendQueue } from './sendQueue';
import { conversationMembers } from './tables';

const typingSchema = Joi.object({ type: Joi.string(), conversationId: idSchema.required() });
const readSchema = typingSchema.keys({ seq: seqSchema.required() });

const getSendQueue = memoizePerServer((context) => new SendQueue(context));

const handleSend: FrameHandler = async ({ type: _type, ...fields }, connection, context) => {
  const clientId = typeof fields.clientId === 'string' ? fields.clientId : '';
  let ack: AckFrame;
  try {
    await consumeFrame(context, connection.userId);
    const input = validateNewMessage(fields);
    const { id, seq, sentAt } = await getSendQueue(context).send(input, connection);
    ack = { type: 'message.ack', clientId, id, seq, sentAt };
  } catch (error) {
    const refusal = toRefusal(error, context.logger);
    ack = { type: 'message.ack', clientId, error: { ...refusal.toJSON(), status: refusal.status } };
  }
  sendFrame(connection, ack);
};

const handleTyping: FrameHandler = async (frame, { userId }, context) => {
  await consumeFrame(context, userId);
  const { conversationId } = validateInput<{ conversationId: string }>(typingSchema, frame);
  const facts = await findFacts(context.db, conversationId);
  if (!facts) return;
  await publishSignal(context.db, {
    userIds: listTypingPeers(facts, userId).map((peer) => peer.userId),
    frame: { type: 'typing', conversationId, userId },
  });
};

const handleRead: FrameHandler = async (frame, { userId }, context) => {
  await consumeFrame(context, userId);
  const input = validateInput<{ conversationId: string; seq: number }>(readSchema, frame);
  const { conversationId } = input;
  const facts = await findFacts(context.db, conversationId);
  if (!facts || !listReaderIds(facts).includes(userId)) return;

  const seq = Math.min(input.seq, facts.lastSeq);
  const { rowCount } = await context.db
    .update(conversationMembers)
    .set({ readSeq: seq })
    .where(and(isMember(conversationId, userId), lt(conversationMembers.readSeq, seq)));
  if (!rowCount) return;
  await publishSignal(context.db, {
    // The reader's other devices clear their unread count.
    userIds: [userId, ...listReceiptPeers(facts, userId).map((peer) => peer.userId)],
    frame: { type: 'read', conversationId, userId, seq },
  });
};

export const chatFrameHandlers = {
  'message.send': handleSend,
  typing: handleTyping,
  read: handleRead,
};

import Joi from 'joi';
import { createInputError } from '../errors';
import type { MediaFile } from '../media';
import type { Instant } from '../time';
import { createOptionalTextSchema, idSchema, textSchema, validateInput } from '../validation';

export const MAX_MESSAGE_LENGTH = 10_000;
/** Unread messages are counted among this many of a conversation's latest. */
export const MAX_UNREAD_COUNT = 100;
const MAX_SEQ = 2 ** 31 - 1;

export const MESSAGE_KINDS = ['text', 'image', 'file', 'invite'] as const;
export type MessageKind = (typeof MESSAGE_KINDS)[number];

export const INVITE_TYPES = ['calendar', 'event', 'group', 'handover'] as const;

export interface MessageInvite {
  type: (typeof INVITE_TYPES)[number];
  targetId: string;
}

export interface Message {
  id: string;
  conversationId: string;
  /** The position in the conversation, from 1 and without gaps. */
  seq: number;
  /** The conversation's `rev` at the last edit, deletion or reaction; 0 if there was none. */
  rev: number;
  /** Null once the sender's account is deleted. */
  senderId: string | null;
  clientId: string;
  kind: MessageKind;
  body: string | null;
  attachmentKey: string | null;
  fileName: string | null;
  sizeBytes: number | null;
  /** An image's width divided by its height, so that its row has a size before it loads. */
  aspectRatio: number | null;
  invite: MessageInvite | null;
  replyToSeq: number | null;
  /** One emoji for each user id. */
  reactions: Record<string, string>;
  sentAt: Instant;
  editedAt: Instant | null;
  deletedAt: Instant | null;
}

export const EMPTY_CONTENT = {
  body: null,
  attachmentKey: null,
  fileName: null,
  sizeBytes: null,
  aspectRatio: null,
  invite: null,
  replyToSeq: null,
};

/** What a sender chooses. */
export type MessageContent = Pick<Message, 'kind'> &
  Partial<Pick<Message, keyof typeof EMPTY_CONTENT>>;

export type NewMessage = MessageContent & Pick<Message, 'conversationId' | 'clientId'>;

export function getAspectRatio({ width, height }: MediaFile): number | null {
  return width && height ? width / height : null;
}

export function createMessage(
  input: NewMessage,
  { id, seq, senderId, sentAt }: Pick<Message, 'id' | 'seq' | 'senderId' | 'sentAt'>,
): Message {
  return {
    id,
    conversationId: input.conversationId,
    seq,
    rev: 0,
    senderId,
    clientId: input.clientId,
    kind: input.kind,
    body: input.body ?? null,
    attachmentKey: input.attachmentKey ?? null,
    fileName: input.fileName ?? null,
    sizeBytes: input.sizeBytes ?? null,
    aspectRatio: input.aspectRatio ?? null,
    invite: input.invite ?? null,
    replyToSeq: input.replyToSeq ?? null,
    reactions: {},
    sentAt,
    editedAt: null,
    deletedAt: null,
  };
}

export const seqSchema = Joi.number().integer().min(0).max(MAX_SEQ);
export const messageBodySchema = textSchema.max(MAX_MESSAGE_LENGTH).label('Message');

const baseSchema = Joi.object<NewMessage>({
  conversationId: idSchema.required(),
  clientId: Joi.string()
    .pattern(/^[\w.:-]{1,64}$/)
    .message('{#label} must be 1 to 64 letters, digits or hyphens')
    .required(),
  kind: Joi.string().default('text'),
  body: createOptionalTextSchema(MAX_MESSAGE_LENGTH).label('Message'),
  replyToSeq: seqSchema.min(1).allow(null),
});

const attachmentSchema = baseSchema.keys({
  attachmentKey: idSchema.required(),
  fileName: textSchema.max(255).allow(null),
  sizeBytes: Joi.number().integer().min(0).max(MAX_SEQ).allow(null),
  aspectRatio: Joi.number().unsafe().positive().allow(null),
});

// One schema for each kind, because Joi resolves `when` again for every value.
const SCHEMAS_BY_KIND = new Map<unknown, Joi.ObjectSchema<NewMessage>>([
  ['text', baseSchema.keys({ body: messageBodySchema.required() })],
  ['image', attachmentSchema],
  ['file', attachmentSchema],
]);

/** Refuses the `invite` kind: only the invitation routes post cards. */
export function validateNewMessage(input: { kind?: unknown }): NewMessage {
  const schema = SCHEMAS_BY_KIND.get(input.kind ?? 'text');
  if (!schema) throw createInputError({ kind: 'kind must be text, image or file.' });
  return validateInput(schema, input);
}

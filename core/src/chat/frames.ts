import type { ErrorBody, RefusalStatus } from '../errors';
import type { Message } from './message';

export type MessageReceipt = Pick<Message, 'id' | 'seq' | 'sentAt'>;

/** `error.status` tells a transient fault (429 and above) from a final refusal. */
export type AckFrame = { type: 'message.ack'; clientId: string } & (
  MessageReceipt | { error: ErrorBody & { status: RefusalStatus } }
);

export interface MessageFrame {
  type: 'message.new' | 'message.changed';
  message: Message;
}

/** Many messages changed at once, so the device must catch up. */
export interface ConversationChangedFrame {
  type: 'conversation.changed';
  conversationId: string;
}

export interface TypingFrame {
  type: 'typing';
  conversationId: string;
  userId: string;
}

export interface ReadFrame {
  type: 'read';
  conversationId: string;
  userId: string;
  seq: number;
}

/** In rising `seq`. `more` refers to the direction of the request. */
export interface MessagePage {
  messages: Message[];
  more: boolean;
}

/** The messages changed since a `rev`. With `more`, the device must drop its copy instead. */
export interface ConversationChanges extends MessagePage {
  rev: number;
  /** The last `seq` read by each member whose receipts the caller may see. */
  readSeqs: Record<string, number>;
}

/** One row of the chat list. */
export interface ConversationSummary {
  lastMessage: Message;
  rev: number;
  readSeq: number;
  unreadCount: number;
}

export interface SummaryPage {
  summaries: ConversationSummary[];
  more: boolean;
}

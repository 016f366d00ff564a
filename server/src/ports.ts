import type { AccountingAdapters } from './accounting/ports';
import type { MediaAdapters } from './media/ports';
import type { PlansAdapters } from './plans/ports';
import type { TerminalAdapters } from './terminal/ports';
import type { TravelAdapters } from './travel/ports';

export interface Clock {
  now(): Date;
}

export interface Mail {
  to: string;
  subject: string;
  text: string;
  /** Replaces the display name of the configured sender. */
  senderName?: string;
  replyTo?: string;
  attachments?: { filename: string; content: Buffer; contentType: string }[];
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

export interface RateLimit {
  name: string;
  maxCount: number;
  windowSeconds: number;
}

export interface RateLimiter {
  /** Counts one use of `limit` by `key`, and throws a 429 `Refusal` past `maxCount`. */
  consume(limit: RateLimit, key: string): Promise<void>;
  close(): Promise<void>;
}

/** Everything outside the server that an entry point hands in. */
export interface Adapters
  extends AccountingAdapters, MediaAdapters, PlansAdapters, TerminalAdapters, TravelAdapters {
  clock: Clock;
  mailer: Mailer;
  rateLimiter: RateLimiter;
}

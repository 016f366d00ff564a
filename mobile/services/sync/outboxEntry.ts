import type { ErrorBody } from '@daycomb/core/errors';
import type { Instant } from '@daycomb/core/time';

export interface NewOutboxEntry<Payload = unknown> {
  /** Also the idempotency key. */
  id: string;
  /** Selects the sender. */
  transport: string;
  /** Entries of one lane are sent in order; lanes do not wait for each other. */
  lane: string;
  payload: Payload;
  /** Ids that exist only once this entry is accepted. An entry that mentions one depends on it. */
  createdIds: string[];
  createdAt: Instant;
}

export interface OutboxEntry<Payload = unknown> extends NewOutboxEntry<Payload> {
  sequence: number;
  /** The earlier entries that must be accepted before this one is sent. */
  dependencyIds: string[];
  status: 'queued' | 'accepted' | 'refused';
  /** Set once accepted. The entry is kept until a pull has passed this position. */
  feedPosition?: number;
  refusal?: ErrorBody;
}

/**
 * Sends one entry, possibly more than once. Resolves to the write's feed position, or to 0 if the
 * entry can be dropped at once. A transient error is retried; any other `Refusal` is final.
 */
export type OutboxSender<Payload> = (entry: OutboxEntry<Payload>) => Promise<number>;

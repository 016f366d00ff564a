import type { Instant } from '@daycomb/core/time';

/** One terminal, with its business's credentials at the acquirer. */
export interface TerminalAddress {
  merchantAccount: string;
  apiKey: string;
  /** The acquirer's id for the terminal. */
  poiId: string;
}

export interface ChargeRequest {
  /** Identifies the request in later status and abort requests. At most 10 letters and digits. */
  serviceId: string;
  paymentId: string;
  createdAt: Instant;
  currency: string;
  /** Minor units. */
  amount: number;
}

export type ChargeOutcome =
  | { type: 'approved'; amount: number; processorRef: string | null }
  | { type: 'declined' | 'cancelled' | 'not_charged' };

/** Anything but a `ChargeOutcome` leaves open whether the card is charged. */
export type ChargeResult = ChargeOutcome | { type: 'in_progress' | 'not_found' | 'unknown' };

export type TerminalHealth = 'reachable' | 'unreachable' | 'unauthorized';

/** Drives a card terminal. A network failure is a result, not an exception. */
export interface CardProcessor {
  createServiceId(): string;
  checkTerminal(terminal: TerminalAddress, signal?: AbortSignal): Promise<TerminalHealth>;
  /** Waits for the card. Must be called at most once for a `charge`. */
  requestCharge(
    terminal: TerminalAddress,
    charge: ChargeRequest,
    signal: AbortSignal,
  ): Promise<ChargeResult>;
  getChargeStatus(
    terminal: TerminalAddress,
    charge: ChargeRequest,
    signal?: AbortSignal,
  ): Promise<ChargeResult>;
  /** Can arrive too late, so only the result of the charge says whether it was cancelled. */
  abortCharge(terminal: TerminalAddress, charge: ChargeRequest): Promise<void>;
}

export interface TerminalAdapters {
  cardProcessor?: CardProcessor;
}

import { defineKind } from '../records';
import type { Instant, LocalDate } from '../time';

export const PAYMENT_METHODS = ['card_tap', 'cash', 'bank'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export const PAYMENT_STATUSES = ['pending', 'succeeded', 'failed'] as const;
export type PaymentStatus = (typeof PAYMENT_STATUSES)[number];

export const REVERSAL_REASONS = ['mistake', 'refund'] as const;
export type ReversalReason = (typeof REVERSAL_REASONS)[number];

/** Payments are never deleted: a failed or reversed one stays in the invoice's log. */
export interface Payment {
  id: string;
  businessId: string;
  documentId: string;
  /** Minor units of the invoice's currency. */
  amount: number;
  method: PaymentMethod;
  status: PaymentStatus;
  /** The day on which the money arrived, in the business's zone. */
  date: LocalDate;
  processorRef: string | null;
  reversalReason: ReversalReason | null;
  reversedAt: Instant | null;
  /** The part of `amount` that was moved from this void invoice to its re-issue. */
  carriedAmount: number;
  /** The payment on a void invoice that this one was carried from. */
  sourcePaymentId: string | null;
  createdAt: Instant;
}

export const paymentKind = defineKind<Payment>('payment', ({ status, createdAt }) =>
  status === 'pending' ? null : createdAt.slice(0, 7),
);

/** What `payment` contributes to its invoice's `amountPaid`. */
export function getCreditedAmount(payment: Payment): number {
  const isCredited = payment.status === 'succeeded' && payment.reversalReason === null;
  return isCredited ? payment.amount - payment.carriedAmount : 0;
}

import { creditInvoice, paymentKind } from '@daycomb/core/documents';
import { updateRecord } from '@daycomb/core/records';
import { and, eq } from 'drizzle-orm';
import type { Write } from '../sync/write';
import { lockDocument } from './loadDocument';
import { syncedPayments } from './synced';
import { payments } from './tables';

/** After a partial approval, `amount` is lower than the amount that was reserved. */
export type PaymentOutcome =
  { status: 'succeeded'; amount: number; processorRef: string | null } | { status: 'failed' };

/** Ends a card payment's reservation. It does nothing unless the payment is still pending. */
export async function settlePayment(
  write: Write,
  paymentId: string,
  outcome: PaymentOutcome,
): Promise<void> {
  const isPending = and(eq(payments.id, paymentId), eq(payments.status, 'pending'));
  const [payment] = await write.loadWhere(syncedPayments, isPending);
  if (!payment) return;
  const { document, today } = await lockDocument(write, payment.documentId);
  // Checked again, because another process can settle the payment while this one waits for the lock.
  if ((await write.db.$count(payments, isPending)) === 0) return;

  if (outcome.status === 'failed') {
    await write.apply([updateRecord(paymentKind, paymentId, { status: 'failed' })]);
    return;
  }
  const { status, amount, processorRef } = outcome;
  if (amount < 1 || amount > payment.amount) {
    throw new RangeError(`outcome.amount ${amount} is not between 1 and ${payment.amount}`);
  }
  await write.apply([
    updateRecord(paymentKind, paymentId, { status, amount, processorRef }),
    creditInvoice(document, amount, today),
  ]);
}

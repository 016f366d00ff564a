import { createPayment, paymentKind, type Payment } from '@daycomb/core/documents';
import type { RecordReader } from '@daycomb/core/records';
import { isChargeOpen, type ChargeStatus } from '@daycomb/core/terminal';
import { runCommandOnline, writeOnline } from '../records';
import { usePolledStatus } from './polling';

export function findPendingPayment(records: RecordReader, documentId: string): Payment | undefined {
  return records
    .listBy(paymentKind, 'documentId', documentId)
    .find(({ status }) => status === 'pending');
}

/** Repeating it with the same `id`, after a lost response, starts no second charge. */
export function startCharge(
  payment: Pick<Payment, 'id' | 'documentId' | 'amount'> & { terminalId?: string },
): Promise<void> {
  return runCommandOnline(createPayment, { ...payment, method: 'card_tap' });
}

export async function cancelCharge(paymentId: string): Promise<void> {
  await writeOnline('POST', `/payments/${paymentId}/charge/cancel`);
}

export async function resolveCharge(paymentId: string, isCharged: boolean): Promise<void> {
  await writeOnline('POST', `/payments/${paymentId}/charge/resolve`, { isCharged });
}

function isSettled({ state }: ChargeStatus): boolean {
  return !isChargeOpen(state);
}

export function useChargeStatus(paymentId: string) {
  return usePolledStatus(`/payments/${paymentId}/charge`, isSettled);
}

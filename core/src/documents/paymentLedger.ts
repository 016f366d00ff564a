import { sortBy, sumBy } from '../collections';
import { updateRecord, type Change, type RecordReader } from '../records';
import type { LocalDate } from '../time';
import { documentKind, type BusinessDocument } from './document';
import { getCreditedAmount, paymentKind, type Payment } from './payment';
import { getBalance, getDocumentStatus } from './status';

/** Oldest first. */
export function listPayments(records: RecordReader, documentId: string): Payment[] {
  return sortBy(
    records.listBy(paymentKind, 'documentId', documentId),
    ({ date }) => date,
    ({ createdAt }) => createdAt,
  );
}

/** What pending card payments have reserved. */
export function sumReservedAmounts(records: RecordReader, documentId: string): number {
  const payments = records.listBy(paymentKind, 'documentId', documentId);
  return sumBy(payments, ({ status, amount }) => (status === 'pending' ? amount : 0));
}

/** The largest payment that `invoice` accepts now. */
export function getPayableAmount(records: RecordReader, invoice: BusinessDocument): number {
  return getBalance(invoice) - sumReservedAmounts(records, invoice.id);
}

/** Adds `amount`, which is negative for a reversal, to `amountPaid` and updates the status. */
export function creditInvoice(invoice: BusinessDocument, amount: number, today: LocalDate): Change {
  const amountPaid = invoice.amountPaid + amount;
  const status = getDocumentStatus({ ...invoice, amountPaid }, today);
  return updateRecord(documentKind, invoice.id, { amountPaid, status });
}

/** The credited payments of every void invoice that `invoice` replaces, oldest invoice first. */
export function listCarriablePayments(records: RecordReader, invoice: BusinessDocument): Payment[] {
  const replaced = invoice.replacedId && records.get(documentKind, invoice.replacedId);
  if (!replaced) return [];
  const payments = listPayments(records, replaced.id).filter(
    (payment) => getCreditedAmount(payment) > 0,
  );
  return [...listCarriablePayments(records, replaced), ...payments];
}

export function getCarriableAmount(records: RecordReader, invoice: BusinessDocument): number {
  const creditedAmount = sumBy(listCarriablePayments(records, invoice), getCreditedAmount);
  return Math.min(creditedAmount, getPayableAmount(records, invoice));
}

import { groupBy } from '@daycomb/core/collections';
import { getCreditedAmount, type Payment } from '@daycomb/core/documents';
import { isAnyOf } from '../db/columns';
import { payments } from '../documents/tables';
import type { LocalInvoice } from './exportInvoice';
import type { PaymentExport, RemoteInvoice, RemotePayment } from './ports';
import type { Push, PushResult } from './push';

export interface LinkedInvoice {
  invoice: LocalInvoice;
  remote: RemoteInvoice;
}

/** A payment entered directly in the ledger stands for one local payment of its amount and date. */
function listMissingPayments(localPayments: Payment[], remotePayments: RemotePayment[]): Payment[] {
  const unmatchedEntries = remotePayments.filter(({ localId }) => localId === null);
  const missingPayments: Payment[] = [];
  for (const payment of localPayments) {
    if (remotePayments.some(({ localId }) => localId === payment.id)) continue;
    const entryIndex = unmatchedEntries.findIndex(
      ({ amount, date }) => amount === payment.amount && date === payment.date,
    );
    if (entryIndex >= 0) unmatchedEntries.splice(entryIndex, 1);
    else missingPayments.push(payment);
  }
  return missingPayments;
}

async function readCreditedPayments({ db }: Push, linkedInvoices: LinkedInvoice[]) {
  // The ledger voids an invoice only once it has no payments.
  const ids = linkedInvoices.flatMap(({ invoice }) =>
    invoice.status === 'void' ? [] : invoice.id,
  );
  const rows = await db
    .select()
    .from(payments)
    .where(isAnyOf(payments.documentId, ids))
    .orderBy(payments.createdAt);
  const creditedPayments = rows.filter((payment) => getCreditedAmount(payment) > 0);
  return groupBy(creditedPayments, ({ documentId }) => documentId);
}

/** Deletes the payments that no longer count, then creates the missing ones. */
export async function pushPayments(
  push: Push,
  linkedInvoices: LinkedInvoice[],
  errors: PushResult['errors'],
): Promise<void> {
  const accountId = push.connection.paymentAccountId;
  const paymentsByInvoiceId = await readCreditedPayments(push, linkedInvoices);
  const exports: (PaymentExport & Pick<Payment, 'documentId'>)[] = [];

  for (const { invoice, remote } of linkedInvoices) {
    const localPayments = paymentsByInvoiceId.get(invoice.id) ?? [];
    for (const { localId, externalId } of remote.payments) {
      if (localId === null || localPayments.some(({ id }) => id === localId)) continue;
      const rejection = await push.ledger.deletePayment(externalId);
      if (rejection) errors.set(invoice.id, `A payment was not removed. ${rejection.error}`);
    }

    const invoiceFields = { externalInvoiceId: remote.externalId, currency: invoice.currency };
    for (const payment of listMissingPayments(localPayments, remote.payments)) {
      if (accountId) exports.push({ ...payment, ...invoiceFields, accountId });
      else errors.set(invoice.id, 'Choose a payment account.');
    }
  }

  const results = await push.ledger.createPayments(exports);
  for (const { id, documentId } of exports) {
    const result = results.get(id);
    if (result && 'error' in result)
      errors.set(documentId, `A payment was not added. ${result.error}`);
  }
}

import { findTaxRate } from '@daycomb/core/accounting';
import { calculateLineAmounts, type BusinessDocument } from '@daycomb/core/documents';
import type { InvoiceExport, InvoiceLineExport, Rejection, RemoteInvoice } from './ports';
import type { ConnectionRow } from './tables';

export interface LocalInvoice extends BusinessDocument {
  contactId: string | null;
}

/** Applies the connection's accounts and tax rates, or says which choice is missing. */
export function exportInvoice(
  connection: ConnectionRow,
  invoice: LocalInvoice,
  remote: RemoteInvoice | undefined,
): InvoiceExport | Rejection {
  const { options, salesAccountId } = connection;
  const accountCode = options?.salesAccounts.find(({ id }) => id === salesAccountId)?.code;
  if (!invoice.contactId) return { error: 'Its client is not in Xero yet. Fix the client first.' };
  if (!accountCode) return { error: 'Choose a sales account.' };

  const lines: InvoiceLineExport[] = [];
  for (const line of invoice.lines) {
    const taxType = findTaxRate(connection, line.taxRatePct)?.taxType;
    if (!taxType) return { error: `Choose a Xero tax rate for ${line.taxRatePct}%.` };
    lines.push({ ...line, ...calculateLineAmounts(line, invoice.pricesIncludeTax), taxType });
  }
  return {
    ...invoice,
    contactId: invoice.contactId,
    externalId: remote?.externalId ?? null,
    // An invoice that was approved in the ledger cannot become a draft again.
    isDraft: invoice.status === 'draft' && remote?.status !== 'issued',
    accountCode,
    lines,
  };
}

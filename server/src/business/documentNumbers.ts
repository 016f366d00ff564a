import { documentNumbersKind } from '@daycomb/core/business';
import { createNotFoundError } from '@daycomb/core/errors';
import { updateRecord } from '@daycomb/core/records';
import { eq } from 'drizzle-orm';
import type { Write } from '../sync/write';
import { syncedDocumentNumbers } from './synced';
import { documentNumbers } from './tables';

export async function loadDocumentNumbers(write: Write, businessId: string) {
  const where = eq(documentNumbers.id, businessId);
  const [numbers] = await write.loadWhere(syncedDocumentNumbers, where, 'no key update');
  if (!numbers) throw createNotFoundError();
  return numbers;
}

/** Returns the next number of `kind` and advances the counter. A number is never issued twice. */
export async function issueDocumentNumber(
  write: Write,
  businessId: string,
  kind: 'quote' | 'invoice',
): Promise<number> {
  const { nextQuoteNo, nextInvoiceNo } = await loadDocumentNumbers(write, businessId);
  const fields =
    kind === 'quote'
      ? { lastQuoteNo: nextQuoteNo, nextQuoteNo: nextQuoteNo + 1 }
      : { lastInvoiceNo: nextInvoiceNo, nextInvoiceNo: nextInvoiceNo + 1 };
  await write.apply([updateRecord(documentNumbersKind, businessId, fields)]);
  return kind === 'quote' ? nextQuoteNo : nextInvoiceNo;
}

import { countWorkedMinutes, timeEntryKind } from '../business';
import { sumBy } from '../collections';
import { deriveId, type RecordReader } from '../records';
import { documentKind, type BusinessDocument } from './document';

export interface UnbilledTime {
  timeEntryIds: string[];
  minuteCount: number;
}

function isActiveInvoice({ kind, status }: BusinessDocument): boolean {
  return kind === 'invoice' && status !== 'void';
}

// The ids below are derived, so that two devices that convert offline arrive at the same record.

export function getQuoteJobId(quote: BusinessDocument): string {
  return quote.jobId ?? deriveId('quoteJob', quote.businessId, quote.id);
}

export function getReissueId({ businessId, id }: BusinessDocument): string {
  return deriveId('reissue', businessId, id);
}

export function findQuoteInvoice(records: RecordReader, quoteId: string) {
  return records.listBy(documentKind, 'quoteId', quoteId).find(isActiveInvoice);
}

/** The id of the invoice that bills `quote`, whether or not it exists yet. */
export function getQuoteInvoiceId(records: RecordReader, quote: BusinessDocument): string {
  const invoiceCount = records.listBy(documentKind, 'quoteId', quote.id).length;
  return (
    findQuoteInvoice(records, quote.id)?.id ??
    deriveId('quoteInvoice', quote.businessId, quote.id, String(invoiceCount))
  );
}

/** Of several, the oldest, so that the device and the server choose the same one. */
export function findUninvoicedQuote(records: RecordReader, jobId: string) {
  return records
    .listBy(documentKind, 'jobId', jobId)
    .filter(({ id, status }) => status === 'accepted' && !findQuoteInvoice(records, id))
    .sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt))[0];
}

export function getBilledTimeEntryIds(records: RecordReader, jobId: string): Set<string> {
  const invoices = records.listBy(documentKind, 'jobId', jobId).filter(isActiveInvoice);
  return new Set(invoices.flatMap(({ lines }) => lines.flatMap((line) => line.timeEntryIds ?? [])));
}

/** A job's finished time entries that no invoice bills, with their minutes as timesheets count them. */
export function getUnbilledTime(records: RecordReader, jobId: string): UnbilledTime {
  const billedIds = getBilledTimeEntryIds(records, jobId);
  const entries = records
    .listBy(timeEntryKind, 'jobId', jobId)
    .filter(({ id, endedAt }) => endedAt !== null && !billedIds.has(id));
  return {
    timeEntryIds: entries.map(({ id }) => id),
    minuteCount: sumBy(entries, ({ startedAt, endedAt }) =>
      countWorkedMinutes({ start: startedAt, end: endedAt ?? startedAt }),
    ),
  };
}

export function hasInvoice(records: RecordReader, jobId: string): boolean {
  return records.listBy(documentKind, 'jobId', jobId).some(isActiveInvoice);
}

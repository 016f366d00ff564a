import { businessKind, clientKind } from '@daycomb/core/business';
import { sortBy } from '@daycomb/core/collections';
import { documentKind, getBalance, type BusinessDocument } from '@daycomb/core/documents';
import type { RecordIndex, RecordReader } from '@daycomb/core/records';
import { toLocalDate, type Instant, type LocalDate } from '@daycomb/core/time';
import { t } from 'i18next';
import { useCallback } from 'react';
import { useClock, useLocale } from '../clock';
import { useRecord, useRecords } from '../records';

const unpaidByBusiness: RecordIndex<BusinessDocument> = {
  kind: documentKind,
  name: 'unpaidByBusiness',
  getKeys: (document) => (getBalance(document) > 0 ? [document.businessId] : []),
};

export function getDocumentTitle({ number, kind }: BusinessDocument): string {
  return number ?? t(`documents.unnumbered.${kind}`);
}

export function getClientName(records: RecordReader, { clientId }: BusinessDocument): string {
  return records.get(clientKind, clientId)?.name ?? '';
}

export function useClientName(document: BusinessDocument): string {
  return useRecords((records) => getClientName(records, document));
}

export function sortNewestFirst(documents: BusinessDocument[]): BusinessDocument[] {
  return sortBy(documents, ({ createdAt }) => createdAt).reverse();
}

export function toDeviceDate(instant: Instant): LocalDate {
  return toLocalDate(instant, useLocale.getState().zone);
}

/** Today's date in the business's zone, which decides what is overdue or expired. */
export function useBusinessToday(businessId: string): LocalDate {
  const zone = useRecord(businessKind, businessId)?.timeZone;
  return useClock(({ now, today }) => (zone ? toLocalDate(now, zone) : today));
}

/** Earliest due date first. */
export function listUnpaidInvoices(records: RecordReader, businessId: string): BusinessDocument[] {
  return sortBy(records.listByIndex(unpaidByBusiness, businessId), ({ dueDate }) => dueDate ?? '');
}

export function useUnpaidInvoices(businessId: string): BusinessDocument[] {
  return useRecords(
    useCallback((records) => listUnpaidInvoices(records, businessId), [businessId]),
  );
}

import {
  accountingErrorKind,
  type AccountingAuthorization,
  type AccountingError,
  type LedgerMapping,
} from '@daycomb/core/accounting';
import { businessKind, clientKind } from '@daycomb/core/business';
import { sortBy } from '@daycomb/core/collections';
import { documentKind } from '@daycomb/core/documents';
import type { RecordReader } from '@daycomb/core/records';
import { useCallback, useState } from 'react';
import { useRecords, writeOnline } from '../records';
import { getServices } from '../runtime';
import { usePolledStatus } from '../terminal/polling';

export interface SyncErrorRow extends AccountingError {
  /** The client's name or the invoice's number. */
  title: string;
}

function isFinished({ status }: AccountingAuthorization): boolean {
  return status !== 'pending';
}

/** Opens the consent page in the system browser, and polls for the result. */
export function useAuthorization(businessId: string) {
  const [authorizationId, setAuthorizationId] = useState<string>();
  const path = authorizationId && `/accounting/connect/${authorizationId}`;
  const authorization = usePolledStatus(path, isFinished).status;

  async function startAuthorization() {
    const { id, url } = await writeOnline<AccountingAuthorization>('POST', '/accounting/connect', {
      businessId,
    });
    setAuthorizationId(id);
    await getServices().links.openUrl(url);
  }

  return { authorizationStatus: authorization?.status, startAuthorization };
}

export async function disconnectAccounting(businessId: string): Promise<void> {
  await writeOnline('DELETE', `/accounting/connections/${businessId}`);
}

export async function saveMapping(businessId: string, mapping: Partial<LedgerMapping>) {
  await writeOnline('PATCH', `/accounting/connections/${businessId}`, mapping);
}

/** Retries one failed record, or without `recordId` all of them. */
export async function retrySync(businessId: string, recordId?: string): Promise<void> {
  await writeOnline('POST', `/accounting/connections/${businessId}/retry`, { recordId });
}

function listSyncErrors(records: RecordReader, businessId: string): SyncErrorRow[] {
  const rows = records.listBy(accountingErrorKind, 'businessId', businessId).map((error) => ({
    ...error,
    title:
      records.get(clientKind, error.id)?.name ?? records.get(documentKind, error.id)?.number ?? '',
  }));
  return sortBy(
    rows,
    ({ recordType }) => recordType,
    ({ title }) => title,
  );
}

export function useSyncErrors(businessId: string): SyncErrorRow[] {
  return useRecords(useCallback((records) => listSyncErrors(records, businessId), [businessId]));
}

function listUsedTaxRates(records: RecordReader, businessId: string): number[] {
  const lineRates = records
    .listBy(documentKind, 'businessId', businessId)
    .flatMap(({ lines }) => lines.map(({ taxRatePct }) => taxRatePct));
  const defaultRate = records.get(businessKind, businessId)?.taxRatePct ?? 0;
  return sortBy([...new Set([defaultRate, ...lineRates])], (ratePct) => -ratePct);
}

/** The business's default percentage and those on its documents, highest first. */
export function useUsedTaxRates(businessId: string): number[] {
  return useRecords(useCallback((records) => listUsedTaxRates(records, businessId), [businessId]));
}

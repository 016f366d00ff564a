import { HOUR_MS, type Instant } from '@daycomb/core/time';
import { and, isNull, sql } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import { clients } from '../business/tables';
import { isAnyOf } from '../db/columns';
import { documents } from '../documents/tables';
import { getInstant } from '../leasedJobs/leasedJob';
import type { Write } from '../sync/write';
import { AccountingServiceError } from './ports';
import type { PushResult } from './push';
import { completeBatch, queueInvoices, updateConnection } from './queue';
import type { ConnectionRow, QueuedRecord } from './tables';

const FIRST_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = HOUR_MS;

const FAILURE_MESSAGES: Record<AccountingServiceError['reason'] | 'internal', string> = {
  internal: 'Something went wrong on our side.',
  unauthorized: 'Xero did not accept our sign-in.',
  revoked: 'Xero has ended this connection. Connect again to carry on.',
  rate_limited: 'Xero has asked us to slow down.',
  unavailable: 'Xero is not answering.',
};

const INTERNAL_FAILURE = { reason: 'internal', retryAfterMs: 0 } as const;

export const NO_FAILURE = { lastError: null, retryAt: null, failureCount: 0, isRateLimited: false };

function selectExternalId(externalIds: PushResult['externalIds'], idColumn: AnyPgColumn) {
  return sql`${JSON.stringify(Object.fromEntries(externalIds))}::jsonb ->> ${idColumn}::text`;
}

// External ids are stored with direct queries, because `Write.apply` would queue the records again.

async function saveContactIds(write: Write, externalIds: PushResult['externalIds']) {
  const linkedClients = await write.db
    .update(clients)
    .set({ externalAccountingId: selectExternalId(externalIds, clients.id) })
    .where(and(isAnyOf(clients.id, [...externalIds.keys()]), isNull(clients.externalAccountingId)))
    .returning({ id: clients.id });
  const clientIds = linkedClients.map(({ id }) => id);
  write.stamps.mark(clients, clientIds);
  // Their invoices may have failed for lack of a contact.
  await queueInvoices(write, isAnyOf(documents.clientId, clientIds));
}

async function saveInvoiceIds(write: Write, externalIds: PushResult['externalIds']) {
  const ids = [...externalIds.keys()];
  await write.db
    .update(documents)
    .set({ externalId: selectExternalId(externalIds, documents.id), syncedAt: write.now })
    .where(isAnyOf(documents.id, ids));
  write.stamps.mark(documents, ids);
}

export async function savePushResult(
  write: Write,
  batch: QueuedRecord[],
  { externalIds, errors }: PushResult,
): Promise<void> {
  if (batch[0]?.recordType === 'client') await saveContactIds(write, externalIds);
  else await saveInvoiceIds(write, externalIds);
  await completeBatch(write, batch, errors);
}

/** Returns the time of the next attempt, or null if the owner must connect again. */
export async function saveServiceFailure(
  write: Write,
  { id, failureCount }: ConnectionRow,
  error: unknown,
): Promise<Instant | null> {
  const { reason, retryAfterMs } =
    error instanceof AccountingServiceError ? error : INTERNAL_FAILURE;
  const lastError = FAILURE_MESSAGES[reason];
  if (reason === 'revoked') {
    await updateConnection(write, id, { ...NO_FAILURE, status: 'expired', lastError });
    return null;
  }
  const backoffMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  const jitteredMs = (backoffMs * (1 + Math.random())) / 2;
  const retryAt = getInstant(write.context, Math.max(jitteredMs, retryAfterMs));
  await updateConnection(write, id, {
    lastError,
    retryAt,
    failureCount: failureCount + 1,
    isRateLimited: retryAfterMs > 0,
  });
  return retryAt;
}

import type { LedgerMapping } from '@daycomb/core/accounting';
import { listTransferredBusinessIds, type TeamRole } from '@daycomb/core/business';
import { createConflictError, createInputError } from '@daycomb/core/errors';
import { assertPlanFeature, getActivePlan } from '@daycomb/core/plans';
import type { Change } from '@daycomb/core/records';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { loadMembership } from '../business/access';
import { clients } from '../business/tables';
import { documents } from '../documents/tables';
import { enqueueLeasedJob } from '../leasedJobs/leasedJob';
import type { RowLock } from '../sync/readRecords';
import type { UserWrite, Write } from '../sync/write';
import { enqueueTask } from '../tasks/task';
import type { Organisation } from './ports';
import { queueClients, queueInvoices, requeueRecords, updateConnection } from './queue';
import { releaseGrantTask } from './releaseGrants';
import { syncedConnections } from './synced';
import { syncJob } from './syncJob';
import { NO_FAILURE } from './syncResults';
import { accountingConnections as connections, accountingRecords as records } from './tables';

export async function assertAccountingAccess(
  write: UserWrite,
  businessId: string,
  minimumRole: TeamRole,
  lock?: RowLock,
): Promise<void> {
  const { business } = await loadMembership(write, businessId, minimumRole, lock);
  assertPlanFeature(getActivePlan(business, write.now), 'accountingSync');
}

async function readConnection({ db }: Write, businessId: string) {
  const [connection] = await db.select().from(connections).where(eq(connections.id, businessId));
  return connection;
}

async function requireConnection(write: UserWrite, businessId: string) {
  await assertAccountingAccess(write, businessId, 'admin');
  const connection = await readConnection(write, businessId);
  if (connection?.status !== 'connected') throw createConflictError('Connect to Xero first.');
  return connection;
}

/** Drops every link to the previous organisation. */
async function deleteConnection(write: UserWrite, businessId: string): Promise<void> {
  const { db, stamps } = write;
  const isLinkedClient = and(
    eq(clients.businessId, businessId),
    isNotNull(clients.externalAccountingId),
  );
  const isLinkedInvoice = and(
    eq(documents.businessId, businessId),
    isNotNull(documents.externalId),
  );
  await stamps.markWhere(clients, isLinkedClient);
  await stamps.markWhere(documents, isLinkedInvoice);
  await stamps.markTree(connections, [businessId]);
  await db.update(clients).set({ externalAccountingId: null }).where(isLinkedClient);
  await db.update(documents).set({ externalId: null, syncedAt: null }).where(isLinkedInvoice);
  await db.delete(connections).where(eq(connections.id, businessId));
}

/** Requeues the failed records, or only `recordId`, and ends any backoff but a Retry-After. */
async function restartSync(write: UserWrite, businessId: string, recordId?: string) {
  const isFailed = and(eq(records.businessId, businessId), isNotNull(records.message));
  await requeueRecords(write, recordId ? and(isFailed, eq(records.id, recordId)) : isFailed);
  await updateConnection(write, businessId, {
    optionsReadAt: null,
    retryAt: sql`case when ${connections.isRateLimited} then ${connections.retryAt} end`,
  });
  await enqueueLeasedJob(write, syncJob, businessId);
  return write.load(syncedConnections, businessId);
}

export async function connectOrganisation(
  write: UserWrite,
  businessId: string,
  grantId: string,
  { tenantId, name: tenantName }: Organisation,
): Promise<void> {
  // The exclusive lock waits for writes in progress, which would otherwise never be queued.
  await assertAccountingAccess(write, businessId, 'owner', 'no key update');
  const previous = await readConnection(write, businessId);
  const fields = { status: 'connected', tenantId, tenantName, grantId, ...NO_FAILURE } as const;

  if (previous?.tenantId === tenantId) {
    await updateConnection(write, businessId, fields);
  } else {
    if (previous) await deleteConnection(write, businessId);
    await write.db.insert(connections).values({ id: businessId, ...fields });
    await queueClients(write, eq(clients.businessId, businessId));
    await queueInvoices(write, eq(documents.businessId, businessId));
  }
  if (previous?.grantId)
    await enqueueTask(write.db, releaseGrantTask, { grantId: previous.grantId });
  await restartSync(write, businessId);
}

async function releaseConnection(write: Write, businessId: string): Promise<void> {
  const grantId = (await readConnection(write, businessId))?.grantId;
  if (!grantId) return;
  await updateConnection(write, businessId, {
    ...NO_FAILURE,
    status: 'disconnected',
    grantId: null,
  });
  await enqueueTask(write.db, releaseGrantTask, { grantId });
}

export async function disconnectOrganisation(write: UserWrite, businessId: string): Promise<void> {
  await loadMembership(write, businessId, 'owner', 'no key update');
  await releaseConnection(write, businessId);
}

/** The tokens act as the previous owner's Xero user, who can no longer disconnect the business. */
export async function disconnectTransferredBusinesses(write: Write, changes: Change[]) {
  for (const businessId of listTransferredBusinessIds(changes)) {
    await releaseConnection(write, businessId);
  }
}

export async function retrySync(write: UserWrite, businessId: string, recordId?: string) {
  await requireConnection(write, businessId);
  return restartSync(write, businessId, recordId);
}

function assertOffered(field: string, choice: string | null | undefined, offered: string[] = []) {
  if (!choice || offered.includes(choice)) return;
  throw createInputError({ [field]: 'Xero does not offer this choice. Pick another.' });
}

export async function updateMapping(
  write: UserWrite,
  businessId: string,
  { salesAccountId, paymentAccountId, taxTypes = {} }: Partial<LedgerMapping>,
) {
  const { options } = await requireConnection(write, businessId);
  const salesAccountIds = options?.salesAccounts.map(({ id }) => id);
  const paymentAccountIds = options?.paymentAccounts.map(({ id }) => id);
  const offeredTaxTypes = options?.taxRates.map(({ taxType }) => taxType);
  assertOffered('salesAccountId', salesAccountId, salesAccountIds);
  assertOffered('paymentAccountId', paymentAccountId, paymentAccountIds);
  for (const taxType of Object.values(taxTypes))
    assertOffered('taxTypes', taxType, offeredTaxTypes);

  await updateConnection(write, businessId, {
    salesAccountId,
    paymentAccountId,
    taxTypes: sql`${connections.taxTypes} || ${JSON.stringify(taxTypes)}::jsonb`,
  });
  return restartSync(write, businessId);
}

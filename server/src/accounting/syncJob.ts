import { getActivePlan, PLAN_LIMITS } from '@daycomb/core/plans';
import { DAY_MS, MINUTE_MS, type Instant } from '@daycomb/core/time';
import { eq, sql } from 'drizzle-orm';
import { syncedBusinesses } from '../business/synced';
import { businesses } from '../business/tables';
import type { ServerContext } from '../context';
import { getInstant, type LeasedJob } from '../leasedJobs/leasedJob';
import { readRecords } from '../sync/readRecords';
import { runSystemWrite } from '../sync/runWrite';
import type { Write } from '../sync/write';
import { requireProvider, runWithAccessToken } from './grants';
import { AccountingServiceError, type Ledger } from './ports';
import { pushClients } from './pushClients';
import { pushInvoices } from './pushInvoices';
import { readNextBatch, readNextDueAt, updateConnection } from './queue';
import { syncedConnections } from './synced';
import { NO_FAILURE, savePushResult, saveServiceFailure } from './syncResults';
import {
  accountingConnections as connections,
  type ConnectionRow,
  type QueuedRecord,
} from './tables';

/** Rereading the options also keeps an idle business's refresh token from expiring. */
const OPTIONS_LIFETIME_MS = DAY_MS;
const PLAN_RECHECK_INTERVAL_MS = 10 * MINUTE_MS;

interface SyncRun {
  context: ServerContext;
  connection: ConnectionRow;
  grantId: string;
  signal: AbortSignal;
}

function runWithLedger<Result>(
  { context, connection: { tenantId }, grantId, signal }: SyncRun,
  idempotencyScope: string,
  work: (ledger: Ledger) => Promise<Result>,
): Promise<Result> {
  return runWithAccessToken(context, grantId, (accessToken) =>
    work(requireProvider(context).openLedger({ tenantId, accessToken, idempotencyScope, signal })),
  );
}

/** Runs `save`, unless the business was disconnected or moved to another organisation meanwhile. */
function saveIfStillConnected(
  { context, connection }: SyncRun,
  save: (write: Write) => Promise<Instant | null>,
): Promise<Instant | null> {
  const { id, tenantId } = connection;
  return runSystemWrite(context, async (write) => {
    // Connecting and disconnecting lock the business exclusively.
    await write.loadWhere(syncedBusinesses, eq(businesses.id, id), 'share');
    const [current] = await write.loadWhere(syncedConnections, eq(connections.id, id));
    return current?.status === 'connected' && current.tenantId === tenantId ? save(write) : null;
  });
}

async function refreshOptions(run: SyncRun, currency: string): Promise<Instant | null> {
  const options = await runWithLedger(run, '', (ledger) => ledger.readOptions(currency));
  const defaultSalesId = options.salesAccounts[0]?.id ?? null;
  const defaultPaymentId = options.paymentAccounts[0]?.id ?? null;
  return saveIfStillConnected(run, async (write) => {
    await updateConnection(write, run.connection.id, {
      options,
      optionsReadAt: write.now,
      salesAccountId: sql`coalesce(${connections.salesAccountId}, ${defaultSalesId})`,
      paymentAccountId: sql`coalesce(${connections.paymentAccountId}, ${defaultPaymentId})`,
    });
    return write.now;
  });
}

async function pushBatch(run: SyncRun, batch: QueuedRecord[]): Promise<Instant | null> {
  const { context, connection } = run;
  const pushRecords = batch[0]?.recordType === 'client' ? pushClients : pushInvoices;
  const idempotencyScope = batch.map(({ revision }) => revision).join();
  const result =
    batch.length > 0 &&
    (await runWithLedger(run, idempotencyScope, (ledger) =>
      pushRecords({ db: context.db, ledger, connection, batch }),
    ));

  return saveIfStillConnected(run, async (write) => {
    if (result) await savePushResult(write, batch, result);
    await updateConnection(write, connection.id, { ...NO_FAILURE, lastSyncAt: write.now });
    return (await readNextDueAt(write, connection.id)) ?? getInstant(context, OPTIONS_LIFETIME_MS);
  });
}

/** Each run takes one step for one business, so that a long backlog delays no other business. */
export const syncJob: LeasedJob = {
  name: 'accountingSync',
  maxConcurrentRunCount: 20,

  async run(context, businessId, signal) {
    const { db } = context;
    const now = getInstant(context);
    const [business] = await readRecords(db, syncedBusinesses, eq(businesses.id, businessId));
    // Read before the connection, so that a record requeued by a new mapping sees that mapping.
    const batch = await readNextBatch(context, businessId);
    const [connection] = await db.select().from(connections).where(eq(connections.id, businessId));
    if (!business || connection?.status !== 'connected' || !connection.grantId) return null;
    if (connection.retryAt && connection.retryAt > now) return connection.retryAt;
    if (!PLAN_LIMITS[getActivePlan(business, now)].accountingSync) {
      return getInstant(context, PLAN_RECHECK_INTERVAL_MS);
    }

    const run = { context, connection, grantId: connection.grantId, signal };
    const { optionsReadAt } = connection;
    const hasOptions = optionsReadAt && optionsReadAt > getInstant(context, -OPTIONS_LIFETIME_MS);
    try {
      return await (hasOptions ? pushBatch(run, batch) : refreshOptions(run, business.currency));
    } catch (error) {
      if (signal.aborted) throw error;
      if (!(error instanceof AccountingServiceError)) {
        context.logger.error({ err: error }, 'accounting sync failed');
      }
      return saveIfStillConnected(run, (write) => saveServiceFailure(write, connection, error));
    }
  },
};

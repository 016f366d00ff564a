import { HOUR_MS, MINUTE_MS, type Instant } from '@daycomb/core/time';
import { and, eq, isNotNull, isNull, lte, min, sql, type SQL } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import { clients } from '../business/tables';
import type { ServerContext } from '../context';
import { isAnyOf } from '../db/columns';
import { documents } from '../documents/tables';
import { getInstant } from '../leasedJobs/leasedJob';
import type { Write } from '../sync/write';
import {
  accountingConnections as connections,
  accountingRecords as records,
  type QueuedRecord,
} from './tables';

/** Xero advises at most 50 records a request, and their ids must fit in one URL. */
const BATCH_SIZE = 40;
const FIRST_RECORD_RETRY_MS = 10 * MINUTE_MS;
const MAX_RECORD_RETRY_MS = 24 * HOUR_MS;

/** `selection` gives id, business id, record type and creation time. */
async function queueSelection(write: Write, selection: SQL): Promise<string[]> {
  const { rows } = await write.db.execute<{ business_id: string }>(sql`
    insert into ${records} (id, business_id, record_type, created_at, due_at)
    select source.*, ${write.now}::timestamptz from (${selection}) as source
    where source.business_id in (select ${connections.id} from ${connections})
    on conflict (id) do update set due_at = excluded.due_at, revision = excluded.revision
    returning business_id`);
  return rows.map((row) => row.business_id);
}

/** Queues the matching clients of businesses that have a connection. Returns their business ids. */
export function queueClients(write: Write, where: SQL): Promise<string[]> {
  const { id, businessId, createdAt } = clients;
  return queueSelection(
    write,
    sql`select ${id}, ${businessId}, 'client', ${createdAt} from ${clients} where ${where}`,
  );
}

export function queueInvoices(write: Write, where: SQL): Promise<string[]> {
  const { id, businessId, kind, createdAt } = documents;
  return queueSelection(
    write,
    sql`select ${id}, ${businessId}, ${kind}, ${createdAt} from ${documents}
      where ${and(eq(kind, 'invoice'), where)}`,
  );
}

/** Queues records again and clears their errors. */
export async function requeueRecords(write: Write, where: SQL | undefined): Promise<void> {
  const rows = await write.db
    .update(records)
    .set({ dueAt: write.now, revision: sql`default`, message: null })
    .where(where)
    .returning({ id: records.id });
  write.stamps.mark(
    records,
    rows.map(({ id }) => id),
  );
}

/** The oldest due records of one type. Clients come first, because invoices refer to them. */
export async function readNextBatch(
  context: ServerContext,
  businessId: string,
): Promise<QueuedRecord[]> {
  const dueRecords = await context.db
    .select()
    .from(records)
    .where(and(eq(records.businessId, businessId), lte(records.dueAt, getInstant(context))))
    .orderBy(records.recordType, records.createdAt)
    .limit(BATCH_SIZE);
  return dueRecords.filter(({ recordType }) => recordType === dueRecords[0]?.recordType);
}

export async function readNextDueAt({ db }: Write, businessId: string): Promise<Instant | null> {
  const [row] = await db
    .select({ dueAt: min(records.dueAt) })
    .from(records)
    .where(and(eq(records.businessId, businessId), isNotNull(records.dueAt)));
  return row?.dueAt ?? null;
}

/** Marks `batch` as pushed, except the records in `errors` and those that changed meanwhile. */
export async function completeBatch(
  write: Write,
  batch: QueuedRecord[],
  errors: Map<string, string>,
): Promise<void> {
  const pushedRecords = batch.filter(({ id }) => !errors.has(id));
  await write.db
    .update(records)
    .set({ dueAt: null, message: null, failureCount: 0 })
    .where(
      and(
        isAnyOf(
          records.id,
          pushedRecords.map(({ id }) => id),
        ),
        isAnyOf(
          records.revision,
          pushedRecords.map(({ revision }) => revision),
        ),
      ),
    );

  for (const { id, revision, failureCount } of batch.filter(({ id }) => errors.has(id))) {
    const delayMs = Math.min(FIRST_RECORD_RETRY_MS * 2 ** failureCount, MAX_RECORD_RETRY_MS);
    const dueAt = getInstant(write.context, delayMs);
    await write.db
      .update(records)
      .set({ dueAt, message: errors.get(id), failureCount: failureCount + 1 })
      .where(and(eq(records.id, id), eq(records.revision, revision)));
  }
  const visibleRecords = batch.filter(({ id, message }) => message !== null || errors.has(id));
  write.stamps.mark(
    records,
    visibleRecords.map(({ id }) => id),
  );
}

/** Sets `fields`, and recounts the records that are waiting. */
export async function updateConnection(
  write: Write,
  businessId: string,
  fields: PgUpdateSetSource<typeof connections>,
): Promise<void> {
  const pendingCount = await write.db.$count(
    records,
    and(eq(records.businessId, businessId), isNotNull(records.dueAt), isNull(records.message)),
  );
  await write.db
    .update(connections)
    .set({ ...fields, pendingCount })
    .where(eq(connections.id, businessId));
  write.stamps.mark(connections, [businessId]);
}

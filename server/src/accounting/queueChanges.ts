import { clientKind } from '@daycomb/core/business';
import { documentKind } from '@daycomb/core/documents';
import type { Change, RecordKind } from '@daycomb/core/records';
import { clients } from '../business/tables';
import { isAnyOf } from '../db/columns';
import { documents } from '../documents/tables';
import { enqueueLeasedJob } from '../leasedJobs/leasedJob';
import type { Write } from '../sync/write';
import { queueClients, queueInvoices } from './queue';
import { syncJob } from './syncJob';

function listChangedIds(changes: Change[], { name }: RecordKind): string[] {
  return changes.filter(({ kind }) => kind === name).map(({ id }) => id);
}

/** Queues changed clients and invoices. A credited or reversed payment changes its invoice. */
export async function queueChanges(write: Write, changes: Change[]): Promise<void> {
  const clientIds = listChangedIds(changes, clientKind);
  const documentIds = listChangedIds(changes, documentKind);

  const businessIds: string[] = [];
  if (clientIds.length > 0) {
    businessIds.push(...(await queueClients(write, isAnyOf(clients.id, clientIds))));
  }
  if (documentIds.length > 0) {
    businessIds.push(...(await queueInvoices(write, isAnyOf(documents.id, documentIds))));
  }
  for (const businessId of new Set(businessIds)) await enqueueLeasedJob(write, syncJob, businessId);
}

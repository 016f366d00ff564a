import { accountingConnectionKind, accountingErrorKind } from '@daycomb/core/accounting';
import { sql } from 'drizzle-orm';
import { selectAdmins } from '../business/viewers';
import { defineSyncedTable } from '../sync/syncedTable';
import { accountingConnections as connections, accountingRecords as records } from './tables';

export const syncedConnections = defineSyncedTable({
  kind: accountingConnectionKind,
  table: connections,
  fields: {
    id: connections.id,
    status: connections.status,
    tenantId: connections.tenantId,
    tenantName: connections.tenantName,
    options: connections.options,
    salesAccountId: connections.salesAccountId,
    paymentAccountId: connections.paymentAccountId,
    taxTypes: connections.taxTypes,
    pendingCount: connections.pendingCount,
    lastSyncAt: connections.lastSyncAt,
    lastError: connections.lastError,
    retryAt: connections.retryAt,
  },
  viewers: selectAdmins(connections.id),
});

/** Devices receive only the records that have an error. */
export const syncedErrors = defineSyncedTable({
  kind: accountingErrorKind,
  table: records,
  fields: {
    id: records.id,
    businessId: records.businessId,
    recordType: records.recordType,
    message: records.message,
  },
  viewers: sql`${selectAdmins(records.businessId)} and ${records.message} is not null`,
});

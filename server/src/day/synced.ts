import { busySharingKind } from '@daycomb/core/day';
import { getTableColumns, sql } from 'drizzle-orm';
import { defineSyncedTable } from '../sync/syncedTable';
import { busySharing } from './tables';

export const syncedBusySharing = defineSyncedTable({
  kind: busySharingKind,
  table: busySharing,
  fields: getTableColumns(busySharing),
  viewers: sql`select ${busySharing.userId}`,
});

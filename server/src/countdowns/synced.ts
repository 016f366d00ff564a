import { countdownKind } from '@daycomb/core/countdowns';
import { getTableColumns, sql } from 'drizzle-orm';
import { defineSyncedTable } from '../sync/syncedTable';
import { countdowns } from './tables';

export const syncedCountdowns = defineSyncedTable({
  kind: countdownKind,
  table: countdowns,
  fields: getTableColumns(countdowns),
  viewers: sql`select ${countdowns.userId}`,
});

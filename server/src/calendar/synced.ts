import { categoryKind, eventKind } from '@daycomb/core/calendar';
import { getTableColumns, sql } from 'drizzle-orm';
import { defineSyncedTable } from '../sync/syncedTable';
import { categories, events } from './tables';

export const syncedCategories = defineSyncedTable({
  kind: categoryKind,
  table: categories,
  fields: getTableColumns(categories),
  viewers: sql`select ${categories.userId}`,
});

export const syncedEvents = defineSyncedTable({
  kind: eventKind,
  table: events,
  fields: getTableColumns(events),
  viewers: sql`select ${events.ownerId}`,
});

import { habitKind, habitLogKind } from '@daycomb/core/habits';
import { getTableColumns, sql } from 'drizzle-orm';
import { defineSyncedTable } from '../sync/syncedTable';
import { habitLogs, habits } from './tables';

export const syncedHabits = defineSyncedTable({
  kind: habitKind,
  table: habits,
  fields: getTableColumns(habits),
  viewers: sql`select ${habits.userId}`,
});

export const syncedHabitLogs = defineSyncedTable({
  kind: habitLogKind,
  table: habitLogs,
  fields: getTableColumns(habitLogs),
  viewers: sql`select ${habits.userId} from ${habits} where ${habits.id} = ${habitLogs.habitId}`,
});

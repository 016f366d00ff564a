import type { RecordKind, SyncedRecord } from '@daycomb/core/records';
import { sql, type SQL } from 'drizzle-orm';
import type { AnyPgColumn, PgTable } from 'drizzle-orm/pg-core';

export type TableWithId = PgTable & { id: AnyPgColumn };

export interface RowSelection {
  table: TableWithId;
  where: SQL | undefined;
}

/** A join table that appears on the record as an array of ids. */
export interface IdList {
  parentColumn: AnyPgColumn;
  valueColumn: AnyPgColumn;
}

/** Connects a kind of record to its table, and declares who sees it. */
export interface SyncedTable<Item extends SyncedRecord = SyncedRecord> {
  kind: RecordKind<Item>;
  table: TableWithId;
  /** Exactly what devices receive. Usually `getTableColumns(table)`, less server-only columns. */
  fields: { [Key in keyof Item]-?: AnyPgColumn<{ data: NonNullable<Item[Key]> }> | SQL<Item[Key]> };
  /** A subquery, correlated to the row, that selects the ids of the users who may see it. */
  viewers: SQL;
  /** Array fields that are stored in join tables. Select them in `fields` with `selectIdList`. */
  idLists?: Record<string, IdList>;
  /** Viewers outside `restricted.viewers` receive `replacement` in place of those fields. */
  restricted?: { viewers: SQL; replacement: Partial<Item> };
  /**
   * Rows whose visibility follows these rows although they hold no foreign key to them, such as a
   * job's client. Rows that do hold one are found through it.
   */
  getCompanions?(ids: string[]): RowSelection[];
}

export function defineSyncedTable<Item extends SyncedRecord>(
  syncedTable: { kind: RecordKind<Item> } & SyncedTable<NoInfer<Item>>,
): SyncedTable<Item> {
  return syncedTable;
}

export function selectIdList({ parentColumn, valueColumn }: IdList, id: AnyPgColumn) {
  // Drizzle drops table names from a field's top-level columns, so the subquery is nested.
  const subquery = sql`select ${valueColumn} from ${valueColumn.table} where ${parentColumn} = ${id}`;
  return sql<string[]>`array(${subquery} order by 1)`;
}

export function includesUser(viewers: SQL, userId: string): SQL<boolean> {
  return sql`${userId}::uuid in (${viewers})`;
}

import { getTableConfig, type AnyPgColumn, type PgTable } from 'drizzle-orm/pg-core';
import { isAnyOf } from '../db/columns';
import type { RowSelection, SyncedTable, TableWithId } from './syncedTable';

interface ForeignKey {
  table: TableWithId;
  column: AnyPgColumn;
  parentTable: PgTable;
}

function listForeignKeys(table: TableWithId): ForeignKey[] {
  return getTableConfig(table).foreignKeys.flatMap((foreignKey) => {
    const { columns, foreignTable } = foreignKey.reference();
    return columns.map((column) => ({ table, column, parentTable: foreignTable }));
  });
}

export class TableRegistry {
  private readonly foreignKeys: ForeignKey[];

  constructor(readonly all: SyncedTable[]) {
    this.foreignKeys = [...new Set(all.map(({ table }) => table))].flatMap(listForeignKeys);
  }

  getByKind(kindName: string): SyncedTable {
    const syncedTable = this.all.find(({ kind }) => kind.name === kindName);
    if (!syncedTable) throw new Error(`No synced table is registered for kind "${kindName}"`);
    return syncedTable;
  }

  /** One table can back several kinds, such as a user's account and their public profile. */
  listByTable(table: TableWithId): SyncedTable[] {
    return this.all.filter((syncedTable) => syncedTable.table === table);
  }

  /** The synced rows that reference `ids` of `table` by foreign key. */
  listChildren(table: TableWithId, ids: string[]): RowSelection[] {
    return this.foreignKeys
      .filter(({ parentTable }) => parentTable === table)
      .map((foreignKey) => ({ table: foreignKey.table, where: isAnyOf(foreignKey.column, ids) }));
  }

  listCompanions(table: TableWithId, ids: string[]): RowSelection[] {
    return this.listByTable(table).flatMap(({ getCompanions }) => getCompanions?.(ids) ?? []);
  }
}

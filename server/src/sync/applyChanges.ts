import type { Change, SyncedRecord } from '@daycomb/core/records';
import { and, eq, getTableColumns, not, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { isAnyOf } from '../db/columns';
import { insertRows } from '../db/insertRows';
import type { IdList, SyncedTable } from './syncedTable';
import type { Write } from './write';

async function replaceIdList(write: Write, idList: IdList, id: string, values: string[]) {
  const { parentColumn, valueColumn } = idList;
  const columnNames = [parentColumn, valueColumn].map(({ name }) => toSnakeCase(name)).join(', ');
  await write.db
    .delete(parentColumn.table)
    .where(and(eq(parentColumn, id), not(isAnyOf(valueColumn, values))));
  await write.db.execute(sql`
    insert into ${parentColumn.table} (${sql.raw(columnNames)})
    select ${id}, unnest(${sql.param(values)}::uuid[]) on conflict do nothing`);
}

/** The id lists among `fields`, each with its new values. */
function listChangedIdLists({ idLists = {} }: SyncedTable, fields: object) {
  return Object.entries(idLists).flatMap(([key, idList]) => {
    const values = (fields as Record<string, string[] | undefined>)[key];
    return values ? [{ idList, values }] : [];
  });
}

async function insertRecords(write: Write, syncedTable: SyncedTable, records: SyncedRecord[]) {
  await insertRows(write.db, syncedTable.table, records);
  for (const record of records) {
    for (const { idList, values } of listChangedIdLists(syncedTable, record)) {
      if (values.length > 0) await replaceIdList(write, idList, record.id, values);
    }
  }
  const ids = records.map(({ id }) => id);
  write.stamps.mark(syncedTable.table, ids);
  await write.stamps.markCompanions(syncedTable.table, ids);
}

async function updateRow(write: Write, syncedTable: SyncedTable, id: string, fields: object) {
  const { table } = syncedTable;
  const columns = getTableColumns(table);
  const values = Object.entries(fields).filter(
    ([key, value]) => key in columns && value !== undefined,
  );
  const changedIdLists = listChangedIdLists(syncedTable, fields);

  // Companions are marked on both sides of the update, because it can change which rows they are.
  await write.stamps.markCompanions(table, [id]);
  if (values.length > 0) {
    await write.db.update(table).set(Object.fromEntries(values)).where(eq(table.id, id));
  }
  for (const { idList, values } of changedIdLists) await replaceIdList(write, idList, id, values);

  if (changedIdLists.length > 0) {
    await write.stamps.markTree(table, [id]);
  } else {
    write.stamps.mark(table, [id]);
    await write.stamps.markCompanions(table, [id]);
  }
}

async function deleteRows(write: Write, { table }: SyncedTable, ids: string[]) {
  // Descendants are marked first: after the delete cascades, they cannot be found.
  await write.stamps.markTree(table, ids);
  await write.db.delete(table).where(isAnyOf(table.id, ids));
}

interface ChangeBatch {
  kind: string;
  type: Change['type'];
  changes: Change[];
}

/** Groups consecutive changes of one type and kind, so that each group takes one statement. */
function batchChanges(changes: Change[]): ChangeBatch[] {
  const batches: ChangeBatch[] = [];
  for (const change of changes) {
    const batch = batches.at(-1);
    if (batch?.kind === change.kind && batch.type === change.type) batch.changes.push(change);
    else batches.push({ kind: change.kind, type: change.type, changes: [change] });
  }
  return batches;
}

export async function applyChanges(write: Write, allChanges: Change[]): Promise<void> {
  for (const { kind, type, changes } of batchChanges(allChanges)) {
    const syncedTable = write.context.tables.getByKind(kind);
    if (type === 'create') {
      const creates = changes.filter((change) => change.type === 'create');
      await insertRecords(
        write,
        syncedTable,
        creates.map(({ record }) => record),
      );
    } else if (type === 'delete') {
      await deleteRows(
        write,
        syncedTable,
        changes.map(({ id }) => id),
      );
    } else {
      const updates = changes.filter((change) => change.type === 'update');
      for (const { id, fields } of updates) await updateRow(write, syncedTable, id, fields);
    }
  }
}

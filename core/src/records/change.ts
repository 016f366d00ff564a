import type { RecordKind, SyncedRecord } from './kind';

export type Change =
  | { type: 'create'; kind: string; id: string; record: SyncedRecord }
  | { type: 'update'; kind: string; id: string; fields: object }
  | { type: 'delete'; kind: string; id: string };

export function createRecord<Item extends SyncedRecord>(
  kind: RecordKind<Item>,
  record: NoInfer<Item>,
): Change {
  return { type: 'create', kind: kind.name, id: record.id, record };
}

export function updateRecord<Item extends SyncedRecord>(
  kind: RecordKind<Item>,
  id: string,
  fields: Partial<NoInfer<Item>>,
): Change {
  return { type: 'update', kind: kind.name, id, fields };
}

export function deleteRecord(kind: RecordKind, id: string): Change {
  return { type: 'delete', kind: kind.name, id };
}

/** Returns the record after `change`, or undefined if it does not exist afterwards. */
export function applyChange(
  record: SyncedRecord | undefined,
  change: Change,
): SyncedRecord | undefined {
  if (change.type === 'create') return change.record;
  if (change.type === 'delete' || !record) return undefined;
  // JSON and SQL both skip undefined fields, so the in-memory result must skip them too.
  const definedFields = Object.entries(change.fields).filter(([, value]) => value !== undefined);
  return { ...record, ...Object.fromEntries(definedFields) };
}

/** The fields of `edited` that differ from `original`, so that a PATCH overwrites no other edit. */
export function getChangedFields<Fields extends object>(
  original: Partial<NoInfer<Fields>>,
  edited: Fields,
): Partial<Fields> {
  const changedFields: Partial<Fields> = {};
  for (const key of Object.keys(edited) as (keyof Fields)[]) {
    if (JSON.stringify(original[key]) !== JSON.stringify(edited[key])) {
      changedFields[key] = edited[key];
    }
  }
  return changedFields;
}

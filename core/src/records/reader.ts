import { createNotFoundError } from '../errors';
import type { RecordKind, SyncedRecord } from './kind';

/** A lookup by computed keys, such as the months that an event covers. */
export interface RecordIndex<Item extends SyncedRecord, Key = string> {
  kind: RecordKind<Item>;
  /** Unique among the kind's indexes and field names. */
  name: string;
  getKeys(record: Item): Key[];
}

/** The local store on a device, the loaded rows on the server. Lists are in no particular order. */
export interface RecordReader {
  get<Item extends SyncedRecord>(kind: RecordKind<Item>, id: string): Item | undefined;
  list<Item extends SyncedRecord>(kind: RecordKind<Item>): Item[];
  listBy<Item extends SyncedRecord, Field extends keyof Item & string>(
    kind: RecordKind<Item>,
    field: Field,
    value: Item[Field],
  ): Item[];
  listByIndex<Item extends SyncedRecord, Key>(index: RecordIndex<Item, Key>, key: Key): Item[];
}

export function requireRecord<Item extends SyncedRecord>(
  records: RecordReader,
  kind: RecordKind<Item>,
  id: string,
): Item {
  const record = records.get(kind, id);
  if (!record) throw createNotFoundError();
  return record;
}

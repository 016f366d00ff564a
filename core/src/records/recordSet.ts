import { getOrCreate } from '../collections';
import { applyChange, type Change } from './change';
import type { RecordKind, SyncedRecord } from './kind';
import type { RecordIndex, RecordReader } from './reader';

type RecordsById = Map<string, SyncedRecord>;

interface BuiltIndex {
  getKeys(record: SyncedRecord): unknown[];
  recordsByKey: Map<unknown, RecordsById>;
}

interface KindRecords {
  recordsById: RecordsById;
  indexesByName: Map<string, BuiltIndex>;
}

function addToIndex({ getKeys, recordsByKey }: BuiltIndex, record: SyncedRecord): void {
  for (const key of getKeys(record)) {
    getOrCreate(recordsByKey, key, () => new Map()).set(record.id, record);
  }
}

function removeFromIndex({ getKeys, recordsByKey }: BuiltIndex, record: SyncedRecord): void {
  for (const key of getKeys(record)) recordsByKey.get(key)?.delete(record.id);
}

/** Records in memory. An index is built at its first lookup and kept current from then on. */
export class RecordSet implements RecordReader {
  private readonly recordsByKind = new Map<string, KindRecords>();

  get<Item extends SyncedRecord>(kind: RecordKind<Item>, id: string): Item | undefined {
    return this.getByKindName(kind.name, id) as Item | undefined;
  }

  getByKindName(kindName: string, id: string): SyncedRecord | undefined {
    return this.getKindRecords(kindName).recordsById.get(id);
  }

  list<Item extends SyncedRecord>(kind: RecordKind<Item>): Item[] {
    return [...this.getKindRecords(kind.name).recordsById.values()] as Item[];
  }

  listBy<Item extends SyncedRecord, Field extends keyof Item & string>(
    kind: RecordKind<Item>,
    field: Field,
    value: Item[Field],
  ): Item[] {
    return this.listByIndex({ kind, name: field, getKeys: (record) => [record[field]] }, value);
  }

  listByIndex<Item extends SyncedRecord, Key>(index: RecordIndex<Item, Key>, key: Key): Item[] {
    const { recordsById, indexesByName } = this.getKindRecords(index.kind.name);
    const { recordsByKey } = getOrCreate(indexesByName, index.name, () => {
      const builtIndex: BuiltIndex = { getKeys: index.getKeys, recordsByKey: new Map() };
      for (const record of recordsById.values()) addToIndex(builtIndex, record);
      return builtIndex;
    });
    return [...(recordsByKey.get(key)?.values() ?? [])] as Item[];
  }

  /** Stores `record`, or removes the record with `id` if it is undefined. */
  set(kindName: string, id: string, record: SyncedRecord | undefined): void {
    const { recordsById, indexesByName } = this.getKindRecords(kindName);
    const previousRecord = recordsById.get(id);
    for (const index of indexesByName.values()) {
      if (previousRecord) removeFromIndex(index, previousRecord);
      if (record) addToIndex(index, record);
    }
    if (record) recordsById.set(id, record);
    else recordsById.delete(id);
  }

  apply(changes: Change[]): void {
    for (const change of changes) {
      const record = this.getByKindName(change.kind, change.id);
      this.set(change.kind, change.id, applyChange(record, change));
    }
  }

  private getKindRecords(kindName: string): KindRecords {
    return getOrCreate(this.recordsByKind, kindName, () => ({
      recordsById: new Map(),
      indexesByName: new Map(),
    }));
  }
}

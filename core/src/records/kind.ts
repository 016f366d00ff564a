export interface SyncedRecord {
  id: string;
}

/** A type of record that the change feed carries from the server to the devices. */
export interface RecordKind<Item extends SyncedRecord = SyncedRecord> {
  /** The `kind` of a change in `GET /sync`. */
  name: string;
  /**
   * The month (`YYYY-MM`) whose cache bucket holds the record. Buckets of distant months load after
   * the first screen is drawn. Null, the default, is for records that must always be loaded.
   */
  getCacheMonth(record: Item): string | null;
}

export function defineKind<Item extends SyncedRecord>(
  name: string,
  getCacheMonth: (record: Item) => string | null = () => null,
): RecordKind<Item> {
  return { name, getCacheMonth };
}

import { getOrCreate } from '@daycomb/core/collections';
import type { FeedChange, RecordKind, SyncedRecord } from '@daycomb/core/records';
import { parseJson, type AccountStorage } from '../accountStorage';

/** Raise this when a record's shape changes: the cache is then refilled from the server. */
const CACHE_VERSION = 1;
const KEY_PREFIX = 'cache/';
const MANIFEST_KEY = 'cache-manifest';
/** At up to 3 bytes a character, this stays far below Android's 2 MB for one entry. */
const MAX_BUCKET_LENGTH = 200_000;

/** Where a bucket is stored. A null month holds records that are always loaded. */
export interface BucketAddress {
  kind: string;
  month: string | null;
  shard: number;
}

export interface CacheManifest {
  version: number;
  /** Undefined before the first pull. */
  epoch?: string;
  cursor: number;
  buckets: BucketAddress[];
}

interface Bucket {
  address: BucketAddress;
  records: Map<string, SyncedRecord>;
  jsonLength: number;
}

function getBucketKey({ kind, month, shard }: BucketAddress): string {
  return `${KEY_PREFIX}${kind}/${month ?? 'current'}/${shard}`;
}

/** Stores confirmed records in size-capped buckets, so that one change rewrites little. */
export class RecordCache {
  private readonly bucketsByKey = new Map<string, Bucket>();
  private readonly bucketsByRecord = new Map<string, Bucket>();
  private readonly dirtyBuckets = new Set<Bucket>();

  constructor(
    private readonly storage: AccountStorage,
    private readonly kinds: RecordKind[],
  ) {}

  async readManifest(): Promise<CacheManifest> {
    const manifest = await this.storage.readJson<CacheManifest>(MANIFEST_KEY);
    if (manifest?.version === CACHE_VERSION) return manifest;
    await this.storage.remove(await this.storage.listKeys(KEY_PREFIX));
    return { version: CACHE_VERSION, cursor: 0, buckets: [] };
  }

  /** Reads buckets into memory. `isDamaged` reports that one was missing or unreadable. */
  async load(addresses: BucketAddress[]): Promise<{ changes: FeedChange[]; isDamaged: boolean }> {
    const texts = await this.storage.read(addresses.map(getBucketKey)).catch(() => []);
    const changes: FeedChange[] = [];
    let isDamaged = false;

    addresses.forEach((address, index) => {
      const text = texts[index] ?? '';
      const records = parseJson<SyncedRecord[]>(text);
      if (!Array.isArray(records)) {
        isDamaged = true;
        return;
      }
      const bucket = this.getBucket(address);
      bucket.jsonLength = text.length;
      for (const record of records) {
        // An interrupted save can leave a record that changed month in both of its buckets.
        this.removeRecord(address.kind, record.id);
        this.addToBucket(bucket, record);
        changes.push({ kind: address.kind, id: record.id, record });
      }
    });
    return { changes, isDamaged };
  }

  /** Updates the buckets in memory. Every stored bucket must have been loaded first. */
  apply(changes: FeedChange[]): void {
    for (const { kind, id, record } of changes) {
      this.removeRecord(kind, id);
      if (record) this.addRecord(kind, record);
    }
  }

  /** The changes that remove every cached record. */
  listRemovals(): FeedChange[] {
    return [...this.bucketsByKey.values()].flatMap(({ address: { kind }, records }) =>
      [...records.keys()].map((id) => ({ kind, id, record: null })),
    );
  }

  /** Writes the cursor last: after an interruption, the next pull repeats the unsaved changes. */
  async save(epoch: string, cursor: number): Promise<void> {
    const emptyKeys: string[] = [];
    for (const bucket of this.dirtyBuckets) {
      const key = getBucketKey(bucket.address);
      if (bucket.records.size > 0) {
        await this.storage.writeJson(key, [...bucket.records.values()]);
      } else {
        this.bucketsByKey.delete(key);
        emptyKeys.push(key);
      }
      this.dirtyBuckets.delete(bucket);
    }
    const buckets = [...this.bucketsByKey.values()].map(({ address }) => address);
    await this.storage.writeJson(MANIFEST_KEY, { version: CACHE_VERSION, epoch, cursor, buckets });
    await this.storage.remove(emptyKeys);
  }

  private getBucket(address: BucketAddress): Bucket {
    return getOrCreate(this.bucketsByKey, getBucketKey(address), () => ({
      address,
      records: new Map(),
      jsonLength: 0,
    }));
  }

  private addToBucket(bucket: Bucket, record: SyncedRecord): void {
    bucket.records.set(record.id, record);
    this.bucketsByRecord.set(`${bucket.address.kind} ${record.id}`, bucket);
  }

  private addRecord(kind: string, record: SyncedRecord): void {
    const month = this.kinds.find(({ name }) => name === kind)?.getCacheMonth(record) ?? null;
    let bucket = this.getBucket({ kind, month, shard: 0 });
    while (bucket.jsonLength >= MAX_BUCKET_LENGTH) {
      bucket = this.getBucket({ kind, month, shard: bucket.address.shard + 1 });
    }
    this.addToBucket(bucket, record);
    bucket.jsonLength += JSON.stringify(record).length;
    this.dirtyBuckets.add(bucket);
  }

  private removeRecord(kind: string, id: string): void {
    const bucket = this.bucketsByRecord.get(`${kind} ${id}`);
    if (!bucket) return;
    bucket.jsonLength -= JSON.stringify(bucket.records.get(id)).length;
    bucket.records.delete(id);
    this.bucketsByRecord.delete(`${kind} ${id}`);
    this.dirtyBuckets.add(bucket);
  }
}

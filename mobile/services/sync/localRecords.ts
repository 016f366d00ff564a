import {
  RecordSet,
  type Change,
  type FeedChange,
  type RecordReader,
  type SyncedRecord,
} from '@daycomb/core/records';
import { createEmitter } from '../emitter';

/** Computes one pending write's changes from the records beneath it. */
export type PendingWrite = (records: RecordReader) => Change[];

interface ConfirmedValue {
  kind: string;
  id: string;
  record: SyncedRecord | undefined;
}

/** What screens read: confirmed records with the pending writes laid over them. */
export class LocalRecords {
  readonly changed = createEmitter();
  private readonly records = new RecordSet();
  private readonly versionsByKind = new Map<string, number>();
  /** The confirmed value of each record that a pending write hides. */
  private readonly hiddenValues = new Map<string, ConfirmedValue>();

  get reader(): RecordReader {
    return this.records;
  }

  addPendingChanges(changes: Change[]): void {
    this.applyPendingChanges(changes);
    this.changed.emit();
  }

  /** Removes the overlay, applies `confirmedChanges`, and overlays `pendingWrites` in order. */
  rebase(confirmedChanges: FeedChange[], pendingWrites: PendingWrite[]): void {
    for (const { kind, id, record } of [...this.hiddenValues.values(), ...confirmedChanges]) {
      this.records.set(kind, id, record ?? undefined);
      this.incrementVersion(kind);
    }
    this.hiddenValues.clear();
    for (const getChanges of pendingWrites) this.applyPendingChanges(getChanges(this.records));
    this.changed.emit();
  }

  /** Returns a getter that reruns `select` only after a change to a kind that it read. */
  createQuery<Result>(select: (records: RecordReader) => Result): () => Result {
    const { records, versionsByKind } = this;
    const readVersions = new Map<string, number | undefined>();
    let cache: { result: Result } | undefined;

    function trackKind(kindName: string): RecordReader {
      readVersions.set(kindName, versionsByKind.get(kindName));
      return records;
    }
    const trackingReader: RecordReader = {
      get: (kind, id) => trackKind(kind.name).get(kind, id),
      list: (kind) => trackKind(kind.name).list(kind),
      listBy: (kind, field, value) => trackKind(kind.name).listBy(kind, field, value),
      listByIndex: (index, key) => trackKind(index.kind.name).listByIndex(index, key),
    };

    return () => {
      const isStale = [...readVersions].some(
        ([kindName, version]) => versionsByKind.get(kindName) !== version,
      );
      if (!cache || isStale) {
        readVersions.clear();
        cache = { result: select(trackingReader) };
      }
      return cache.result;
    };
  }

  private applyPendingChanges(changes: Change[]): void {
    for (const { kind, id } of changes) {
      const key = `${kind} ${id}`;
      if (!this.hiddenValues.has(key)) {
        this.hiddenValues.set(key, { kind, id, record: this.records.getByKindName(kind, id) });
      }
      this.incrementVersion(kind);
    }
    this.records.apply(changes);
  }

  private incrementVersion(kindName: string): void {
    this.versionsByKind.set(kindName, (this.versionsByKind.get(kindName) ?? 0) + 1);
  }
}

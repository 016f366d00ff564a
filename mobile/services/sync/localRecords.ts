import {
  RecordSet,
  type Change,
  type FeedChange,
  type RecordReader,
  type SyncedRecord,
} from '@daycomb/core/records';
import { createEmitter } from '../emitter';
import { createRecordQuery } from './recordQuery';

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
    const confirmedValues = [...this.hiddenValues.values(), ...confirmedChanges];
    if (confirmedValues.length === 0 && pendingWrites.length === 0) return;
    for (const { kind, id, record } of confirmedValues) {
      this.records.set(kind, id, record ?? undefined);
      this.incrementVersion(kind);
    }
    this.hiddenValues.clear();
    for (const getChanges of pendingWrites) this.applyPendingChanges(getChanges(this.records));
    this.changed.emit();
  }

  createQuery<Result>(select: (records: RecordReader) => Result): () => Result {
    return createRecordQuery(this.records, this.versionsByKind, select);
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

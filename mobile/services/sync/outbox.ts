import { getOrCreate } from '@daycomb/core/collections';
import { Refusal } from '@daycomb/core/errors';
import { parseJson, type AccountStorage } from '../accountStorage';
import { isTransientError } from '../api/http';
import { createEmitter } from '../emitter';
import { coalesceRuns, getRetryDelayMs } from '../scheduling';
import type { NewOutboxEntry, OutboxEntry, OutboxSender } from './outboxEntry';

const KEY_PREFIX = 'outbox/';

interface Lane {
  failureCount: number;
  attempt?: { transport: string; settled: Promise<void> };
  retryTimer?: ReturnType<typeof setTimeout>;
}

/** Stores each write before sending it, and sends it until the server accepts or refuses it. */
export class Outbox {
  /** In the order they were added. The array and its entries are replaced, never mutated. */
  entries: readonly OutboxEntry[] = [];
  /** Whether some entries exist only in memory, because the device's storage failed. */
  hasStorageError = false;
  readonly changed = createEmitter();
  readonly refused = createEmitter<{ entry: OutboxEntry; refusal: Refusal }>();
  private readonly senders = new Map<string, OutboxSender<never>>();
  private readonly lanes = new Map<string, Lane>();
  private readonly unsavedIds = new Set<string>();
  private isRunning = false;

  /** Resolves once every change made so far has been stored, or has failed to be. */
  readonly save = coalesceRuns(() => this.writeUnsavedEntries());

  constructor(
    private readonly storage: AccountStorage,
    private readonly onError: (error: unknown) => void,
  ) {}

  async load(): Promise<void> {
    const texts = await this.storage.read(await this.storage.listKeys(KEY_PREFIX));
    const entries = texts.flatMap((text) => parseJson<OutboxEntry>(text) ?? []);
    this.entries = entries.sort((first, second) => first.sequence - second.sequence);
  }

  setSender<Payload>(transport: string, sender: OutboxSender<Payload>): void {
    this.senders.set(transport, sender);
    this.sendQueuedEntries();
  }

  listEntries<Payload>(transport: string): OutboxEntry<Payload>[] {
    return this.entries.filter((entry) => entry.transport === transport) as OutboxEntry<Payload>[];
  }

  add(newEntry: NewOutboxEntry): void {
    const payloadText = JSON.stringify(newEntry.payload);
    const dependencyIds = this.entries
      .filter(
        ({ status, createdIds }) =>
          status === 'queued' && createdIds.some((id) => payloadText.includes(id)),
      )
      .map(({ id }) => id);
    const sequence = (this.entries.at(-1)?.sequence ?? 0) + 1;
    const entry: OutboxEntry = { ...newEntry, sequence, dependencyIds, status: 'queued' };
    this.replaceEntries([...this.entries, entry], [entry.id]);
  }

  /** Queues a refused entry again, with its refused dependencies and their dependents. */
  retry(id: string): void {
    const ids = this.listWithDependents(...this.listWithRefusedDependencies(id));
    this.updateEntries(ids, { status: 'queued', refusal: undefined });
    this.skipBackoff();
  }

  /** Removes an entry and every entry that depends on it. */
  discard(id: string): void {
    this.remove(this.listWithDependents(id));
  }

  remove(ids: string[]): void {
    if (ids.length > 0)
      this.replaceEntries(
        this.entries.filter(({ id }) => !ids.includes(id)),
        ids,
      );
  }

  start(): void {
    this.isRunning = true;
    this.sendQueuedEntries();
  }

  stop(): void {
    this.isRunning = false;
    this.skipBackoff();
  }

  skipBackoff(): void {
    for (const lane of this.lanes.values()) {
      clearTimeout(lane.retryTimer);
      lane.retryTimer = undefined;
    }
    this.sendQueuedEntries();
  }

  /** The sends now in progress, of one transport or of all. They never reject. */
  listAttempts(transport?: string): Promise<void>[] {
    return [...this.lanes.values()].flatMap(({ attempt }) =>
      attempt && (!transport || attempt.transport === transport) ? [attempt.settled] : [],
    );
  }

  /** Resolves to whether every queued entry of `laneName` has been answered. */
  async flushLane(laneName: string): Promise<boolean> {
    this.skipBackoff();
    const lane = this.lanes.get(laneName);
    while (lane?.attempt) await lane.attempt.settled;
    return !this.entries.some((entry) => entry.lane === laneName && entry.status === 'queued');
  }

  /** Sends everything that can be sent now. Resolves once each lane is empty or has failed. */
  async flush(): Promise<void> {
    this.skipBackoff();
    while (this.listAttempts().length > 0) await Promise.all(this.listAttempts());
  }

  private listWithRefusedDependencies(id: string): string[] {
    const dependencyIds = this.entries.find((entry) => entry.id === id)?.dependencyIds ?? [];
    const refusedDependencies = this.entries.filter(
      (entry) => entry.status === 'refused' && dependencyIds.includes(entry.id),
    );
    return [
      id,
      ...refusedDependencies.flatMap((entry) => this.listWithRefusedDependencies(entry.id)),
    ];
  }

  private listWithDependents(...rootIds: string[]): string[] {
    const ids = [...rootIds];
    for (const entry of this.entries) {
      if (entry.dependencyIds.some((dependencyId) => ids.includes(dependencyId)))
        ids.push(entry.id);
    }
    return ids;
  }

  private updateEntries(ids: string[], fields: Partial<OutboxEntry>): void {
    const entries = this.entries.map((entry) =>
      ids.includes(entry.id) ? { ...entry, ...fields } : entry,
    );
    this.replaceEntries(entries, ids);
  }

  private replaceEntries(entries: OutboxEntry[], changedIds: string[]): void {
    this.entries = entries;
    for (const id of changedIds) this.unsavedIds.add(id);
    void this.save();
    this.changed.emit();
    this.sendQueuedEntries();
  }

  private async writeUnsavedEntries(): Promise<void> {
    const ids = [...this.unsavedIds];
    const entries = this.entries.filter(({ id }) => this.unsavedIds.has(id));
    const removedIds = ids.filter((id) => !entries.some((entry) => entry.id === id));
    const hadStorageError = this.hasStorageError;
    this.unsavedIds.clear();
    try {
      await this.storage.remove(removedIds.map((id) => KEY_PREFIX + id));
      await this.storage.write(
        entries.map((entry) => [KEY_PREFIX + entry.id, JSON.stringify(entry)]),
      );
      this.hasStorageError = false;
    } catch (error) {
      for (const id of ids) this.unsavedIds.add(id);
      this.hasStorageError = true;
      this.onError(error);
    }
    if (this.hasStorageError !== hadStorageError) this.changed.emit();
  }

  private sendQueuedEntries(): void {
    if (!this.isRunning) return;
    const queuedEntries = this.entries.filter(({ status }) => status === 'queued');
    const queuedIds = new Set(queuedEntries.map(({ id }) => id));
    const visitedLanes = new Set<string>();

    for (const entry of queuedEntries) {
      if (visitedLanes.has(entry.lane)) continue;
      visitedLanes.add(entry.lane);
      const lane = getOrCreate(this.lanes, entry.lane, () => ({ failureCount: 0 }));
      const sender = this.senders.get(entry.transport);
      const isBlocked = entry.dependencyIds.some((id) => queuedIds.has(id));
      if (sender && !isBlocked && !lane.attempt && !lane.retryTimer) {
        lane.attempt = { transport: entry.transport, settled: this.sendEntry(entry, sender, lane) };
      }
    }
  }

  private async sendEntry(
    entry: OutboxEntry,
    sender: OutboxSender<never>,
    lane: Lane,
  ): Promise<void> {
    await this.save();
    try {
      const feedPosition = await sender(entry as OutboxEntry<never>);
      lane.failureCount = 0;
      if (this.isRunning) this.acceptEntry(entry, feedPosition);
    } catch (error) {
      if (this.isRunning) this.handleFailure(entry, lane, error);
    }
    lane.attempt = undefined;
    this.sendQueuedEntries();
  }

  private acceptEntry({ id }: OutboxEntry, feedPosition: number): void {
    if (feedPosition === 0) this.remove([id]);
    else this.updateEntries([id], { status: 'accepted', feedPosition });
  }

  private handleFailure(entry: OutboxEntry, lane: Lane, error: unknown): void {
    if (error instanceof Refusal && !isTransientError(error)) {
      this.updateEntries(this.listWithDependents(entry.id), {
        status: 'refused',
        refusal: error.toJSON(),
      });
      this.refused.emit({ entry, refusal: error });
      return;
    }
    this.onError(error);
    lane.retryTimer = setTimeout(() => {
      lane.retryTimer = undefined;
      this.sendQueuedEntries();
    }, getRetryDelayMs(++lane.failureCount));
  }
}

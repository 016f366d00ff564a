import { userKind, type User } from '@daycomb/core/accounts';
import { Refusal } from '@daycomb/core/errors';
import {
  getCommandName,
  type AnyCommand,
  type Change,
  type Command,
  type CommandInput,
  type FeedChange,
  type FeedPage,
  type RecordKind,
  type RecordReader,
} from '@daycomb/core/records';
import { addDays } from '@daycomb/core/time';
import { validateInput } from '@daycomb/core/validation';
import type { AccountStorage } from '../accountStorage';
import type { ApiClient } from '../api/apiClient';
import { createEmitter } from '../emitter';
import type { DeviceServices } from '../interfaces/device';
import { coalesceRuns, getRetryDelayMs, yieldToEventLoop } from '../scheduling';
import {
  COMMAND_TRANSPORT,
  createCommandSender,
  DEFAULT_COMMAND_LANE,
  type CommandPayload,
} from './commands';
import { fetchFeedPage, recoverFromRestore } from './feedPages';
import { LocalRecords } from './localRecords';
import { Outbox } from './outbox';
import type { OutboxEntry } from './outboxEntry';
import { RecordCache, type BucketAddress } from './recordCache';

/** Cache buckets within this many days of today are loaded before the first screen. */
const FIRST_LOAD_DAY_COUNT = 7;
const BUCKETS_PER_BATCH = 4;
const PAGES_PER_SAVE = 25;

export interface SyncEngineOptions extends Pick<DeviceServices, 'clock' | 'createId'> {
  userId: string;
  api: ApiClient;
  storage: AccountStorage;
  kinds: RecordKind[];
  commands: AnyCommand[];
  onError(error: unknown): void;
}

export type PullStatus = 'idle' | 'pulling' | 'failed';

/** Keeps one account's records on the device in step with the server. */
export class SyncEngine {
  readonly records = new LocalRecords();
  readonly outbox: Outbox;
  readonly pullStatusChanged = createEmitter<PullStatus>();
  /** Resolves once every cached record of today or later is in `records`. */
  futureLoaded: Promise<void> = Promise.resolve();
  /** Resolves once the whole cache is in `records`. */
  fullyLoaded: Promise<void> = Promise.resolve();
  /** The feed epoch of the confirmed records. Undefined before the first pull. */
  epoch?: string;
  private readonly cache: RecordCache;
  private cursor = 0;
  private savedCursor?: number;
  /** The cursor at the end of the last complete pull: every write up to it is in the records. */
  private confirmedPosition = 0;
  private overlaidCount = 0;
  private pullFailureCount = 0;
  private pullRetryTimer?: ReturnType<typeof setTimeout>;
  private isStopped = false;

  /** Resolves once the records hold every change that was committed before the call. */
  readonly pull = coalesceRuns(() => this.pullWithRetry());

  constructor(private readonly options: SyncEngineOptions) {
    this.cache = new RecordCache(options.storage, options.kinds);
    this.outbox = new Outbox(options.storage, options.onError);
    this.outbox.setSender(COMMAND_TRANSPORT, createCommandSender(options.api));
    this.outbox.changed.subscribe(() => this.handleOutboxChange());
  }

  /** Resolves once the first screen can be drawn. `user` stands in until the first pull. */
  async load(user?: User): Promise<void> {
    const [{ epoch, cursor, buckets }] = await Promise.all([
      this.cache.readManifest(),
      this.outbox.load(),
    ]);
    this.epoch = epoch;
    this.cursor = this.savedCursor = this.confirmedPosition = cursor;

    const today = this.options.clock.now().toISOString().slice(0, 10);
    const firstMonth = addDays(today, -FIRST_LOAD_DAY_COUNT).slice(0, 7);
    const lastMonth = addDays(today, FIRST_LOAD_DAY_COUNT).slice(0, 7);
    const past = buckets.filter(({ month }) => month && month < firstMonth);
    const future = buckets.filter(({ month }) => month && month > lastMonth);
    const present = buckets.filter(
      ({ month }) => !month || (month >= firstMonth && month <= lastMonth),
    );

    await this.loadBuckets(present);
    if (user) this.rebase([{ kind: userKind.name, id: user.id, record: user }]);
    this.futureLoaded = this.loadBucketsInBatches(future);
    this.fullyLoaded = this.futureLoaded.then(() => this.loadBucketsInBatches(past));
  }

  /** Shows the command's result at once and queues it. Throws a `Refusal` if a rule forbids it. */
  runCommand<Input extends object, Defaulted extends keyof Input>(
    command: Command<Input, Defaulted>,
    rawInput: NoInfer<CommandInput<Input, Defaulted>>,
  ): void {
    const { userId, clock, createId } = this.options;
    const input = validateInput(command.schema, rawInput);
    const now = clock.now().toISOString();
    const context = { userId, now, records: this.records.reader };
    const changes = command.getChanges(input, context);

    this.overlaidCount++;
    this.outbox.add({
      id: createId(),
      transport: COMMAND_TRANSPORT,
      lane: command.getLane?.(input, context) ?? DEFAULT_COMMAND_LANE,
      payload: { method: command.method, path: command.path, input } satisfies CommandPayload,
      createdIds: changes.filter(({ type }) => type === 'create').map(({ id }) => id),
      createdAt: now,
    });
    this.records.addPendingChanges(changes);
  }

  /** Starts a pull without waiting for it. A failure is retried with backoff. */
  requestPull(): void {
    this.pull().catch(this.options.onError);
  }

  stop(): void {
    this.isStopped = true;
    this.outbox.stop();
    clearTimeout(this.pullRetryTimer);
  }

  private async loadBuckets(addresses: BucketAddress[]): Promise<void> {
    const { changes, isDamaged } = await this.cache.load(addresses);
    // The feed holds the latest state of every record, so reading it again repairs the cache.
    if (isDamaged) this.cursor = this.savedCursor = 0;
    this.rebase(changes);
  }

  private async loadBucketsInBatches(addresses: BucketAddress[]): Promise<void> {
    for (let index = 0; index < addresses.length && !this.isStopped; index += BUCKETS_PER_BATCH) {
      await yieldToEventLoop();
      await this.loadBuckets(addresses.slice(index, index + BUCKETS_PER_BATCH));
    }
  }

  private isConfirmed({ status, feedPosition = Infinity }: OutboxEntry): boolean {
    return status === 'accepted' && feedPosition <= this.confirmedPosition;
  }

  private listPendingCommands(): OutboxEntry<CommandPayload>[] {
    return this.outbox
      .listEntries<CommandPayload>(COMMAND_TRANSPORT)
      .filter((entry) => entry.status !== 'refused' && !this.isConfirmed(entry));
  }

  private handleOutboxChange(): void {
    if (this.listPendingCommands().length !== this.overlaidCount) this.rebase([]);
    const isAwaitingPull = this.outbox.entries.some(
      (entry) => entry.status === 'accepted' && !this.isConfirmed(entry),
    );
    if (isAwaitingPull) this.requestPull();
  }

  private getPendingChanges(
    { payload, createdAt }: OutboxEntry<CommandPayload>,
    records: RecordReader,
  ): Change[] {
    const { commands, userId, onError } = this.options;
    const command = commands.find(
      (candidate) => getCommandName(candidate) === getCommandName(payload),
    );
    try {
      if (!command) throw new Error(`Command "${getCommandName(payload)}" is not registered`);
      return command.getChanges(payload.input as never, { userId, now: createdAt, records });
    } catch (error) {
      // A refusal means that the records beneath the write have changed; the server decides.
      if (!(error instanceof Refusal)) onError(error);
      return [];
    }
  }

  private rebase(confirmedChanges: FeedChange[]): void {
    const entries = this.listPendingCommands();
    this.overlaidCount = entries.length;
    const pendingWrites = entries.map(
      (entry) => (records: RecordReader) => this.getPendingChanges(entry, records),
    );
    this.records.rebase(confirmedChanges, pendingWrites);
  }

  private async pullWithRetry(): Promise<void> {
    await this.fullyLoaded;
    if (this.isStopped) return;
    clearTimeout(this.pullRetryTimer);
    this.pullStatusChanged.emit('pulling');
    try {
      await this.pullPages();
      this.pullFailureCount = 0;
      this.pullStatusChanged.emit('idle');
    } catch (error) {
      if (this.isStopped) return;
      this.pullRetryTimer = setTimeout(
        () => this.requestPull(),
        getRetryDelayMs(++this.pullFailureCount),
      );
      this.pullStatusChanged.emit('failed');
      throw error;
    }
  }

  private async fetchNextPage(): Promise<FeedPage> {
    const page = await fetchFeedPage(this.options.api, this.cursor);
    if (!this.epoch || page.epoch === this.epoch) return page;
    this.savedCursor = undefined;
    this.confirmedPosition = 0;
    return recoverFromRestore(this.options.api, this.outbox, this.cache);
  }

  private async pullPages(): Promise<void> {
    for (let pageCount = 1, more = true; more; pageCount++) {
      const page = await this.fetchNextPage();
      // The page may already hold a write whose response is late or was lost. Its feed position
      // must be known first, or a relative change such as a habit's tick would count twice.
      if (page.changes.length > 0) this.outbox.skipBackoff();
      await Promise.all(this.outbox.listAttempts(COMMAND_TRANSPORT));
      if (this.isStopped) return;

      more = page.more;
      this.epoch = page.epoch;
      this.cursor = page.cursor;
      if (!more) this.confirmedPosition = page.cursor;
      this.cache.apply(page.changes);
      this.rebase(page.changes);
      if (this.cursor !== this.savedCursor && (!more || pageCount % PAGES_PER_SAVE === 0)) {
        await this.cache.save(page.epoch, this.cursor);
        this.savedCursor = this.cursor;
      }
    }
    this.outbox.remove(
      this.outbox.entries.filter((entry) => this.isConfirmed(entry)).map(({ id }) => id),
    );
  }
}

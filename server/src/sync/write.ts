import { userKind, type User } from '@daycomb/core/accounts';
import { createNotFoundError } from '@daycomb/core/errors';
import {
  RecordSet,
  requireRecord,
  type Change,
  type Command,
  type SyncedRecord,
} from '@daycomb/core/records';
import { and, eq, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../context';
import type { Queryable } from '../db/connect';
import { applyChanges } from './applyChanges';
import { FeedStamps } from './feedStamps';
import { readRecords, type RowLock } from './readRecords';
import { includesUser, type SyncedTable } from './syncedTable';

/** One transaction that changes synced records. */
export class Write {
  /** The records loaded or changed so far: what core's rules read. */
  readonly records = new RecordSet();
  readonly stamps: FeedStamps;
  /** ISO instant. */
  readonly now: string;

  constructor(
    readonly context: ServerContext,
    /** The transaction. A query on `context.db` would run outside it and could exhaust the pool. */
    readonly db: Queryable,
  ) {
    this.stamps = new FeedStamps(db, context.tables);
    this.now = context.adapters.clock.now().toISOString();
  }

  /** Loads rows into `records` without checking who may see them. */
  async loadWhere<Item extends SyncedRecord>(
    syncedTable: SyncedTable<Item>,
    where: SQL | undefined,
    lock?: RowLock,
  ): Promise<Item[]> {
    const loadedRecords = await readRecords(this.db, syncedTable, where, lock);
    for (const record of loadedRecords) this.records.set(syncedTable.kind.name, record.id, record);
    return loadedRecords;
  }

  /** Stores `changes` in order and marks them for the feed. */
  async apply(changes: Change[]): Promise<void> {
    await applyChanges(this, changes);
    this.records.apply(changes);
    for (const feature of this.context.features) await feature.onChanges?.(this, changes);
  }
}

/** A write made by a user. Their row is locked, so one user's writes run one at a time. */
export class UserWrite extends Write {
  constructor(
    context: ServerContext,
    db: Queryable,
    readonly userId: string,
  ) {
    super(context, db);
  }

  get user(): User {
    return requireRecord(this.records, userKind, this.userId);
  }

  /** Locks and loads a row that the user may see. Pass 'share' for the parent of a written row. */
  async find<Item extends SyncedRecord>(
    syncedTable: SyncedTable<Item>,
    id: string,
    lock: RowLock = 'no key update',
  ): Promise<Item | undefined> {
    const where = and(eq(syncedTable.table.id, id), includesUser(syncedTable.viewers, this.userId));
    const [record] = await this.loadWhere(syncedTable, where, lock);
    return record;
  }

  /** Like `find`, but throws a 404 if the row is missing or hidden from the user. */
  async load<Item extends SyncedRecord>(
    syncedTable: SyncedTable<Item>,
    id: string,
    lock?: RowLock,
  ): Promise<Item> {
    const record = await this.find(syncedTable, id, lock);
    if (!record) throw createNotFoundError();
    return record;
  }

  /** Applies `command` to the records loaded so far. */
  async applyCommand<Input extends object>(
    command: Pick<Command<Input>, 'getChanges'>,
    input: Input,
  ): Promise<Change[]> {
    const changes = command.getChanges(input, this);
    await this.apply(changes);
    return changes;
  }
}

import { createConflictError } from '@daycomb/core/errors';
import { and, eq, isNotNull, type SQL } from 'drizzle-orm';
import { createSignedOutError } from '../accounts/sessions';
import { syncedUsers } from '../accounts/synced';
import { users } from '../accounts/tables';
import { memoizePerServer, type ServerContext } from '../context';
import { getDatabaseError, type Queryable } from '../db/connect';
import { KeyedMutex } from '../keyedMutex';
import { idempotencyKeys } from './tables';
import { UserWrite, Write } from './write';

const DEADLOCK_DETECTED = '40P01';
const MAX_ATTEMPT_COUNT = 3;

const getUserMutex = memoizePerServer(() => new KeyedMutex());

export interface Idempotency {
  key: string;
  route: string;
}

export interface WriteResponse<Result> {
  result: Result;
  /** The user's feed position after the write, or 0 if their feed did not change. */
  feedPosition: number;
}

async function runTransaction<Result>(
  context: ServerContext,
  work: (db: Queryable) => Promise<Result>,
): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await context.db.transaction(work);
    } catch (error) {
      const isDeadlock = getDatabaseError(error)?.code === DEADLOCK_DETECTED;
      if (!isDeadlock || attemptCount === MAX_ATTEMPT_COUNT) throw error;
    }
  }
}

/** Runs a write that no user makes. `work` is retried after a deadlock, so it does only SQL. */
export function runSystemWrite<Result>(
  context: ServerContext,
  work: (write: Write) => Promise<Result>,
): Promise<Result> {
  return runTransaction(context, async (db) => {
    const write = new Write(context, db);
    const result = await work(write);
    await write.stamps.write();
    return result;
  });
}

async function findStoredResponse(write: UserWrite, { key, route }: Idempotency) {
  const [row] = await write.db
    .select()
    .from(idempotencyKeys)
    .where(and(eq(idempotencyKeys.userId, write.userId), eq(idempotencyKeys.key, key)));
  if (row && row.route !== route) {
    throw createConflictError(`Idempotency-Key was already used for ${row.route}.`);
  }
  return row && { result: row.result, feedPosition: row.feedPosition };
}

/** A repeat of a matching key still changes nothing, but its result is then null. */
export async function eraseStoredResults(db: Queryable, where: SQL): Promise<void> {
  await db
    .update(idempotencyKeys)
    .set({ result: null })
    .where(and(isNotNull(idempotencyKeys.result), where));
}

/** Runs a write as `userId`. A repeated `idempotency` key returns the stored response. */
export function runUserWrite<Result>(
  context: ServerContext,
  userId: string,
  work: (write: UserWrite) => Promise<Result>,
  idempotency?: Idempotency,
): Promise<WriteResponse<Result>> {
  async function writeAsUser(db: Queryable): Promise<WriteResponse<Result>> {
    const write = new UserWrite(context, db, userId);
    const [user] = await write.loadWhere(syncedUsers, eq(users.id, userId), 'no key update');
    if (!user) throw createSignedOutError();

    const storedResponse = idempotency && (await findStoredResponse(write, idempotency));
    if (storedResponse) return storedResponse as WriteResponse<Result>;

    const result = await work(write);
    const positions = await write.stamps.write();
    const response = { result, feedPosition: positions.get(userId) ?? 0 };
    if (idempotency) {
      await db
        .insert(idempotencyKeys)
        .values({ ...idempotency, ...response, userId, createdAt: write.now });
    }
    return response;
  }
  // A write that waited for the user's row lock instead would hold a pooled connection meanwhile.
  return getUserMutex(context).runExclusive(userId, () => runTransaction(context, writeAsUser));
}

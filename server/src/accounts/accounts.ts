import { randomUUID } from 'node:crypto';
import type { SignInResult, User } from '@daycomb/core/accounts';
import { eq, sql } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { eraseStoredResults, runUserWrite } from '../sync/runWrite';
import { idempotencyKeys } from '../sync/tables';
import { UserWrite } from '../sync/write';
import { createSignedOutError, endSessions, startSession } from './sessions';
import { syncedUsers } from './synced';
import { authorizationCodes, emailCodes, sessions, users } from './tables';

function findOrCreateUser(context: ServerContext, email: string): Promise<User> {
  return context.db.transaction(async (db) => {
    const write = new UserWrite(context, db, randomUUID());
    await db
      .insert(users)
      .values({ id: write.userId, email, createdAt: write.now })
      .onConflictDoNothing();
    const [user] = await write.loadWhere(syncedUsers, eq(users.email, email));
    if (!user) throw createSignedOutError();

    const isNewUser = user.id === write.userId;
    if (isNewUser) {
      for (const feature of context.features) await feature.onAccountCreated?.(write);
      write.stamps.mark(users, [user.id]);
      await write.stamps.write();
    }
    return user;
  });
}

/** Starts a session for an address that has been verified, creating its account if it is new. */
export async function signInByEmail(context: ServerContext, email: string): Promise<SignInResult> {
  const user = await findOrCreateUser(context, email);
  return { ...(await startSession(context, user.id)), user };
}

export async function deleteAccount(context: ServerContext, userId: string): Promise<void> {
  await runUserWrite(context, userId, async (write) => {
    const { db, user } = write;
    for (const feature of context.features) await feature.onAccountDeleting?.(write);
    await endSessions(db, eq(sessions.userId, userId));
    await db.delete(emailCodes).where(eq(emailCodes.email, user.email));
    await db.delete(authorizationCodes).where(eq(authorizationCodes.email, user.email));
    // The response to another user's write, such as an invitation, can hold this user's name.
    await eraseStoredResults(db, sql`strpos(${idempotencyKeys.result}::text, ${userId}) > 0`);
    await write.stamps.markTree(users, [userId]);
    await db.delete(users).where(eq(users.id, userId));
  });
}

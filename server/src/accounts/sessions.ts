import { createSecretKey, randomUUID } from 'node:crypto';
import type { SessionTokens } from '@daycomb/core/accounts';
import { Refusal } from '@daycomb/core/errors';
import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt, lte, sql, type SQL } from 'drizzle-orm';
import { jwtVerify, SignJWT } from 'jose';
import { memoizePerServer, type ServerContext } from '../context';
import type { Queryable } from '../db/connect';
import type { RateLimit } from '../ports';
import { defineTopic, publishMessage } from '../realtime/messageBus';
import { createSignature, isValidSignature } from '../signing';
import { sessions, users } from './tables';

const ACCESS_TOKEN_MINUTES = 15;
export const SESSION_IDLE_DAYS = 180;
const REQUEST_LIMIT: RateLimit = { name: 'requests', maxCount: 1200, windowSeconds: 60 };

export interface Caller {
  userId: string;
  sessionId: string;
}

export const sessionEndedTopic = defineTopic<Caller>('session.ended');

const getAccessTokenKey = memoizePerServer(({ settings }) =>
  createSecretKey(createSignature(settings.secret, ['access token']), 'base64url'),
);

const getSessionQuery = memoizePerServer(({ db }) =>
  db
    .select({ id: sessions.id })
    .from(sessions)
    .where(eq(sessions.id, sql.placeholder('sessionId')))
    .prepare('find_session'),
);

export function createSignedOutError(): Refusal {
  return new Refusal(401, 'signed_out', 'Please sign in again.');
}

/** Unlike a 401, this tells a device to remove the account's data. */
function createAccountDeletedError(): Refusal {
  return new Refusal(404, 'account_deleted', 'Your account has been deleted.');
}

async function issueTokens(
  context: ServerContext,
  { userId, sessionId }: Caller,
  generation: number,
): Promise<SessionTokens> {
  const accessToken = await new SignJWT({ userId, sessionId })
    .setProtectedHeader({ alg: 'HS256' })
    .setExpirationTime(addMinutes(context.adapters.clock.now(), ACCESS_TOKEN_MINUTES))
    .sign(getAccessTokenKey(context));
  const signature = createSignature(context.settings.secret, [
    'refresh',
    userId,
    sessionId,
    generation,
  ]);
  return { accessToken, refreshToken: `${userId}.${sessionId}.${generation}.${signature}` };
}

function getSessionExpiry(context: ServerContext): string {
  return addDays(context.adapters.clock.now(), SESSION_IDLE_DAYS).toISOString();
}

export async function startSession(context: ServerContext, userId: string): Promise<SessionTokens> {
  const sessionId = randomUUID();
  await context.db.insert(sessions).values({
    id: sessionId,
    userId,
    generation: 0,
    createdAt: context.adapters.clock.now().toISOString(),
    expiresAt: getSessionExpiry(context),
  });
  return issueTokens(context, { userId, sessionId }, 0);
}

/** Deletes the matching sessions and closes their sockets in every process. */
export async function endSessions(db: Queryable, where: SQL): Promise<void> {
  const callers = await db
    .delete(sessions)
    .where(where)
    .returning({ userId: sessions.userId, sessionId: sessions.id });
  for (const caller of callers) await publishMessage(db, sessionEndedTopic, caller);
}

/**
 * Token n is exchanged for token n + 1. It stays valid until n + 1 is used, so a lost response is
 * harmless. Any older token has been copied, and ends the session. A newer one is accepted, because
 * it was signed before the database was restored from a backup.
 */
export async function refreshSession(
  context: ServerContext,
  refreshToken: string,
): Promise<SessionTokens> {
  const [userId = '', sessionId = '', generationText, signature = ''] = refreshToken.split('.');
  const generation = Number(generationText);
  if (
    !isValidSignature(
      context.settings.secret,
      ['refresh', userId, sessionId, generation],
      signature,
    )
  ) {
    throw createSignedOutError();
  }

  const [session] = await context.db
    .update(sessions)
    .set({ generation: generation + 1, expiresAt: getSessionExpiry(context) })
    .where(
      and(
        eq(sessions.id, sessionId),
        lte(sessions.generation, generation + 1),
        gt(sessions.expiresAt, context.adapters.clock.now().toISOString()),
      ),
    )
    .returning({ id: sessions.id });
  if (!session) {
    await endSessions(context.db, eq(sessions.id, sessionId));
    const isDeleted = (await context.db.$count(users, eq(users.id, userId))) === 0;
    throw isDeleted ? createAccountDeletedError() : createSignedOutError();
  }
  return issueTokens(context, { userId, sessionId }, generation + 1);
}

async function verifyAccessToken(context: ServerContext, accessToken: string): Promise<Caller> {
  try {
    const { payload } = await jwtVerify<Caller>(accessToken, getAccessTokenKey(context), {
      algorithms: ['HS256'],
      currentDate: context.adapters.clock.now(),
    });
    return { userId: payload.userId, sessionId: payload.sessionId };
  } catch {
    throw createSignedOutError();
  }
}

/** Checks the token, that its session still exists, and the user's request rate. */
export async function authenticateCaller(
  context: ServerContext,
  accessToken: string,
): Promise<Caller> {
  const caller = await verifyAccessToken(context, accessToken);
  const [matchingSessions] = await Promise.all([
    getSessionQuery(context).execute({ sessionId: caller.sessionId }),
    context.adapters.rateLimiter.consume(REQUEST_LIMIT, caller.userId),
  ]);
  if (matchingSessions.length === 0) throw createSignedOutError();
  return caller;
}

import { setTimeout as sleep } from 'node:timers/promises';
import { Refusal } from '@daycomb/core/errors';
import { and, eq, isNull, lte, or } from 'drizzle-orm';
import type { ServerContext } from '../context';
import type { Queryable } from '../db/connect';
import { decryptValue, encryptValue } from '../encryption';
import { getInstant } from '../leasedJobs/leasedJob';
import { AccountingServiceError, type AccountingProvider, type AccountingTokens } from './ports';
import { accountingGrants as grants } from './tables';

/** Longer than the timeout of a token request. */
const REFRESH_LEASE_MS = 20_000;
const REFRESH_POLL_INTERVAL_MS = 200;

export function requireProvider({ adapters }: ServerContext): AccountingProvider {
  if (adapters.accounting) return adapters.accounting;
  throw new Refusal(503, 'not_configured', 'Xero is not set up on this server.');
}

export function hasReason(error: unknown, reason: AccountingServiceError['reason']): boolean {
  return error instanceof AccountingServiceError && error.reason === reason;
}

export async function saveTokens(
  { settings }: ServerContext,
  db: Queryable,
  grantId: string,
  tokens: AccountingTokens,
): Promise<void> {
  const encryptedTokens = await encryptValue(settings.secret, grantId, tokens);
  await db
    .insert(grants)
    .values({ id: grantId, encryptedTokens })
    .onConflictDoUpdate({ target: grants.id, set: { encryptedTokens, refreshLeasedUntil: null } });
}

async function readGrant({ db, settings }: ServerContext, grantId: string) {
  const [grant] = await db.select().from(grants).where(eq(grants.id, grantId));
  if (!grant) throw new AccountingServiceError('revoked');
  const { encryptedTokens } = grant;
  const tokens = await decryptValue<AccountingTokens>(settings.secret, grantId, encryptedTokens);
  return { tokens, encryptedTokens };
}

/** A refresh token rotates on use, so one caller refreshes under a lease and the others wait. */
async function replaceAccessToken(
  context: ServerContext,
  grantId: string,
  expiredAccessToken: string,
): Promise<string> {
  const { db } = context;
  const { tokens, encryptedTokens } = await readGrant(context, grantId);
  if (tokens.accessToken !== expiredAccessToken) return tokens.accessToken;

  const isUnchanged = and(eq(grants.id, grantId), eq(grants.encryptedTokens, encryptedTokens));
  const { refreshLeasedUntil } = grants;
  const isUnleased = or(isNull(refreshLeasedUntil), lte(refreshLeasedUntil, getInstant(context)));
  const { rowCount } = await db
    .update(grants)
    .set({ refreshLeasedUntil: getInstant(context, REFRESH_LEASE_MS) })
    .where(and(isUnchanged, isUnleased));
  if (rowCount === 0) {
    await sleep(REFRESH_POLL_INTERVAL_MS);
    return replaceAccessToken(context, grantId, expiredAccessToken);
  }

  try {
    const newTokens = await requireProvider(context).refreshTokens(tokens.refreshToken);
    await saveTokens(context, db, grantId, newTokens);
    return newTokens.accessToken;
  } catch (error) {
    await db.update(grants).set({ refreshLeasedUntil: null }).where(isUnchanged);
    throw error;
  }
}

/** Runs `work`, and runs it again with a new access token if the stored one has expired. */
export async function runWithAccessToken<Result>(
  context: ServerContext,
  grantId: string,
  work: (accessToken: string) => Promise<Result>,
): Promise<Result> {
  const { accessToken } = (await readGrant(context, grantId)).tokens;
  try {
    return await work(accessToken);
  } catch (error) {
    if (!hasReason(error, 'unauthorized')) throw error;
    return work(await replaceAccessToken(context, grantId, accessToken));
  }
}

import { createHash, randomBytes } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import { eq } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { createSignedOutError } from './sessions';
import { authorizationCodes } from './tables';

const AUTHORIZATION_CODE_MINUTES = 5;

export interface CodeExchange {
  code: string;
  codeVerifier: string;
  redirectUri: string;
}

function hashSha256(text: string): string {
  return createHash('sha256').update(text).digest('base64url');
}

export async function issueAuthorizationCode(
  { db, adapters }: ServerContext,
  grant: { email: string; codeChallenge: string; redirectUri: string },
): Promise<string> {
  const code = randomBytes(32).toString('base64url');
  const expiresAt = addMinutes(adapters.clock.now(), AUTHORIZATION_CODE_MINUTES).toISOString();
  await db.insert(authorizationCodes).values({ ...grant, codeHash: hashSha256(code), expiresAt });
  return code;
}

/** Consumes the code, checks its PKCE verifier (RFC 7636), and returns the verified address. */
export async function redeemAuthorizationCode(
  { db, adapters }: ServerContext,
  { code, codeVerifier, redirectUri }: CodeExchange,
): Promise<string> {
  const [grant] = await db
    .delete(authorizationCodes)
    .where(eq(authorizationCodes.codeHash, hashSha256(code)))
    .returning();
  if (
    !grant ||
    grant.expiresAt <= adapters.clock.now().toISOString() ||
    grant.codeChallenge !== hashSha256(codeVerifier) ||
    grant.redirectUri !== redirectUri
  ) {
    throw createSignedOutError();
  }
  return grant.email;
}

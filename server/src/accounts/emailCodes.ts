import { randomInt, randomUUID } from 'node:crypto';
import { createInputError, Refusal } from '@daycomb/core/errors';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { ServerContext } from '../context';
import type { RateLimit } from '../ports';
import { createSignature, isValidSignature } from '../signing';
import { emailCodes } from './tables';

const CODE_DIGIT_COUNT = 6;
const CODE_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;
const ADDRESS_LIMITS: RateLimit[] = [
  { name: 'codes-per-address', maxCount: 5, windowSeconds: 900 },
  { name: 'daily-codes-per-address', maxCount: 20, windowSeconds: 86_400 },
];
const IP_LIMIT: RateLimit = { name: 'codes-per-ip', maxCount: 60, windowSeconds: 3600 };

/** Completes "Enter it to …" in the mail. A code is valid only for the purpose it was sent for. */
export type CodePurpose = 'sign in' | 'delete your account';

/** Mails a code and returns its id. Never reads `users`, so it cannot reveal who has an account. */
export async function sendEmailCode(
  { db, adapters, settings, logger }: ServerContext,
  { email, purpose, ip }: { email: string; purpose: CodePurpose; ip: string | undefined },
): Promise<string> {
  // Limiter keys are stored, so they are hashed rather than personal data.
  await adapters.rateLimiter.consume(IP_LIMIT, createSignature(settings.secret, ['ip', ip ?? '']));
  for (const limit of ADDRESS_LIMITS) {
    await adapters.rateLimiter.consume(limit, createSignature(settings.secret, ['email', email]));
  }

  const id = randomUUID();
  const code = String(randomInt(10 ** CODE_DIGIT_COUNT)).padStart(CODE_DIGIT_COUNT, '0');
  await db.insert(emailCodes).values({
    id,
    email,
    codeHash: createSignature(settings.secret, [purpose, id, code]),
    expiresAt: addMinutes(adapters.clock.now(), CODE_MINUTES).toISOString(),
  });

  // Sent directly: a queued job would store the code in plain text.
  try {
    await adapters.mailer.send({
      to: email,
      subject: `${code} is your Daycomb code`,
      text:
        `Your code is ${code}. Enter it within ${CODE_MINUTES} minutes to ${purpose}.\n\n` +
        'If you did not ask for it, you can ignore this message.',
    });
  } catch (error) {
    logger.warn({ err: error }, 'email code delivery failed');
    throw new Refusal(503, 'unavailable', 'We could not send the code. Try again in a minute.');
  }
  return id;
}

/** Consumes a code and returns the address that it was sent to. */
export async function verifyEmailCode(
  { db, adapters, settings }: ServerContext,
  { codeId, code, purpose }: { codeId: string; code: string; purpose: CodePurpose },
): Promise<string> {
  const expiredError = createInputError({ code: 'This code no longer works. Ask for a new one.' });
  const [row] = await db
    .update(emailCodes)
    .set({ attemptCount: sql`${emailCodes.attemptCount} + 1` })
    .where(
      and(
        eq(emailCodes.id, codeId),
        lt(emailCodes.attemptCount, MAX_ATTEMPT_COUNT),
        gt(emailCodes.expiresAt, adapters.clock.now().toISOString()),
      ),
    )
    .returning();
  if (!row) throw expiredError;

  const digits = code.replace(/\D/g, '');
  if (!isValidSignature(settings.secret, [purpose, codeId, digits], row.codeHash)) {
    throw createInputError({ code: 'That is not the code we sent. Check it and try again.' });
  }
  // Of two simultaneous correct attempts, only the one that deletes the row succeeds.
  const { rowCount } = await db.delete(emailCodes).where(eq(emailCodes.id, codeId));
  if (rowCount === 0) throw expiredError;
  return row.email;
}

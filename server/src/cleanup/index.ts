import { addMinutes, MINUTES_PER_DAY } from '@daycomb/core/time';
import { lt } from 'drizzle-orm';
import { authorizationCodes, emailCodes, sessions } from '../accounts/tables';
import { endSessions, SESSION_IDLE_DAYS } from '../accounts/sessions';
import type { ServerContext } from '../context';
import type { ServerFeature } from '../feature';
import { rateLimits } from '../http/tables';
import { idempotencyKeys } from '../sync/tables';

/** A device can resend a write after a whole idle session, and after signing in again. */
const IDEMPOTENCY_KEY_DAYS = 2 * SESSION_IDLE_DAYS;

export async function deleteExpiredRows({ db, adapters }: ServerContext): Promise<void> {
  const now = adapters.clock.now().toISOString();
  await endSessions(db, lt(sessions.expiresAt, now));
  await db.delete(emailCodes).where(lt(emailCodes.expiresAt, now));
  await db.delete(authorizationCodes).where(lt(authorizationCodes.expiresAt, now));
  await db.delete(rateLimits).where(lt(rateLimits.expire, Date.parse(now)));
  const oldestKeptKey = addMinutes(now, -IDEMPOTENCY_KEY_DAYS * MINUTES_PER_DAY);
  await db.delete(idempotencyKeys).where(lt(idempotencyKeys.createdAt, oldestKeptKey));
}

export const cleanupFeature: ServerFeature = {
  tasks: [{ name: 'delete_expired_rows', schedule: '17 3 * * *', run: deleteExpiredRows }],
};

import { addMinutes, MINUTES_PER_DAY } from '@daycomb/core/time';
import { lt } from 'drizzle-orm';
import { authorizationCodes, emailCodes, sessions } from '../accounts/tables';
import { endSessions, SESSION_IDLE_DAYS } from '../accounts/sessions';
import { reports } from '../chat/tables';
import type { ServerContext } from '../context';
import type { ServerFeature } from '../feature';
import { rateLimits } from '../http/tables';
import { eraseStoredResults } from '../sync/runWrite';
import { idempotencyKeys } from '../sync/tables';

/** A device can resend a write after a whole idle session, and after signing in again. */
const IDEMPOTENCY_KEY_DAYS = 2 * SESSION_IDLE_DAYS;
const STORED_RESULT_DAYS = 1;
const REPORT_DAYS = 90;

export async function deleteExpiredRows({ db, adapters }: ServerContext): Promise<void> {
  const now = adapters.clock.now().toISOString();
  function getCutoff(dayCount: number): string {
    return addMinutes(now, -dayCount * MINUTES_PER_DAY);
  }

  await endSessions(db, lt(sessions.expiresAt, now));
  await db.delete(emailCodes).where(lt(emailCodes.expiresAt, now));
  await db.delete(authorizationCodes).where(lt(authorizationCodes.expiresAt, now));
  await db.delete(rateLimits).where(lt(rateLimits.expire, Date.parse(now)));
  await db.delete(reports).where(lt(reports.createdAt, getCutoff(REPORT_DAYS)));
  const { createdAt } = idempotencyKeys;
  await db.delete(idempotencyKeys).where(lt(createdAt, getCutoff(IDEMPOTENCY_KEY_DAYS)));
  await eraseStoredResults(db, lt(createdAt, getCutoff(STORED_RESULT_DAYS)));
}

export const cleanupFeature: ServerFeature = {
  tasks: [{ name: 'delete_expired_rows', schedule: '17 3 * * *', run: deleteExpiredRows }],
};

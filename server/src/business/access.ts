import {
  requireMembership,
  type Job,
  type Membership,
  type TeamRole,
} from '@daycomb/core/business';
import { and, eq, ne } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import { createNotFoundError } from '@daycomb/core/errors';
import type { RowLock } from '../sync/readRecords';
import type { TableWithId } from '../sync/syncedTable';
import type { UserWrite } from '../sync/write';
import { syncedBusinesses, syncedJobs, syncedTeamMembers } from './synced';
import { jobs, teamMembers } from './tables';

type BusinessTable = TableWithId & { businessId: AnyPgColumn };

/**
 * Locks and loads a business and its team. Throws a 404 unless the user is an active member, and a
 * 403 if their role is below `minimumRole`. A change to the business or team passes 'no key update'.
 */
export async function loadMembership(
  write: UserWrite,
  businessId: string,
  minimumRole: TeamRole = 'worker',
  lock: RowLock = 'share',
): Promise<Membership> {
  await write.load(syncedBusinesses, businessId, lock);
  // Read after the lock is granted, so that it includes a team change that was in progress.
  await write.loadWhere(
    syncedTeamMembers,
    and(eq(teamMembers.businessId, businessId), ne(teamMembers.status, 'removed')),
  );
  return requireMembership(write, businessId, minimumRole);
}

/** Reads without a lock, so that the caller can lock the business before the row. */
export async function readBusinessId(
  write: UserWrite,
  table: BusinessTable,
  id: string,
): Promise<string> {
  const [row] = await write.db
    .select({ businessId: table.businessId })
    .from(table)
    .where(eq(table.id, id));
  if (!row) throw createNotFoundError();
  return String(row.businessId);
}

/** Locks and loads a job that the user may see, with its business and team. */
export async function loadJob(write: UserWrite, jobId: string, lock?: RowLock): Promise<Job> {
  await loadMembership(write, await readBusinessId(write, jobs, jobId));
  return write.load(syncedJobs, jobId, lock);
}

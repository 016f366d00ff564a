import { stopRunningEntries } from '@daycomb/core/business';
import { createConflictError } from '@daycomb/core/errors';
import { and, eq, ne } from 'drizzle-orm';
import type { UserWrite } from '../sync/write';
import { isAssignedTo } from './jobs/assignments';
import { syncedBusinesses } from './synced';
import { businesses, jobs, teamMembers, timeEntries } from './tables';
import { loadRunningEntries } from './time/commands';

async function assertNoOwnedTeam(write: UserWrite): Promise<void> {
  const isOwned = eq(businesses.ownerId, write.userId);
  for (const { id, name } of await write.loadWhere(syncedBusinesses, isOwned, 'no key update')) {
    const otherMemberCount = await write.db.$count(
      teamMembers,
      and(
        eq(teamMembers.businessId, id),
        eq(teamMembers.status, 'active'),
        ne(teamMembers.role, 'owner'),
      ),
    );
    if (otherMemberCount > 0) {
      const message = `${name} has a team. Transfer it or close it before you delete your account.`;
      throw createConflictError(message, 'business_has_team');
    }
  }
}

/** A business without a team is deleted by cascade. Time entries remain, with a null `userId`. */
export async function prepareAccountDeletion(write: UserWrite): Promise<void> {
  const { userId, records, now } = write;
  await assertNoOwnedTeam(write);

  await loadRunningEntries(write, eq(timeEntries.userId, userId));
  await write.apply(stopRunningEntries(records, now, (entry) => entry.userId === userId));

  await write.stamps.markWhere(jobs, isAssignedTo(userId));
}

import {
  acceptTeamInvitation,
  inviteTeamMember,
  removeTeamMember,
  transferBusiness,
  updateTeamMember,
  type TeamMember,
} from '@daycomb/core/business';
import { and, eq, isNull } from 'drizzle-orm';
import { syncedUsers } from '../../accounts/synced';
import { users } from '../../accounts/tables';
import { assertCanInvite, makeContacts } from '../../chat/contacts';
import { serveCommand } from '../../sync/commandRoute';
import type { UserWrite } from '../../sync/write';
import { loadMembership, readBusinessId } from '../access';
import { isAssignedTo } from '../jobs/assignments';
import { syncedBusinesses, syncedJobs, syncedTeamMembers } from '../synced';
import { businesses, jobs, teamMembers, timeEntries } from '../tables';
import { loadRunningEntries } from '../time/commands';

function isMemberJob({ businessId, userId }: TeamMember) {
  return and(eq(jobs.businessId, businessId), isAssignedTo(userId));
}

/** Marks every row that `member` gains by joining, or loses by leaving. */
async function markRowsVisibleTo(write: UserWrite, member: TeamMember): Promise<void> {
  const { stamps } = write;
  const { businessId, userId, role } = member;
  if (role !== 'worker') return stamps.markViewerChange(businesses, [businessId]);

  stamps.mark(businesses, [businessId]);
  await stamps.markWhere(teamMembers, eq(teamMembers.businessId, businessId));
  await stamps.markViewerChange(jobs, await stamps.markWhere(jobs, isMemberJob(member)));
  await stamps.markWhere(
    timeEntries,
    and(eq(timeEntries.businessId, businessId), eq(timeEntries.userId, userId)),
  );
}

/** Unlike `loadMembership`, this also serves an invited user, who cannot see the business. */
async function loadTeamMember(write: UserWrite, id: string): Promise<TeamMember> {
  const businessId = await readBusinessId(write, teamMembers, id);
  await write.loadWhere(syncedBusinesses, eq(businesses.id, businessId), 'no key update');
  await write.loadWhere(syncedTeamMembers, eq(teamMembers.businessId, businessId));
  return write.load(syncedTeamMembers, id);
}

export const teamCommands = [
  serveCommand(inviteTeamMember, {
    async prepare(write, { businessId, handle }) {
      await loadMembership(write, businessId, 'admin', 'no key update');
      await write.loadWhere(syncedTeamMembers, eq(teamMembers.businessId, businessId));
      const [invitee] = await write.loadWhere(syncedUsers, eq(users.handle, handle));
      if (invitee) await assertCanInvite(write.db, write.userId, invitee.id);
    },
  }),
  serveCommand(acceptTeamInvitation, {
    async prepare(write, { id }) {
      const member = await loadTeamMember(write, id);
      if (member.status !== 'invited' || member.userId !== write.userId) return;
      await markRowsVisibleTo(write, member);
      if (member.invitedById) await makeContacts(write, member.invitedById, member.userId);
    },
  }),
  serveCommand(updateTeamMember, {
    async prepare(write, { id, role }) {
      const member = await loadTeamMember(write, id);
      await loadMembership(write, member.businessId, 'owner');
      if (member.status === 'active' && member.role !== role) {
        await write.stamps.markViewerChange(businesses, [member.businessId]);
      }
    },
  }),
  serveCommand(removeTeamMember, {
    async prepare(write, { id }) {
      const member = await loadTeamMember(write, id);
      if (member.status !== 'active') return;
      const isOpenAssignment = and(isMemberJob(member), isNull(jobs.closedAt));
      await write.loadWhere(syncedJobs, isOpenAssignment, 'no key update');
      await loadRunningEntries(write, eq(timeEntries.userId, member.userId));
      await markRowsVisibleTo(write, member);
    },
  }),
  serveCommand(transferBusiness, {
    prepare: (write, { id }) => loadMembership(write, id, 'owner', 'no key update'),
    finish: (write, { id }) => write.stamps.markViewerChange(businesses, [id]),
  }),
];

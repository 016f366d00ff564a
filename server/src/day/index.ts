import { teamMemberKind, type TeamMember } from '@daycomb/core/business';
import {
  busyQuerySchema,
  busySharingKind,
  setBusySharing,
  type BusyTimes,
} from '@daycomb/core/day';
import { createNotFoundError } from '@daycomb/core/errors';
import { deleteRecord, type Change } from '@daycomb/core/records';
import { addMinutes, MINUTES_PER_DAY } from '@daycomb/core/time';
import { validateInput } from '@daycomb/core/validation';
import { and, eq } from 'drizzle-orm';
import { loadMembership, readBusinessId } from '../business/access';
import { syncedTeamMembers } from '../business/synced';
import { teamMembers } from '../business/tables';
import { selectAdmins } from '../business/viewers';
import type { Queryable } from '../db/connect';
import type { ServerFeature } from '../feature';
import type { RateLimit } from '../ports';
import { serveCommand } from '../sync/commandRoute';
import { readRecords } from '../sync/readRecords';
import { includesUser } from '../sync/syncedTable';
import type { Write } from '../sync/write';
import { readBusyIntervals } from './busyIntervals';
import { syncedBusySharing } from './synced';
import { busySharing } from './tables';

const BUSY_TIMES_LIMIT: RateLimit = { name: 'busy-times', maxCount: 240, windowSeconds: 60 };

/** Throws a 404 unless `adminId` is the owner or an admin of the active member's business. */
async function readManagedMember(db: Queryable, id: string, adminId: string): Promise<TeamMember> {
  const isManaged = includesUser(selectAdmins(teamMembers.businessId), adminId);
  const where = and(eq(teamMembers.id, id), eq(teamMembers.status, 'active'), isManaged);
  const [member] = await readRecords(db, syncedTeamMembers, where);
  if (!member) throw createNotFoundError();
  return member;
}

/** A member who rejoins keeps their id, so the opt-in is deleted when they leave. */
async function deleteSharingOfRemovedMembers(write: Write, changes: Change[]): Promise<void> {
  for (const { id } of changes.filter(({ kind }) => kind === teamMemberKind.name)) {
    if (write.records.get(teamMemberKind, id)?.status !== 'removed') continue;
    const [sharing] = await write.loadWhere(syncedBusySharing, eq(busySharing.id, id));
    if (sharing) await write.apply([deleteRecord(busySharingKind, id)]);
  }
}

export const dayFeature: ServerFeature = {
  syncedTables: [syncedBusySharing],
  commands: [
    serveCommand(setBusySharing, {
      async prepare(write, { id }) {
        await loadMembership(write, await readBusinessId(write, teamMembers, id));
        await write.find(syncedBusySharing, id);
      },
    }),
  ],
  onChanges: deleteSharingOfRemovedMembers,

  addRoutes(router, { db, adapters }) {
    router.get('/team-members/:id/busy', async (request, response) => {
      const { userId } = response.locals;
      const query = validateInput(busyQuerySchema, { ...request.query, ...request.params });
      await adapters.rateLimiter.consume(BUSY_TIMES_LIMIT, userId);
      const member = await readManagedMember(db, query.id, userId);
      const [sharing] = await readRecords(db, syncedBusySharing, eq(busySharing.id, member.id));
      const isShared = sharing?.isShared ?? false;

      // Assigning work needs no history, so none is disclosed.
      const earliestStart = addMinutes(adapters.clock.now().toISOString(), -MINUTES_PER_DAY);
      const start = query.start > earliestStart ? query.start : earliestStart;
      const range = { start, end: query.end };
      const intervals =
        isShared && range.start < range.end ? await readBusyIntervals(db, member, range) : [];
      response.json({ isShared, intervals } satisfies BusyTimes);
    });
  },
};

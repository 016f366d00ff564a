import { isOpenStatus, listScheduledJobs, type TeamMember } from '@daycomb/core/business';
import { listEventEntries, type TimeRange } from '@daycomb/core/calendar';
import { mergeIntervals, selectCommitments } from '@daycomb/core/day';
import { RecordSet, type RecordReader, type SyncedRecord } from '@daycomb/core/records';
import { listHandoverEntries } from '@daycomb/core/sharing';
import { addDays } from '@daycomb/core/time';
import { and, eq, gte, isNull, lt, lte, ne, or, sql, type SQL } from 'drizzle-orm';
import { syncedUsers } from '../accounts/synced';
import { users } from '../accounts/tables';
import { isAssignedTo } from '../business/jobs/assignments';
import { syncedJobs } from '../business/synced';
import { jobs } from '../business/tables';
import { syncedEvents } from '../calendar/synced';
import { events } from '../calendar/tables';
import { isAnyOf } from '../db/columns';
import type { Queryable } from '../db/connect';
import { syncedHandovers } from '../sharing/synced';
import { calendarMembers, eventAttendees, handovers } from '../sharing/tables';
import { readVisibleRecords } from '../sync/readRecords';
import type { SyncedTable } from '../sync/syncedTable';

/** Selects the events of `userId` by index, which the correlated `viewers` subquery cannot do. */
function isCandidateEvent(userId: string, range: TimeRange): SQL | undefined {
  const calendarIds = sql`select calendar_id from ${calendarMembers} where user_id = ${userId}`;
  const invitedEventIds = sql`select event_id from ${eventAttendees} where user_id = ${userId}`;
  return and(
    or(
      eq(events.ownerId, userId),
      sql`${events.calendarId} = any(array(${calendarIds}))`,
      sql`${events.id} = any(array(${invitedEventIds}))`,
    ),
    lte(events.firstDate, addDays(range.end, 1)),
    or(isNull(events.lastDate), gte(events.lastDate, addDays(range.start, -1))),
  );
}

/** What the member's device holds for `range`, less the jobs of the member's `businessId`. */
async function readPrivateRecords(
  db: Queryable,
  { userId, businessId }: TeamMember,
  range: TimeRange,
): Promise<RecordReader> {
  const records = new RecordSet();

  async function loadRecords<Item extends SyncedRecord>(table: SyncedTable<Item>, where?: SQL) {
    const items = await readVisibleRecords(db, table, userId, where);
    for (const item of items) records.set(table.kind.name, item.id, item);
    return items.map(({ id }) => id);
  }

  await loadRecords(syncedUsers, eq(users.id, userId));
  const eventIds = await loadRecords(syncedEvents, isCandidateEvent(userId, range));
  await loadRecords(
    syncedHandovers,
    or(eq(handovers.assigneeId, userId), isAnyOf(handovers.eventId, eventIds)),
  );
  await loadRecords(
    syncedJobs,
    and(
      isAssignedTo(userId),
      ne(jobs.businessId, businessId),
      isNull(jobs.closedAt),
      lt(jobs.scheduledAt, range.end),
    ),
  );
  return records;
}

/** When `member` is occupied by events, hand-overs and the jobs of other businesses. */
export async function readBusyIntervals(
  db: Queryable,
  member: TeamMember,
  range: TimeRange,
): Promise<TimeRange[]> {
  const records = await readPrivateRecords(db, member, range);
  // The zone positions only all-day entries, which are not commitments.
  const entries = [
    ...listEventEntries(records, range, 'UTC'),
    ...listHandoverEntries(records, range, 'UTC'),
  ];
  const otherJobs = listScheduledJobs(records, range, ({ status }) => isOpenStatus(status));
  return mergeIntervals([...selectCommitments(records, entries, range), ...otherJobs], range);
}

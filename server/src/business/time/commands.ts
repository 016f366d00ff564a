import {
  createTimeEntry,
  deleteTimeEntry,
  startTimer,
  stopTimer,
  timeEntryKind,
  updateTimeEntry,
  type TimeEntry,
} from '@daycomb/core/business';
import type { Instant } from '@daycomb/core/time';
import { and, eq, gt, isNull, or, type SQL } from 'drizzle-orm';
import type { Router } from 'express';
import type { ServerContext } from '../../context';
import { readInput, respondWithWrite, serveCommand } from '../../sync/commandRoute';
import type { UserWrite } from '../../sync/write';
import { loadJob, loadMembership, readBusinessId } from '../access';
import { syncedTimeEntries } from '../synced';
import { timeEntries } from '../tables';

export function loadRunningEntries(write: UserWrite, where: SQL) {
  const isRunning = and(where, isNull(timeEntries.endedAt));
  return write.loadWhere(syncedTimeEntries, isRunning, 'no key update');
}

/** Loads the only entries of `userId` that can overlap or follow one that starts at `instant`. */
function loadEntriesEndingAfter(write: UserWrite, userId: string, instant: Instant) {
  const endsAfter = or(isNull(timeEntries.endedAt), gt(timeEntries.endedAt, instant));
  const where = and(eq(timeEntries.userId, userId), endsAfter);
  return write.loadWhere(syncedTimeEntries, where, 'no key update');
}

async function loadTimeEntry(write: UserWrite, { id }: { id: string }): Promise<TimeEntry> {
  await loadMembership(write, await readBusinessId(write, timeEntries, id));
  return write.load(syncedTimeEntries, id);
}

/** `serveCommand` responds with the first changed record, which here can be the stopped entry. */
function serveStartTimer(router: Router, context: ServerContext): void {
  router.post(startTimer.path, (request, response) => {
    const input = readInput(request, startTimer.schema);
    return respondWithWrite(context, response, async (write) => {
      await loadJob(write, input.jobId);
      await loadEntriesEndingAfter(write, write.userId, input.startedAt);
      await write.applyCommand(startTimer, input);
      return write.records.get(timeEntryKind, input.id);
    });
  });
}

export const timeCommands = [
  serveStartTimer,
  serveCommand(stopTimer, { prepare: loadTimeEntry }),
  serveCommand(createTimeEntry, {
    async prepare(write, { jobId, userId = write.userId, startedAt }) {
      await loadJob(write, jobId, 'share');
      await loadEntriesEndingAfter(write, userId, startedAt);
    },
  }),
  serveCommand(updateTimeEntry, {
    async prepare(write, input) {
      const { userId, startedAt } = await loadTimeEntry(write, input);
      if (userId) await loadEntriesEndingAfter(write, userId, input.startedAt ?? startedAt);
    },
  }),
  serveCommand(deleteTimeEntry, { prepare: loadTimeEntry }),
];

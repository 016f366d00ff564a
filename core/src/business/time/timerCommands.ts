import Joi from 'joi';
import {
  createRecord,
  defineCommand,
  requireRecord,
  updateRecord,
  type Change,
  type CommandContext,
  type RecordReader,
} from '../../records';
import type { Instant } from '../../time';
import { idSchema, instantSchema } from '../../validation';
import { jobKind } from '../jobs/job';
import { requireMembership, requireWriteAccess } from '../team/membership';
import type { TeamRole } from '../team/teamMember';
import { listRunningEntries, timeEntryKind, type TimeEntry } from './timeEntry';

/** A worker changes only their own entries; an admin changes anyone's. */
export function getRoleForEntriesOf(userId: string | null, context: CommandContext): TeamRole {
  return userId === context.userId ? 'worker' : 'admin';
}

function endEntry({ id, startedAt }: TimeEntry, instant: Instant): Change {
  return updateRecord(timeEntryKind, id, { endedAt: instant > startedAt ? instant : startedAt });
}

export function stopRunningEntries(
  records: RecordReader,
  instant: Instant,
  isAffected: (entry: TimeEntry) => boolean,
): Change[] {
  return listRunningEntries(records)
    .filter(isAffected)
    .map((entry) => endEntry(entry, instant));
}

export function endsAfter({ endedAt }: TimeEntry, instant: Instant): boolean {
  return endedAt === null || endedAt > instant;
}

/**
 * `startedAt` is the time of the tap. The entry that covers it ends there, and the new entry ends at
 * the user's next start, so the result is the same in whatever order the starts arrive.
 */
export const startTimer = defineCommand<Pick<TimeEntry, 'id' | 'jobId' | 'startedAt'>>({
  method: 'POST',
  path: '/time-entries',
  schema: Joi.object({
    id: idSchema.required(),
    jobId: idSchema.required(),
    startedAt: instantSchema.required().label('Start'),
  }),
  getChanges(input, context) {
    const { records, userId } = context;
    const { jobId, startedAt } = input;
    const { businessId, status, closedAt } = requireRecord(records, jobKind, jobId);
    requireWriteAccess(context, businessId);

    const entries = records
      .listBy(timeEntryKind, 'userId', userId)
      .filter((entry) => endsAfter(entry, startedAt));
    const coveringEntries = entries.filter((entry) => entry.startedAt <= startedAt);
    const [endedAt = null] = [closedAt, ...entries.map((entry) => entry.startedAt)]
      .filter((instant) => instant !== null && instant > startedAt)
      .sort();

    // The covering entry ends first, because the database allows one running entry per user.
    return [
      ...coveringEntries.map((entry) => endEntry(entry, startedAt)),
      createRecord(timeEntryKind, { ...input, businessId, userId, endedAt }),
      ...(status === 'scheduled' ? [updateRecord(jobKind, jobId, { status: 'in_progress' })] : []),
    ];
  },
});

/** `endedAt` is the time of the tap. A stop that arrives late can shorten an entry, never extend it. */
export const stopTimer = defineCommand<{ id: string; endedAt?: Instant }>({
  method: 'POST',
  path: '/time-entries/:id/stop',
  schema: Joi.object({ id: idSchema.required(), endedAt: instantSchema.label('End') }),
  getChanges({ id, endedAt }, context) {
    const entry = requireRecord(context.records, timeEntryKind, id);
    requireMembership(context, entry.businessId, getRoleForEntriesOf(entry.userId, context));
    const stoppedAt = endedAt ?? context.now;
    const hasEndedEarlier = entry.endedAt !== null && entry.endedAt < stoppedAt;
    return [hasEndedEarlier ? updateRecord(timeEntryKind, id, {}) : endEntry(entry, stoppedAt)];
  },
});

import Joi from 'joi';
import { createInputError } from '../../errors';
import {
  createRecord,
  defineCommand,
  deleteRecord,
  requireRecord,
  updateRecord,
  type CommandContext,
} from '../../records';
import { addMinutes, type Instant } from '../../time';
import { idInputSchema, idSchema, instantSchema } from '../../validation';
import { jobKind } from '../jobs/job';
import { findMembership, requireMembership, requireWriteAccess } from '../team/membership';
import { timeEntryKind, type TimeEntry } from './timeEntry';
import { endsAfter, getRoleForEntriesOf } from './timerCommands';

/** Allows for a device clock that is ahead of the server's. */
const CLOCK_SKEW_MINUTES = 5;

interface Period {
  startedAt: Instant;
  endedAt: Instant;
}

const periodSchemas = {
  startedAt: instantSchema.label('Start'),
  endedAt: instantSchema.label('End'),
};

function isOverlapping(first: TimeEntry, second: TimeEntry): boolean {
  const laterStart = first.startedAt > second.startedAt ? first.startedAt : second.startedAt;
  return endsAfter(first, laterStart) && endsAfter(second, laterStart);
}

function listOtherEntries({ id, businessId, userId }: TimeEntry, { records }: CommandContext) {
  // Entries of deleted accounts all have a null `userId`, although different people made them.
  if (userId === null) return [];
  return records
    .listBy(timeEntryKind, 'userId', userId)
    .filter((other) => other.id !== id && other.businessId === businessId);
}

/** A typed start has no seconds, so it moves to the end of an entry that ends within that minute. */
function alignStart(startedAt: Instant, otherEntries: TimeEntry[]): Instant {
  const nextMinute = addMinutes(startedAt, 1);
  const ends = otherEntries.flatMap(({ endedAt }) =>
    endedAt !== null && endedAt > startedAt && endedAt < nextMinute ? endedAt : [],
  );
  return ends.sort().pop() ?? startedAt;
}

/** Returns `typedEntry` with its start aligned, or throws if its period is not allowed. */
function validatePeriod(typedEntry: TimeEntry, context: CommandContext): TimeEntry {
  const otherEntries = listOtherEntries(typedEntry, context);
  const entry = { ...typedEntry, startedAt: alignStart(typedEntry.startedAt, otherEntries) };
  const { startedAt, endedAt } = entry;
  if (endedAt !== null && endedAt <= startedAt) {
    throw createInputError({ endedAt: 'The end must be after the start.' });
  }
  if ((endedAt ?? startedAt) > addMinutes(context.now, CLOCK_SKEW_MINUTES)) {
    const field = endedAt === null ? 'startedAt' : 'endedAt';
    throw createInputError({ [field]: 'Time cannot be logged in the future.' });
  }
  if (otherEntries.some((other) => isOverlapping(entry, other))) {
    throw createInputError({ startedAt: 'This overlaps time that is already logged.' });
  }
  return entry;
}

/** Adds finished time by hand, for `userId` or by default for the caller. */
export const createTimeEntry = defineCommand<
  Period & { id: string; jobId: string; userId?: string }
>({
  method: 'POST',
  path: '/jobs/:jobId/time-entries',
  schema: Joi.object({
    id: idSchema.required(),
    jobId: idSchema.required(),
    userId: idSchema.label('Person'),
    startedAt: periodSchemas.startedAt.required(),
    endedAt: periodSchemas.endedAt.required(),
  }),
  getChanges(input, context) {
    const { businessId } = requireRecord(context.records, jobKind, input.jobId);
    const userId = input.userId ?? context.userId;
    requireWriteAccess(context, businessId, getRoleForEntriesOf(userId, context));
    if (!findMembership(context.records, businessId, userId)) {
      throw createInputError({ userId: 'Choose someone who is in the team.' });
    }
    const entry = validatePeriod({ ...input, businessId, userId }, context);
    return [createRecord(timeEntryKind, entry)];
  },
});

export const updateTimeEntry = defineCommand<Partial<Period> & { id: string }>({
  method: 'PATCH',
  path: '/time-entries/:id',
  schema: Joi.object({ id: idSchema.required(), ...periodSchemas }),
  getChanges({ id, ...period }, context) {
    const entry = requireRecord(context.records, timeEntryKind, id);
    requireWriteAccess(context, entry.businessId, getRoleForEntriesOf(entry.userId, context));
    const { startedAt, endedAt } = validatePeriod(
      {
        ...entry,
        startedAt: period.startedAt ?? entry.startedAt,
        endedAt: period.endedAt ?? entry.endedAt,
      },
      context,
    );
    return [updateRecord(timeEntryKind, id, { startedAt, endedAt })];
  },
});

export const deleteTimeEntry = defineCommand({
  method: 'DELETE',
  path: '/time-entries/:id',
  schema: idInputSchema,
  getChanges({ id }, context) {
    const entry = requireRecord(context.records, timeEntryKind, id);
    requireMembership(context, entry.businessId, getRoleForEntriesOf(entry.userId, context));
    return [deleteRecord(timeEntryKind, id)];
  },
});

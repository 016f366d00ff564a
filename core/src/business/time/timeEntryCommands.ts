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

function assertValidPeriod(entry: TimeEntry, { records, now }: CommandContext): void {
  const { id, businessId, userId, startedAt, endedAt } = entry;
  if (endedAt !== null && endedAt <= startedAt) {
    throw createInputError({ endedAt: 'The end must be after the start.' });
  }
  if ((endedAt ?? startedAt) > addMinutes(now, CLOCK_SKEW_MINUTES)) {
    const field = endedAt === null ? 'startedAt' : 'endedAt';
    throw createInputError({ [field]: 'Time cannot be logged in the future.' });
  }
  // Entries of deleted accounts all have a null `userId`, although different people made them.
  if (userId === null) return;
  const hasOverlap = records
    .listBy(timeEntryKind, 'userId', userId)
    .some(
      (other) => other.id !== id && other.businessId === businessId && isOverlapping(entry, other),
    );
  if (hasOverlap) {
    throw createInputError({ startedAt: 'This overlaps time that is already logged.' });
  }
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
    const entry = { ...input, businessId, userId };
    assertValidPeriod(entry, context);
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
    assertValidPeriod({ ...entry, ...period }, context);
    return [updateRecord(timeEntryKind, id, period)];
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

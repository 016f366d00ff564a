import Joi from 'joi';
import { createConflictError, createInputError } from '../errors';
import { getUserPlan } from '../lists';
import { assertEditable, assertWithinLimit } from '../plans';
import {
  createRecord,
  defineCommand,
  deleteRecord,
  getChangedFields,
  requireRecord,
  updateRecord,
  type CommandContext,
  type RecordReader,
} from '../records';
import type { LocalDate } from '../time';
import { dateSchema, idInputSchema, idSchema, textSchema, timeSchema } from '../validation';
import {
  EVERY_WEEKDAY,
  getHabitLogId,
  habitKind,
  habitLogKind,
  listHabits,
  MAX_HABIT_COUNT,
  MAX_LOG_COUNT,
  MAX_TARGET_PER_DAY,
  type Habit,
  type HabitSchedule,
  type PastSchedule,
} from './habit';
import { addSkip, removeSkip, type SkippedRange } from './skips';

const MAX_HISTORY_LENGTH = 2000;

export type HabitFields = Pick<Habit, 'name' | 'weekdays' | 'targetPerDay' | 'reminderTime'>;

/** Streaks are counted day by day, so the range of dates is bounded. */
export const habitDateSchema = dateSchema
  .pattern(/^20/)
  .message('{#label} must be between 2000 and 2099');

const fieldSchemas = {
  name: textSchema.max(100).label('Name'),
  weekdays: Joi.array()
    .items(Joi.number().integer().min(0).max(6).label('Weekday'))
    .unique()
    .sort()
    .min(1)
    .message('Choose at least one day')
    .label('Days'),
  targetPerDay: Joi.number().integer().min(1).max(MAX_TARGET_PER_DAY).label('Times a day'),
  reminderTime: timeSchema.allow(null).label('Reminder'),
};

export function assertCanAddHabit(context: CommandContext): void {
  assertWithinLimit(getUserPlan(context), 'habits', listHabits(context.records).length + 1);
}

export function requireEditableHabit(context: CommandContext, id: string): Habit {
  assertEditable(getUserPlan(context), 'habits', listHabits(context.records), id);
  return requireRecord(context.records, habitKind, id);
}

export const createHabit = defineCommand<
  HabitFields & { id: string; startDate?: LocalDate },
  'weekdays' | 'targetPerDay' | 'reminderTime'
>({
  method: 'POST',
  path: '/habits',
  schema: Joi.object({
    id: idSchema.required(),
    name: fieldSchemas.name.required(),
    weekdays: fieldSchemas.weekdays.default(EVERY_WEEKDAY),
    targetPerDay: fieldSchemas.targetPerDay.default(1),
    reminderTime: fieldSchemas.reminderTime.default(null),
    startDate: habitDateSchema,
  }),
  getChanges(input, context) {
    const { userId, now, records } = context;
    assertCanAddHabit(context);
    if (records.list(habitKind).length >= MAX_HABIT_COUNT) {
      throw createConflictError(`You can keep up to ${MAX_HABIT_COUNT} habits. Delete one first.`);
    }
    const startDate = input.startDate ?? now.slice(0, 10);
    const initialState = { archived: false, pastSchedules: [], skips: [], createdAt: now };
    return [createRecord(habitKind, { ...input, ...initialState, userId, startDate })];
  },
});

function pickSchedule({ weekdays, targetPerDay, archived }: HabitSchedule): HabitSchedule {
  return { weekdays, targetPerDay, archived };
}

/** The habit's past schedules once its current one ends at `endDate`. */
function endSchedule(records: RecordReader, habit: Habit, endDate: LocalDate): PastSchedule[] {
  const { id, startDate, pastSchedules } = habit;
  const previousEndDate = pastSchedules.at(-1)?.endDate;
  const hasEarlierLog = records
    .listBy(habitLogKind, 'habitId', id)
    .some(({ date, count }) => count > 0 && date < endDate);
  const coversAnyDay = previousEndDate
    ? previousEndDate < endDate
    : startDate < endDate || hasEarlierLog;
  if (!coversAnyDay) return pastSchedules;
  if (pastSchedules.length >= MAX_HISTORY_LENGTH) {
    throw createConflictError('This habit’s schedule has changed too often. Start a new habit.');
  }
  return [...pastSchedules, { ...pickSchedule(habit), endDate }];
}

/** A change of schedule or target applies from `effectiveDate`, the date on the device. */
export const updateHabit = defineCommand<
  Partial<HabitFields> & { id: string; archived?: boolean; effectiveDate?: LocalDate }
>({
  method: 'PATCH',
  path: '/habits/:id',
  schema: Joi.object({
    id: idSchema.required(),
    ...fieldSchemas,
    archived: Joi.boolean(),
    effectiveDate: habitDateSchema,
  }),
  getChanges({ id, effectiveDate, ...fields }, context) {
    const { records, now } = context;
    const habit = requireRecord(records, habitKind, id);
    const isOnlyArchiving = fields.archived && Object.keys(fields).length === 1;
    if (!isOnlyArchiving) requireEditableHabit(context, id);
    if (habit.archived && fields.archived === false) assertCanAddHabit(context);

    const scheduleChanges = getChangedFields(habit, pickSchedule({ ...habit, ...fields }));
    if (Object.keys(scheduleChanges).length === 0) return [updateRecord(habitKind, id, fields)];
    const pastSchedules = endSchedule(records, habit, effectiveDate ?? now.slice(0, 10));
    return [updateRecord(habitKind, id, { ...fields, pastSchedules })];
  },
});

export const deleteHabit = defineCommand({
  method: 'DELETE',
  path: '/habits/:id',
  schema: idInputSchema,
  getChanges({ id }, { records }) {
    requireRecord(records, habitKind, id);
    return [deleteRecord(habitKind, id)];
  },
});

/** Relative rather than absolute, so that ticks from two devices both count. */
export const tickHabit = defineCommand<
  { habitId: string; date: LocalDate; delta: 1 | -1 },
  'delta'
>({
  method: 'POST',
  path: '/habits/:habitId/ticks',
  schema: Joi.object({
    habitId: idSchema.required(),
    date: habitDateSchema.required(),
    delta: Joi.number().valid(1, -1).default(1),
  }),
  getChanges({ habitId, date, delta }, context) {
    if (requireEditableHabit(context, habitId).archived) {
      throw createConflictError('This habit is archived. Restore it to tick it.');
    }
    const id = getHabitLogId(habitId, date);
    const log = context.records.get(habitLogKind, id);
    const count = Math.min(Math.max((log?.count ?? 0) + delta, 0), MAX_LOG_COUNT);
    return log
      ? [updateRecord(habitLogKind, id, { count })]
      : [createRecord(habitLogKind, { id, habitId, date, count })];
  },
});

export const skipHabitDays = defineCommand<
  SkippedRange & { habitId: string; skipped: boolean },
  'skipped'
>({
  method: 'POST',
  path: '/habits/:habitId/skips',
  schema: Joi.object({
    habitId: idSchema.required(),
    firstDate: habitDateSchema.required().label('First day'),
    lastDate: habitDateSchema.required().label('Last day'),
    skipped: Joi.boolean().default(true),
  }),
  getChanges({ habitId, skipped, ...range }, context) {
    if (range.lastDate < range.firstDate) {
      throw createInputError({ lastDate: 'The last day cannot be before the first.' });
    }
    const habit = requireEditableHabit(context, habitId);
    const skips = skipped ? addSkip(habit.skips, range) : removeSkip(habit.skips, range);
    if (skips.length > MAX_HISTORY_LENGTH) {
      throw createConflictError('This habit has too many breaks. Start a new habit.');
    }
    return [updateRecord(habitKind, habitId, { skips })];
  },
});

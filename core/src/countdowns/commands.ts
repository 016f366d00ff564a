import Joi from 'joi';
import { createConflictError, createInputError } from '../errors';
import { getUserPlan } from '../lists';
import { assertEditable, assertWithinLimit } from '../plans';
import {
  createRecord,
  defineCommand,
  deleteRecord,
  requireRecord,
  updateRecord,
  type CommandContext,
} from '../records';
import { getDayStart, zoneSchema, type Instant, type LocalDate } from '../time';
import {
  createOptionalTextSchema,
  dateSchema,
  idInputSchema,
  idSchema,
  instantSchema,
  textSchema,
} from '../validation';
import { countdownKind, isCountdownActive, MAX_COUNTDOWN_COUNT, type Countdown } from './countdown';

/** In UTF-16 code units. The longest emoji sequences have 15. */
const MAX_EMOJI_LENGTH = 16;

/** Either `targetAt`, or `targetDate` with `timeZone`. */
export interface CountdownTargetInput {
  targetAt?: Instant;
  targetDate?: LocalDate;
  timeZone?: string;
}

type CountdownInput = Pick<Countdown, 'id' | 'title' | 'emoji'> & CountdownTargetInput;
type CountdownTarget = Pick<Countdown, 'targetAt' | 'targetDate'>;

const titleSchema = textSchema.max(100).label('Title');
const emojiSchema = createOptionalTextSchema(MAX_EMOJI_LENGTH)
  .messages({ 'string.max': 'Choose one emoji' })
  .label('Emoji');
const targetInputSchema = Joi.object({
  id: idSchema.required(),
  targetAt: instantSchema,
  targetDate: dateSchema
    .pattern(/^2/)
    .message('{#label} must be between 2000 and 2999')
    .label('Date'),
  timeZone: zoneSchema,
})
  .oxor('targetAt', 'targetDate')
  .with('targetDate', 'timeZone');

function resolveTarget(input: CountdownTargetInput): CountdownTarget | undefined {
  const { targetAt, targetDate, timeZone } = input;
  if (targetDate && timeZone) return { targetAt: getDayStart(targetDate, timeZone), targetDate };
  return targetAt ? { targetAt, targetDate: null } : undefined;
}

/** The countdowns that count towards the plan's limit. Not localized: the server has no zone. */
function listCountedCountdowns({ records, now }: CommandContext): Countdown[] {
  return records.list(countdownKind).filter((countdown) => isCountdownActive(countdown, now));
}

export function assertCanAddCountdown(context: CommandContext): void {
  assertWithinLimit(getUserPlan(context), 'countdowns', listCountedCountdowns(context).length + 1);
}

function assertCountdownEditable(context: CommandContext, id: string): void {
  assertEditable(getUserPlan(context), 'countdowns', listCountedCountdowns(context), id);
}

export const createCountdown = defineCommand<CountdownInput, 'emoji'>({
  method: 'POST',
  path: '/countdowns',
  schema: targetInputSchema.keys({
    title: titleSchema.required(),
    emoji: emojiSchema.default(null),
  }),
  getChanges({ id, title, emoji, ...targetInput }, context) {
    const { userId, now, records } = context;
    const target = resolveTarget(targetInput);
    if (!target) throw createInputError({ targetAt: 'targetAt or targetDate is needed.' });
    if (records.list(countdownKind).length >= MAX_COUNTDOWN_COUNT) {
      throw createConflictError('You can keep up to 1,000 countdowns. Delete one first.');
    }
    const countdown = { id, userId, title, emoji, ...target, archived: false, createdAt: now };
    if (isCountdownActive(countdown, now)) assertCanAddCountdown(context);
    return [createRecord(countdownKind, countdown)];
  },
});

export const updateCountdown = defineCommand<
  Partial<CountdownInput> & { id: string; archived?: boolean }
>({
  method: 'PATCH',
  path: '/countdowns/:id',
  schema: targetInputSchema.keys({
    title: titleSchema,
    emoji: emojiSchema,
    archived: Joi.boolean(),
  }),
  getChanges({ id, targetAt, targetDate, timeZone, ...otherFields }, context) {
    const { now, records } = context;
    const countdown = requireRecord(records, countdownKind, id);
    const fields = { ...otherFields, ...resolveTarget({ targetAt, targetDate, timeZone }) };
    const isOnlyArchiving = fields.archived && Object.keys(fields).length === 1;
    if (!isOnlyArchiving) assertCountdownEditable(context, id);

    const leavesArchive =
      !isCountdownActive(countdown, now) && isCountdownActive({ ...countdown, ...fields }, now);
    if (leavesArchive) assertCanAddCountdown(context);
    return [updateRecord(countdownKind, id, fields)];
  },
});

export const deleteCountdown = defineCommand({
  method: 'DELETE',
  path: '/countdowns/:id',
  schema: idInputSchema,
  getChanges({ id }, { records }) {
    requireRecord(records, countdownKind, id);
    return [deleteRecord(countdownKind, id)];
  },
});

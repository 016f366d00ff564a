import Joi from 'joi';
import { teamMemberKind } from '../business';
import type { TimeRange } from '../calendar';
import { sortBy } from '../collections';
import { createNotFoundError } from '../errors';
import { createRecord, defineCommand, defineKind, requireRecord, updateRecord } from '../records';
import { countMinutesBetween, MINUTES_PER_DAY } from '../time';
import { idSchema, instantSchema } from '../validation';

const MAX_BUSY_RANGE_DAYS = 35;

/** A team member's opt-in to showing that team's admins when they are busy. */
export interface BusySharing {
  /** The id of the `TeamMember`. */
  id: string;
  userId: string;
  isShared: boolean;
}

/** The response of `GET /team-members/:id/busy`. */
export interface BusyTimes {
  isShared: boolean;
  intervals: TimeRange[];
}

export const busySharingKind = defineKind<BusySharing>('busySharing');

export const setBusySharing = defineCommand<Pick<BusySharing, 'id' | 'isShared'>>({
  method: 'PUT',
  path: '/team-members/:id/busy-sharing',
  schema: Joi.object({ id: idSchema.required(), isShared: Joi.boolean().required() }),
  getChanges({ id, isShared }, { records, userId }) {
    const member = requireRecord(records, teamMemberKind, id);
    if (member.userId !== userId || member.status !== 'active') throw createNotFoundError();
    return records.get(busySharingKind, id)
      ? [updateRecord(busySharingKind, id, { isShared })]
      : [createRecord(busySharingKind, { id, userId, isShared })];
  },
});

export const busyQuerySchema = Joi.object<TimeRange & { id: string }>({
  id: idSchema.required(),
  start: instantSchema.required(),
  end: instantSchema.required(),
}).custom((query: TimeRange, helpers) => {
  const dayCount = countMinutesBetween(query.start, query.end) / MINUTES_PER_DAY;
  return dayCount > 0 && dayCount <= MAX_BUSY_RANGE_DAYS
    ? query
    : helpers.message({
        custom: `end must be after start, by at most ${MAX_BUSY_RANGE_DAYS} days`,
      });
});

/** Clips `periods` to `range` and merges those that touch. The result has no other field. */
export function mergeIntervals(periods: TimeRange[], range: TimeRange): TimeRange[] {
  const intervals: TimeRange[] = [];
  for (const period of sortBy(periods, ({ start }) => start)) {
    const start = period.start > range.start ? period.start : range.start;
    const end = period.end < range.end ? period.end : range.end;
    if (start > end) continue;
    const previous = intervals.at(-1);
    if (!previous || previous.end < start) intervals.push({ start, end });
    else if (previous.end < end) previous.end = end;
  }
  return intervals;
}

import { sortBy } from '../collections';
import { defineKind, deriveId, type RecordReader } from '../records';
import type { Instant, LocalDate } from '../time';
import type { SkippedRange } from './skips';

export const EVERY_WEEKDAY = [0, 1, 2, 3, 4, 5, 6];
export const MAX_TARGET_PER_DAY = 20;
export const MAX_LOG_COUNT = 99;
/** Archived habits included. */
export const MAX_HABIT_COUNT = 500;

export interface HabitSchedule {
  /** 0 is Sunday. */
  weekdays: number[];
  targetPerDay: number;
  /** Part of the schedule, so that the days spent in the archive never count as missed. */
  archived: boolean;
}

export interface PastSchedule extends HabitSchedule {
  /** The first date on which this schedule no longer applied. */
  endDate: LocalDate;
}

export interface Habit extends HabitSchedule {
  id: string;
  userId: string;
  name: string;
  /** `HH:mm`, in the zone of the device. */
  reminderTime: string | null;
  startDate: LocalDate;
  /** Ascending by `endDate`. */
  pastSchedules: PastSchedule[];
  skips: SkippedRange[];
  createdAt: Instant;
}

export interface HabitLog {
  id: string;
  habitId: string;
  /** The local date that was ticked. */
  date: LocalDate;
  count: number;
}

export const habitKind = defineKind<Habit>('habit');
export const habitLogKind = defineKind<HabitLog>('habitLog', ({ date }) => date.slice(0, 7));

export function getHabitLogId(habitId: string, date: LocalDate): string {
  return deriveId('habitLog', habitId, date);
}

export function getScheduleOn(habit: Habit, date: LocalDate): HabitSchedule {
  return habit.pastSchedules.find(({ endDate }) => date < endDate) ?? habit;
}

/** Oldest first. */
export function listHabits(records: RecordReader, { archived = false } = {}): Habit[] {
  return sortBy(
    records.listBy(habitKind, 'archived', archived),
    ({ createdAt }) => createdAt,
    ({ id }) => id,
  );
}

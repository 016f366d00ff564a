import type { RecordReader } from '../records';
import { addDays, countDaysBetween, getWeekday, getWeekStart, type LocalDate } from '../time';
import { getHabitLogId, getScheduleOn, habitLogKind, type Habit, type HabitLog } from './habit';
import { findSkip } from './skips';

export const CHART_WEEK_COUNT = 12;

/** Only `met` extends a streak, and only `missed` ends one. `extra` is met but not scheduled. */
export type HabitDayStatus = 'met' | 'missed' | 'pending' | 'skipped' | 'extra' | 'unscheduled';

export interface HabitDay {
  date: LocalDate;
  count: number;
  target: number;
  status: HabitDayStatus;
}

export interface HabitProgress {
  currentStreak: number;
  bestStreak: number;
  /** From the first date of the chart to today. */
  chartDays: HabitDay[];
}

interface CalendarDay {
  date: LocalDate;
  weekday: number;
}

/** `unmetStatus` is the status of a scheduled day that is neither met nor skipped. */
function createHabitDay(
  habit: Habit,
  { date, weekday }: CalendarDay,
  count: number,
  unmetStatus: HabitDayStatus,
): HabitDay {
  const { weekdays, targetPerDay: target, archived } = getScheduleOn(habit, date);
  const isScheduled = weekdays.includes(weekday);
  let status = unmetStatus;
  if (count >= target) status = isScheduled ? 'met' : 'extra';
  else if (!isScheduled || archived) status = 'unscheduled';
  else if (findSkip(habit.skips, date)) status = 'skipped';
  return { date, count, target, status };
}

/** Reads one log and no history, so an unmet scheduled day is `pending` even in the past. */
export function getHabitDay(records: RecordReader, habit: Habit, date: LocalDate): HabitDay {
  const count = records.get(habitLogKind, getHabitLogId(habit.id, date))?.count ?? 0;
  return createHabitDay(habit, { date, weekday: getWeekday(date) }, count, 'pending');
}

export function isTargetReached({ count, target }: HabitDay): boolean {
  return count >= target;
}

function getChartStart(today: LocalDate, firstWeekday: number): LocalDate {
  return addDays(getWeekStart(today, firstWeekday), -7 * (CHART_WEEK_COUNT - 1));
}

// Descending from today. Shared by all habits, because date arithmetic dominates a long history.
let cachedDays: CalendarDay[] = [];

function listCalendarDays(firstDate: LocalDate, today: LocalDate): CalendarDay[] {
  if (cachedDays[0]?.date !== today) cachedDays = [];
  const dayCount = countDaysBetween(firstDate, today) + 1;
  while (cachedDays.length < dayCount) {
    const date = addDays(today, -cachedDays.length);
    cachedDays.push({ date, weekday: getWeekday(date) });
  }
  return cachedDays.slice(0, dayCount).reverse();
}

/** Filling in a day before `startDate` starts the habit's history on that day. */
function getFirstTrackedDate({ startDate }: Habit, logs: HabitLog[]): LocalDate {
  return logs.reduce((first, { date, count }) => (count && date < first ? date : first), startDate);
}

export function computeHabitProgress(
  habit: Habit,
  logs: HabitLog[],
  today: LocalDate,
  firstWeekday: number,
): HabitProgress {
  const countsByDate = new Map(logs.map(({ date, count }) => [date, count]));
  const firstTrackedDate = getFirstTrackedDate(habit, logs);
  const chartStart = getChartStart(today, firstWeekday);
  const firstDate = firstTrackedDate < chartStart ? firstTrackedDate : chartStart;

  function getUnmetStatus(date: LocalDate): HabitDayStatus {
    if (date === today) return 'pending';
    return date < firstTrackedDate ? 'unscheduled' : 'missed';
  }

  const progress: HabitProgress = { currentStreak: 0, bestStreak: 0, chartDays: [] };
  for (const calendarDay of listCalendarDays(firstDate, today)) {
    const { date } = calendarDay;
    const count = countsByDate.get(date) ?? 0;
    const day = createHabitDay(habit, calendarDay, count, getUnmetStatus(date));
    if (day.status === 'met') progress.currentStreak++;
    if (day.status === 'missed') progress.currentStreak = 0;
    progress.bestStreak = Math.max(progress.bestStreak, progress.currentStreak);
    if (date >= chartStart) progress.chartDays.push(day);
  }
  return progress;
}

/** Met days as a fraction of met and missed days, or null if there are none of either. */
export function getCompletionRate(days: HabitDay[]): number | null {
  const metCount = days.filter(({ status }) => status === 'met').length;
  const missedCount = days.filter(({ status }) => status === 'missed').length;
  return metCount + missedCount > 0 ? metCount / (metCount + missedCount) : null;
}

/** The completion rate of each chart week over all of `charts`, oldest first. */
export function listWeeklyRates(charts: HabitDay[][]): (number | null)[] {
  return Array.from({ length: CHART_WEEK_COUNT }, (_, weekIndex) =>
    getCompletionRate(charts.flatMap((days) => days.slice(7 * weekIndex, 7 * weekIndex + 7))),
  );
}

import { groupBy, sortBy } from '../../collections';
import {
  addSkip,
  createHabit,
  EVERY_WEEKDAY,
  MAX_LOG_COUNT,
  MAX_TARGET_PER_DAY,
  type Habit,
  type HabitLog,
  type SkippedRange,
} from '../../habits';
import { getWeekday, toLocalDate } from '../../time';
import { formatWeekdays } from '..';
import type { LoopEntry } from './loopHistory';
import { getMaxLength } from './maxLength';
import { RowChanges, skipIfMisaligned, skipRow, type ParsedRow, type ReadOptions } from './row';
import { parseBoolean, toSingleLine, type Header, type SheetRow } from './sheet';

/** Half of what a habit can hold, which leaves room for the user's own breaks. */
const MAX_IMPORTED_SKIP_COUNT = 1000;
export const LOOP_REPETITIONS_COLUMN = /^(frequencynumerator|numrepetitions)$/;
const INTERVAL_COLUMN = /^(frequencydenominator|interval)$/;
const DESCRIPTION_COLUMN = /^(question|description)$/;

type Tick = Pick<HabitLog, 'date' | 'count'>;

export interface HabitDraft {
  fields: Pick<Habit, 'name' | 'weekdays' | 'targetPerDay' | 'archived' | 'startDate' | 'skips'>;
  ticks: Tick[];
}

/** `repetitionCount` times in `dayCount` days. */
interface Frequency {
  repetitionCount: number;
  dayCount: number;
}

interface Goal {
  targetPerDay: number;
  getCount(amount: number): number;
}

function parseNumber(text: string): number {
  return Number(text.replace(',', '.'));
}

function readGoal(header: Header, row: SheetRow, dayCount: number, changes: RowChanges): Goal {
  const anyAmountGoal = { targetPerDay: 1, getCount: (amount: number) => Number(amount > 0) };
  if (header.getCell(row, 'type').toUpperCase() !== 'NUMERICAL') return anyAmountGoal;

  const target = parseNumber(header.getCell(row, 'targetvalue'));
  const isUpperLimit = header.getCell(row, 'targettype').toUpperCase() === 'AT_MOST';
  if (dayCount > 1 || Number.isNaN(target) || (target <= 0 && !isUpperLimit)) {
    changes.addReason('Amounts are left out: a day with any amount is ticked.');
    return anyAmountGoal;
  }
  if (!isUpperLimit && Number.isInteger(target) && target <= MAX_TARGET_PER_DAY) {
    changes.addReason(`Amounts become whole ticks, with a target of ${target} a day.`);
    return {
      targetPerDay: target,
      getCount: (amount) => Math.min(Math.floor(amount), MAX_LOG_COUNT),
    };
  }
  changes.addReason('Amounts are left out: a day that met the goal is ticked.');
  return {
    targetPerDay: 1,
    getCount: (amount) => Number(isUpperLimit ? amount <= target : amount >= target),
  };
}

function getTickCount({ value }: LoopEntry, goal: Goal): number {
  if (typeof value === 'number') return goal.getCount(value);
  // Loop writes an amount of 0 as "NO", and that meets an upper limit.
  if (value === 'missed') return goal.getCount(0);
  return value === 'done' ? goal.targetPerDay : 0;
}

/** Loop names no weekdays, so "3 times in 7 days" becomes the three that were ticked most. */
function chooseWeekdays(
  { repetitionCount, dayCount }: Frequency,
  ticks: Tick[],
  changes: RowChanges,
) {
  if (repetitionCount >= dayCount) return EVERY_WEEKDAY;
  const ticksByWeekday = groupBy(ticks, ({ date }) => getWeekday(date));
  const mostTickedFirst = sortBy(
    EVERY_WEEKDAY,
    (weekday) => -(ticksByWeekday.get(weekday)?.length ?? 0),
    (weekday) => weekday || 7,
  );
  const weekdayCount = Math.max(1, Math.round((7 * repetitionCount) / dayCount));
  const weekdays = mostTickedFirst.slice(0, weekdayCount).sort();
  changes.addReason(
    `“${repetitionCount} in ${dayCount} days” becomes every ${formatWeekdays(weekdays)}.`,
  );
  return weekdays;
}

/** Scheduled days that Loop excused become breaks, so that they end no streak here either. */
function listSkips(entries: LoopEntry[], weekdays: number[], changes: RowChanges): SkippedRange[] {
  const skips: SkippedRange[] = [];
  for (const { date, value } of entries) {
    const isExcused = value === 'skipped' || value === 'notNeeded';
    if (!isExcused || !weekdays.includes(getWeekday(date))) continue;
    // Entries ascend, so only the last range can adjoin `date`.
    skips.push(...addSkip(skips.splice(-1), { firstDate: date, lastDate: date }));
  }
  if (skips.length > MAX_IMPORTED_SKIP_COUNT) {
    changes.addReason(`Only its latest ${MAX_IMPORTED_SKIP_COUNT} breaks are kept.`);
  }
  return skips.slice(-MAX_IMPORTED_SKIP_COUNT);
}

/** One entry per date, ascending. */
function cleanHistory(history: (LoopEntry | null)[] | undefined, changes: RowChanges): LoopEntry[] {
  if (!history) changes.addReason('The zip holds no history for it.');
  const entries = history?.filter((entry) => entry !== null) ?? [];
  const unreadableCount = (history?.length ?? 0) - entries.length;
  if (unreadableCount > 0) {
    changes.addReason(`History rows left out for an unreadable date or value: ${unreadableCount}.`);
  }
  if (entries.some(({ hasNote }) => hasNote)) changes.addReason('Notes on days are left out.');
  if (entries.some(({ isDateAmbiguous }) => isDateAmbiguous)) {
    changes.addReason('Its dates can be read in two ways, and follow this phone’s region.');
  }
  const entriesByDate = new Map(entries.map((entry) => [entry.date, entry]));
  return sortBy([...entriesByDate.values()], ({ date }) => date);
}

/** Converts one row of Habits.csv. `history` is undefined if the archive has none for it. */
export function readLoopHabit(
  header: Header,
  row: SheetRow,
  history: (LoopEntry | null)[] | undefined,
  { now, zone }: ReadOptions,
): ParsedRow<HabitDraft> {
  const changes = new RowChanges();
  const maxNameLength = getMaxLength(createHabit.schema.extract('name'));
  const name = changes.truncateText(
    'Name',
    toSingleLine(header.getCell(row, 'name')),
    maxNameLength,
  );
  if (!name) return skipRow(row, '', 'It has no name.');

  const repetitionCount = parseNumber(header.getCell(row, LOOP_REPETITIONS_COLUMN));
  const dayCount = parseNumber(header.getCell(row, INTERVAL_COLUMN));
  const hasFrequency = repetitionCount > 0 && dayCount > 0;
  if (!hasFrequency) return skipRow(row, name, 'Its frequency is not a number.');

  const entries = cleanHistory(history, changes);
  const goal = readGoal(header, row, dayCount, changes);
  const ticks = entries
    .map((entry) => ({ date: entry.date, count: getTickCount(entry, goal) }))
    .filter(({ count }) => count > 0);
  const weekdays = chooseWeekdays({ repetitionCount, dayCount }, ticks, changes);
  if (header.getCell(row, DESCRIPTION_COLUMN)) {
    changes.addReason('Its question and description are left out.');
  }
  const fields = {
    name,
    weekdays,
    targetPerDay: goal.targetPerDay,
    archived: parseBoolean(header.getCell(row, 'archived')),
    startDate: ticks[0]?.date ?? toLocalDate(now, zone),
    skips: listSkips(entries, weekdays, changes),
  };
  const item = { fields, ticks };
  const parsedRow = { rowNumber: row.rowNumber, title: name, item, reasons: changes.reasons };
  return skipIfMisaligned(header, row, name) ?? parsedRow;
}

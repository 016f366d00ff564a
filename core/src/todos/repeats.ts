import type { RecordReader } from '../records';
import {
  convertRuleToRepeat,
  findNextRuleStart,
  getRemainingRule,
  listRuleStarts,
} from '../recurrence';
import { addDays, type LocalDate, type LocalDateTime } from '../time';
import { listOpenDatedTodos, type DatedTodo, type Todo } from './todo';

const PLANNED_REPEAT_DAY_COUNT = 14;
const LEAP_CYCLE_DAY_COUNT = 1461;

export interface TodoReminder {
  todo: Todo;
  date: LocalDate;
  time: string;
}

function toMidnight(date: LocalDate): LocalDateTime {
  return `${date}T00:00:00`;
}

function listRuleDates(rrule: string, start: LocalDate, from: LocalDate, dayCount: number) {
  const recurrence = { rrule, start: toMidnight(start) };
  const starts = listRuleStarts(recurrence, toMidnight(from), toMidnight(addDays(from, dayCount)));
  return starts.map((occurrence) => occurrence.slice(0, 10));
}

/** The fields that move `todo` to its first occurrence from `fromDate`, or null if it has none. */
export function findNextOccurrence(
  { rrule, dueDate }: Todo,
  fromDate: LocalDate,
): Pick<Todo, 'dueDate' | 'rrule'> | null {
  if (!rrule || !dueDate) return null;
  const recurrence = { rrule, start: toMidnight(dueDate) };
  const nextStart = findNextRuleStart(recurrence, toMidnight(fromDate));
  if (!nextStart) return null;
  return { dueDate: nextStart.slice(0, 10), rrule: getRemainingRule(recurrence, nextStart) };
}

/**
 * The date from which `rrule` is described and edited. It differs from `dueDate` only when a short
 * month moved that date: "monthly on the 30th", due on 28 February, is described from 30 March.
 */
export function getRepeatAnchorDate(rrule: string | null, dueDate: LocalDate): LocalDate {
  if (!rrule || convertRuleToRepeat(rrule, dueDate)) return dueDate;
  const dates = listRuleDates(rrule, dueDate, dueDate, LEAP_CYCLE_DAY_COUNT);
  return dates.find((date) => convertRuleToRepeat(rrule, date)) ?? dueDate;
}

/** A repeating to-do reminds at each occurrence, even while an earlier one is still open. */
function listReminderDates({ dueDate, rrule }: DatedTodo, today: LocalDate): LocalDate[] {
  const repeatDates = rrule ? listRuleDates(rrule, dueDate, today, PLANNED_REPEAT_DAY_COUNT) : [];
  return [...new Set([dueDate, ...repeatDates])].filter((date) => date >= today);
}

export function listTodoReminders(records: RecordReader, today: LocalDate): TodoReminder[] {
  return listOpenDatedTodos(records).flatMap((todo) => {
    const time = todo.reminderTime;
    return time ? listReminderDates(todo, today).map((date) => ({ todo, date, time })) : [];
  });
}

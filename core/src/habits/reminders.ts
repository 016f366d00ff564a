import type { RecordReader } from '../records';
import { MAX_SCHEDULED_REMINDER_COUNT } from '../reminders';
import { combineDateAndTime, listDates, toLocalDate, type Instant } from '../time';
import { listHabits, type Habit } from './habit';
import { getHabitDay, type HabitDay } from './progress';

const PLANNED_DAY_COUNT = 28;

export interface HabitReminder {
  habit: Habit;
  day: HabitDay;
  fireAt: Instant;
}

/** The nearest reminders after `now`. A day that is met, skipped or unscheduled has none. */
export function listHabitReminders(
  records: RecordReader,
  now: Instant,
  zone: string,
): HabitReminder[] {
  const habits = listHabits(records);
  const reminders: HabitReminder[] = [];
  for (const date of listDates(toLocalDate(now, zone), PLANNED_DAY_COUNT)) {
    if (reminders.length >= MAX_SCHEDULED_REMINDER_COUNT) break;
    for (const habit of habits) {
      if (!habit.reminderTime) continue;
      const day = getHabitDay(records, habit, date);
      const fireAt = combineDateAndTime(date, habit.reminderTime, zone);
      if (day.status === 'pending' && fireAt > now) reminders.push({ habit, day, fireAt });
    }
  }
  return reminders;
}

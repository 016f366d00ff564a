import {
  getHabitDay,
  habitKind,
  isTargetReached,
  listHabitReminders,
  tickHabit,
} from '@daycomb/core/habits';
import { requireRecord } from '@daycomb/core/records';
import type { Reminder } from '@daycomb/core/reminders';
import { validateInput } from '@daycomb/core/validation';
import { t } from 'i18next';
import type { ReminderContext } from '../feature';
import { formatProgress } from '../lists/format';
import { getRecords, runCommand } from '../records';
import { showTickNotice } from './actions';

export function planHabitReminders({ records, now, zone }: ReminderContext): Reminder[] {
  return listHabitReminders(records, now, zone).map(({ habit, day, fireAt }) => ({
    key: `habit ${habit.id} ${day.date}`,
    kind: 'reminder',
    fireAt,
    title: habit.name,
    body: day.target > 1 ? formatProgress(day.count, day.target) : t('lists.habits.reminderBody'),
    link: `/habits/${habit.id}?date=${day.date}`,
    action: {
      label: t(day.count + 1 === day.target ? 'common.done' : 'lists.habits.tick'),
      link: `/habits/${habit.id}/done/${day.date}`,
    },
  }));
}

/** Ticks the reminder's own date, which is yesterday's if it is answered after midnight. */
export function answerHabitReminder(linkParams: object): void {
  const { habitId, date } = validateInput(tickHabit.schema, linkParams);
  const habit = requireRecord(getRecords(), habitKind, habitId);
  if (!isTargetReached(getHabitDay(getRecords(), habit, date))) {
    runCommand(tickHabit, { habitId, date });
  }
  showTickNotice(habit, date);
}

import {
  computeHabitProgress,
  createHabit,
  habitKind,
  habitLogKind,
  skipHabitDays,
  tickHabit,
  updateHabit,
} from '../../src/habits';
import { createTestAccount } from '../lists/testAccount';

/** By default a daily habit that starts on Monday 1 March 2027. */
export function createTestHabit(fields = {}) {
  const account = createTestAccount();
  const { records, runCommand } = account;
  const id = account.createItem(createHabit, { name: 'Run', startDate: '2027-03-01', ...fields });
  return {
    records,
    addTicks: (...dates) => dates.forEach((date) => runCommand(tickHabit, { habitId: id, date })),
    removeTick: (date) => runCommand(tickHabit, { habitId: id, date, delta: -1 }),
    setSkipped: (firstDate, lastDate, skipped = true) =>
      runCommand(skipHabitDays, { habitId: id, firstDate, lastDate, skipped }),
    updateFrom: (effectiveDate, changes) =>
      runCommand(updateHabit, { id, effectiveDate, ...changes }),
    getProgress: (today) =>
      computeHabitProgress(records.get(habitKind, id), records.list(habitLogKind), today, 1),
  };
}

export function toMarchDate(day) {
  return `2027-03-${String(day).padStart(2, '0')}`;
}

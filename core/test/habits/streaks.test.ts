import { expect, test } from 'vitest';
import { getCompletionRate, listHabitReminders } from '../../src/habits';
import { LONDON } from '../lists/testAccount';
import { createTestHabit, toMarchDate } from './testHabit';

function createTickedHabit(marchDays, fields) {
  const habit = createTestHabit(fields);
  habit.addTicks(...marchDays.map(toMarchDate));
  return habit;
}

test('a streak ends yesterday while today is not yet met', () => {
  expect(createTickedHabit([1, 2, 3]).getProgress('2027-03-04').currentStreak).toBe(3);
});

test('a missed day resets the streak and keeps the best', () => {
  const progress = createTickedHabit([1, 2, 3, 5]).getProgress('2027-03-05');
  expect(progress).toMatchObject({ currentStreak: 1, bestStreak: 3 });
});

test('an unscheduled day neither breaks nor extends a streak', () => {
  const habit = createTickedHabit([5, 6, 8], { weekdays: [1, 2, 3, 4, 5] });
  expect(habit.getProgress('2027-03-08').currentStreak).toBe(2);
});

test('a day below its target is missed', () => {
  const habit = createTickedHabit([1, 1, 2, 3, 3], { targetPerDay: 2 });
  expect(habit.getProgress('2027-03-03').currentStreak).toBe(1);
});

test('a Mon/Wed/Fri habit made daily keeps its streak', () => {
  const habit = createTickedHabit([1, 3, 5, 8, 10, 12], { weekdays: [1, 3, 5] });
  habit.updateFrom('2027-03-15', { weekdays: [0, 1, 2, 3, 4, 5, 6] });
  habit.addTicks('2027-03-15');
  expect(habit.getProgress('2027-03-15').currentStreak).toBe(7);
});

test('raising the target leaves earlier days met', () => {
  const habit = createTickedHabit([1, 2]);
  habit.updateFrom('2027-03-03', { targetPerDay: 5 });
  expect(habit.getProgress('2027-03-03').currentStreak).toBe(2);
});

test('a schedule corrected on the first day also applies to days filled in later', () => {
  const habit = createTestHabit({ startDate: '2027-03-08' });
  habit.updateFrom('2027-03-08', { weekdays: [1, 3, 5] });
  habit.addTicks(...[3, 5, 8].map(toMarchDate));
  expect(habit.getProgress('2027-03-08').currentStreak).toBe(3);
});

test('a holiday keeps the streak', () => {
  const habit = createTickedHabit([1, 2, 10]);
  habit.setSkipped('2027-03-03', '2027-03-09');
  expect(habit.getProgress('2027-03-10').currentStreak).toBe(3);
});

test('time in the archive keeps the streak', () => {
  const habit = createTickedHabit([1, 2]);
  habit.updateFrom('2027-03-02', { archived: true });
  habit.updateFrom('2027-03-20', { archived: false });
  expect(habit.getProgress('2027-03-20').currentStreak).toBe(2);
});

test('days before the start do not lower the completion rate', () => {
  const { chartDays } = createTickedHabit([1, 2, 4]).getProgress('2027-03-05');
  expect(getCompletionRate(chartDays)).toBe(0.75);
});

test('the chart runs from the start of the twelfth week back to today', () => {
  const { chartDays } = createTestHabit().getProgress('2027-03-03');
  expect([chartDays[0].date, chartDays.at(-1).date]).toEqual(['2026-12-14', '2027-03-03']);
});

test('met, skipped and unscheduled days have no reminder', () => {
  const habit = createTickedHabit([1], { weekdays: [1, 2, 4], reminderTime: '20:00' });
  habit.setSkipped('2027-03-02', '2027-03-02');
  const [reminder] = listHabitReminders(habit.records, '2027-03-01T08:00:00.000Z', LONDON);
  expect(reminder.fireAt).toBe('2027-03-04T20:00:00.000Z');
});

test('a reminder keeps its local time across a clock change', () => {
  const { records } = createTestHabit({ reminderTime: '20:00' });
  const reminders = listHabitReminders(records, '2027-03-27T08:00:00.000Z', LONDON);
  expect(reminders.slice(0, 2).map(({ fireAt }) => fireAt)).toEqual([
    '2027-03-27T20:00:00.000Z',
    '2027-03-28T19:00:00.000Z',
  ]);
});

import { expect, test } from 'vitest';
import { diffReminders, selectUpcomingReminders } from '../../src/reminders';
import { addMinutes } from '../../src/time';

const NOW = '2027-03-10T12:00:00.000Z';

function createReminder(minutesFromNow, key = `reminder ${minutesFromNow}`) {
  return {
    key,
    kind: 'reminder',
    fireAt: addMinutes(NOW, minutesFromNow),
    title: 'Dentist',
    body: '',
    link: '/',
  };
}

test('only the nearest 60 future reminders are selected', () => {
  const reminders = Array.from({ length: 100 }, (_, index) => createReminder(index));

  expect(selectUpcomingReminders(reminders.toReversed(), NOW)).toEqual(reminders.slice(1, 61));
});

test('an unchanged reminder keeps its notification', () => {
  const scheduled = [{ reminder: createReminder(30), notificationId: 'n1' }];

  expect(diffReminders(scheduled, [createReminder(30)], NOW)).toEqual({
    kept: scheduled,
    toCancel: [],
    toSchedule: [],
  });
});

test('a moved reminder is cancelled and scheduled again', () => {
  const scheduled = [{ reminder: createReminder(30, 'a'), notificationId: 'n1' }];
  const planned = [createReminder(150, 'a')];

  expect(diffReminders(scheduled, planned, NOW)).toEqual({
    kept: [],
    toCancel: scheduled,
    toSchedule: planned,
  });
});

test('a reminder that is already due is not cancelled', () => {
  const scheduled = [{ reminder: createReminder(-1), notificationId: 'n1' }];

  expect(diffReminders(scheduled, [], NOW).toCancel).toEqual([]);
});

import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import {
  deleteCategory,
  eventKind,
  findNearestOccurrence,
  listEntryReminders,
  updateEvent,
} from '../../src/calendar';
import { listDates } from '../../src/time';
import { createTestCalendar, LONDON } from './testCalendar';

let calendar;
beforeEach(() => {
  calendar = createTestCalendar();
});

test.each(['America/Los_Angeles', 'Pacific/Auckland'])(
  'an all-day event keeps its date in %s',
  (zone) => {
    calendar.addEvent({ allDay: true, start: '2027-06-10', end: '2027-06-10' });
    const dates = listDates('2027-06-08', 5).filter(
      (date) => calendar.listEntries(date, date, zone).length > 0,
    );
    expect(dates).toEqual(['2027-06-10']);
  },
);

test('a series keeps its wall time across a clock change', () => {
  calendar.addEvent({ rrule: 'FREQ=WEEKLY' });
  const starts = calendar.listEntries('2027-03-23', '2027-03-30').map(({ start }) => start);
  expect(starts).toEqual(['2027-03-23T15:15:00.000Z', '2027-03-30T14:15:00.000Z']);
});

test.each(['2027-06-02', '2031-06-02'])(
  'an event that lasts until %s is listed in a middle month',
  (date) => {
    calendar.addEvent({ end: `${date}T16:00:00Z` });
    expect(calendar.listEntries('2027-05-15', '2027-05-15')).toHaveLength(1);
  },
);

test('an event that ends at midnight is not listed on the next day', () => {
  calendar.addEvent({ end: '2027-03-03T00:00:00Z' });
  expect(calendar.listEntries('2027-03-03', '2027-03-03')).toEqual([]);
});

test('an event moved to another month is listed there', () => {
  const id = calendar.addEvent();
  expect(calendar.listEntries('2027-08-01', '2027-08-31')).toHaveLength(0);
  calendar.runCommand(updateEvent, { id, start: '2027-08-09T10:00Z', end: '2027-08-09T11:00Z' });
  expect(calendar.listEntries('2027-08-01', '2027-08-31')).toHaveLength(1);
});

test.each([
  [null, '2027-03'],
  ['FREQ=WEEKLY', null],
])('an event with rule %s has cache month %s', (rrule, expected) => {
  const event = calendar.records.get(eventKind, calendar.addEvent({ rrule }));
  expect(eventKind.getCacheMonth(event)).toBe(expected);
});

test.each([
  [{ end: '2027-03-02T15:00:00Z' }, 'The end cannot be before the start'],
  [{ allDay: true }, 'needs dates without times'],
  [{ title: '  ' }, 'Title is needed'],
  [{ reminders: [1, 2, 3, 4, 5, 6] }, 'at most 5'],
  [{ reminders: [40_321] }, 'at most 40320'],
  [{ rrule: 'FREQ=HOURLY' }, 'at most once a day'],
  [{ lat: 51 }, 'both a latitude and a longitude'],
])('an event with %j is refused', (fields, message) => {
  expect(() => calendar.addEvent(fields)).toThrow(message);
});

test('deleting a category moves its events to the default one', () => {
  const [work, , self] = calendar.categories;
  const id = calendar.addEvent({ categoryId: work.id });
  calendar.runCommand(deleteCategory, { id: work.id });
  expect(calendar.records.get(eventKind, id).categoryId).toBe(self.id);
});

test('an event in a category that no longer exists takes the default one', () => {
  calendar.addEvent({ categoryId: randomUUID() });
  expect(calendar.listEntries()[0].label).toBe('Self');
});

test('a reminder counts back from the start', () => {
  calendar.addEvent({ reminders: [30] });
  expect(listEntryReminders(calendar.listEntries()[0], LONDON)[0].fireAt).toBe(
    '2027-03-02T14:45:00.000Z',
  );
});

test('an all-day reminder counts back from 09:00', () => {
  calendar.addEvent({ allDay: true, start: '2027-06-10', end: '2027-06-10', reminders: [60] });
  expect(listEntryReminders(calendar.listEntries()[0], LONDON)[0].fireAt).toBe(
    '2027-06-10T07:00:00.000Z',
  );
});

test.each([
  ['FREQ=WEEKLY', '2027-03-09'],
  ['FREQ=YEARLY', '2028-03-02'],
])('the nearest occurrence of %s after its first is on %s', (rrule, expected) => {
  const event = calendar.records.get(eventKind, calendar.addEvent({ rrule }));
  const occurrence = findNearestOccurrence(event, '2027-03-03');
  expect(occurrence.start.slice(0, 10)).toBe(expected);
});

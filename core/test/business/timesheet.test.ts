import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildTimesheet, formatTimesheetCsv } from '../../src/business';
import { addMinutes, getWeekday, toInstant } from '../../src/time';
import { BUSINESS_ID, createTestBusiness, getInstantAt, NOW, OWNER_ID } from './testBusiness';

function createEntry(startedAt, endedAt, fields = {}) {
  return {
    id: startedAt,
    businessId: BUSINESS_ID,
    userId: OWNER_ID,
    startedAt,
    endedAt,
    ...fields,
  };
}

function getMinutesByDate({ days }) {
  const workedDays = days.filter(({ lines }) => lines.length > 0);
  return Object.fromEntries(workedDays.map(({ date, minuteCount }) => [date, minuteCount]));
}

const UTC_WEEK = { weekStart: '2027-03-08', zone: 'UTC', now: NOW };

test('time logged on 26 June 2025 at 18:00 in Los Angeles counts on Thursday the 26th', () => {
  const zone = 'America/Los_Angeles';
  const startedAt = toInstant('2025-06-26T18:00:00', zone);
  const timesheet = buildTimesheet([createEntry(startedAt, addMinutes(startedAt, 60))], {
    weekStart: '2025-06-23',
    zone,
    now: NOW,
  });

  const workedDays = timesheet.days.filter(({ minuteCount }) => minuteCount > 0);
  expect(workedDays.map(({ date }) => [date, getWeekday(date)])).toEqual([['2025-06-26', 4]]);
});

test('a night shift is split at midnight and excludes the hour that a clock change skips', () => {
  const zone = 'Europe/London';
  const entry = createEntry(
    toInstant('2027-03-27T22:00:00', zone),
    toInstant('2027-03-28T06:00:00', zone),
  );
  const timesheet = buildTimesheet([entry], { weekStart: '2027-03-22', zone, now: NOW });
  expect(getMinutesByDate(timesheet)).toEqual({ '2027-03-27': 120, '2027-03-28': 300 });
});

test('a running entry counts up to now', () => {
  const timesheet = buildTimesheet([createEntry(getInstantAt('17:15'), null)], UTC_WEEK);
  expect(getMinutesByDate(timesheet)).toEqual({ '2027-03-10': 45 });
});

test('consecutive weeks count every minute exactly once, in any zone', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('Europe/London', 'America/Santiago', 'Australia/Lord_Howe', 'Asia/Kathmandu'),
      fc.integer({ min: 0, max: 20_000 }),
      fc.integer({ min: 0, max: 5000 }),
      (zone, startOffset, minuteCount) => {
        const startedAt = addMinutes('2027-03-23T00:00:37.000Z', startOffset);
        const entries = [createEntry(startedAt, addMinutes(startedAt, minuteCount))];
        const weeklyMinutes = ['2027-03-22', '2027-03-29', '2027-04-05'].map(
          (weekStart) => buildTimesheet(entries, { weekStart, zone, now: NOW }).minuteCount,
        );
        expect(weeklyMinutes.reduce((total, minutes) => total + minutes)).toBe(minuteCount);
      },
    ),
  );
});

test('the CSV has a row per entry, with a deleted account as "Former member"', () => {
  const { records, addJob } = createTestBusiness();
  const jobId = addJob({ title: 'Rewire, phase 2' });
  const entries = [
    createEntry(getInstantAt('09:00'), getInstantAt('10:30'), { jobId }),
    createEntry(getInstantAt('11:00'), getInstantAt('11:20'), { jobId, userId: null }),
  ];

  expect(
    formatTimesheetCsv(buildTimesheet(entries, UTC_WEEK), records).trim().split('\r\n'),
  ).toEqual([
    'Person,Date,Start,End,Minutes,Hours,Job,Client',
    'Morgan,2027-03-10,09:00,10:30,90,1.5,"Rewire, phase 2",Corner Cafe',
    'Former member,2027-03-10,11:00,11:20,20,0.33,"Rewire, phase 2",Corner Cafe',
  ]);
});

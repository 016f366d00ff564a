import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { deleteOccurrence, EDIT_SCOPES, updateOccurrence } from '../../src/calendar';
import { addMinutes, combineDateAndTime, toLocalDateTime } from '../../src/time';
import { countedRules } from '../recurrence/arbitraries';
import { createTestCalendar, LONDON } from './testCalendar';

const SECOND = '2027-03-09T15:15:00';
const THIRD = '2027-03-16T15:15:00';

function createTimes(date, time) {
  const start = combineDateAndTime(date, time, LONDON);
  return { start, end: addMinutes(start, 45) };
}

function createSeries(fields = {}) {
  const calendar = createTestCalendar();
  const id = calendar.addEvent({ rrule: 'FREQ=WEEKLY;BYDAY=TU;COUNT=3', ...fields });
  return {
    ...calendar,
    update: (scope, occurrence, edits) =>
      calendar.runCommand(updateOccurrence, {
        id,
        scope,
        occurrence,
        newId: randomUUID(),
        ...edits,
      }),
    delete: (scope, occurrence) => calendar.runCommand(deleteOccurrence, { id, scope, occurrence }),
  };
}

test('an occurrence moved from 10 to 11 March is shown on the 11th only', () => {
  const series = createSeries({
    ...createTimes('2027-03-03', '15:15'),
    rrule: 'FREQ=WEEKLY;COUNT=2',
  });
  series.update('this', '2027-03-10T15:15:00', createTimes('2027-03-11', '15:15'));
  expect(series.listSummaries()).toEqual(['03-03T15:15 Swim', '03-11T15:15 Swim']);
});

test('an occurrence moved past the end of its series is still listed', () => {
  const series = createSeries();
  series.update('this', SECOND, createTimes('2027-09-01', '10:00'));
  expect(series.listEntries('2027-09-01', '2027-09-01')).toHaveLength(1);
});

test('moving all to another weekday moves earlier occurrences too', () => {
  const series = createSeries();
  series.update('all', SECOND, createTimes('2027-03-10', '09:00'));
  expect(series.listSummaries()).toEqual([
    '03-03T09:00 Swim',
    '03-10T09:00 Swim',
    '03-17T09:00 Swim',
  ]);
});

test('moving one weekday of a series leaves its other weekday', () => {
  const series = createSeries({ rrule: 'FREQ=WEEKLY;BYDAY=TU,TH;COUNT=3' });
  series.update('all', '2027-03-04T15:15:00', createTimes('2027-03-05', '15:15'));
  expect(series.listSummaries()).toEqual([
    '03-02T15:15 Swim',
    '03-05T15:15 Swim',
    '03-09T15:15 Swim',
  ]);
});

test('a deleted occurrence stays deleted when the series moves', () => {
  const series = createSeries();
  series.delete('this', THIRD);
  series.update('all', SECOND, createTimes('2027-03-10', '09:00'));
  expect(series.listSummaries()).toEqual(['03-03T09:00 Swim', '03-10T09:00 Swim']);
});

test('renaming all replaces the name of a renamed occurrence', () => {
  const series = createSeries();
  series.update('this', THIRD, { title: 'Gala' });
  series.update('all', SECOND, { title: 'Dive' });
  expect(series.listEntries().map(({ title }) => title)).toEqual(['Dive', 'Dive', 'Dive']);
});

test('a new rule for all keeps the edited occurrence and adds no stray first one', () => {
  const series = createSeries();
  series.update('all', SECOND, { rrule: 'FREQ=WEEKLY;INTERVAL=2;BYDAY=TU;COUNT=2' });
  expect(series.listSummaries()).toEqual(['03-09T15:15 Swim', '03-23T15:15 Swim']);
});

test('moving all from the first occurrence starts the series on the new date', () => {
  const series = createSeries();
  series.update('all', '2027-03-02T15:15:00', createTimes('2027-04-07', '15:15'));
  expect(series.listSummaries()[0]).toBe('04-07T15:15 Swim');
});

test('turning the repeat off keeps the edited occurrence', () => {
  const series = createSeries();
  series.update('all', SECOND, { rrule: null });
  expect(series.listSummaries()).toEqual(['03-09T15:15 Swim']);
});

test('a split at a skipped wall time keeps the time of later occurrences', () => {
  const series = createSeries({
    ...createTimes('2027-03-27', '01:30'),
    rrule: 'FREQ=DAILY;COUNT=3',
  });
  series.update('following', '2027-03-28T01:30:00', { title: 'Dive' });
  expect(series.listSummaries()).toEqual([
    '03-27T01:30 Swim',
    '03-28T02:30 Dive',
    '03-29T01:30 Dive',
  ]);
});

const scopedSeries = fc
  .tuple(countedRules, fc.nat(), fc.constantFrom(...EDIT_SCOPES))
  .map(([{ rrule, startDate, count }, seed, scope]) => {
    const series = createSeries({ ...createTimes(startDate, '15:15'), rrule });
    const targetIndex = seed % count;
    const occurrence = toLocalDateTime(series.listEntries()[targetIndex].start, LONDON);
    function isInScope(index) {
      return { this: index === targetIndex, following: index >= targetIndex, all: true }[scope];
    }
    return { series, scope, occurrence, isInScope };
  });

test('an edit changes exactly the occurrences in its scope', () => {
  fc.assert(
    fc.property(scopedSeries, ({ series, scope, occurrence, isInScope }) => {
      const expected = series
        .listSummaries()
        .map((summary, index) =>
          isInScope(index) ? summary.replace('15:15 Swim', '08:00 Dive') : summary,
        );
      series.update(scope, occurrence, {
        title: 'Dive',
        ...createTimes(occurrence.slice(0, 10), '08:00'),
      });
      expect(series.listSummaries()).toEqual(expected);
    }),
  );
});

test('a deletion removes exactly the occurrences in its scope', () => {
  fc.assert(
    fc.property(scopedSeries, ({ series, scope, occurrence, isInScope }) => {
      const expected = series.listSummaries().filter((_, index) => !isInScope(index));
      series.delete(scope, occurrence);
      expect(series.listSummaries()).toEqual(expected);
    }),
  );
});

test('moving all of a weekday series that began on a Friday leaves no Saturday occurrence', () => {
  const series = createSeries({
    ...createTimes('2027-03-05', '15:15'),
    rrule: 'FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR;COUNT=5',
  });
  series.update('all', SECOND, createTimes('2027-03-10', '15:15'));
  expect(series.listSummaries()).not.toContain('03-06T15:15 Swim');
});

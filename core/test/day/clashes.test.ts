import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { getJobEntryKey, updateJob } from '../../src/business';
import {
  findLateArrival,
  listOverlaps,
  listTravelLegs,
  mergeIntervals,
  selectCommitments,
} from '../../src/day';
import { RecordSet } from '../../src/records';
import { addMinutes } from '../../src/time';
import { createTestBusiness, getInstantAt, NOW } from '../business/testBusiness';
import { createEntry, createRange, SCHOOL, SITE } from './support';

const DAY = createRange('00:00', '23:59');
const JOB = createEntry('job', '13:00', '15:07', SITE);
const PICK_UP = createEntry('pick-up', '15:15', '16:00', SCHOOL);

const periodsArbitrary = fc
  .array(fc.tuple(fc.nat(60), fc.integer({ min: 1, max: 20 })), { maxLength: 12 })
  .map((periods) =>
    periods.map(([offset, duration], index) => ({
      key: String(index),
      start: addMinutes(NOW, offset),
      end: addMinutes(NOW, offset + duration),
    })),
  );

function listKeyPairs(pairs) {
  return pairs.map(({ earlier, later }) => [earlier.key, later.key]);
}

describe('overlaps', () => {
  test('entries that only touch do not overlap', () => {
    expect(listOverlaps([JOB, createEntry('call', '15:07', '15:30')])).toEqual([]);
  });

  test('an entry of zero length overlaps the entry that contains it', () => {
    const overlaps = listOverlaps([createEntry('call', '14:00', '14:00'), JOB]);
    expect(listKeyPairs(overlaps)).toEqual([['job', 'call']]);
  });

  test('every intersecting pair is reported exactly once', () => {
    fc.assert(
      fc.property(periodsArbitrary, (periods) => {
        const expected = periods.flatMap((first) =>
          periods
            .filter(
              ({ key, start, end }) => first.key < key && first.start < end && start < first.end,
            )
            .map(({ key }) => [first.key, key]),
        );
        const actual = listKeyPairs(listOverlaps(periods)).map((keys) => keys.sort());
        expect(actual.sort()).toEqual(expected.sort());
      }),
    );
  });
});

describe('travel', () => {
  test('a 20-minute drive in an 8-minute gap arrives 12 minutes late', () => {
    expect(findLateArrival({ earlier: JOB, later: PICK_UP }, 20)).toMatchObject({
      lateMinutes: 12,
    });
  });

  test('a gap that equals the drive is no clash', () => {
    expect(findLateArrival({ earlier: JOB, later: PICK_UP }, 8)).toBeUndefined();
  });

  test('a leg passes over an entry without coordinates', () => {
    const legs = listTravelLegs([PICK_UP, createEntry('call', '15:08', '15:10'), JOB]);
    expect(listKeyPairs(legs)).toEqual([['job', 'pick-up']]);
  });

  test('a leg starts from the entry that ends last', () => {
    const legs = listTravelLegs([JOB, createEntry('errand', '13:30', '14:00', SCHOOL), PICK_UP]);
    expect(listKeyPairs(legs)).toEqual([['job', 'pick-up']]);
  });

  test('entries at one position have no leg', () => {
    expect(listTravelLegs([JOB, { ...PICK_UP, ...SITE }])).toEqual([]);
  });
});

describe('commitments', () => {
  test.each([
    ['an all-day', { allDay: true }],
    ['a handed-over', { assigneeId: 'sam' }],
  ])('%s entry is not a commitment', (_name, fields) => {
    const entries = [JOB, { ...PICK_UP, ...fields }];
    expect(selectCommitments(new RecordSet(), entries, DAY)).toEqual([JOB]);
  });

  test('a completed job is not a commitment', () => {
    const { records, addJob, runCommand } = createTestBusiness();
    const id = addJob({ scheduledAt: getInstantAt('13:00') });
    runCommand(updateJob, { id, status: 'completed' });

    expect(selectCommitments(records, [{ ...JOB, key: getJobEntryKey(id) }], DAY)).toEqual([]);
  });
});

describe('busy intervals', () => {
  test('entries that touch become one interval with no other field', () => {
    const intervals = mergeIntervals([createEntry('call', '15:07', '15:30'), JOB], DAY);
    expect(intervals).toEqual([createRange('13:00', '15:30')]);
  });

  test('the intervals cover exactly the occupied minutes of the range', () => {
    const range = { start: addMinutes(NOW, 10), end: addMinutes(NOW, 50) };
    const minutes = Array.from({ length: 90 }, (_, index) => addMinutes(NOW, index));
    function filterCovered(instants, periods) {
      return instants.filter((time) =>
        periods.some(({ start, end }) => start <= time && time < end),
      );
    }
    fc.assert(
      fc.property(periodsArbitrary, (periods) => {
        const expected = filterCovered(filterCovered(minutes, [range]), periods);
        expect(filterCovered(minutes, mergeIntervals(periods, range))).toEqual(expected);
      }),
    );
  });
});

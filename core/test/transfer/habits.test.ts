import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../../src/time';
import { Header, readLoopEntries, readLoopHabit } from '../../src/transfer/sources';
import { OPTIONS } from './support';

const MONDAY = '2026-03-02';

/** `values` are those of consecutive days from `MONDAY`. */
function readHabit(values: string[], cells = {}) {
  const record = { Name: 'Run', FrequencyNumerator: '1', FrequencyDenominator: '1', ...cells };
  const rows = values.map((value, index) => ({
    rowNumber: index,
    cells: [addDays(MONDAY, index), value],
  }));
  const history = readLoopEntries({ rows, dateIndex: 0, valueIndex: 1, notesIndex: -1 }, OPTIONS);
  const row = { rowNumber: 2, cells: Object.values(record) };
  const { item, reasons } = readLoopHabit(
    new Header(Object.keys(record)),
    row,
    [...history],
    OPTIONS,
  );
  return { ...item?.fields, ticks: item?.ticks, reasons };
}

test('exactly the days that the user ticked are ticks, in either layout', () => {
  const value = fc.constantFrom('2', 'YES_MANUAL', '1', 'YES_AUTO', '0', 'NO', '3', 'SKIP', '-1');
  fc.assert(
    fc.property(fc.array(value), (values) => {
      const expectedTicks = values.flatMap((text, index) =>
        ['2', 'YES_MANUAL'].includes(text) ? { date: addDays(MONDAY, index), count: 1 } : [],
      );
      expect(readHabit(values).ticks).toEqual(expectedTicks);
    }),
    { seed: 7 },
  );
});

test('twice a week becomes the two weekdays that were ticked most', () => {
  const frequency = { FrequencyNumerator: '2', FrequencyDenominator: '7' };
  expect(readHabit(['0', '2', '1', '1', '1', '2', '1'], frequency)).toMatchObject({
    weekdays: [2, 6],
    reasons: ['“2 in 7 days” becomes every Tue, Sat.'],
  });
});

test('consecutive skipped days become one break', () => {
  expect(readHabit(['2', 'SKIP', '-3', '2']).skips).toEqual([
    { firstDate: '2026-03-03', lastDate: '2026-03-04' },
  ]);
});

test('a small daily amount becomes a count', () => {
  expect(readHabit(['2500'], { Type: 'NUMERICAL', 'Target Value': '8.0' })).toMatchObject({
    targetPerDay: 8,
    ticks: [{ count: 2 }],
  });
});

test('an upper limit is ticked only on the days within it', () => {
  const goal = { Type: 'NUMERICAL', 'Target Type': 'AT_MOST', 'Target Value': '2' };
  expect(readHabit(['2000', '3000', 'UNKNOWN'], goal).ticks).toEqual([{ date: MONDAY, count: 1 }]);
});

test('unreadable history is counted in the reason', () => {
  expect(readHabit(['2', 'maybe']).reasons).toEqual([
    expect.stringContaining('unreadable date or value: 1'),
  ]);
});

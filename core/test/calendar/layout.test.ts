import fc from 'fast-check';
import { expect, test } from 'vitest';
import { layOutBars, layOutBlocks } from '../../src/calendar';
import { addMinutes } from '../../src/time';

const DATE = '2027-03-01';

function createEntries(hourRanges) {
  return hourRanges.map(([startHour, hourCount], index) => {
    const start = addMinutes(`${DATE}T00:00:00Z`, startHour * 60);
    return { key: String(index), allDay: false, start, end: addMinutes(start, hourCount * 60) };
  });
}

test('only overlapping entries share the width', () => {
  const blocks = layOutBlocks(
    createEntries([
      [9, 2],
      [10, 2],
      [12, 1],
    ]),
    DATE,
    'UTC',
  );
  expect(blocks.map((block) => [block.columnIndex, block.columnCount])).toEqual([
    [0, 2],
    [1, 2],
    [0, 1],
  ]);
});

test('an overnight entry continues from midnight on the next day', () => {
  const [block] = layOutBlocks(createEntries([[22, 4]]), '2027-03-02', 'UTC');
  expect(block).toMatchObject({ startMinute: 0, endMinute: 120 });
});

test('bars are clipped to the row and stacked where they share a day', () => {
  expect(
    layOutBars(
      createEntries([
        [-48, 96],
        [30, 400],
      ]),
      DATE,
      7,
      'UTC',
    ),
  ).toMatchObject([
    { firstDayIndex: 0, lastDayIndex: 1, rowIndex: 0 },
    { firstDayIndex: 1, lastDayIndex: 6, rowIndex: 1 },
  ]);
});

test('no block covers another', () => {
  const hourRanges = fc.array(fc.tuple(fc.nat(23), fc.nat(5)), { maxLength: 12 });
  fc.assert(
    fc.property(hourRanges, (ranges) => {
      const blocks = layOutBlocks(createEntries(ranges), DATE, 'UTC');
      for (const [index, block] of blocks.entries()) {
        for (const other of blocks
          .slice(index + 1)
          .filter((later) => later.startMinute < block.endMinute)) {
          expect(other.columnCount).toBe(block.columnCount);
          expect(other.columnIndex).not.toBe(block.columnIndex);
        }
      }
    }),
  );
});

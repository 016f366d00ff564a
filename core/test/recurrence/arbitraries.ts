import fc from 'fast-check';
import {
  convertRepeatToRule,
  createRepeat,
  listMonthlyModes,
  REPEAT_FREQUENCIES,
} from '../../src/recurrence';
import { addDays, getWeekday } from '../../src/time';

/** A start date with a counted rule that the editor can produce and that matches the date. */
export const countedRules = fc
  .integer({ min: 0, max: 730 })
  .map((dayCount) => addDays('2027-01-01', dayCount))
  .chain((startDate) =>
    fc
      .record({
        frequency: fc.constantFrom(...REPEAT_FREQUENCIES),
        interval: fc.integer({ min: 1, max: 3 }),
        weekdays: fc
          .subarray([0, 1, 2, 3, 4, 5, 6])
          .map((days) => [...days, getWeekday(startDate)]),
        monthlyMode: fc.constantFrom(...listMonthlyModes(startDate)),
        count: fc.integer({ min: 2, max: 12 }),
      })
      .map((repeat) => ({
        startDate,
        count: repeat.count,
        rrule: convertRepeatToRule(createRepeat(repeat.frequency, repeat), startDate),
      })),
  );

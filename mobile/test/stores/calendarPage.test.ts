import { addDays } from '@daycomb/core/time';
import fc from 'fast-check';
import { addPages, CALENDAR_VIEWS, getPageIndex } from '@/stores/calendar/page';

const dateArbitrary = fc
  .integer({ min: -40_000, max: 40_000 })
  .map((dayCount) => addDays('1970-01-01', dayCount));

test.each(CALENDAR_VIEWS)('adjacent %s pages have consecutive indexes', (view) => {
  fc.assert(
    fc.property(
      dateArbitrary,
      fc.nat(6),
      fc.constantFrom(-1, 1),
      (date, firstWeekday, direction) => {
        const expected = getPageIndex(view, date, firstWeekday) + direction;
        expect(getPageIndex(view, addPages(view, date, direction), firstWeekday)).toBe(expected);
      },
    ),
    { seed: 20270108 },
  );
});

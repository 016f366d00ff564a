import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  convertRepeatToRule,
  convertRuleToRepeat,
  createRepeat,
  findNextRuleStart,
  getRuleError,
  listRuleStarts,
  localizeRule,
  moveRule,
} from '../../src/recurrence';
import { countedRules } from './arbitraries';

function listRuleDates(rrule, startDate) {
  const start = `${startDate}T09:00:00`;
  return listRuleStarts({ rrule, start }, start, '2080-01-01T00:00:00').map((time) =>
    time.slice(0, 10),
  );
}

test('monthly from the 30th falls on the last day of February', () => {
  const rrule = convertRepeatToRule(createRepeat('monthly', { count: 3 }), '2027-01-30');
  expect(listRuleDates(rrule, '2027-01-30')).toEqual(['2027-01-30', '2027-02-28', '2027-03-30']);
});

test('an imported monthly rule from the 30th skips February', () => {
  expect(listRuleDates('FREQ=MONTHLY;COUNT=2', '2027-01-30')).toEqual(['2027-01-30', '2027-03-30']);
});

test('yearly from 29 February occurs in common years', () => {
  const rrule = convertRepeatToRule(createRepeat('yearly', { count: 2 }), '2028-02-29');
  expect(listRuleDates(rrule, '2028-02-29')).toEqual(['2028-02-29', '2029-02-28']);
});

test('an UNTIL date includes that day', () => {
  expect(listRuleDates('FREQ=DAILY;UNTIL=20270302', '2027-03-01')).toHaveLength(2);
});

test('a start that the rule omits counts as the first occurrence', () => {
  expect(listRuleDates('FREQ=WEEKLY;BYDAY=FR;COUNT=2', '2027-03-01')).toEqual([
    '2027-03-01',
    '2027-03-05',
  ]);
});

test('an UNTIL in UTC is converted to wall time', () => {
  expect(localizeRule('FREQ=DAILY;UNTIL=20270701T030000Z', 'America/New_York')).toBe(
    'FREQ=DAILY;UNTIL=20270630T230000',
  );
});

test.each(['DAILY', 'MONTHLY', 'YEARLY;COUNT=5'])(
  'a %s rule that never matches ends',
  (frequency) => {
    const recurrence = {
      rrule: `FREQ=${frequency};BYMONTH=2;BYMONTHDAY=30`,
      start: '2027-01-01T09:00:00',
    };
    expect(findNextRuleStart(recurrence, '2027-01-02T00:00:00')).toBeNull();
  },
);

test.each(['FREQ=HOURLY', 'FREQ=SECONDLY', 'FREQ=DAILY;BYHOUR=9,17'])(
  '%s fires too often',
  (rrule) => {
    expect(getRuleError(rrule)).toBe('Repeats can be at most once a day.');
  },
);

test.each([
  'weekly',
  'FREQ=OFTEN',
  'FREQ=DAILY;INTERVAL=0',
  'FREQ=DAILY;UNTIL=20271340',
  'FREQ=WEEKLY;BYDAY=XX',
])('%s cannot be read', (rrule) => {
  expect(getRuleError(rrule)).toBe('The repeat rule could not be read.');
});

test('a rule that the editor cannot express has no structured form', () => {
  expect(convertRuleToRepeat('FREQ=MONTHLY;BYDAY=FR;BYMONTHDAY=13', '2027-08-13')).toBeNull();
});

test.each([
  ['FREQ=WEEKLY;BYDAY=TU,FR', 'FREQ=WEEKLY;BYDAY=WE,FR'],
  ['FREQ=MONTHLY;BYDAY=2TU', 'FREQ=MONTHLY;BYDAY=2WE'],
  ['FREQ=MONTHLY;BYMONTHDAY=9', 'FREQ=MONTHLY;BYMONTHDAY=10'],
])('%s moved from Tuesday 9 to Wednesday 10 March is %s', (rrule, expected) => {
  expect(moveRule(rrule, '2027-03-09', '2027-03-10')).toBe(expected);
});

test('a rule survives conversion to a repeat and back', () => {
  fc.assert(
    fc.property(countedRules, ({ rrule, startDate }) => {
      expect(convertRepeatToRule(convertRuleToRepeat(rrule, startDate), startDate)).toBe(rrule);
    }),
  );
});

test('a counted rule gives that many dates', () => {
  fc.assert(
    fc.property(countedRules, ({ rrule, startDate, count }) => {
      expect(new Set(listRuleDates(rrule, startDate)).size).toBe(count);
    }),
  );
});

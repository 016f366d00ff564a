import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getWeekStart, isValidZone, toInstant, toLocalDateTime } from '../../src/time';

test('a skipped wall time moves forward', () => {
  expect(toInstant('2027-03-28T01:30:00', 'Europe/London')).toBe('2027-03-28T01:30:00.000Z');
});

test('a repeated wall time takes its first instant', () => {
  expect(toInstant('2027-10-31T01:30:00', 'Europe/London')).toBe('2027-10-31T00:30:00.000Z');
});

test.each(['Mars/Olympus', '+02:00', ''])('"%s" is not a zone', (zone) => {
  expect(isValidZone(zone)).toBe(false);
});

test.each([
  [0, '2027-03-07'],
  [1, '2027-03-08'],
  [6, '2027-03-06'],
])('with first weekday %i, the week of Wednesday 10 March starts on %s', (weekday, expected) => {
  expect(getWeekStart('2027-03-10', weekday)).toBe(expected);
});

test('local times agree with Intl', () => {
  const zones = fc.constantFrom('Europe/London', 'America/Santiago', 'Australia/Lord_Howe');
  const dates = fc.date({
    min: new Date('1990-01-01'),
    max: new Date('2040-01-01'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(zones, dates, (timeZone, date) => {
      const expected = date.toLocaleString('sv-SE', { timeZone }).replace(' ', 'T');
      expect(toLocalDateTime(date.toISOString(), timeZone)).toBe(expected);
    }),
  );
});

import { getDecimalSeparator } from '@daycomb/core/money';
import { isValidZone, toLocalDateTime } from '@daycomb/core/time';

beforeAll(() => {
  // Reduces Node's Intl to what Hermes has on iOS.
  const { Collator, DateTimeFormat, NumberFormat, getCanonicalLocales } = Intl;
  globalThis.Intl = { Collator, DateTimeFormat, NumberFormat, getCanonicalLocales };
  delete NumberFormat.prototype.formatToParts;
  delete NumberFormat.prototype.formatRange;
  jest.requireActual('@/platform/polyfills');
});

test.each([
  ['UTC', '2027-07-01T12:00:00'],
  ['Europe/London', '2027-07-01T13:00:00'],
  ['Asia/Kolkata', '2027-07-01T17:30:00'],
  ['Asia/Calcutta', '2027-07-01T17:30:00'],
  ['US/Eastern', '2027-07-01T08:00:00'],
  ['America/St_Johns', '2027-07-01T09:30:00'],
  ['Etc/GMT+5', '2027-07-01T07:00:00'],
])('the polyfilled Intl converts to %s', (zone, expected) => {
  expect(toLocalDateTime('2027-07-01T12:00:00.000Z', zone)).toBe(expected);
});

test('the polyfilled Intl gives London no offset in winter', () => {
  expect(toLocalDateTime('2027-01-01T12:00:00.000Z', 'Europe/London')).toBe('2027-01-01T12:00:00');
});

test('the polyfilled Intl rejects an unknown zone', () => {
  expect(isValidZone('Mars/Olympus')).toBe(false);
});

test('numbers keep the decimal separator of the locale', () => {
  expect(getDecimalSeparator('de-DE')).toBe(',');
});

test('the time zones can be listed', () => {
  expect(Intl.supportedValuesOf('timeZone')).toContain('Europe/London');
});

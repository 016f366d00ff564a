import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  formatMoney,
  getDecimalSeparator,
  MAX_AMOUNT,
  parseAmount,
  parseDecimal,
  toMajorUnits,
  toMinorUnits,
} from '../../src/money';

const amountArbitrary = fc.integer({ min: -MAX_AMOUNT, max: MAX_AMOUNT });

describe('parseAmount', () => {
  test.each([
    ['465,20', 'EUR', 46520],
    ['465.2', 'GBP', 46520],
    [' £1,234.50 ', 'GBP', 123450],
    ['1.234,50 €', 'EUR', 123450],
    ['1 250', 'EUR', 125000],
    ["chf 1'250.05", 'CHF', 125005],
    ['1,23,456.00', 'INR', 12345600],
    ['1,234,567', 'USD', 123456700],
    ['.5', 'GBP', 50],
    ['12.', 'GBP', 1200],
    ['-£5', 'GBP', -500],
    ['(5.00)', 'GBP', -500],
    ['1,250', 'JPY', 1250],
    ['1.250', 'KWD', 1250],
  ])('reads %j in %s as %i', (text, currency, expected) => {
    expect(parseAmount(text, currency)).toEqual({ value: expected });
  });

  test.each([
    ['1,250', 'GBP', '"1,250" can be read in two ways. Type 1250 or 1.25.'],
    ['1.250', 'GBP', '"1.250" can be read in two ways. Type 1250 or 1.25.'],
    ['0.125', 'GBP', 'Use at most 2 decimal places.'],
    ['12.5', 'JPY', 'Type a whole number.'],
    ['1,2,3', 'GBP', 'Type a number such as 12.5.'],
    ['12 50', 'GBP', 'Type a number such as 12.5.'],
    ['1e3', 'GBP', 'Type a number such as 12.5.'],
    ['10%', 'GBP', 'Type an amount, not a percentage.'],
    ['12345678901234567', 'GBP', 'This number is too large.'],
  ])('rejects %j in %s', (text, currency, error) => {
    expect(parseAmount(text, currency)).toEqual({ value: NaN, error });
  });

  test('reads back any formatted amount', () => {
    const localeArbitrary = fc.constantFrom(
      ['en-GB', 'GBP'],
      ['de-DE', 'EUR'],
      ['fr-FR', 'EUR'],
      ['en-IN', 'INR'],
      ['en', 'JPY'],
      ['en', 'KWD'],
    );
    fc.assert(
      fc.property(amountArbitrary, localeArbitrary, (amount, [languageTag, currency]) => {
        const text = formatMoney(amount, currency, languageTag);
        expect(parseAmount(text, currency, getDecimalSeparator(languageTag))).toEqual({
          value: amount,
        });
      }),
    );
  });
});

describe('parseDecimal', () => {
  test.each([
    ['1.125', '.', 1.125],
    ['1,125', ',', 1.125],
    ['0,125', '.', 0.125],
    ['17,5 %', '.', 17.5],
  ])('reads %j where the separator is %j as %d', (text, separator, expected) => {
    expect(parseDecimal(text, separator)).toEqual({ value: expected });
  });

  test('rejects three digits after the separator of another locale', () => {
    expect(parseDecimal('1.000', ',').error).toBe(
      '"1.000" can be read in two ways. Type 1000 or 1,000.',
    );
  });
});

test('conversion to major units and back loses nothing', () => {
  fc.assert(
    fc.property(amountArbitrary, fc.constantFrom('GBP', 'JPY', 'KWD'), (amount, currency) => {
      expect(toMinorUnits(toMajorUnits(amount, currency), currency)).toBe(amount);
    }),
  );
});

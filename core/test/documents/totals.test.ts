import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  calculateTotals,
  calculateTotalsByRate,
  listPastLines,
  suggestLines,
} from '../../src/documents';
import { parseAmount } from '../../src/money';

function createLine(unitPrice, taxRatePct = 0, qty = 1) {
  return { description: 'Item', qty, unitPrice, taxRatePct };
}

function getTotals(lines, pricesIncludeTax = false) {
  return calculateTotals({ lines, pricesIncludeTax });
}

test('4.1 × 0.95 is 3.90', () => {
  expect(getTotals([createLine(95, 0, 4.1)]).total).toBe(390);
});

test('tax is rounded per line', () => {
  expect(getTotals([2506, 2561, 2563].map((price) => createLine(price, 15))).tax).toBe(1144);
});

test('500.00 including 10% is 454.55 and 45.45 of tax', () => {
  expect(getTotals([createLine(50000, 10)], true)).toEqual({
    subtotal: 45455,
    tax: 4545,
    total: 50000,
  });
});

test('a price typed as "465,20" totals 488.46 at 5%', () => {
  expect(getTotals([createLine(parseAmount('465,20', 'EUR').value, 5)]).total).toBe(48846);
});

test('half a minor unit of a discount rounds away from zero', () => {
  expect(getTotals([createLine(-10, 5)]).tax).toBe(-1);
});

test('totals by rate group the lines, highest rate first', () => {
  const lines = [createLine(1000, 5), createLine(2000, 20), createLine(-500, 20)];
  expect(calculateTotalsByRate({ lines, pricesIncludeTax: false })).toEqual([
    { taxRatePct: 20, subtotal: 1500, tax: 300, total: 1800 },
    { taxRatePct: 5, subtotal: 1000, tax: 50, total: 1050 },
  ]);
});

test('totals agree with integer arithmetic', () => {
  function divideAndRound(dividend, divisor) {
    return (2n * dividend + (dividend < 0n ? -divisor : divisor)) / (2n * divisor);
  }
  // Quantities and rates are generated in ten-thousandths.
  const quantities = fc.bigInt(-10_000_000n, 10_000_000n);
  const rates = fc.bigInt(0n, 1_000_000n);
  const prices = fc.bigInt(-100_000_000n, 100_000_000n);
  fc.assert(
    fc.property(quantities, prices, rates, fc.boolean(), (qty, price, rate, includesTax) => {
      const amount = divideAndRound(qty * price, 10_000n);
      const tax = divideAndRound(amount * rate, 1_000_000n + (includesTax ? rate : 0n));
      const line = createLine(Number(price), Number(rate) / 10_000, Number(qty) / 10_000);
      expect(getTotals([line], includesTax)).toMatchObject({
        tax: Number(tax),
        total: Number(includesTax ? amount : amount + tax),
      });
    }),
    { numRuns: 2000 },
  );
});

function createPastDocument(createdAt, description, unitPrice) {
  return {
    createdAt,
    pricesIncludeTax: false,
    lines: [{ ...createLine(unitPrice, 20, 3), description }],
  };
}

test('a suggestion has the latest price of a line, whatever its case and accents', () => {
  const pastLines = listPastLines([
    createPastDocument('2026-02-01', 'Café sign', 2000),
    createPastDocument('2026-01-01', 'Café sign', 1000),
  ]);
  expect(suggestLines(pastLines, 'cafe', false)).toMatchObject([
    { description: 'Café sign', unitPrice: 2000 },
  ]);
});

test('a suggestion for a tax-inclusive document adds the tax to a net price', () => {
  const pastLines = listPastLines([createPastDocument('2026-01-01', 'Socket', 1000)]);
  expect(suggestLines(pastLines, 'sock', true)).toMatchObject([{ unitPrice: 1200 }]);
});

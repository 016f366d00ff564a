import Big from 'big.js';
import { groupBy, sortBy, sumBy } from '../collections';
import { scaleAmount } from '../money';
import type { DocumentLine, Totals } from './document';

export type PricedLine = Pick<DocumentLine, 'qty' | 'unitPrice' | 'taxRatePct'>;

export interface PricedDocument {
  lines: readonly PricedLine[];
  pricesIncludeTax: boolean;
}

export interface LineAmounts {
  /** round(qty × unitPrice): gross if prices include tax, otherwise equal to `net`. */
  amount: number;
  net: number;
  tax: number;
}

export function calculateLineAmounts(
  { qty, unitPrice, taxRatePct }: PricedLine,
  pricesIncludeTax: boolean,
): LineAmounts {
  const amount = scaleAmount(unitPrice, qty);
  const divisor = pricesIncludeTax ? new Big(taxRatePct).plus(100) : 100;
  const tax = scaleAmount(amount, taxRatePct, divisor);
  return { amount, net: pricesIncludeTax ? amount - tax : amount, tax };
}

/** The one source of totals for the editor, the database, the PDF and the accounting sync. */
export function calculateTotals({ lines, pricesIncludeTax }: PricedDocument): Totals {
  const lineAmounts = lines.map((line) => calculateLineAmounts(line, pricesIncludeTax));
  const subtotal = sumBy(lineAmounts, (amounts) => amounts.net);
  const tax = sumBy(lineAmounts, (amounts) => amounts.tax);
  return { subtotal, tax, total: subtotal + tax };
}

/** The totals of each tax rate, highest rate first. */
export function calculateTotalsByRate({
  lines,
  pricesIncludeTax,
}: PricedDocument): (Totals & { taxRatePct: number })[] {
  const groups = [...groupBy(lines, (line) => line.taxRatePct)];
  return sortBy(groups, ([taxRatePct]) => -taxRatePct).map(([taxRatePct, rateLines]) => ({
    taxRatePct,
    ...calculateTotals({ lines: rateLines, pricesIncludeTax }),
  }));
}

/** Restates a unit price for a document that treats tax differently from the price's source. */
export function convertUnitPrice(
  line: Omit<PricedLine, 'qty'>,
  sourceIncludesTax: boolean,
  targetIncludesTax: boolean,
): number {
  const { net, tax } = calculateLineAmounts({ ...line, qty: 1 }, sourceIncludesTax);
  return targetIncludesTax ? net + tax : net;
}

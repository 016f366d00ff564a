import { data as isoCurrencies } from 'currency-codes';

export interface Currency {
  /** ISO 4217. */
  code: string;
  name: string;
  /** The number of decimal places: 2 for GBP, 0 for JPY, 3 for KWD. */
  digits: number;
}

/** ISO 4217 also lists metals, bond units and test codes, under countries named `Zz…`. */
export const CURRENCIES: Currency[] = isoCurrencies
  .filter(({ countries }) => !countries.some((country) => /^zz\d/i.test(country)))
  .map(({ code, currency, digits }) => ({ code, name: currency, digits }));

const digitsByCode = new Map(CURRENCIES.map(({ code, digits }) => [code, digits]));

export function isCurrency(code: string): boolean {
  return digitsByCode.has(code);
}

export function getCurrencyDigits(currency: string): number {
  const digits = digitsByCode.get(currency);
  if (digits === undefined) throw new RangeError(`currency "${currency}" is not in ISO 4217`);
  return digits;
}

import Big from 'big.js';
import { getCurrencyDigits } from './currency';

/** `amount × multiplier / divisor` in exact decimals, rounded to an integer, halves away from zero. */
export function scaleAmount(
  amount: number,
  multiplier: Big.BigSource,
  divisor: Big.BigSource = 1,
): number {
  const scaled = new Big(amount).times(multiplier).div(divisor).round(0, Big.roundHalfUp);
  // Adding 0 turns -0 into 0.
  return scaled.toNumber() + 0;
}

/** 1099 GBP minor units are 10.99. */
export function toMajorUnits(amount: number, currency: string): number {
  return new Big(amount).div(10 ** getCurrencyDigits(currency)).toNumber();
}

export function toMinorUnits(majorUnits: number, currency: string): number {
  return scaleAmount(majorUnits, 10 ** getCurrencyDigits(currency));
}

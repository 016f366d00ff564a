import { toMinorUnits } from './arithmetic';
import { getCurrencyDigits } from './currency';
import { MAX_DECIMAL_PLACES } from './schemas';

/** `value` is NaN exactly when there is an `error`, which is written for the user. */
export interface ParsedNumber {
  value: number;
  error?: string;
}

const MAX_SIGNIFICANT_DIGITS = 15;
const NEGATIVE_PATTERN = /^[-−–]\s*(.*)$|^\((.*)\)$/;
const CURRENCY_SYMBOLS = /[$£¥฿\u20a0-\u20c0]/g;
const PLAIN_PATTERN = /^(\d*)(?:[.,](\d*))?$/;
/** Groups of three, or the Indian groups of two before a last group of three. */
const GROUPED_PATTERN = /^([1-9]\d{0,2}([.,'’\s])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d*))?$/;
/** Matches both patterns above: "1,250" is 1250 in London and 1.25 in Berlin. */
const AMBIGUOUS_PATTERN = /^([1-9]\d{0,2})([.,])(\d{3})$/;

function createFailure(error: string): ParsedNumber {
  return { value: NaN, error };
}

function parseUnsigned(text: string, decimalSeparator: string, maxPlaces: number): ParsedNumber {
  const [, leadingDigits, separator, trailingDigits] = AMBIGUOUS_PATTERN.exec(text) ?? [];
  const isLocalDecimal = separator === decimalSeparator && maxPlaces >= 3;
  if (separator && maxPlaces > 0 && !isLocalDecimal) {
    const fraction = Number(`${leadingDigits}.${trailingDigits}`).toFixed(Math.min(maxPlaces, 3));
    const readings = `${leadingDigits}${trailingDigits} or ${fraction.replace('.', decimalSeparator)}`;
    return createFailure(`"${text}" can be read in two ways. Type ${readings}.`);
  }

  const groupedMatch = isLocalDecimal ? null : GROUPED_PATTERN.exec(text);
  const plainMatch = PLAIN_PATTERN.exec(text);
  const integerDigits = (groupedMatch ?? plainMatch)?.[1]?.replace(/\D/g, '') ?? '';
  const typedFraction = (groupedMatch ? groupedMatch[3] : plainMatch?.[2]) ?? '';
  if (!integerDigits && !typedFraction) {
    return createFailure(`Type a number such as 12${maxPlaces > 0 ? `${decimalSeparator}5` : ''}.`);
  }

  const fractionDigits = typedFraction.replace(/0+$/, '');
  if (fractionDigits.length > maxPlaces) {
    return createFailure(
      maxPlaces === 0 ? 'Type a whole number.' : `Use at most ${maxPlaces} decimal places.`,
    );
  }
  if (integerDigits.length + fractionDigits.length > MAX_SIGNIFICANT_DIGITS) {
    return createFailure('This number is too large.');
  }
  return { value: Number(`0${integerDigits}.${fractionDigits}0`) };
}

/**
 * Reads a number typed with either decimal separator and any usual grouping. `decimalSeparator` is
 * that of the user's locale, and only decides a text such as "1.125", which has two readings.
 */
export function parseDecimal(
  text: string,
  decimalSeparator = '.',
  maxPlaces = MAX_DECIMAL_PLACES,
): ParsedNumber {
  const signedText = text.replace('%', '').trim();
  const negativeMatch = NEGATIVE_PATTERN.exec(signedText);
  const unsignedText = negativeMatch?.[1] ?? negativeMatch?.[2] ?? signedText;
  const parsed = parseUnsigned(unsignedText.trim(), decimalSeparator, maxPlaces);
  return negativeMatch && parsed.value > 0 ? { value: -parsed.value } : parsed;
}

/** Reads an amount, with or without the currency's symbol or code, into minor units. */
export function parseAmount(text: string, currency: string, decimalSeparator = '.'): ParsedNumber {
  if (text.includes('%')) return createFailure('Type an amount, not a percentage.');
  const numberText = text.toUpperCase().replace(currency, '').replace(CURRENCY_SYMBOLS, '');
  const parsed = parseDecimal(numberText, decimalSeparator, getCurrencyDigits(currency));
  return parsed.error ? parsed : { value: toMinorUnits(parsed.value, currency) };
}

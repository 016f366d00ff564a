import { getOrCreate } from '../collections';
import { toMajorUnits } from './arithmetic';
import { getCurrencyDigits } from './currency';
import { MAX_DECIMAL_PLACES } from './schemas';

const DEFAULT_LANGUAGE_TAG = 'en';

// Constructing a NumberFormat costs far more than using one.
const numberFormats = new Map<string, Intl.NumberFormat>();

/** `amount` is in minor units: 123450 GBP is "£1,234.50". */
export function formatMoney(
  amount: number,
  currency: string,
  languageTag = DEFAULT_LANGUAGE_TAG,
): string {
  const numberFormat = getOrCreate(numberFormats, `${languageTag} ${currency}`, () => {
    const digits = getCurrencyDigits(currency);
    return new Intl.NumberFormat(languageTag, {
      style: 'currency',
      currency,
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    });
  });
  return numberFormat.format(toMajorUnits(amount, currency));
}

/** A quantity or a rate, without trailing zeros. */
export function formatDecimal(value: number, languageTag = DEFAULT_LANGUAGE_TAG): string {
  return getOrCreate(
    numberFormats,
    languageTag,
    () => new Intl.NumberFormat(languageTag, { maximumFractionDigits: MAX_DECIMAL_PLACES }),
  ).format(value);
}

export function getDecimalSeparator(languageTag: string): '.' | ',' {
  return formatDecimal(1.5, languageTag).includes(',') ? ',' : '.';
}

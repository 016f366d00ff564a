import { formatDecimal, formatMoney, getDecimalSeparator } from '@daycomb/core/money';
import { useMemo } from 'react';
import { useLocale } from '../clock';

export type MoneyFormatter = ReturnType<typeof createMoneyFormatter>;

function createMoneyFormatter(languageTag: string) {
  return {
    decimalSeparator: getDecimalSeparator(languageTag),
    formatMoney: (amount: number, currency: string) => formatMoney(amount, currency, languageTag),
    formatDecimal: (value: number) => formatDecimal(value, languageTag),
  };
}

/** For code outside components. */
export function getMoneyFormatter(): MoneyFormatter {
  return createMoneyFormatter(useLocale.getState().languageTag);
}

export function useMoneyFormatter(): MoneyFormatter {
  const languageTag = useLocale((locale) => locale.languageTag);
  return useMemo(() => createMoneyFormatter(languageTag), [languageTag]);
}

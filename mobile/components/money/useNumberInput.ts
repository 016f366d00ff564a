import {
  getCurrencyDigits,
  parseAmount,
  parseDecimal,
  toMajorUnits,
  type ParsedNumber,
} from '@daycomb/core/money';
import { useState } from 'react';
import { useMoneyFormatter } from '@/stores/money/format';

const MAX_TEXT_LENGTH = 30;

export interface NumberField {
  /** Null while the input is blank, and NaN while it is unreadable, which every schema rejects. */
  value: number | null;
  onChange(value: number | null): unknown;
  error?: string;
  /** Makes `value` an amount in this currency's minor units. */
  currency?: string;
}

/** Keeps the text as it was typed while the form holds the parsed number. */
export function useNumberInput({ value, onChange, error, currency }: NumberField) {
  const { decimalSeparator } = useMoneyFormatter();
  const [typedText, setTypedText] = useState<string | null>(null);
  const [isFocused, setIsFocused] = useState(false);

  function parseText(text: string): Omit<ParsedNumber, 'value'> & Pick<NumberField, 'value'> {
    if (!text.trim()) return { value: null };
    return currency
      ? parseAmount(text, currency, decimalSeparator)
      : parseDecimal(text, decimalSeparator);
  }

  function formatValue(): string {
    if (value === null || Number.isNaN(value)) return '';
    const text = currency
      ? toMajorUnits(value, currency).toFixed(getCurrencyDigits(currency))
      : String(value);
    return text.replace('.', decimalSeparator);
  }

  function changeText(text: string) {
    setTypedText(text);
    onChange(parseText(text).value);
  }

  // The typed text is outdated once the form sets another value.
  const isTypedTextCurrent = typedText !== null && Object.is(parseText(typedText).value, value);
  const text = isTypedTextCurrent ? typedText : formatValue();
  // A half-typed number is not an error until the input is left or the form is submitted.
  const parseError = isFocused && !error ? undefined : parseText(text).error;
  return {
    error: parseError ?? error,
    inputProps: {
      value: text,
      inputMode: 'decimal',
      maxLength: MAX_TEXT_LENGTH,
      selectTextOnFocus: true,
      onChangeText: changeText,
      onFocus: () => setIsFocused(true),
      onBlur: () => setIsFocused(false),
    } as const,
  };
}

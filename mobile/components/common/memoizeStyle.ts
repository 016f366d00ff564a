import { getOrCreate } from '@daycomb/core/collections';
import { StyleSheet, type TextStyle } from 'react-native';

/** Creates each variant of a style once. For parameters with few values, such as theme tokens. */
export function memoizeStyle<Tokens extends (string | number | undefined)[]>(
  createStyle: (...tokens: Tokens) => TextStyle,
): (...tokens: Tokens) => TextStyle {
  const stylesByKey = new Map<string, TextStyle>();
  return (...tokens) =>
    getOrCreate(
      stylesByKey,
      tokens.join(),
      () => StyleSheet.create({ variant: createStyle(...tokens) }).variant,
    );
}

export const getFillStyle = memoizeStyle((backgroundColor: string) => ({ backgroundColor }));
export const getOutlineStyle = memoizeStyle((borderColor: string) => ({
  borderWidth: 1,
  borderColor,
}));

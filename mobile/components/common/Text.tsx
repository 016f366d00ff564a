import { memo } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import {
  FONT_FAMILY,
  FONT_SIZES,
  MAX_FONT_SCALES,
  type FontSize,
  type Tone,
} from '@/constants/theme';
import { usePalette } from '@/stores/theme';
import { memoizeStyle } from './memoizeStyle';

const LINE_HEIGHT_RATIO = 1.25;

type Props = TextProps & {
  size?: FontSize;
  tone?: Tone;
  align?: 'center' | 'right';
  fills?: boolean;
};

/** `fills` takes the remaining width of a `Row`. */
export const Text = memo(function Text({
  size = 'body',
  tone = 'text',
  align,
  fills,
  style,
  ...props
}: Props) {
  const color = usePalette()[tone];
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[size]}
      style={[styles.text, getVariantStyle(size, color, align), fills && styles.fills, style]}
      {...props}
    />
  );
});

const getVariantStyle = memoizeStyle((size: FontSize, color: string, textAlign: Props['align']) => {
  const fontSize = FONT_SIZES[size];
  return { fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO), color, textAlign };
});

const styles = StyleSheet.create({
  text: { fontFamily: FONT_FAMILY, flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  fills: { flex: 1 },
});

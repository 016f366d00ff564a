import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { FONT_FAMILY, FONT_SIZES, INSET, RADIUS, ROW_HEIGHT } from '@/constants/theme';
import { usePalette } from '@/stores/theme';

export type InputProps = TextInputProps & {
  /** Read by screen readers. */
  label: string;
  /** Takes the remaining width of a `Row`. */
  fills?: boolean;
  ref?: Ref<TextInput>;
};

export function Input({ label, fills, style, ...props }: InputProps) {
  const palette = usePalette();
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={palette.secondary}
      cursorColor={palette.outline}
      keyboardAppearance={palette.scheme}
      maxFontSizeMultiplier={2}
      // iOS keeps the cursor above the keyboard only if the form scrolls rather than the input.
      scrollEnabled={false}
      style={[
        styles.input,
        { color: palette.text, borderColor: palette.outline, backgroundColor: palette.cell },
        props.multiline && styles.multiline,
        fills && styles.fills,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: ROW_HEIGHT,
    minWidth: 0,
    paddingHorizontal: INSET,
    borderWidth: 1,
    borderRadius: RADIUS,
    fontFamily: FONT_FAMILY,
    fontSize: FONT_SIZES.label,
  },
  multiline: { paddingTop: 17, paddingBottom: INSET, textAlignVertical: 'top' },
  fills: { flex: 1 },
});

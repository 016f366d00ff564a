import { StyleSheet, View, type ViewProps } from 'react-native';
import { GAP } from '@/constants/theme';
import { memoizeStyle } from './memoizeStyle';

type Props = ViewProps & {
  gap?: number;
  /** Takes the remaining space of its parent. */
  fills?: boolean;
  align?: 'center' | 'stretch' | 'baseline' | 'flex-start' | 'flex-end';
};

export function Column({ gap = GAP, fills, align, style, ...props }: Props) {
  return <View style={[getVariantStyle(gap, align), fills && styles.fills, style]} {...props} />;
}

export function Row({ align = 'center', wraps, style, ...props }: Props & { wraps?: boolean }) {
  return <Column align={align} style={[styles.row, wraps && styles.wraps, style]} {...props} />;
}

const getVariantStyle = memoizeStyle((gap: number, alignItems: Props['align']) => ({
  gap,
  alignItems,
}));

const styles = StyleSheet.create({
  fills: { flex: 1 },
  row: { flexDirection: 'row' },
  wraps: { flexWrap: 'wrap' },
});

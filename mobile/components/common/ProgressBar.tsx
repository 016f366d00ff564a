import { StyleSheet, View } from 'react-native';
import { RADIUS } from '@/constants/theme';
import { usePalette } from '@/stores/theme';

type Props = { label: string; fraction: number };

export function ProgressBar({ label, fraction }: Props) {
  const palette = usePalette();
  const percentage = Math.round(100 * Math.min(Math.max(fraction, 0), 1));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, { backgroundColor: palette.cell }]}
    >
      <View style={[styles.track, { width: `${percentage}%`, backgroundColor: palette.outline }]} />
    </View>
  );
}

const styles = StyleSheet.create({ track: { height: 8, borderRadius: RADIUS } });

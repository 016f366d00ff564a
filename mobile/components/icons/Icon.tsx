import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { ICON_PATHS, type IconName } from '@/constants/iconPaths';
import type { Tone } from '@/constants/theme';
import { usePalette } from '@/stores/theme';

const GRID_SIZE = 24;
const STROKE_WIDTH = 1.1;

type Props = { name: IconName; size?: number; tone?: Tone };

export const Icon = memo(function Icon({ name, size = GRID_SIZE, tone = 'text' }: Props) {
  const palette = usePalette();
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" style={styles.icon} aria-hidden>
      <Path
        d={ICON_PATHS[name]}
        fill="none"
        stroke={palette[tone]}
        strokeWidth={(STROKE_WIDTH * GRID_SIZE) / size}
        strokeLinejoin="round"
      />
    </Svg>
  );
});

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });

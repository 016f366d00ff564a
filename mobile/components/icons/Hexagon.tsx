import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { HEXAGON_PATH } from '@/constants/iconPaths';
import { getMarkColor } from '@/constants/theme';
import { usePalette } from '@/stores/theme';

const SLASH_PATH = 'M7.5 16.5l9-9';

type Props = {
  /** Solid means done or chosen; slashed means missed. */
  variant: 'outline' | 'solid' | 'slashed';
  size?: number;
  /** A stored mark colour, such as a category's. */
  color?: string;
};

export const Hexagon = memo(function Hexagon({ variant, size = 22, color }: Props) {
  const palette = usePalette();
  const markColor = color ? getMarkColor(color, palette) : palette.outline;
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" style={styles.hexagon} aria-hidden>
      <Path
        d={variant === 'slashed' ? HEXAGON_PATH + SLASH_PATH : HEXAGON_PATH}
        fill={variant === 'solid' ? markColor : 'none'}
        stroke={markColor}
        strokeWidth={24 / size}
      />
    </Svg>
  );
});

const styles = StyleSheet.create({ hexagon: { flexShrink: 0 } });

import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { HEXAGON_PATH, type IconName } from '@/constants/iconPaths';
import type { Tone } from '@/constants/theme';
import { usePalette } from '@/stores/theme';
import { Icon } from '../icons/Icon';

const SIZE = 220;
const CORE_SCALE = 0.6;
const RINGS = [
  { scale: 1.1, opacity: 0.15 },
  { scale: 0.85, opacity: 0.4 },
  { scale: CORE_SCALE, opacity: 1 },
];

export type ChargeEmblemProps = { icon: IconName; tone: Tone; isSolid?: boolean };

/** An icon inside concentric hexagons, large enough for the card holder to read. */
export function ChargeEmblem({ icon, tone, isSolid }: ChargeEmblemProps) {
  const color = usePalette()[tone];
  return (
    <View style={styles.emblem} aria-hidden>
      <Svg width={SIZE} height={SIZE} viewBox="-12 -12 24 24">
        {RINGS.map(({ scale, opacity }) => (
          <G key={scale} transform={`scale(${scale}) translate(-12 -12)`} opacity={opacity}>
            <Path
              d={HEXAGON_PATH}
              fill={isSolid && scale === CORE_SCALE ? color : 'none'}
              stroke={color}
              strokeWidth={24 / SIZE / scale}
            />
          </G>
        ))}
      </Svg>
      <View style={styles.icon}>
        <Icon name={icon} size={52} tone={isSolid ? 'inverse' : tone} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  emblem: { alignItems: 'center', justifyContent: 'center' },
  icon: { position: 'absolute' },
});

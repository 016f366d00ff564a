import Svg, { G, Path } from 'react-native-svg';
import { HEXAGON_PATH } from '@/constants/iconPaths';
import { usePalette } from '@/stores/theme';

type Props = { size: number };

export function Logo({ size }: Props) {
  const { outline } = usePalette();
  return (
    <Svg width={size} height={size} viewBox="1.5 0 40 40" aria-hidden>
      <G stroke={outline} strokeWidth={0.45} fill="none">
        <Path d={HEXAGON_PATH} />
        <Path d={HEXAGON_PATH} transform="translate(19 0)" fill={outline} />
        <Path d={HEXAGON_PATH} transform="translate(9.5 16.45)" />
      </G>
    </Svg>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { usePalette } from '@/stores/theme';

const SIZE = 44;
const CIRCLE = { cx: SIZE / 2, cy: SIZE / 2, r: 19, strokeWidth: 6, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r;

type Props = { fraction: number };

export function PaidRing({ fraction }: Props) {
  const { t } = useTranslation();
  const { cell, outline } = usePalette();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('documents.payments.paidShare')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(100 * fraction)}
    >
      <Svg width={SIZE} height={SIZE}>
        <Circle {...CIRCLE} stroke={cell} />
        <Circle
          {...CIRCLE}
          stroke={outline}
          strokeDasharray={[fraction * CIRCUMFERENCE, CIRCUMFERENCE]}
          transform={`rotate(-90 ${CIRCLE.cx} ${CIRCLE.cy})`}
        />
      </Svg>
    </View>
  );
}

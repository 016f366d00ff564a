import type { FontSize } from '@/constants/theme';
import { Column } from '../common/Layout';
import { Text } from '../common/Text';

type Props = {
  label: string;
  value: string | number;
  size?: FontSize;
  align?: 'flex-end' | 'center';
};

export function Statistic({ label, value, size = 'display', align = 'flex-end' }: Props) {
  return (
    <Column accessible gap={0} align={align}>
      <Text size="caption" tone="secondary">
        {label}
      </Text>
      <Text size={size}>{value}</Text>
    </Column>
  );
}

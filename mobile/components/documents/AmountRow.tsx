import { StyleSheet } from 'react-native';
import { INSET, type FontSize } from '@/constants/theme';
import { useMoneyFormatter } from '@/stores/money/format';
import { Column, Row } from '../common/Layout';
import { Text } from '../common/Text';

type Props = {
  label: string;
  detail?: string;
  amount: number;
  currency: string;
  size?: FontSize;
  /** For an amount that does not count. */
  isStruckThrough?: boolean;
};

export function AmountRow({
  label,
  detail,
  amount,
  currency,
  size = 'label',
  isStruckThrough,
}: Props) {
  const { formatMoney } = useMoneyFormatter();
  return (
    <Row gap={INSET}>
      <Column gap={0} fills>
        <Text size={size}>{label}</Text>
        {detail ? (
          <Text size="caption" tone="secondary">
            {detail}
          </Text>
        ) : null}
      </Column>
      <Text
        size={size}
        align="right"
        style={[styles.amount, isStruckThrough && styles.struckThrough]}
      >
        {formatMoney(amount, currency)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  amount: { maxWidth: '65%' },
  struckThrough: { textDecorationLine: 'line-through' },
});

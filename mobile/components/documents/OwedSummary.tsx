import { sumBy } from '@daycomb/core/collections';
import {
  AGE_RANGES,
  getBalance,
  sumBalancesByAge,
  type AgeRange,
  type BusinessDocument,
} from '@daycomb/core/documents';
import type { LocalDate } from '@daycomb/core/time';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { INSET, RADIUS } from '@/constants/theme';
import { useMoneyFormatter } from '@/stores/money/format';
import { usePalette } from '@/stores/theme';
import { Column, Row } from '../common/Layout';
import { Text } from '../common/Text';
import { Icon } from '../icons/Icon';

const AGE_OPACITIES: Record<AgeRange, number> = {
  notDue: 0.25,
  upTo30: 0.5,
  upTo60: 0.75,
  over60: 1,
};

type Props = {
  invoices: BusinessDocument[];
  currency: string;
  today: LocalDate;
  /** Adds a chevron, for a summary that opens the list of unpaid invoices. */
  isLink?: boolean;
};

/** The sum of the unpaid `invoices`, above a bar that divides it by age. */
export function OwedSummary({ invoices, currency, today, isLink }: Props) {
  const { t } = useTranslation();
  const { formatMoney } = useMoneyFormatter();
  const { outline } = usePalette();
  const balances = sumBalancesByAge(invoices, today);
  const ages = AGE_RANGES.filter((age) => balances[age] > 0);

  function getMarkStyle(age: AgeRange) {
    return { backgroundColor: outline, opacity: AGE_OPACITIES[age] };
  }

  return (
    <Column>
      <Row>
        <Text size="caption" tone="secondary" fills>
          {t('documents.owed.title')}
        </Text>
        <Text size="caption" tone="secondary">
          {t('documents.owed.count', { count: invoices.length })}
        </Text>
        {isLink && <Icon name="chevronRight" size={16} />}
      </Row>
      <Text size="display">{formatMoney(sumBy(invoices, getBalance), currency)}</Text>
      <Row gap={2}>
        {ages.map((age) => (
          <View key={age} style={[styles.mark, getMarkStyle(age), { flexGrow: balances[age] }]} />
        ))}
      </Row>
      <Row wraps style={styles.legend}>
        {ages.map((age) => (
          <Column key={age} gap={0}>
            <Row>
              <View style={[styles.mark, getMarkStyle(age)]} />
              <Text size="tiny" tone="secondary">
                {t(`documents.owed.ages.${age}`)}
              </Text>
            </Row>
            <Text size="caption">{formatMoney(balances[age], currency)}</Text>
          </Column>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  mark: { width: 8, height: 8, borderRadius: RADIUS },
  legend: { justifyContent: 'space-between', columnGap: INSET },
});

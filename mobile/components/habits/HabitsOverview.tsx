import { getCompletionRate, listWeeklyRates, type HabitDay } from '@daycomb/core/habits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '@/constants/theme';
import { toPercentage } from '@/stores/habits/format';
import { usePalette } from '@/stores/theme';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Layout';
import { Text } from '../common/Text';

type Props = { charts: HabitDay[][]; buttons: ReactNode };

/** The share of scheduled days that were met, overall and week by week. */
export function HabitsOverview({ charts, buttons }: Props) {
  const { t } = useTranslation();
  const { cell, outline } = usePalette();
  const rate = getCompletionRate(charts.flat());
  const percentages = listWeeklyRates(charts).map(toPercentage);
  const percentageTexts = percentages.map((percentage) => `${percentage}%`);

  return (
    <Card>
      <Row align="flex-start">
        <Column gap={0} fills>
          <Text size="caption" tone="secondary">
            {t('lists.habits.overviewTitle')}
          </Text>
          <Text role="heading" size="display">
            {rate === null
              ? t('lists.habits.notStarted')
              : t('lists.habits.keptPercentage', { percentage: toPercentage(rate) })}
          </Text>
        </Column>
        {buttons}
      </Row>
      {rate !== null && (
        <Row
          accessible
          role="img"
          aria-label={t('lists.habits.weeklyChart', { percentages: percentageTexts.join(', ') })}
          align="flex-end"
          style={styles.bars}
        >
          {percentages.map((percentage, weekIndex) => {
            const backgroundColor = weekIndex === percentages.length - 1 ? outline : cell;
            const height = `${percentage}%` as const;
            return <View key={weekIndex} style={[styles.bar, { height, backgroundColor }]} />;
          })}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  bars: { height: 84 },
  bar: { flex: 1, minHeight: 3, borderRadius: RADIUS },
});

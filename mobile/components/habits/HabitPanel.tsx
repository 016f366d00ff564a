import { isTargetReached, type Habit, type HabitProgress } from '@daycomb/core/habits';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GAP, INSET, RADIUS, ROW_HEIGHT } from '@/constants/theme';
import { toggleTodayTick } from '@/stores/habits/actions';
import { formatSchedule } from '@/stores/habits/format';
import { formatProgress } from '@/stores/lists/format';
import { openScreen } from '@/stores/navigation';
import { usePalette } from '@/stores/theme';
import { Card } from '../common/Card';
import { Chip } from '../common/Chip';
import { IconButton } from '../common/IconButton';
import { Column, Row } from '../common/Layout';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { DayMark } from './DayMarks';
import { Honeycomb } from './Honeycomb';
import { Statistic } from './Statistic';

type Props = { habit: Habit; progress: HabitProgress; isReadOnly: boolean };

/** One habit in the list: its top ticks today, and its chart opens the day that was tapped. */
export const HabitPanel = memo(function HabitPanel({ habit, progress, isReadOnly }: Props) {
  const { t } = useTranslation();
  const { outline } = usePalette();
  const { id, name } = habit;
  const { currentStreak, bestStreak, chartDays } = progress;
  const today = chartDays.at(-1);
  if (!today) return null;

  return (
    <Card>
      <Row align="stretch">
        <Touchable
          role="checkbox"
          aria-checked={isTargetReached(today)}
          onPress={() => toggleTodayTick(habit)}
          style={styles.heading}
        >
          <Column gap={0} fills>
            <Text>{name}</Text>
            <Text size="caption" tone="secondary">
              {formatSchedule(habit)}
            </Text>
          </Column>
          {isReadOnly ? (
            <Chip label={t('lists.readOnly')} tone="warning" />
          ) : (
            <View style={[styles.tick, { borderColor: outline }]}>
              <DayMark day={today} />
              {Math.max(today.target, today.count) > 1 && (
                <Text size="caption">{formatProgress(today.count, today.target)}</Text>
              )}
            </View>
          )}
        </Touchable>
        <IconButton
          isCompact
          icon="more"
          label={t('lists.habits.openLabel', { name, currentStreak, bestStreak })}
          onPress={() => openScreen('Habit', { id })}
          style={styles.more}
        />
      </Row>
      <Row gap={INSET} style={styles.history}>
        <Honeycomb
          label={t('lists.habits.chartLabel')}
          days={chartDays}
          onPress={(date) => openScreen('Habit', { id, date })}
        />
        <Column style={styles.streaks}>
          <Statistic label={t('lists.habits.streak')} value={currentStreak} />
          <Statistic label={t('lists.habits.best')} value={bestStreak} size="title" />
        </Column>
      </Row>
    </Card>
  );
});

const BUTTON_HEIGHT = 48;

const styles = StyleSheet.create({
  heading: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: GAP },
  tick: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP,
    minWidth: ROW_HEIGHT,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: INSET,
    borderWidth: 1,
    borderRadius: RADIUS,
  },
  more: { alignSelf: 'center', height: BUTTON_HEIGHT },
  history: { justifyContent: 'space-between' },
  streaks: { minWidth: 80 },
});

import {
  getHabitDay,
  isTargetReached,
  listHabits,
  type Habit,
  type HabitDay,
} from '@daycomb/core/habits';
import type { RecordReader } from '@daycomb/core/records';
import { memo, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GAP, INSET, ROW_HEIGHT } from '@/constants/theme';
import { useClock } from '@/stores/clock';
import { openNewHabit, toggleTodayTick } from '@/stores/habits/actions';
import { useProgressSelector } from '@/stores/habits/progress';
import { formatProgress } from '@/stores/lists/format';
import { useIsHistoryLoaded } from '@/stores/lists/history';
import { useReadOnlyIds } from '@/stores/lists/limits';
import { useRecords } from '@/stores/records';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Layout';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { Icon } from '../icons/Icon';
import { EmptyTodayCard } from '../lists/EmptyTodayCard';
import { DayMark } from './DayMarks';

const COLLAPSED_TILE_COUNT = 9;

/** The day's fields are separate props, so that `memo` compares them by value. */
type Props = HabitDay & { habit: Habit; streak: number; isReadOnly: boolean };

const HabitTile = memo(function HabitTile({ habit, streak, isReadOnly, ...day }: Props) {
  const { t } = useTranslation();

  function getDetail(): string {
    const { count, target } = day;
    if (isReadOnly) return t('lists.readOnly');
    if (count > target || (target > 1 && count < target)) return formatProgress(count, target);
    if (streak > 0) return t('lists.habits.streakDays', { count: streak });
    return t(`lists.habits.status.${day.status}`);
  }

  return (
    <Touchable
      isOutlined
      role="checkbox"
      aria-checked={isTargetReached(day)}
      onPress={() => toggleTodayTick(habit)}
      style={styles.tile}
    >
      {isReadOnly ? <Icon name="lock" size={20} /> : <DayMark day={day} size={20} />}
      <Column gap={0} style={styles.text}>
        <Text size="label">{habit.name}</Text>
        <Text size="caption" tone="secondary">
          {getDetail()}
        </Text>
      </Column>
    </Touchable>
  );
});

export function TodayHabitsCard() {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const today = useClock((clock) => clock.today);
  const isHistoryLoaded = useIsHistoryLoaded();
  const selectProgress = useProgressSelector();
  const habits = useRecords(listHabits);
  const readOnlyIds = useReadOnlyIds('habits', habits);

  const selectTiles = useCallback(
    (records: RecordReader) => {
      const dueHabits = habits
        .map((habit) => ({ habit, ...getHabitDay(records, habit, today) }))
        .filter(({ status }) => status === 'met' || status === 'pending');
      const shownHabits = isExpanded ? dueHabits : dueHabits.slice(0, COLLAPSED_TILE_COUNT);
      // Streaks need every past log, so the first frame is drawn without them.
      const tiles = shownHabits.map((tile) => ({
        ...tile,
        streak: isHistoryLoaded ? selectProgress(records, tile.habit).currentStreak : 0,
      }));
      const metCount = dueHabits.filter(isTargetReached).length;
      return { tiles, metCount, dueCount: dueHabits.length };
    },
    [habits, today, isExpanded, isHistoryLoaded, selectProgress],
  );
  const { tiles, metCount, dueCount } = useRecords(selectTiles);

  if (dueCount === 0) {
    return (
      <EmptyTodayCard
        title={t('lists.segments.habits')}
        message={t(habits.length === 0 ? 'lists.habits.emptyTitle' : 'lists.habits.noneToday')}
        addLabel={t('lists.add.habits')}
        onAdd={openNewHabit}
      />
    );
  }
  return (
    <Card title={t('lists.segments.habits')} summary={formatProgress(metCount, dueCount)}>
      <Row align="stretch" wraps>
        {tiles.map((tile) => (
          <HabitTile key={tile.habit.id} isReadOnly={readOnlyIds.has(tile.habit.id)} {...tile} />
        ))}
      </Row>
      {tiles.length < dueCount && (
        <Button
          isCompact
          label={t('lists.showMore', { count: dueCount - tiles.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexDirection: 'row',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 8,
    // Wider than any detail line, so that a tick never moves the tiles under the finger.
    minWidth: 116,
    maxWidth: '100%',
    minHeight: ROW_HEIGHT,
    paddingHorizontal: INSET,
    paddingVertical: GAP,
  },
  text: { flexShrink: 1 },
});

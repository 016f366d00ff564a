import { habitKind, listHabits } from '@daycomb/core/habits';
import type { RecordReader } from '@daycomb/core/records';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { HabitPanel } from '@/components/habits/HabitPanel';
import { HabitsOverview } from '@/components/habits/HabitsOverview';
import { ArchiveButton } from '@/components/lists/ArchiveButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { openNewHabit } from '@/stores/habits/actions';
import { useProgressSelector } from '@/stores/habits/progress';
import { useReadOnlyIds } from '@/stores/lists/limits';
import { openScreen } from '@/stores/navigation';
import { useRecords } from '@/stores/records';

function countArchivedHabits(records: RecordReader): number {
  return records.listBy(habitKind, 'archived', true).length;
}

export function HabitsSegment() {
  const { t } = useTranslation();
  const selectProgress = useProgressSelector();
  const habits = useRecords(listHabits);
  const archivedCount = useRecords(countArchivedHabits);
  const readOnlyIds = useReadOnlyIds('habits', habits);
  const items = useRecords(
    useCallback(
      (records) => habits.map((habit) => ({ habit, progress: selectProgress(records, habit) })),
      [habits, selectProgress],
    ),
  );

  const buttons = (
    <>
      {habits.length > 0 && (
        <Button
          isCompact
          label={t('lists.habits.break.row')}
          aria-label={t('lists.habits.break.title')}
          onPress={() => openScreen('HabitBreak')}
        />
      )}
      <ArchiveButton count={archivedCount} onPress={() => openScreen('HabitArchive')} />
    </>
  );
  const charts = items.map(({ progress }) => progress.chartDays);
  return (
    <List
      header={<HabitsOverview charts={charts} buttons={buttons} />}
      items={items}
      getKey={({ habit }) => habit.id}
      renderItem={(item) => <HabitPanel {...item} isReadOnly={readOnlyIds.has(item.habit.id)} />}
      empty={
        <EmptyState
          icon="hexagon"
          title={t('lists.habits.emptyTitle')}
          message={t('lists.habits.emptyMessage')}
          action={{ label: t('lists.habits.new'), onPress: openNewHabit }}
        />
      }
    />
  );
}

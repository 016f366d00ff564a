import {
  getCompletionRate,
  habitDateSchema,
  habitKind,
  listHabits,
  type Habit,
} from '@daycomb/core/habits';
import type { LocalDate } from '@daycomb/core/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/common/Button';
import { Chip } from '@/components/common/Chip';
import { IconButton } from '@/components/common/IconButton';
import { Row } from '@/components/common/Layout';
import { HabitBreaks } from '@/components/habits/HabitBreaks';
import { HabitDayEditor } from '@/components/habits/HabitDayEditor';
import { Honeycomb } from '@/components/habits/Honeycomb';
import { HoneycombLegend } from '@/components/habits/HoneycombLegend';
import { Statistic } from '@/components/habits/Statistic';
import { ReadOnlyRow } from '@/components/lists/ReadOnlyRow';
import { BottomBar } from '@/components/ui/BottomBar';
import { HeaderCard } from '@/components/ui/HeaderCard';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { Screen } from '@/components/ui/Screen';
import { useClock } from '@/stores/clock';
import { showMenu } from '@/stores/dialog';
import {
  archiveHabitAndLeave,
  deleteHabitAndLeave,
  openHabitEditor,
  setHabitArchived,
} from '@/stores/habits/actions';
import { formatSchedule, toPercentage } from '@/stores/habits/format';
import { useProgressSelector } from '@/stores/habits/progress';
import { useReadOnlyIds } from '@/stores/lists/limits';
import { openScreen, type ScreenProps } from '@/stores/navigation';
import { useRecord, useRecords } from '@/stores/records';

type Props = { habit: Habit; initialDate?: LocalDate };

function HabitDetails({ habit, initialDate }: Props) {
  const { t } = useTranslation();
  const { id, name, archived } = habit;
  const today = useClock((clock) => clock.today);
  const [requestedDate, setRequestedDate] = useState(initialDate);
  const date = requestedDate && requestedDate < today ? requestedDate : today;
  const selectProgress = useProgressSelector();
  const { currentStreak, bestStreak, chartDays } = useRecords((records) =>
    selectProgress(records, habit),
  );
  const isReadOnly = useReadOnlyIds('habits', useRecords(listHabits)).has(id);
  const isTickable = !archived && !isReadOnly;
  const percentage = toPercentage(getCompletionRate(chartDays));

  function showActions() {
    return showMenu(name, [
      isTickable && {
        label: t('lists.habits.break.title'),
        icon: 'calendar',
        onPress: () => openScreen('HabitBreak', { habitId: id }),
      },
      !archived && {
        label: t('lists.archive'),
        icon: 'archive',
        onPress: () => archiveHabitAndLeave(habit),
      },
      {
        label: t('common.delete'),
        icon: 'trash',
        isDestructive: true,
        onPress: () => deleteHabitAndLeave(habit),
      },
    ]);
  }

  const footer = (
    <BottomBar>
      {archived ? (
        <Button fills label={t('lists.restore')} onPress={() => setHabitArchived(id, false)} />
      ) : (
        <Button fills label={t('lists.habits.edit')} onPress={() => openHabitEditor(id)} />
      )}
      <IconButton icon="more" label={t('common.more')} onPress={showActions} />
    </BottomBar>
  );
  return (
    <Screen footer={footer}>
      <HeaderCard
        grows
        title={name}
        subtitle={formatSchedule(habit)}
        accessory={archived && <Chip label={t('lists.archived')} />}
      >
        <Row style={styles.statistics}>
          <Statistic align="center" label={t('lists.habits.streak')} value={currentStreak} />
          <Statistic align="center" label={t('lists.habits.best')} value={bestStreak} />
          <Statistic
            align="center"
            label={t('lists.habits.kept')}
            value={t('lists.habits.percentage', { percentage })}
          />
        </Row>
        <Row style={styles.chart}>
          <Honeycomb
            label={t('lists.habits.chartLabel')}
            days={chartDays}
            selectedDate={isTickable ? date : undefined}
            onPress={setRequestedDate}
          />
        </Row>
        <HoneycombLegend />
      </HeaderCard>
      {isReadOnly && <ReadOnlyRow />}
      {isTickable && (
        <>
          <HabitBreaks habit={habit} />
          <HabitDayEditor
            habit={habit}
            chartDays={chartDays}
            date={date}
            onSelectDate={setRequestedDate}
          />
        </>
      )}
    </Screen>
  );
}

export function HabitScreen({ route: { params } }: ScreenProps<'Habit'>) {
  const habit = useRecord(habitKind, params.id);
  if (!habit) return <MissingRecordScreen />;
  // The date can come from a link.
  const isDateValid = !habitDateSchema.validate(params.date).error;
  return <HabitDetails habit={habit} initialDate={isDateValid ? params.date : undefined} />;
}

const styles = StyleSheet.create({
  statistics: { flexGrow: 1, justifyContent: 'space-around' },
  chart: { justifyContent: 'center' },
});

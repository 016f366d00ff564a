import { listHabits } from '@daycomb/core/habits';
import { useTranslation } from 'react-i18next';
import { ArchiveList } from '@/components/lists/ArchiveList';
import { formatSchedule } from '@/stores/habits/format';
import { openScreen } from '@/stores/navigation';
import { useRecords } from '@/stores/records';

export function HabitArchiveScreen() {
  const { t } = useTranslation();
  const habits = useRecords((records) => listHabits(records, { archived: true }));
  return (
    <ArchiveList
      hint={t('lists.habits.archiveHint')}
      items={habits.map((habit) => ({
        id: habit.id,
        title: habit.name,
        subtitle: formatSchedule(habit),
      }))}
      onOpen={(id) => openScreen('Habit', { id })}
    />
  );
}

import { skipHabitDays, type Habit, type SkippedRange } from '@daycomb/core/habits';
import { useTranslation } from 'react-i18next';
import { useClock } from '@/stores/clock';
import { formatSkippedRange } from '@/stores/habits/format';
import { runCommand } from '@/stores/records';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../ui/ListRow';

type Props = { habit: Habit };

/** The breaks that last beyond today. */
export function HabitBreaks({ habit }: Props) {
  const { t } = useTranslation();
  const today = useClock((clock) => clock.today);

  /** The days of the break that have already passed stay skipped. */
  function endBreak({ firstDate, lastDate }: SkippedRange) {
    const remainingRange = { firstDate: firstDate < today ? today : firstDate, lastDate };
    runCommand(skipHabitDays, { habitId: habit.id, ...remainingRange, skipped: false });
  }

  return habit.skips
    .filter(({ lastDate }) => lastDate > today)
    .map((skip) => (
      <ListRow
        key={skip.firstDate}
        title={t('lists.habits.break.row')}
        subtitle={formatSkippedRange(skip)}
        trailing={
          <IconButton
            isCompact
            icon="close"
            iconSize={18}
            label={t('lists.habits.break.end', { range: formatSkippedRange(skip) })}
            onPress={() => endBreak(skip)}
          />
        }
      />
    ));
}

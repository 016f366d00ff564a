import type { SkippedRange } from '@daycomb/core/habits';
import type { LocalDate } from '@daycomb/core/time';
import { useTranslation } from 'react-i18next';
import { useClock } from '@/stores/clock';
import { useHolidays } from '@/stores/holidays/holidays';
import { ChoiceButtons } from '../lists/ChoiceButtons';

const SHOWN_HOLIDAY_COUNT = 3;

type Props = SkippedRange & { onSelect(date: LocalDate): void };

/** The next public holidays. Renders nothing if the user has no holiday country. */
export function HolidayChoices({ firstDate, lastDate, onSelect }: Props) {
  const { t } = useTranslation();
  const today = useClock((clock) => clock.today);
  const holidays = useHolidays((state) => state.holidays).filter(({ date }) => date >= today);
  if (holidays.length === 0) return null;

  return (
    <ChoiceButtons
      label={t('lists.habits.break.holidays')}
      choices={holidays.slice(0, SHOWN_HOLIDAY_COUNT).map(({ date, name }) => ({
        label: name,
        isSelected: firstDate === date && lastDate === date,
        onPress: () => onSelect(date),
      }))}
    />
  );
}

import { getDateRange, spansWholeDay } from '@daycomb/core/calendar';
import { useTranslation } from 'react-i18next';
import { useEntries } from '@/stores/calendar/entries';
import { useClock, useLocale } from '@/stores/clock';
import { Agenda } from './Agenda';
import { DayStrip } from './DayStrip';

export function TodayAgenda() {
  const { t } = useTranslation();
  const today = useClock((clock) => clock.today);
  const entries = useEntries(getDateRange(today, today, useLocale().zone));
  return (
    <>
      <DayStrip date={today} ranges={entries.filter((entry) => !spansWholeDay(entry))} />
      <Agenda date={today} entries={entries} emptyTitle={t('calendar.today.emptyTitle')} />
    </>
  );
}

import { isEvening } from '@daycomb/core/day';
import { useTranslation } from 'react-i18next';
import { useRunningEntry } from '@/stores/business/timer';
import { useClock, useLocale } from '@/stores/clock';
import { useFirstTripTomorrow, useOpenBilling, useUntickedHabits } from '@/stores/day/closeDown';
import { useIsHistoryLoaded } from '@/stores/lists/history';
import { Card } from '../common/Card';
import { UnpaidInvoiceRow } from '../documents/UnpaidInvoiceRow';
import { DepartureRow, RunningTimerRow, UninvoicedJobRow, UntickedHabitRow } from './CloseDownRows';
import { ExpandableRows } from './ExpandableRows';

function CloseDownItems() {
  const { t } = useTranslation();
  const runningEntry = useRunningEntry();
  const { jobs, invoices } = useOpenBilling();
  const habits = useUntickedHabits();
  const trip = useFirstTripTomorrow();
  const itemCount = [runningEntry, ...jobs, ...invoices, ...habits, trip].filter(Boolean).length;
  if (itemCount === 0) return null;

  return (
    <Card title={t('day.closeDown.title')} summary={t('day.closeDown.remaining', { itemCount })}>
      {runningEntry && <RunningTimerRow entry={runningEntry} />}
      <ExpandableRows
        items={jobs}
        renderRow={(job) => <UninvoicedJobRow key={job.id} job={job} />}
      />
      <ExpandableRows
        items={invoices}
        renderRow={(invoice) => <UnpaidInvoiceRow key={invoice.id} invoice={invoice} />}
      />
      <ExpandableRows
        items={habits}
        renderRow={(habit) => <UntickedHabitRow key={habit.id} habit={habit} />}
      />
      {trip && <DepartureRow trip={trip} />}
    </Card>
  );
}

/** Waits for the cached history, without which a job's paid invoice could be missed. */
export function CloseDownCard() {
  const zone = useLocale((locale) => locale.zone);
  const isDue = useClock(({ now }) => isEvening(now, zone));
  const isHistoryLoaded = useIsHistoryLoaded();
  return isDue && isHistoryLoaded ? <CloseDownItems /> : null;
}

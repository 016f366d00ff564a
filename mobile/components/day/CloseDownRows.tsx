import { clientKind, jobKind, type Job, type TimeEntry } from '@daycomb/core/business';
import type { CalendarEntry } from '@daycomb/core/calendar';
import { getHabitDay, type Habit } from '@daycomb/core/habits';
import { getLeaveBy, getTripKey } from '@daycomb/core/travel';
import { useTranslation } from 'react-i18next';
import { stopJobTimer } from '@/stores/business/timer';
import { openEntry } from '@/stores/calendar/navigation';
import { useClock } from '@/stores/clock';
import { completeHabit } from '@/stores/day/closeDown';
import { dismissItem } from '@/stores/day/dismissals';
import { createInvoiceFromJob } from '@/stores/documents/actions';
import { joinDetails, useFormatter } from '@/stores/format';
import { formatProgress } from '@/stores/lists/format';
import { openScreen } from '@/stores/navigation';
import { useRecord, useRecords } from '@/stores/records';
import { formatTravelTime } from '@/stores/travel/alerts';
import { useTravelEstimates } from '@/stores/travel/estimates';
import { ListRow } from '../ui/ListRow';
import { ActionRow } from './ActionRow';

export function RunningTimerRow({ entry }: { entry: TimeEntry }) {
  const { t } = useTranslation();
  const job = useRecord(jobKind, entry.jobId);
  const title = job?.title ?? t('business.timer.title');
  return (
    <ActionRow
      label={t('day.closeDown.stop')}
      subject={title}
      onPress={() => stopJobTimer(entry.id)}
    >
      <ListRow
        title={title}
        subtitle={t('day.closeDown.timerRunning')}
        onPress={job && (() => openScreen('Job', { id: job.id }))}
      />
    </ActionRow>
  );
}

export function UninvoicedJobRow({ job: { id, title, clientId } }: { job: Job }) {
  const { t } = useTranslation();
  const client = useRecord(clientKind, clientId);
  return (
    <ActionRow
      label={t('day.closeDown.invoice')}
      subject={title}
      onPress={() => createInvoiceFromJob(id)}
    >
      <ListRow
        title={title}
        subtitle={joinDetails(t('day.closeDown.notInvoiced'), client?.name)}
        onPress={() => openScreen('Job', { id })}
      />
    </ActionRow>
  );
}

export function UntickedHabitRow({ habit }: { habit: Habit }) {
  const { t } = useTranslation();
  const today = useClock((clock) => clock.today);
  const { count, target } = useRecords((records) => getHabitDay(records, habit, today));
  return (
    <ActionRow label={t('common.done')} subject={habit.name} onPress={() => completeHabit(habit)}>
      <ListRow
        title={habit.name}
        subtitle={joinDetails(
          t('day.closeDown.habit'),
          target > 1 ? formatProgress(count, target) : t('day.closeDown.notTicked'),
        )}
        onPress={() => openScreen('Habit', { id: habit.id })}
      />
    </ActionRow>
  );
}

export function DepartureRow({ trip }: { trip: CalendarEntry }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const tripKey = getTripKey(trip);
  const travelMinutes = useTravelEstimates(
    (estimates) => estimates[tripKey]?.travelMinutes ?? null,
  );
  const { title, start, travelMode } = trip;
  const texts =
    travelMinutes === null
      ? {
          title: t('day.closeDown.arriveBy', { time: formatTime(start) }),
          subtitle: joinDetails(title, t('travel.banner.unavailable')),
        }
      : {
          title: t('day.closeDown.leaveBy', { time: formatTime(getLeaveBy(start, travelMinutes)) }),
          subtitle: joinDetails(
            t('day.closeDown.tomorrowAt', { title, time: formatTime(start) }),
            formatTravelTime(travelMinutes, travelMode),
          ),
        };
  return (
    <ActionRow label={t('day.dismiss')} subject={title} onPress={() => dismissItem(tripKey, start)}>
      <ListRow {...texts} onPress={() => openEntry(trip)} />
    </ActionRow>
  );
}

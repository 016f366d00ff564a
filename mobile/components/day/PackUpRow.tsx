import { getLeaveBy } from '@daycomb/core/travel';
import { useTranslation } from 'react-i18next';
import { useClock } from '@/stores/clock';
import { formatTripDistance, usePackUp } from '@/stores/day/packUp';
import { useFormatter } from '@/stores/format';
import { ListRow } from '../ui/ListRow';

type Props = { timeEntryId: string };

/** When to stop the running timer. Renders nothing if no later entry needs travel. */
export function PackUpRow({ timeEntryId }: Props) {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const now = useClock((clock) => clock.now);
  const { packUp } = usePackUp();
  if (packUp?.timeEntryId !== timeEntryId) return null;

  const { trip, estimate } = packUp;
  if (estimate.travelMinutes === null) {
    return (
      <ListRow
        icon="pin"
        title={t('day.packUp.nextEntry', { title: trip.title, time: formatTime(trip.start) })}
        subtitle={t('day.packUp.unavailable')}
      />
    );
  }

  const packUpBy = getLeaveBy(trip.start, estimate.travelMinutes);
  const isDue = packUpBy <= now;
  return (
    <ListRow
      icon="pin"
      tone={isDue ? 'bad' : 'text'}
      title={isDue ? t('day.packUp.now') : t('day.packUp.by', { time: formatTime(packUpBy) })}
      subtitle={formatTripDistance(trip, estimate.travelMinutes)}
    />
  );
}

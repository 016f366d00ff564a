import { getDateRange, type CalendarEntry } from '@daycomb/core/calendar';
import { addDays, getDayStart } from '@daycomb/core/time';
import { getLeaveBy, getTripKey, selectTrips } from '@daycomb/core/travel';
import { useTranslation } from 'react-i18next';
import { useEntries } from '@/stores/calendar/entries';
import { useClock, useLocale } from '@/stores/clock';
import { joinDetails, useFormatter } from '@/stores/format';
import { openLink } from '@/stores/navigation';
import { useTravelEstimates } from '@/stores/travel/estimates';
import { Banner } from './Banner';
import { TripBanner } from './TripBanner';

type Props = { entry: CalendarEntry };

function NextEntryBanner({ entry: { title, start, link, locationName } }: Props) {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  return (
    <Banner
      icon="clock"
      title={t('travel.banner.next')}
      detail={joinDetails(formatTime(start), title, locationName && t('travel.banner.unavailable'))}
      onPress={link === null ? undefined : () => openLink(link)}
    />
  );
}

/** Today's next departure; failing that its next entry, or that the day is clear. */
export function LeaveByBanner() {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { now, today } = useClock();
  const zone = useLocale((locale) => locale.zone);
  const estimates = useTravelEstimates();
  const tomorrow = addDays(today, 1);
  const midnight = getDayStart(tomorrow, zone);
  const entries = useEntries(getDateRange(today, tomorrow, zone));

  function isDepartureToday(trip: CalendarEntry): boolean {
    const travelMinutes = estimates[getTripKey(trip)]?.travelMinutes;
    return (travelMinutes ? getLeaveBy(trip.start, travelMinutes) : trip.start) < midnight;
  }

  const nextTrip = selectTrips(entries, now).find(isDepartureToday);
  if (nextTrip) return <TripBanner trip={nextTrip} />;

  const nextEntry = entries.find(
    ({ allDay, start, assigneeId }) => !allDay && start > now && !assigneeId,
  );
  if (nextEntry && nextEntry.start < midnight) return <NextEntryBanner entry={nextEntry} />;

  const hasEntriesToday = entries.some(({ start }) => start < midnight);
  return (
    <Banner
      icon="hexagon"
      title={t(hasEntriesToday ? 'travel.banner.nothingLeft' : 'travel.banner.nothingPlanned')}
      detail={
        nextEntry &&
        joinDetails(
          t('travel.banner.tomorrow', { time: formatTime(nextEntry.start) }),
          nextEntry.title,
        )
      }
    />
  );
}

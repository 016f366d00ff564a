import type { CalendarEntry } from '@daycomb/core/calendar';
import { getLeaveBy, getTripKey } from '@daycomb/core/travel';
import { useTranslation } from 'react-i18next';
import { useClock } from '@/stores/clock';
import { showMenu } from '@/stores/dialog';
import { joinDetails, useFormatter } from '@/stores/format';
import { openLink } from '@/stores/navigation';
import { formatTravelTime } from '@/stores/travel/alerts';
import { useTravelEstimates } from '@/stores/travel/estimates';
import { enableLocation, useLocationPermission } from '@/stores/travel/locationPermission';
import { openInMaps } from '@/stores/travel/places';
import { Banner } from './Banner';

type Props = { trip: CalendarEntry };

export function TripBanner({ trip }: Props) {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const now = useClock((clock) => clock.now);
  const canLocate = useLocationPermission((permission) => permission.foreground);
  const estimate = useTravelEstimates((estimates) => estimates[getTripKey(trip)]);
  const { title, start, link, travelMode } = trip;

  function showTripMenu() {
    return showMenu(title, [
      !canLocate && {
        icon: 'pin',
        label: t('travel.banner.allowLocation'),
        onPress: () => enableLocation('foreground'),
      },
      {
        icon: 'navigate',
        label: t('travel.place.openInMaps'),
        onPress: () => openInMaps(trip, travelMode),
      },
      link !== null && {
        icon: 'calendar',
        label: t('travel.banner.showDetails'),
        onPress: () => openLink(link),
      },
    ]);
  }

  if (!estimate || estimate.travelMinutes === null) {
    return (
      <Banner
        icon="pin"
        title={t(estimate ? 'travel.banner.unavailable' : 'travel.banner.estimating')}
        detail={joinDetails(title, canLocate ? formatTime(start) : t('travel.banner.locationOff'))}
        onPress={showTripMenu}
      />
    );
  }

  const leaveBy = getLeaveBy(start, estimate.travelMinutes);
  const isDue = leaveBy <= now;
  return (
    <Banner
      icon="pin"
      title={
        isDue
          ? t('travel.banner.leaveNow')
          : t('travel.banner.leaveBy', { time: formatTime(leaveBy) })
      }
      titleSize="title"
      tone={isDue ? 'bad' : 'text'}
      detail={joinDetails(title, formatTravelTime(estimate.travelMinutes, travelMode))}
      onPress={showTripMenu}
    />
  );
}

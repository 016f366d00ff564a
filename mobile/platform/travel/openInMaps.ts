import type { TravelMode } from '@daycomb/core/calendar';
import { formatCoordinates, getCoordinates, type Place } from '@daycomb/core/travel';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

/** Apple documents no flag for cycling; without one, Maps uses the user's preferred mode. */
const APPLE_MODE_PARAMETERS: Record<TravelMode, string> = {
  driving: '&dirflg=d',
  walking: '&dirflg=w',
  cycling: '',
};

export function openInMaps(place: Place, mode: TravelMode): Promise<unknown> {
  const coordinates = getCoordinates(place);
  const destination = coordinates
    ? formatCoordinates(coordinates)
    : encodeURIComponent(place.locationName ?? '');
  return openURL(
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?daddr=${destination}${APPLE_MODE_PARAMETERS[mode]}`
      : `geo:0,0?q=${destination}`,
  );
}

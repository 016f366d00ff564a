import type { TravelMode } from '@daycomb/core/calendar';
import {
  formatCoordinates,
  MIN_PLACE_QUERY_LENGTH,
  type Place,
  type PlaceMatch,
} from '@daycomb/core/travel';
import { useCallback } from 'react';
import { useCapabilities } from '../capabilities';
import { reportError } from '../feedback';
import { useRemoteData, type RemoteData } from '../remoteData';
import { getServices } from '../runtime';
import { getSession } from '../session';

const SEARCH_DEBOUNCE_MS = 250;
/** About 10 km: enough to rank nearby places first. */
const BIAS_DECIMAL_COUNT = 1;

async function searchPlaces(query: string): Promise<PlaceMatch[] | null> {
  const isSupported = useCapabilities.getState().placeSearch !== false;
  if (!isSupported || query.length < MIN_PLACE_QUERY_LENGTH) return null;

  const position = await getServices().location.readLastPosition().catch(reportError);
  const parameters: Record<string, string> = { q: query };
  if (position) parameters.near = formatCoordinates(position, BIAS_DECIMAL_COUNT);
  const { places } = await getSession().api.get<{ places: PlaceMatch[] }>('/places', parameters);
  return places;
}

/** The data is null if `query` is too short, or the server has no place search. */
export function usePlaceSearch(query: string): RemoteData<PlaceMatch[] | null> {
  return useRemoteData(
    useCallback(() => searchPlaces(query), [query]),
    SEARCH_DEBOUNCE_MS,
  );
}

export function openInMaps(place: Place, mode: TravelMode = 'driving'): Promise<unknown> {
  return getServices().openInMaps(place, mode);
}

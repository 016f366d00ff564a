import type { PlaceMatch } from '@daycomb/core/travel';
import { useRemoteData } from '../remoteData';
import { getSession } from '../session';

const STORAGE_KEY = 'recent-places';
const MAX_RECENT_PLACE_COUNT = 4;

async function readRecentPlaces(): Promise<PlaceMatch[]> {
  return (await getSession().storage.readJson<PlaceMatch[]>(STORAGE_KEY)) ?? [];
}

/** The search results last chosen on this device, newest first. */
export function useRecentPlaces(): PlaceMatch[] {
  return useRemoteData(readRecentPlaces).data ?? [];
}

export async function addRecentPlace(place: PlaceMatch): Promise<void> {
  const otherPlaces = (await readRecentPlaces()).filter(
    ({ lat, lng }) => lat !== place.lat || lng !== place.lng,
  );
  const places = [place, ...otherPlaces].slice(0, MAX_RECENT_PLACE_COUNT);
  await getSession().storage.writeJson(STORAGE_KEY, places);
}

import type { TravelMode } from '@daycomb/core/calendar';
import { getOrCreate } from '@daycomb/core/collections';
import {
  formatCoordinates,
  getCoordinates,
  type Place,
  type RouteQuery,
} from '@daycomb/core/travel';
import type { ApiClient } from '@/services/api/apiClient';
import { reportError } from '../feedback';
import { getSession } from '../session';

const STORAGE_KEY = 'travel-times';
const MAX_CACHED_ROUTE_COUNT = 200;

type Endpoint = Pick<Place, 'lat' | 'lng'>;
type CachedRoute = [routeKey: string, travelMinutes: number];

const pendingLookups = new Map<string, Promise<number | null>>();

/** Asks the server and caches nothing, so `from` may be the device's position. Null on failure. */
export async function fetchTravelMinutes(
  api: ApiClient,
  { from, to, mode }: RouteQuery,
): Promise<number | null> {
  const query = { from: formatCoordinates(from), to: formatCoordinates(to), mode };
  try {
    const { durationSeconds } = await api.get<{ durationSeconds: number }>('/route', query);
    return Math.ceil(durationSeconds / 60);
  } catch (error) {
    reportError(error);
    return null;
  }
}

async function readThroughCache(routeKey: string, query: RouteQuery): Promise<number | null> {
  const { api, storage } = getSession();
  const cachedMinutes = new Map(await storage.readJson<CachedRoute[]>(STORAGE_KEY)).get(routeKey);
  if (cachedMinutes !== undefined) return cachedMinutes;

  const travelMinutes = await fetchTravelMinutes(api, query);
  if (travelMinutes === null) return null;
  // Read again, because other lookups may have finished during the request.
  const routes = (await storage.readJson<CachedRoute[]>(STORAGE_KEY)) ?? [];
  routes.push([routeKey, travelMinutes]);
  await storage.writeJson(STORAGE_KEY, routes.slice(-MAX_CACHED_ROUTE_COUNT));
  return travelMinutes;
}

/**
 * The minutes between two saved places, or null if unavailable. Results are stored for offline use,
 * so never pass the device's position. They do not expire: the engine has no live traffic.
 */
export async function getTravelMinutes(
  origin: Endpoint,
  destination: Endpoint,
  mode: TravelMode,
): Promise<number | null> {
  const from = getCoordinates(origin);
  const to = getCoordinates(destination);
  if (!from || !to) return null;

  const routeKey = [formatCoordinates(from), formatCoordinates(to), mode].join(' ');
  return getOrCreate(pendingLookups, routeKey, () =>
    readThroughCache(routeKey, { from, to, mode }).finally(() => pendingLookups.delete(routeKey)),
  );
}

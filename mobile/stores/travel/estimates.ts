import type { CalendarEntry } from '@daycomb/core/calendar';
import type { RecordReader } from '@daycomb/core/records';
import type { Instant } from '@daycomb/core/time';
import {
  createEstimate,
  getCoordinates,
  getTripKey,
  getTripRange,
  isEstimateStale,
  selectTrips,
  type Coordinates,
  type TravelEstimate,
} from '@daycomb/core/travel';
import { create } from 'zustand';
import { coalesceRuns } from '@/services/scheduling';
import type { Session } from '@/services/session';
import { listEntries } from '../calendar/entries';
import { useLocale } from '../clock';
import { reportError } from '../feedback';
import { refreshReminders } from '../reminders';
import { getNow, getServices } from '../runtime';
import { useSession } from '../session';
import { fetchTravelMinutes } from './travelTimes';

const STORAGE_KEY = 'travel-estimates';

type EstimatesByTripKey = Record<string, TravelEstimate | undefined>;
type Origin = Coordinates | 'denied' | 'no-fix';

export const useTravelEstimates = create<EstimatesByTripKey>(() => ({}));

let isFullRefreshRequested = false;

export function listTrips(records: RecordReader, now: Instant, zone: string): CalendarEntry[] {
  return selectTrips(listEntries(records, getTripRange(now), zone), now);
}

export function getEstimate(trip: CalendarEntry): TravelEstimate | undefined {
  return useTravelEstimates.getState()[getTripKey(trip)];
}

export async function loadStoredEstimates({ storage }: Session): Promise<void> {
  useTravelEstimates.setState(
    (await storage.readJson<EstimatesByTripKey>(STORAGE_KEY)) ?? {},
    true,
  );
}

async function readOrigin(): Promise<Origin> {
  const { location } = getServices();
  if (!(await location.isPermitted('foreground'))) return 'denied';
  return (await location.readPosition().catch(reportError)) ?? 'no-fix';
}

async function computeTravelMinutes(
  { api }: Session,
  trip: CalendarEntry,
  origin: Origin,
): Promise<number | null> {
  const destination = getCoordinates(trip);
  if (!destination || origin === 'denied') return null;
  // A background run often has no fix, which must not cancel an alert that is already scheduled.
  if (origin === 'no-fix') return getEstimate(trip)?.travelMinutes ?? null;
  return fetchTravelMinutes(api, { from: origin, to: destination, mode: trip.travelMode });
}

function needsEstimate(trip: CalendarEntry): boolean {
  const estimate = getEstimate(trip);
  return !estimate || (trip.lat !== null && isEstimateStale(estimate, trip.start, getNow()));
}

/** Estimates the trips that are new, edited or due for refinement, and reschedules their alerts. */
export const refreshStaleEstimates = coalesceRuns(async () => {
  const { session } = useSession.getState();
  if (!session) return;
  await session.sync.futureLoaded;

  const trips = listTrips(session.sync.records.reader, getNow(), useLocale.getState().zone);
  const staleTrips = isFullRefreshRequested ? trips : trips.filter(needsEstimate);
  isFullRefreshRequested = false;
  if (staleTrips.length === 0) return;

  const origin = await readOrigin();
  const estimates = Object.fromEntries(trips.map((trip) => [getTripKey(trip), getEstimate(trip)]));
  await Promise.all(
    staleTrips.map(async (trip) => {
      const minutes = await computeTravelMinutes(session, trip, origin);
      estimates[getTripKey(trip)] = createEstimate(
        trip.start,
        minutes,
        getNow(),
        getEstimate(trip),
      );
    }),
  );
  if (session !== useSession.getState().session) return;

  useTravelEstimates.setState(estimates, true);
  await Promise.all([refreshReminders(), session.storage.writeJson(STORAGE_KEY, estimates)]);
});

export function refreshAllEstimates(): Promise<void> {
  isFullRefreshRequested = true;
  return refreshStaleEstimates();
}

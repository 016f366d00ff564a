import { getCoveredDates, getDateRange, type TimeRange } from '@daycomb/core/calendar';
import { sortBy } from '@daycomb/core/collections';
import {
  findLateArrival,
  listOverlaps,
  listTravelLegs,
  type Clash,
  type Commitment,
  type CommitmentPair,
} from '@daycomb/core/day';
import { addDays, addMinutes } from '@daycomb/core/time';
import { t } from 'i18next';
import { useCallback, useEffect, useMemo } from 'react';
import { useEntries } from '../calendar/entries';
import { useLocale } from '../clock';
import { joinDetails } from '../format';
import { useRemoteData } from '../remoteData';
import { useSyncStatus } from '../syncStatus';
import { getTravelMinutes } from '../travel/travelTimes';
import { useCommitments } from './commitments';

/** Bounds the route requests of one check. */
const MAX_LEG_COUNT = 40;
/** Includes the neighbours of an entry that is close to midnight. */
const DAY_MARGIN_MINUTES = 3 * 60;
/** Bounds the work for an end date that is years away. */
const MAX_CHECKED_DAY_COUNT = 32;
const NO_COMMITMENTS: Commitment[] = [];

/** The key of an entry that has not been saved yet. */
export const NEW_ENTRY_KEY = 'new';

export interface DayCheck {
  clashes: Clash[];
  /** Whether every gap could be compared with its travel time. */
  travelStatus: 'checked' | 'loading' | 'unavailable';
}

function getRouteKey({ earlier, later }: CommitmentPair): string {
  return [earlier.lat, earlier.lng, later.lat, later.lng, later.travelMode].join(' ');
}

async function loadMinutesByRouteKey(legs: CommitmentPair[]): Promise<Map<string, number | null>> {
  const lookups = legs.map(async (leg) => {
    const travelMinutes = await getTravelMinutes(leg.earlier, leg.later, leg.later.travelMode);
    return [getRouteKey(leg), travelMinutes] as const;
  });
  return new Map(await Promise.all(lookups));
}

export function useReloadOnReconnect(reload: () => void): void {
  useEffect(
    () =>
      useSyncStatus.subscribe((status, previousStatus) => {
        if (status.isOnline && !previousStatus.isOnline) reload();
      }),
    [reload],
  );
}

/** The clashes that involve a commitment matching `isSubject`. Both arguments must be stable. */
export function useDayCheck(
  commitments: Commitment[],
  isSubject: (commitment: Commitment) => boolean,
): DayCheck {
  const { overlaps, legs } = useMemo(() => {
    function hasSubject({ earlier, later }: CommitmentPair): boolean {
      return isSubject(earlier) || isSubject(later);
    }
    return {
      overlaps: listOverlaps(commitments).filter(hasSubject),
      legs: listTravelLegs(commitments).filter(hasSubject).slice(0, MAX_LEG_COUNT),
    };
  }, [commitments, isSubject]);
  const routes = useRemoteData(useCallback(() => loadMinutesByRouteKey(legs), [legs]));
  useReloadOnReconnect(routes.reload);

  const clashes = [...overlaps];
  let travelStatus: DayCheck['travelStatus'] = 'checked';
  for (const leg of legs) {
    const travelMinutes = routes.data?.get(getRouteKey(leg)) ?? null;
    if (travelMinutes === null) {
      travelStatus = routes.isLoading ? 'loading' : 'unavailable';
      continue;
    }
    const lateArrival = findLateArrival(leg, travelMinutes);
    if (lateArrival) clashes.push(lateArrival);
  }
  return { clashes: sortBy(clashes, ({ later }) => later.start), travelStatus };
}

/** Whole days, so that changing the time of `draft` lists and requests nothing again. */
export function getSurroundingRange(draft: TimeRange, zone: string): TimeRange {
  const { firstDate, lastDate } = getCoveredDates(draft, zone);
  const maxDate = addDays(firstDate, MAX_CHECKED_DAY_COUNT - 1);
  const { start, end } = getDateRange(firstDate, lastDate < maxDate ? lastDate : maxDate, zone);
  return {
    start: addMinutes(start, -DAY_MARGIN_MINUTES),
    end: addMinutes(end, DAY_MARGIN_MINUTES),
  };
}

/** The edited values of an entry. */
export type Draft = Omit<Commitment, 'link'>;

/** Checks `draft` against the stable `commitments`, in which it replaces its saved version. */
export function useDraftCheck(draft: Draft, commitments: Commitment[]): DayCheck {
  const { key, title, start, end, lat, lng, travelMode } = draft;
  const editedCommitments = useMemo(
    () => [
      ...commitments.filter((commitment) => commitment.key !== key),
      { key, title: '', start, end, lat, lng, travelMode, link: null },
    ],
    [commitments, key, start, end, lat, lng, travelMode],
  );
  const isDraft = useCallback((commitment: Commitment) => commitment.key === key, [key]);
  const { clashes, travelStatus } = useDayCheck(editedCommitments, isDraft);

  // The title is added after the check, so that typing it repeats no route lookup.
  function addTitle(commitment: Commitment): Commitment {
    return isDraft(commitment) ? { ...commitment, title } : commitment;
  }
  return {
    travelStatus,
    clashes: clashes.map((clash) => ({
      ...clash,
      earlier: addTitle(clash.earlier),
      later: addTitle(clash.later),
    })),
  };
}

/** Undefined for an event that is all-day, handed over, or ends before it starts. */
export function useEventCheck(draft: Draft, isAllDay: boolean): DayCheck | undefined {
  const range = getSurroundingRange(draft, useLocale().zone);
  const commitments = useCommitments(range);
  const isHandedOver = useEntries(range).some(
    ({ key, assigneeId }) => key === draft.key && assigneeId,
  );
  const isChecked = !isAllDay && !isHandedOver && draft.start <= draft.end;
  const dayCheck = useDraftCheck(draft, isChecked ? commitments : NO_COMMITMENTS);
  return isChecked ? dayCheck : undefined;
}

/** Says "no clashes" only if every gap was checked. */
export function formatDayCheck({ clashes, travelStatus }: DayCheck): string {
  if (clashes.length === 0) return t(`day.check.clear.${travelStatus}`);
  return joinDetails(
    t('day.check.clashCount', { count: clashes.length }),
    travelStatus === 'unavailable' && t('day.check.travelUnavailable'),
  );
}

import { findRunningEntry, getJobLink, jobKind } from '@daycomb/core/business';
import type { CalendarEntry } from '@daycomb/core/calendar';
import { findPackUpTrip, getPackUpRange, selectCommitments } from '@daycomb/core/day';
import type { Reminder } from '@daycomb/core/reminders';
import { countMinutesBetween, type Instant } from '@daycomb/core/time';
import { createEstimate, getTripKey, type TravelEstimate } from '@daycomb/core/travel';
import { t } from 'i18next';
import { create } from 'zustand';
import { combineUnsubscribes } from '@/services/emitter';
import type { Unsubscribe } from '@/services/interfaces/device';
import { coalesceRuns, yieldToEventLoop } from '@/services/scheduling';
import type { Session } from '@/services/session';
import { listEntries } from '../calendar/entries';
import { useClock, useLocale } from '../clock';
import type { ReminderContext } from '../feature';
import { reportError } from '../feedback';
import { getFormatter, joinDetails } from '../format';
import { refreshReminders } from '../reminders';
import { getNow } from '../runtime';
import { useSession } from '../session';
import { getLeaveAlertKey } from '../travel/alerts';
import { getEstimate } from '../travel/estimates';
import { getTravelMinutes } from '../travel/travelTimes';

const STORAGE_KEY = 'day/packUp';
const DUPLICATE_ALERT_MINUTES = 5;
const RETRY_INTERVAL_MINUTES = 1;

/** The next trip from the address of the job whose timer is running. */
interface PackUp {
  /** Changes with everything that invalidates `estimate`. */
  key: string;
  timeEntryId: string;
  trip: CalendarEntry;
  estimate: TravelEstimate;
}

export const usePackUp = create<{ packUp: PackUp | null }>(() => ({ packUp: null }));

async function computePackUp({ sync, userId, storage }: Session): Promise<PackUp | null> {
  const records = sync.records.reader;
  const timeEntry = findRunningEntry(records, userId);
  const job = timeEntry && records.get(jobKind, timeEntry.jobId);
  if (!job) return null;

  const { zone } = useLocale.getState();
  const range = getPackUpRange(getNow(), zone);
  const entries = selectCommitments(records, listEntries(records, range, zone), range);
  const trip = findPackUpTrip(job, entries, range.start);
  if (!trip) return null;

  const key = [timeEntry.id, job.lat, job.lng, getTripKey(trip)].join(' ');
  const target = { key, timeEntryId: timeEntry.id, trip };
  // The estimate is stored so that a restart does not repeat an alert that has fired.
  const stored = await storage.readJson<Pick<PackUp, 'key' | 'estimate'>>(STORAGE_KEY);
  if (stored?.key === key) return { ...target, estimate: stored.estimate };
  const previous = usePackUp.getState().packUp;
  const isRetryDeferred =
    previous?.key === key &&
    countMinutesBetween(previous.estimate.computedAt, getNow()) < RETRY_INTERVAL_MINUTES;
  if (isRetryDeferred) return { ...target, estimate: previous.estimate };

  const travelMinutes = await getTravelMinutes(job, trip, trip.travelMode);
  const estimate = createEstimate(trip.start, travelMinutes, getNow());
  if (travelMinutes !== null) await storage.writeJson(STORAGE_KEY, { key, estimate });
  return { ...target, estimate };
}

function isSamePackUp(first: PackUp | null, second: PackUp | null): boolean {
  return (
    first?.key === second?.key &&
    first?.trip.title === second?.trip.title &&
    first?.estimate.alertAt === second?.estimate.alertAt
  );
}

/** Recomputes the pack-up time, and reschedules its alert. */
export const refreshPackUp = coalesceRuns(async () => {
  const { session } = useSession.getState();
  await session?.sync.futureLoaded;
  await yieldToEventLoop();
  if (!session || session !== useSession.getState().session) return;

  const packUp = await computePackUp(session);
  if (session !== useSession.getState().session) return;
  if (isSamePackUp(packUp, usePackUp.getState().packUp)) return;
  usePackUp.setState({ packUp });
  await refreshReminders();
});

export function monitorPackUp(session: Session): Unsubscribe {
  function startRefresh() {
    refreshPackUp().catch(reportError);
  }

  startRefresh();
  return combineUnsubscribes([
    session.sync.records.changed.subscribe(startRefresh),
    useClock.subscribe(startRefresh),
    () => usePackUp.setState({ packUp: null }),
  ]);
}

/** School pick-up is 20 min from here */
export function formatTripDistance({ title }: CalendarEntry, travelMinutes: number): string {
  return t('day.packUp.distance', {
    title,
    duration: getFormatter().formatDuration(travelMinutes),
  });
}

/**
 * Reuses the key of a near-simultaneous "leave now" alert to replace it. Of two reminders with one
 * key the last is scheduled, so `dayFeature` must be listed after `travelFeature`.
 */
function getAlertKey(trip: CalendarEntry, alertAt: Instant): string {
  const leaveAlertAt = getEstimate(trip)?.alertAt;
  const isDuplicate =
    leaveAlertAt && Math.abs(countMinutesBetween(leaveAlertAt, alertAt)) <= DUPLICATE_ALERT_MINUTES;
  return isDuplicate ? getLeaveAlertKey(trip) : `${trip.key} pack-up`;
}

export function planPackUpAlert({ records, userId }: ReminderContext): Reminder[] {
  const { packUp } = usePackUp.getState();
  const timeEntry = findRunningEntry(records, userId);
  if (!packUp || packUp.timeEntryId !== timeEntry?.id) return [];
  const { trip, estimate } = packUp;
  if (estimate.alertAt === null || estimate.travelMinutes === null) return [];
  return [
    {
      key: getAlertKey(trip, estimate.alertAt),
      kind: 'leave_now',
      fireAt: estimate.alertAt,
      title: t('day.packUp.now'),
      body: joinDetails(
        formatTripDistance(trip, estimate.travelMinutes),
        t('travel.alerts.starts', { time: getFormatter().formatTime(trip.start) }),
      ),
      link: getJobLink(timeEntry.jobId),
    },
  ];
}

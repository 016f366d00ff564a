import type { Reminder } from '@daycomb/core/reminders';
import { toLocalDate } from '@daycomb/core/time';
import { create } from 'zustand';
import { combineUnsubscribes } from '@/services/emitter';
import type { Unsubscribe } from '@/services/interfaces/device';
import { reconcileReminders } from '@/services/reminders/reconcileReminders';
import { coalesceRuns, debounceTask } from '@/services/scheduling';
import type { Session } from '@/services/session';
import { subscribeToResume, useClock, useLocale } from './clock';
import { reportError } from './feedback';
import { getFeatures, getNow, getServices } from './runtime';
import { useSession } from './session';

/** Lets a tap be painted, and a burst of changes end, before the plan is computed. */
const REFRESH_DELAY_MS = 200;

export const useNotificationPermission = create(() => ({ isGranted: true }));

/** Plans every feature's reminders and makes the phone's notifications match. */
export const refreshReminders = coalesceRuns(async () => {
  const { session } = useSession.getState();
  await session?.sync.futureLoaded;
  if (!session || session !== useSession.getState().session) return;

  const { push } = getServices();
  const now = getNow();
  const { zone } = useLocale.getState();
  const records = session.sync.records.reader;
  const context = { records, userId: session.userId, now, zone, today: toLocalDate(now, zone) };
  const reminders = getFeatures().flatMap((feature) => feature.planReminders?.(context) ?? []);
  await reconcileReminders(push, session.storage, reminders, now);
  useNotificationPermission.setState({ isGranted: await push.isPermitted() });
});

export function monitorReminders(session: Session): Unsubscribe {
  const refresh = debounceTask(() => refreshReminders().catch(reportError), REFRESH_DELAY_MS);

  refresh.schedule();
  return combineUnsubscribes([
    session.sync.records.changed.subscribe(refresh.schedule),
    subscribeToResume(refresh.schedule),
    useLocale.subscribe(refresh.schedule),
    useClock.subscribe(
      (clock, previousClock) => clock.today !== previousClock.today && refresh.schedule(),
    ),
    refresh.cancel,
  ]);
}

export async function requestNotificationPermission(): Promise<boolean> {
  const isGranted = await getServices().push.register();
  await refreshReminders();
  return isGranted;
}

/** After one denial the system no longer asks, and only its settings can grant the permission. */
export async function enableNotifications(): Promise<void> {
  if (!(await requestNotificationPermission())) await getServices().links.openSystemSettings();
}

/** Shows a notification now. It replaces a delivered one with the same key. */
export async function showNotification(notice: Omit<Reminder, 'kind' | 'fireAt'>): Promise<void> {
  const { push } = getServices();
  if (await push.isPermitted())
    await push.schedule({ ...notice, kind: 'notice', fireAt: getNow() });
}

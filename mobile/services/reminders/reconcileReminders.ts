import {
  diffReminders,
  selectUpcomingReminders,
  type Reminder,
  type ScheduledReminder,
} from '@daycomb/core/reminders';
import type { Instant } from '@daycomb/core/time';
import type { AccountStorage } from '../accountStorage';
import type { PushGateway } from '../interfaces/device';

const STORAGE_KEY = 'reminders';

/** Makes the phone's pending notifications match `reminders`. Calls must not overlap. */
export async function reconcileReminders(
  push: PushGateway,
  storage: AccountStorage,
  reminders: Reminder[],
  now: Instant,
): Promise<void> {
  const stored = (await storage.readJson<ScheduledReminder[]>(STORAGE_KEY)) ?? [];
  // iOS rejects requests made without permission, so they wait until it is granted.
  const planned = (await push.isPermitted()) ? selectUpcomingReminders(reminders, now) : [];
  const { kept, toCancel, toSchedule } = diffReminders(stored, planned, now);
  if (kept.length === stored.length && toSchedule.length === 0) return;

  for (const { notificationId } of toCancel) await push.cancel(notificationId);
  const scheduled = [...kept];
  try {
    for (const reminder of toSchedule) {
      scheduled.push({ reminder, notificationId: await push.schedule(reminder) });
    }
  } finally {
    await storage.writeJson(STORAGE_KEY, scheduled);
  }
}

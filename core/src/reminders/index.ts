import type { Instant } from '../time';

/** iOS keeps 64 pending notifications and drops the rest. The margin is for immediate ones. */
export const MAX_SCHEDULED_REMINDER_COUNT = 60;

export interface Reminder {
  /** Identifies the reminder across plans: the record, its occurrence and the offset. */
  key: string;
  /** A notice reports something that has just happened, such as a new message. */
  kind: 'reminder' | 'leave_now' | 'notice';
  fireAt: Instant;
  title: string;
  body: string;
  /** The in-app path that tapping the notification opens. */
  link: string;
  /** A button on the notification, and the in-app path that it opens. */
  action?: { label: string; link: string };
}

export interface ScheduledReminder {
  reminder: Reminder;
  notificationId: string;
}

export interface ReminderDiff {
  kept: ScheduledReminder[];
  toCancel: ScheduledReminder[];
  toSchedule: Reminder[];
}

/** The nearest future reminders, as many as a phone holds. */
export function selectUpcomingReminders(reminders: Reminder[], now: Instant): Reminder[] {
  const remindersByKey = new Map(reminders.map((reminder) => [reminder.key, reminder]));
  return [...remindersByKey.values()]
    .filter(({ fireAt }) => fireAt > now)
    .sort((first, second) => Date.parse(first.fireAt) - Date.parse(second.fireAt))
    .slice(0, MAX_SCHEDULED_REMINDER_COUNT);
}

/** What turns `scheduled` into `planned`. A reminder already due is left for the phone to deliver. */
export function diffReminders(
  scheduled: ScheduledReminder[],
  planned: Reminder[],
  now: Instant,
): ReminderDiff {
  const unscheduled = new Map(planned.map((reminder) => [JSON.stringify(reminder), reminder]));
  const kept: ScheduledReminder[] = [];
  const toCancel: ScheduledReminder[] = [];
  for (const entry of scheduled) {
    if (unscheduled.delete(JSON.stringify(entry.reminder))) kept.push(entry);
    else if (entry.reminder.fireAt > now) toCancel.push(entry);
  }
  return { kept, toCancel, toSchedule: [...unscheduled.values()] };
}

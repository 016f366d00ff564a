import type { Reminder } from '@daycomb/core/reminders';
import { create } from 'zustand';
import { createEmitter } from '@/services/emitter';
import type { PushGateway } from '@/services/interfaces/device';

const STORAGE_KEY = 'pending-notifications';
const POLL_INTERVAL_MS = 1000;

export const useDeliveredNotifications = create<{ notifications: Reminder[] }>(() => ({
  notifications: [],
}));

const openedLinks = createEmitter<string>();

// Pending notifications outlive a reload, as a phone's outlive the app.
function readPending(): Reminder[] {
  return JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '[]');
}

function writePending(reminders: Reminder[]): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify(reminders));
}

function excludeKey(reminders: Reminder[], key: string): Reminder[] {
  return reminders.filter((reminder) => reminder.key !== key);
}

function deliverDueNotifications(): void {
  const now = new Date().toISOString();
  for (const reminder of readPending().filter(({ fireAt }) => fireAt <= now)) {
    writePending(excludeKey(readPending(), reminder.key));
    useDeliveredNotifications.setState(({ notifications }) => ({
      notifications: [reminder, ...excludeKey(notifications, reminder.key)],
    }));
  }
}

/** Removes a delivered notification, and opens `link` as a tap on it would. */
export function closeNotification(key: string, link?: string): void {
  useDeliveredNotifications.setState(({ notifications }) => ({
    notifications: excludeKey(notifications, key),
  }));
  if (link) openedLinks.emit(link);
}

export function createLocalPushGateway(): PushGateway {
  setInterval(deliverDueNotifications, POLL_INTERVAL_MS);
  return {
    register: async () => true,
    isPermitted: async () => true,
    async schedule(reminder) {
      writePending([...excludeKey(readPending(), reminder.key), reminder]);
      deliverDueNotifications();
      return reminder.key;
    },
    cancel: async (notificationId) => writePending(excludeKey(readPending(), notificationId)),
    dismiss: async (key) => closeNotification(key),
    async clear() {
      writePending([]);
      useDeliveredNotifications.setState({ notifications: [] });
    },
    onReceive: openedLinks.subscribe,
  };
}

import type { Instant } from '@daycomb/core/time';
import { create } from 'zustand';
import type { Session } from '@/services/session';
import { getNow } from '../runtime';
import { getSession } from '../session';

const STORAGE_KEY = 'day/dismissals';

/** When each dismissal expires, by the key of the dismissed item. */
type Dismissals = Record<string, Instant>;

export const useDismissals = create<Dismissals>(() => ({}));

export async function loadDismissals({ storage }: Session): Promise<void> {
  useDismissals.setState((await storage.readJson<Dismissals>(STORAGE_KEY)) ?? {}, true);
}

/** Hides an item of Today on this device. */
export function dismissItem(key: string, expiresAt: Instant): Promise<void> {
  const now = getNow();
  const unexpired = Object.entries(useDismissals.getState()).filter(([, expiry]) => expiry > now);
  const dismissals = { ...Object.fromEntries(unexpired), [key]: expiresAt };
  useDismissals.setState(dismissals, true);
  return getSession().storage.writeJson(STORAGE_KEY, dismissals);
}

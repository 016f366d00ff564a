import { MINUTE_MS, toLocalDate, type Instant, type LocalDate } from '@daycomb/core/time';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';
import type { LocaleSettings, Unsubscribe } from '@/services/interfaces/device';
import { getNow, getServices } from './runtime';

interface ClockState {
  /** Updated at the start of each minute, and when the app resumes. */
  now: Instant;
  today: LocalDate;
}

// `startClock` replaces both initial states before anything renders.
export const useClock = create<ClockState>(() => ({
  now: new Date(0).toISOString(),
  today: '1970-01-01',
}));

export const useLocale = create<LocaleSettings>(() => ({
  languageTag: 'en',
  regionCode: null,
  currencyCode: null,
  zone: 'UTC',
  firstWeekday: 1,
  uses24HourClock: true,
}));

export function subscribeToResume(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}

let tickTimer: ReturnType<typeof setTimeout> | undefined;

/** Reads the time and the locale again: the zone changes when the phone travels. */
export function refreshClock(): void {
  const locale = getServices().readLocale();
  if (!shallow(locale, useLocale.getState())) useLocale.setState(locale);
  const now = getNow();
  useClock.setState({ now, today: toLocalDate(now, locale.zone) });

  clearTimeout(tickTimer);
  tickTimer = setTimeout(refreshClock, MINUTE_MS - (Date.parse(now) % MINUTE_MS));
}

export function startClock(): void {
  refreshClock();
  subscribeToResume(refreshClock);
}

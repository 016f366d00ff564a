import { getOrCreate } from '@daycomb/core/collections';
import {
  addDays,
  toLocalDate,
  toLocalTime,
  type Instant,
  type LocalDate,
} from '@daycomb/core/time';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { t } from 'i18next';
import { useMemo } from 'react';
import type { LocaleSettings } from '@/services/interfaces/device';
import { useClock, useLocale } from './clock';

const MONTH_FIRST_REGIONS = ['US', 'CA', 'PH', 'PR', 'GU', 'VI', 'AS', 'MP', 'FM', 'MH'];
const A_SUNDAY = '2023-01-01';
const MAX_CACHED_TEXT_COUNT = 5000;

/** The date-fns pattern of each style: day first, then month first. */
const DATE_PATTERNS = {
  /** 7 Jan */
  short: ['d MMM', 'MMM d'],
  /** Thu 7 Jan */
  medium: ['EEE d MMM', 'EEE, MMM d'],
  /** 7 January */
  long: ['d MMMM', 'MMMM d'],
  /** Thursday 7 January */
  full: ['EEEE d MMMM', 'EEEE, MMMM d'],
} as const;

export type DateStyle = keyof typeof DATE_PATTERNS;
export type Formatter = ReturnType<typeof createFormatter>;

export function isMonthFirst({ regionCode }: LocaleSettings): boolean {
  return MONTH_FIRST_REGIONS.includes(regionCode ?? '');
}

/** Joins the parts of a detail line, leaving out the empty ones. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' | ');
}

const formattedTexts = new Map<string, string>();

/** Cached, because date-fns parses `pattern` at every call and rows repeat the same dates. */
function formatWithPattern(isoText: string, pattern: string): string {
  if (formattedTexts.size > MAX_CACHED_TEXT_COUNT) formattedTexts.clear();
  return getOrCreate(formattedTexts, `${isoText} ${pattern}`, () =>
    format(parseISO(isoText), pattern),
  );
}

/** 0 is Sunday. */
function formatWeekday(weekday: number, width: 'narrow' | 'short' | 'long' = 'short'): string {
  const pattern = { narrow: 'EEEEE', short: 'EEE', long: 'EEEE' }[width];
  return formatWithPattern(addDays(A_SUNDAY, weekday), pattern);
}

function formatMonth(date: LocalDate): string {
  return formatWithPattern(date, 'MMMM yyyy');
}

/** 1 h 30 min */
function formatDuration(minuteCount: number): string {
  const hours = Math.floor(Math.round(minuteCount) / 60);
  const minutes = Math.round(minuteCount) % 60;
  if (hours === 0) return t('common.duration.minutes', { minutes });
  return minutes === 0
    ? t('common.duration.hours', { hours })
    : t('common.duration.both', { hours, minutes });
}

function createFormatter(locale: LocaleSettings, currentYear: string) {
  /** Adds the year to a date outside the current year. */
  function formatDate(date: LocalDate, style: DateStyle = 'medium'): string {
    const [dayFirstPattern, monthFirstPattern] = DATE_PATTERNS[style];
    const [pattern, yearPattern] = isMonthFirst(locale)
      ? [monthFirstPattern, ', yyyy']
      : [dayFirstPattern, ' yyyy'];
    return formatWithPattern(date, date.startsWith(currentYear) ? pattern : pattern + yearPattern);
  }

  /** Takes `HH:mm`. */
  function formatTimeOfDay(time: string): string {
    return locale.uses24HourClock ? time : formatWithPattern(`${A_SUNDAY}T${time}`, 'h:mm a');
  }

  function formatTime(instant: Instant): string {
    return formatTimeOfDay(toLocalTime(instant, locale.zone));
  }

  function formatDateTime(instant: Instant): string {
    return joinDetails(formatDate(toLocalDate(instant, locale.zone)), formatTime(instant));
  }

  return {
    formatDate,
    formatTimeOfDay,
    formatTime,
    formatDateTime,
    formatWeekday,
    formatMonth,
    formatDuration,
  };
}

/** For code outside components. */
export function getFormatter(): Formatter {
  return createFormatter(useLocale.getState(), useClock.getState().today.slice(0, 4));
}

export function useFormatter(): Formatter {
  const locale = useLocale();
  const currentYear = useClock((clock) => clock.today.slice(0, 4));
  return useMemo(() => createFormatter(locale, currentYear), [locale, currentYear]);
}

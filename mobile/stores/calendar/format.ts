import { ALL_DAY_REMINDER_TIME, getCoveredDates, type CalendarEntry } from '@daycomb/core/calendar';
import { sortBy } from '@daycomb/core/collections';
import {
  convertRuleToRepeat,
  getWeekdayOrdinal,
  type MonthlyMode,
  type Repeat,
} from '@daycomb/core/recurrence';
import {
  addMinutes,
  countDaysBetween,
  getWeekday,
  toLocalDate,
  type Instant,
  type LocalDate,
} from '@daycomb/core/time';
import { t } from 'i18next';
import { useLocale } from '../clock';
import { getFormatter, joinDetails } from '../format';

const WORKING_WEEKDAYS = [1, 2, 3, 4, 5];
const ORDINAL_NAMES = ['first', 'second', 'third', 'fourth'] as const;
const EPOCH_DATE = '1970-01-01';

/** An axis label: 06, or 6 AM. */
export function formatHour(hour: number, uses24HourClock: boolean): string {
  if (uses24HourClock) return String(hour).padStart(2, '0');
  return t(hour < 12 ? 'calendar.hourAm' : 'calendar.hourPm', { hour: hour % 12 || 12 });
}

/** Thu 7 Jan | 15:15 – 16:00 */
export function formatEntryPeriod(entry: Pick<CalendarEntry, 'start' | 'end' | 'allDay'>): string {
  const { formatDate, formatTime } = getFormatter();
  const { zone } = useLocale.getState();
  const { firstDate, lastDate } = getCoveredDates(entry, zone);
  function formatDateAndTime(instant: Instant): string {
    return `${formatDate(toLocalDate(instant, zone))} ${formatTime(instant)}`;
  }

  if (entry.allDay)
    return joinDetails(
      formatRange(formatDate(firstDate), formatDate(lastDate)),
      t('calendar.allDay'),
    );
  if (firstDate !== lastDate)
    return formatRange(formatDateAndTime(entry.start), formatDateAndTime(entry.end));
  return joinDetails(
    formatDate(firstDate),
    formatRange(formatTime(entry.start), formatTime(entry.end)),
  );
}

export function formatRange(from: string, to: string): string {
  return from === to ? from : `${from} – ${to}`;
}

/** America/New_York is shown as New York. */
export function formatZoneName(zone: string): string {
  return zone.slice(zone.lastIndexOf('/') + 1).replace(/_/g, ' ');
}

function formatLeadTime(minuteCount: number): string {
  const dayCount = minuteCount / (24 * 60);
  if (!Number.isInteger(dayCount)) return getFormatter().formatDuration(minuteCount);
  return dayCount % 7 === 0
    ? t('calendar.units.weekly', { count: dayCount / 7 })
    : t('calendar.units.daily', { count: dayCount });
}

export function formatReminder(minutesBefore: number, isAllDay = false): string {
  if (isAllDay) {
    const fireAt = addMinutes(`${EPOCH_DATE}T${ALL_DAY_REMINDER_TIME}:00Z`, -minutesBefore);
    const count = countDaysBetween(fireAt.slice(0, 10), EPOCH_DATE);
    const time = getFormatter().formatTimeOfDay(fireAt.slice(11, 16));
    return t('calendar.reminders.allDay', { count, time });
  }
  return minutesBefore === 0
    ? t('calendar.reminders.atStart')
    : t('calendar.reminders.before', { duration: formatLeadTime(minutesBefore) });
}

/** "day 26", "the fourth Friday" or "the last Friday". */
export function formatMonthlyMode(mode: MonthlyMode, startDate: LocalDate): string {
  if (mode === 'date') return t('calendar.repeat.monthDay', { day: Number(startDate.slice(8)) });
  const ordinal = mode === 'nthWeekday' ? ORDINAL_NAMES[getWeekdayOrdinal(startDate) - 1] : null;
  const weekday = getFormatter().formatWeekday(getWeekday(startDate), 'long');
  return t(`calendar.repeat.ordinals.${ordinal ?? 'last'}`, { weekday });
}

function formatRepeatDays(repeat: Repeat, startDate: LocalDate): string | null {
  if (repeat.frequency === 'monthly') return formatMonthlyMode(repeat.monthlyMode, startDate);
  if (repeat.frequency !== 'weekly') return null;
  if (repeat.weekdays.join() === WORKING_WEEKDAYS.join()) return t('calendar.repeat.workingDays');
  const { firstWeekday } = useLocale.getState();
  return sortBy(repeat.weekdays, (weekday) => (weekday - firstWeekday + 7) % 7)
    .map((weekday) => getFormatter().formatWeekday(weekday))
    .join(', ');
}

/** Every 2 weeks on Tue, Thu, until 30 Mar */
export function formatRule(rrule: string | null, startDate: LocalDate): string {
  if (!rrule) return t('calendar.repeat.never');
  const repeat = convertRuleToRepeat(rrule, startDate);
  if (!repeat) return t('calendar.repeat.imported');

  const period = t(`calendar.repeat.every.${repeat.frequency}`, { count: repeat.interval });
  const days = formatRepeatDays(repeat, startDate);
  const pattern = days ? t('calendar.repeat.onDays', { period, days }) : period;
  if (repeat.count) return t('calendar.repeat.counted', { pattern, count: repeat.count });
  if (!repeat.until) return pattern;
  return t('calendar.repeat.until', {
    pattern,
    date: getFormatter().formatDate(repeat.until, 'short'),
  });
}

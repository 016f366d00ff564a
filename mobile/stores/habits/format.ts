import { EVERY_WEEKDAY, type HabitFields, type SkippedRange } from '@daycomb/core/habits';
import { t } from 'i18next';
import { formatRange } from '../calendar/format';
import { useLocale } from '../clock';
import { getFormatter, joinDetails } from '../format';

export const SCHEDULE_PRESETS = [
  { name: 'everyDay', weekdays: EVERY_WEEKDAY },
  { name: 'weekdays', weekdays: [1, 2, 3, 4, 5] },
  { name: 'weekends', weekdays: [0, 6] },
] as const;

function formatWeekdays(weekdays: number[]): string {
  const preset = SCHEDULE_PRESETS.find(
    (candidate) => candidate.weekdays.join() === weekdays.join(),
  );
  if (preset) return t(`lists.habits.${preset.name}`);
  const { firstWeekday } = useLocale.getState();
  return EVERY_WEEKDAY.map((offset) => (firstWeekday + offset) % 7)
    .filter((weekday) => weekdays.includes(weekday))
    .map((weekday) => getFormatter().formatWeekday(weekday))
    .join(', ');
}

/** Mon to Fri | 3 times a day | 07:30 */
export function formatSchedule({ weekdays, targetPerDay, reminderTime }: HabitFields): string {
  return joinDetails(
    formatWeekdays(weekdays),
    targetPerDay > 1 && t('lists.habits.timesADay', { count: targetPerDay }),
    reminderTime && getFormatter().formatTimeOfDay(reminderTime),
  );
}

export function formatSkippedRange({ firstDate, lastDate }: SkippedRange): string {
  const { formatDate } = getFormatter();
  return formatRange(formatDate(firstDate), formatDate(lastDate));
}

export function toPercentage(rate: number | null): number {
  return Math.round(100 * (rate ?? 0));
}

import { countDaysBetween, type LocalDate } from '@daycomb/core/time';
import { t } from 'i18next';
import { getFormatter } from '../format';

export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  const dayOffset = countDaysBetween(today, date);
  if (dayOffset === -1) return t('lists.dates.yesterday');
  if (dayOffset === 0) return t('lists.dates.today');
  if (dayOffset === 1) return t('lists.dates.tomorrow');
  return getFormatter().formatDate(date);
}

/** 2 of 3 */
export function formatProgress(doneCount: number, totalCount: number): string {
  return t('lists.progress', { doneCount, totalCount });
}

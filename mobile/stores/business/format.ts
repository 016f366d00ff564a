import { getJobRange, getMemberName, type Job, type TimeEntry } from '@daycomb/core/business';
import { sortBy } from '@daycomb/core/collections';
import type { RecordReader } from '@daycomb/core/records';
import { toLocalDate, type LocalDate } from '@daycomb/core/time';
import { t } from 'i18next';
import { formatEntryPeriod } from '../calendar/format';
import { useLocale } from '../clock';
import { getFormatter } from '../format';
import { getSession } from '../session';

/** "You" for the signed-in user. */
export function formatMemberName(
  records: RecordReader,
  businessId: string,
  userId: string | null,
): string {
  return userId === getSession().userId
    ? t('business.you')
    : getMemberName(records, businessId, userId);
}

export function formatAssignees(records: RecordReader, { businessId, assigneeIds }: Job): string {
  const names = sortBy(assigneeIds, (userId) => (userId === getSession().userId ? 0 : 1)).map(
    (userId) => formatMemberName(records, businessId, userId),
  );
  return names.join(', ') || t('business.jobs.unassigned');
}

export function formatJobPeriod(job: Pick<Job, 'scheduledAt' | 'durationMinutes'>): string {
  const range = getJobRange(job);
  return range
    ? formatEntryPeriod({ ...range, allDay: false })
    : t('business.jobs.groups.unscheduled');
}

/** 1:43:10 */
export function formatElapsedTime(elapsedMs: number): string {
  const seconds = Math.floor(elapsedMs / 1000);
  const paddedParts = [Math.floor(seconds / 60) % 60, seconds % 60].map((part) =>
    String(part).padStart(2, '0'),
  );
  return [Math.floor(seconds / 3600), ...paddedParts].join(':');
}

/** Includes the date if the timer has been running since before `today`. */
export function formatTimerStart({ startedAt }: TimeEntry, today: LocalDate): string {
  const { formatDate, formatTime } = getFormatter();
  const date = toLocalDate(startedAt, useLocale.getState().zone);
  return date === today
    ? formatTime(startedAt)
    : `${formatDate(date, 'short')} ${formatTime(startedAt)}`;
}

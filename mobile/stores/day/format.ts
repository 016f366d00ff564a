import type { TimeRange } from '@daycomb/core/calendar';
import type { Clash } from '@daycomb/core/day';
import { countMinutesBetween, MINUTES_PER_DAY } from '@daycomb/core/time';
import { t } from 'i18next';
import { getFormatter } from '../format';
import { formatTravelTime } from '../travel/alerts';
import { isBusyCommitment } from './busyTimes';

function formatPeriod({ start, end }: TimeRange): string {
  const { formatTime } = getFormatter();
  if (start >= end) return formatTime(start);
  if (countMinutesBetween(start, end) >= MINUTES_PER_DAY) return t('calendar.allDay');
  return t('day.check.period', { start: formatTime(start), end: formatTime(end) });
}

function formatLateness(minuteCount: number): string {
  return minuteCount < 60
    ? t('day.check.minutes', { count: minuteCount })
    : getFormatter().formatDuration(minuteCount);
}

export function formatClash(clash: Clash): { title: string; detail: string } {
  const { earlier, later } = clash;
  if (clash.type === 'late') {
    const travelTime = formatTravelTime(clash.travelMinutes, later.travelMode);
    return {
      title: t('day.check.late', {
        duration: formatLateness(clash.lateMinutes),
        title: later.title,
      }),
      detail: t('day.check.travelFrom', { travelTime, title: earlier.title }),
    };
  }
  const busyCommitment = [earlier, later].find(isBusyCommitment);
  if (busyCommitment) return { title: t('day.check.busy'), detail: formatPeriod(busyCommitment) };

  const overlapEnd = earlier.end < later.end ? earlier.end : later.end;
  return {
    title: t('day.check.overlap', { earlier: earlier.title, later: later.title }),
    detail: formatPeriod({ start: later.start, end: overlapEnd }),
  };
}

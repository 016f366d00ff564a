import type { EntryBar } from '@daycomb/core/calendar';

/** One hour is a little more than the smallest touch target. */
export const HOUR_HEIGHT = 52;
export const HOUR_AXIS_WIDTH = 38;
export const DAYS_PER_WEEK = 7;

export function toPercentage(part: number, total: number): `${number}%` {
  return `${(100 * part) / total}%`;
}

export function convertMinutesToPoints(minuteCount: number): number {
  return (minuteCount * HOUR_HEIGHT) / 60;
}

/** `inset` shortens each end by that fraction of a day's width. */
export function getBarExtent(
  { firstDayIndex, lastDayIndex }: Pick<EntryBar, 'firstDayIndex' | 'lastDayIndex'>,
  dayCount: number,
  inset = 0,
) {
  return {
    left: toPercentage(firstDayIndex + inset, dayCount),
    width: toPercentage(lastDayIndex - firstDayIndex + 1 - 2 * inset, dayCount),
  };
}

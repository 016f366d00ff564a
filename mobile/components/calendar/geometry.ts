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

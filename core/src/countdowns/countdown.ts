import { sortBy } from '../collections';
import { defineKind, type RecordReader } from '../records';
import { DAY_MS, getDayStart, type Instant, type LocalDate } from '../time';

/** Archived countdowns included. */
export const MAX_COUNTDOWN_COUNT = 1000;

export interface Countdown {
  id: string;
  userId: string;
  title: string;
  emoji: string | null;
  targetAt: Instant;
  /** Set if no time was chosen. `targetAt` is then its midnight in the zone where it was saved. */
  targetDate: LocalDate | null;
  /** Archived by hand. A countdown past its target is in the archive whatever this says. */
  archived: boolean;
  createdAt: Instant;
}

export const countdownKind = defineKind<Countdown>('countdown');

/** A countdown to a date ends at that date's midnight wherever the device is. */
function localizeCountdown(countdown: Countdown, zone: string): Countdown {
  const { targetDate } = countdown;
  return targetDate ? { ...countdown, targetAt: getDayStart(targetDate, zone) } : countdown;
}

export function getDaysRemaining({ targetAt }: Pick<Countdown, 'targetAt'>, now: Instant): number {
  return Math.ceil((Date.parse(targetAt) - Date.parse(now)) / DAY_MS);
}

export function isCountdownActive({ archived, targetAt }: Countdown, now: Instant): boolean {
  return !archived && targetAt > now;
}

/** Localized. `active` has the nearest first, and `archived` the latest first. */
export function partitionCountdowns(
  records: RecordReader,
  now: Instant,
  zone: string,
): { active: Countdown[]; archived: Countdown[] } {
  const countdowns = sortBy(
    records.list(countdownKind).map((countdown) => localizeCountdown(countdown, zone)),
    ({ targetAt }) => targetAt,
    ({ createdAt }) => createdAt,
  );
  return {
    active: countdowns.filter((countdown) => isCountdownActive(countdown, now)),
    archived: countdowns.filter((countdown) => !isCountdownActive(countdown, now)).reverse(),
  };
}

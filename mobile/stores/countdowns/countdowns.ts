import {
  assertCanAddCountdown,
  partitionCountdowns,
  type Countdown,
} from '@daycomb/core/countdowns';
import { useCallback } from 'react';
import { useClock, useLocale } from '../clock';
import { getFormatter } from '../format';
import { getCommandContext } from '../lists/limits';
import { openScreen } from '../navigation';
import { useRecords } from '../records';

/** Recomputed each minute, which is what moves a countdown to the archive when it ends. */
export function useCountdowns(): ReturnType<typeof partitionCountdowns> {
  const now = useClock((clock) => clock.now);
  const zone = useLocale((locale) => locale.zone);
  return useRecords(useCallback((records) => partitionCountdowns(records, now, zone), [now, zone]));
}

export function formatCountdownTarget({ targetAt, targetDate }: Countdown): string {
  const { formatDate, formatDateTime } = getFormatter();
  return targetDate ? formatDate(targetDate) : formatDateTime(targetAt);
}

export function openNewCountdown(): void {
  assertCanAddCountdown(getCommandContext());
  openScreen('CountdownEditor');
}

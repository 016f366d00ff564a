import { getElapsedMs, type TimeEntry } from '@daycomb/core/business';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/common/Text';
import { PackUpRow } from '@/components/day/PackUpRow';
import { formatElapsedTime, formatTimerStart } from '@/stores/business/format';
import { stopJobTimer, useSecondClock } from '@/stores/business/timer';
import { useClock } from '@/stores/clock';
import { TimerCard } from './TimerCard';

type Props = { entry: TimeEntry; children?: ReactNode };

/** A component of its own, so that only this text renders each second. */
function ElapsedTime({ entry }: Props) {
  const now = useSecondClock();
  return (
    <Text role="timer" size="display" style={styles.digits}>
      {formatElapsedTime(getElapsedMs(entry, now))}
    </Text>
  );
}

export function RunningTimer({ entry, children }: Props) {
  const { t } = useTranslation();
  const today = useClock((clock) => clock.today);
  return (
    <TimerCard
      jobId={entry.jobId}
      caption={t('business.timer.startedAt', { time: formatTimerStart(entry, today) })}
      reading={<ElapsedTime entry={entry} />}
      action={{ label: t('business.timer.stop'), onPress: () => stopJobTimer(entry.id) }}
      footer={<PackUpRow timeEntryId={entry.id} />}
    >
      {children}
    </TimerCard>
  );
}

const styles = StyleSheet.create({ digits: { fontVariant: ['tabular-nums'] } });

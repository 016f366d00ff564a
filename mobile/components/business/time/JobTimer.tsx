import { isOpenStatus, sumWorkedMinutes, timeEntryKind, type Job } from '@daycomb/core/business';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/common/Text';
import { startJobTimer, useRunningEntry } from '@/stores/business/timer';
import { useClock } from '@/stores/clock';
import { useFormatter } from '@/stores/format';
import { useRecords } from '@/stores/records';
import { getSession } from '@/stores/session';
import { RunningTimer } from './RunningTimer';
import { TimerCard } from './TimerCard';

type Props = { job: Job };

/** Renders nothing for a closed job, unless its timer still runs. */
export function JobTimer({ job }: Props) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const now = useClock((clock) => clock.now);
  const runningEntry = useRunningEntry();
  const ownEntries = useRecords((records) =>
    records
      .listBy(timeEntryKind, 'jobId', job.id)
      .filter(({ userId }) => userId === getSession().userId),
  );

  if (runningEntry?.jobId === job.id) return <RunningTimer entry={runningEntry} />;
  if (!isOpenStatus(job.status)) return null;
  return (
    <TimerCard
      jobId={job.id}
      caption={t('business.timer.loggedHere')}
      reading={<Text size="display">{formatDuration(sumWorkedMinutes(ownEntries, now))}</Text>}
      action={{ label: t('business.timer.start'), onPress: () => startJobTimer(job.id) }}
    />
  );
}

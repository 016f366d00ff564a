import { clientKind, jobKind } from '@daycomb/core/business';
import { Icon } from '@/components/icons/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useRunningEntry } from '@/stores/business/timer';
import { openScreen } from '@/stores/navigation';
import { useRecord } from '@/stores/records';
import { RunningTimer } from './RunningTimer';

/** The user's running timer with a link to its job. Renders nothing if no timer runs. */
export function RunningTimerCard() {
  const entry = useRunningEntry();
  const job = useRecord(jobKind, entry?.jobId);
  const client = useRecord(clientKind, job?.clientId);
  if (!entry) return null;
  return (
    <RunningTimer entry={entry}>
      {job && (
        <ListRow
          icon="briefcase"
          title={job.title}
          subtitle={client?.name}
          trailing={<Icon name="chevronRight" size={20} />}
          onPress={() => openScreen('Job', { id: job.id })}
        />
      )}
    </RunningTimer>
  );
}

import { clientKind, type Job } from '@daycomb/core/business';
import { Text } from '@/components/common/Text';
import { Icon } from '@/components/icons/Icon';
import { HeaderCard } from '@/components/ui/HeaderCard';
import { ListRow } from '@/components/ui/ListRow';
import { formatAssignees, formatJobPeriod } from '@/stores/business/format';
import { joinDetails } from '@/stores/format';
import { openScreen } from '@/stores/navigation';
import { useRecord, useRecords } from '@/stores/records';
import { ContactButtons } from '../clients/ContactButtons';
import { JobStatusChip } from './JobStatusChip';

type Props = { job: Job };

export function JobOverviewCard({ job }: Props) {
  const client = useRecord(clientKind, job.clientId);
  const assigneeNames = useRecords((records) => formatAssignees(records, job));
  return (
    <HeaderCard
      title={job.title}

      accessory={<JobStatusChip job={job} />}
    >
      <Text size="caption" tone="secondary">
        {joinDetails(formatJobPeriod(job), assigneeNames)}
      </Text>
      {client && (
        <ListRow
          icon="person"
          title={client.name}
          subtitle={job.address ?? undefined}
          trailing={<Icon name="chevronRight" size={20} />}
          onPress={() => openScreen('Client', { id: client.id })}
        />
      )}
      <ContactButtons client={client} destination={job} />
    </HeaderCard>
  );
}

import { clientKind, type Job } from '@daycomb/core/business';
import { toLocalDate, type Instant } from '@daycomb/core/time';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '@/components/common/Layout';
import { Text } from '@/components/common/Text';
import { ListRow } from '@/components/ui/ListRow';
import { formatAssignees } from '@/stores/business/format';
import { useClock, useLocale } from '@/stores/clock';
import { joinDetails, useFormatter } from '@/stores/format';
import { openScreen } from '@/stores/navigation';
import { useRecords } from '@/stores/records';
import { useIsLargeText } from '@/stores/textScale';
import { JobStatusChip } from './JobStatusChip';

type Props = { job: Job; showsClient?: boolean };

export const JobRow = memo(function JobRow({ job, showsClient = true }: Props) {
  const { formatDate, formatTime } = useFormatter();
  const isLargeText = useIsLargeText();
  const zone = useLocale((locale) => locale.zone);
  const today = useClock((clock) => clock.today);
  const subtitle = useRecords((records) =>
    joinDetails(
      showsClient && records.get(clientKind, job.clientId)?.name,
      formatAssignees(records, job),
    ),
  );

  function renderStart(scheduledAt: Instant) {
    const date = toLocalDate(scheduledAt, zone);
    return (
      <Column gap={2} style={styles.start}>
        {date !== today && <Text size="caption">{formatDate(date, 'short')}</Text>}
        <Text
          size={date === today ? 'label' : 'caption'}
          tone={date === today ? 'text' : 'secondary'}
        >
          {formatTime(scheduledAt)}
        </Text>
      </Column>
    );
  }

  return (
    <ListRow
      leading={job.scheduledAt && renderStart(job.scheduledAt)}
      title={job.title}
      subtitle={subtitle}
      isStacked={isLargeText}
      trailing={job.status !== 'scheduled' && <JobStatusChip job={job} />}
      onPress={() => openScreen('Job', { id: job.id })}
    />
  );
});

const styles = StyleSheet.create({ start: { minWidth: 48, maxWidth: '30%' } });

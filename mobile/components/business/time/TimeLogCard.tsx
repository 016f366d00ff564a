import { getEntryRange, sumWorkedMinutes, timeEntryKind, type Job } from '@daycomb/core/business';
import { sortBy } from '@daycomb/core/collections';
import { toLocalDate } from '@daycomb/core/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { formatMemberName } from '@/stores/business/format';
import { openEditor } from '@/stores/business/membership';
import { useClock, useLocale } from '@/stores/clock';
import { useFormatter } from '@/stores/format';
import { useRecords } from '@/stores/records';
import { TimeEntryRow } from './TimeEntryRow';

const COLLAPSED_ENTRY_COUNT = 5;

type Props = { job: Job };

export function TimeLogCard({ job: { id: jobId, businessId } }: Props) {
  const { t } = useTranslation();
  const { formatDate, formatDuration } = useFormatter();
  const now = useClock((clock) => clock.now);
  const { zone } = useLocale();
  const [isExpanded, setIsExpanded] = useState(false);
  const entries = useRecords((records) =>
    sortBy(
      records.listBy(timeEntryKind, 'jobId', jobId),
      ({ startedAt }) => -Date.parse(startedAt),
    ).map((entry) => ({
      ...entry,
      personName: formatMemberName(records, businessId, entry.userId),
    })),
  );
  const shownEntries = isExpanded ? entries : entries.slice(0, COLLAPSED_ENTRY_COUNT);

  return (
    <Card
      title={t('business.time.log')}
      summary={entries.length > 0 ? formatDuration(sumWorkedMinutes(entries, now)) : undefined}
    >
      {shownEntries.map((entry) => (
        <TimeEntryRow
          key={entry.id}
          entry={entry}
          range={getEntryRange(entry, now)}
          zone={zone}
          title={entry.personName}
          detail={formatDate(toLocalDate(entry.startedAt, zone))}
        />
      ))}
      {shownEntries.length < entries.length && (
        <Button
          isCompact
          label={t('business.time.showAll', { count: entries.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      <Button
        isCompact
        icon="clock"
        label={t('business.time.add')}
        onPress={() => openEditor(businessId, 'TimeEntryEditor', { jobId })}
      />
    </Card>
  );
}

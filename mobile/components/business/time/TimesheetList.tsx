import { clientKind, jobKind, type Timesheet, type TimesheetLine } from '@daycomb/core/business';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { formatMemberName } from '@/stores/business/format';
import { useFormatter } from '@/stores/format';
import { useRecord, useRecords } from '@/stores/records';
import { SectionHeading } from '../SectionHeading';
import { TimeEntryRow } from './TimeEntryRow';

type LineProps = { line: TimesheetLine; zone: string; showsName: boolean };

function TimesheetLineRow({ line, zone, showsName }: LineProps) {
  const { t } = useTranslation();
  const { entry } = line;
  const job = useRecord(jobKind, entry.jobId);
  const detail = useRecords((records) =>
    showsName
      ? formatMemberName(records, entry.businessId, entry.userId)
      : job && records.get(clientKind, job.clientId)?.name,
  );
  return (
    <TimeEntryRow
      entry={entry}
      range={line}
      zone={zone}
      title={job?.title ?? t('business.jobs.hidden')}
      detail={detail}
    />
  );
}

type Props = { timesheet: Timesheet; showsNames: boolean; header: ReactNode };

export function TimesheetList({ timesheet: { days, zone }, showsNames, header }: Props) {
  const { t } = useTranslation();
  const { formatDate, formatDuration } = useFormatter();
  return (
    <List
      items={days.flatMap((day) => (day.lines.length > 0 ? [day, ...day.lines] : []))}
      getKey={(item) => ('date' in item ? item.date : `${item.entry.id} ${item.start}`)}
      getItemType={(item) => ('date' in item ? 'day' : 'line')}
      renderItem={(item) =>
        'date' in item ? (
          <SectionHeading
            title={formatDate(item.date, 'full')}
            summary={formatDuration(item.minuteCount)}
          />
        ) : (
          <TimesheetLineRow line={item} zone={zone} showsName={showsNames} />
        )
      }
      header={header}
      empty={
        <EmptyState
          icon="clock"
          title={t('business.timesheet.emptyTitle')}
          message={t('business.timesheet.emptyMessage')}
        />
      }
    />
  );
}

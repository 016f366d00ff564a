import {
  clientKind,
  listJobGroups,
  type Job,
  type JobFilter,
  type JobGroup,
  type JobGroupName,
} from '@daycomb/core/business';
import { getDateRange } from '@daycomb/core/calendar';
import type { RecordReader } from '@daycomb/core/records';
import { createSearch } from '@daycomb/core/text';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { NoMatches } from '@/components/ui/NoMatches';
import { useClock, useLocale } from '@/stores/clock';
import { joinDetails } from '@/stores/format';
import { useRecords } from '@/stores/records';
import type { SectionListProps } from '../home/section';
import { SectionHeading } from '../SectionHeading';
import { JobRow } from './JobRow';

type JobListItem = Job | JobGroupName;

function isGroupName(item: JobListItem): item is JobGroupName {
  return typeof item === 'string';
}

function listGroupItems({ name, jobs }: JobGroup): readonly JobListItem[] {
  return name && jobs.length > 0 ? [name, ...jobs] : jobs;
}

function createJobSearch(records: RecordReader, groups: JobGroup[]) {
  const clientNames = new Map(records.list(clientKind).map(({ id, name }) => [id, name]));
  return createSearch(
    groups.flatMap(({ jobs }) => jobs),
    ({ title, address, clientId }) => joinDetails(title, clientNames.get(clientId), address),
  );
}

export function JobList({ membership, query, filter, header }: SectionListProps<JobFilter>) {
  const { t } = useTranslation();
  const { business, isAdmin } = membership;
  const today = useClock((clock) => clock.today);
  const zone = useLocale((locale) => locale.zone);
  const groups = useRecords(
    useCallback(
      (records) => listJobGroups(records, business.id, filter, getDateRange(today, today, zone)),
      [business.id, filter, today, zone],
    ),
  );
  const searchJobs = useRecords(
    useCallback((records) => createJobSearch(records, groups), [groups]),
  );
  const items = useMemo(
    () => (query ? searchJobs(query) : groups.flatMap(listGroupItems)),
    [groups, query, searchJobs],
  );

  const emptyMessage = t(
    isAdmin ? 'business.jobs.emptyMessage' : 'business.jobs.emptyWorkerMessage',
  );
  return (
    <List<JobListItem>
      items={items}
      getKey={(item) => (isGroupName(item) ? item : item.id)}
      getItemType={(item) => typeof item}
      renderItem={(item) =>
        isGroupName(item) ? (
          <SectionHeading title={t(`business.jobs.groups.${item}`)} />
        ) : (
          <JobRow job={item} />
        )
      }
      header={header}
      empty={
        query ? (
          <NoMatches />
        ) : (
          <EmptyState
            icon="briefcase"
            title={t('business.jobs.emptyTitle')}
            message={emptyMessage}
          />
        )
      }
    />
  );
}

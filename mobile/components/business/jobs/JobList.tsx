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
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { NoMatches } from '@/components/ui/NoMatches';
import { useClock, useLocale } from '@/stores/clock';
import { joinDetails } from '@/stores/format';
import { useListSearch } from '@/stores/listSearch';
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

function GroupHeading({ name }: { name: JobGroupName }) {
  const { t } = useTranslation();
  return <SectionHeading title={t(`business.jobs.groups.${name}`)} />;
}

function renderItem(item: JobListItem) {
  return isGroupName(item) ? <GroupHeading name={item} /> : <JobRow job={item} />;
}

function getSearchText({ title, address, clientId }: Job, records: RecordReader): string {
  return joinDetails(title, records.get(clientKind, clientId)?.name, address);
}

export function JobList({
  membership,
  query,
  filter,
  searchFilter,
  header,
}: SectionListProps<JobFilter>) {
  const { t } = useTranslation();
  const { business, isAdmin } = membership;
  const today = useClock((clock) => clock.today);
  const zone = useLocale((locale) => locale.zone);
  const day = useMemo(() => getDateRange(today, today, zone), [today, zone]);
  const items = useRecords(
    useCallback(
      (records) => listJobGroups(records, business.id, filter, day).flatMap(listGroupItems),
      [business.id, filter, day],
    ),
  );
  const listSearchedJobs = useCallback(
    (records: RecordReader) =>
      listJobGroups(records, business.id, searchFilter, day).flatMap(({ jobs }) => jobs),
    [business.id, searchFilter, day],
  );
  const matches = useListSearch(listSearchedJobs, getSearchText, query);

  const emptyMessage = t(
    isAdmin ? 'business.jobs.emptyMessage' : 'business.jobs.emptyWorkerMessage',
  );
  return (
    <List<JobListItem>
      items={matches ?? items}
      query={query}
      getKey={(item) => (isGroupName(item) ? item : item.id)}
      getItemType={(item) => typeof item}
      renderItem={renderItem}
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

import {
  clientKind,
  listJobGroups,
  type Job,
  type JobFilter,
  type JobGroupName,
} from '@daycomb/core/business';
import { getDateRange } from '@daycomb/core/calendar';
import { searchItems } from '@daycomb/core/text';
import { useCallback } from 'react';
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
  const items = useRecords(
    useCallback(
      (records) =>
        groups.flatMap(({ name, jobs }): readonly JobListItem[] => {
          const matches = searchItems(jobs, query, ({ title, address, clientId }) =>
            joinDetails(title, records.get(clientKind, clientId)?.name, address),
          );
          return name && matches.length > 0 ? [name, ...matches] : matches;
        }),
      [groups, query],
    ),
  );

  const emptyMessage = t(
    isAdmin ? 'business.jobs.emptyMessage' : 'business.jobs.emptyWorkerMessage',
  );
  return (
    <List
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

import { listTeamMembers } from '@daycomb/core/business';
import { getActivePlan, PLAN_LIMITS, PLAN_NAMES } from '@daycomb/core/plans';
import { searchItems } from '@daycomb/core/text';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { NoMatches } from '@/components/ui/NoMatches';
import { useClock } from '@/stores/clock';
import { useRecords } from '@/stores/records';
import type { SectionListProps } from '../home/section';
import { SectionHeading } from '../SectionHeading';
import { TeamMemberRow } from './TeamMemberRow';

export const TEAM_FILTERS = ['all', 'active', 'invited'] as const;

type Props = SectionListProps<(typeof TEAM_FILTERS)[number]>;

export function TeamList({ membership, query, filter, header }: Props) {
  const { t } = useTranslation();
  const { business, isAdmin } = membership;
  const members = useRecords((records) => listTeamMembers(records, business.id));
  const plan = useClock(({ now }) => getActivePlan(business, now));
  const limit = PLAN_LIMITS[plan].teamMembers;
  const count = members.filter(({ role }) => role !== 'owner').length;
  const filteredMembers = members.filter(({ status }) => filter === 'all' || status === filter);

  return (
    <List
      items={searchItems(
        filteredMembers,
        query,
        ({ displayName, handle }) => `${displayName} @${handle}`,
      )}
      query={query}
      getKey={({ id }) => id}
      renderItem={(member) => <TeamMemberRow member={member} membership={membership} />}
      header={
        <>
          {header}
          {isAdmin && limit > 0 && Number.isFinite(limit) && (
            <SectionHeading
              title={t('business.team.capacity', { count, limit, plan: PLAN_NAMES[plan] })}
            />
          )}
        </>
      }
      empty={
        query ? <NoMatches /> : <EmptyState icon="people" title={t('business.team.emptyTitle')} />
      }
    />
  );
}

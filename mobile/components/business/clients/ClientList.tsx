import type { Client } from '@daycomb/core/business';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/common/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { NoMatches } from '@/components/ui/NoMatches';
import { useClients } from '@/stores/business/clients';
import { joinDetails } from '@/stores/format';
import { useListSearch } from '@/stores/listSearch';
import { openScreen } from '@/stores/navigation';
import type { SectionListProps } from '../home/section';

export const CLIENT_FILTERS = ['active', 'archived', 'all'] as const;

type Props = SectionListProps<(typeof CLIENT_FILTERS)[number]>;

function getSearchText({ name, address, email, phone }: Client): string {
  return joinDetails(name, address, email, phone?.replace(/[^\d+]/g, ''));
}

function filterClients(clients: Client[], filter: Props['filter']): Client[] {
  return clients.filter(({ archived }) => filter === 'all' || archived === (filter === 'archived'));
}

export function ClientList({ membership, query, filter, searchFilter, header }: Props) {
  const { t } = useTranslation();
  const { business, isAdmin } = membership;
  const allClients = useClients(business.id);
  const clients = useMemo(() => filterClients(allClients, filter), [allClients, filter]);
  const listSearchedClients = useCallback(
    () => filterClients(allClients, searchFilter),
    [allClients, searchFilter],
  );
  const matches = useListSearch(listSearchedClients, getSearchText, query);

  function renderClient({ id, name, address, phone, email, archived }: Client) {
    return (
      <ListRow
        title={name}
        subtitle={address ?? phone ?? email ?? undefined}
        trailing={archived && <Chip label={t('business.clients.filters.archived')} />}
        onPress={() => openScreen('Client', { id })}
      />
    );
  }

  function renderEmptyState() {
    if (query) return <NoMatches />;
    if (filter === 'archived')
      return <EmptyState icon="archive" title={t('business.clients.emptyArchiveTitle')} />;
    const message = t(
      isAdmin ? 'business.clients.emptyMessage' : 'business.clients.emptyWorkerMessage',
    );
    return <EmptyState icon="person" title={t('business.clients.emptyTitle')} message={message} />;
  }

  return (
    <List
      items={matches ?? clients}
      query={query}
      getKey={({ id }) => id}
      renderItem={renderClient}
      header={header}
      empty={renderEmptyState()}
    />
  );
}

import { searchItems } from '@daycomb/core/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomBar } from '../ui/BottomBar';
import { EmptyState } from '../ui/EmptyState';
import { HeaderCard } from '../ui/HeaderCard';
import { List } from '../ui/List';
import { ListRow } from '../ui/ListRow';
import { NoMatches } from '../ui/NoMatches';
import { Screen } from '../ui/Screen';
import { SearchInput } from '../ui/SearchInput';

type Props = {
  hint: string;
  items: { id: string; title: string; subtitle: string }[];
  onOpen(id: string): unknown;
};

export function ArchiveList({ hint, items, onOpen }: Props) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const footer = (
    <BottomBar>
      <SearchInput value={query} onChangeText={setQuery} />
    </BottomBar>
  );
  return (
    <Screen scrolls={false} footer={footer}>
      <HeaderCard title={t('lists.archive')} subtitle={hint} />
      <List
        items={searchItems(items, query, ({ title }) => title)}
        getKey={({ id }) => id}
        renderItem={({ id, ...text }) => <ListRow {...text} onPress={() => onOpen(id)} />}
        empty={
          query ? <NoMatches /> : <EmptyState icon="archive" title={t('lists.archiveEmpty')} />
        }
      />
    </Screen>
  );
}

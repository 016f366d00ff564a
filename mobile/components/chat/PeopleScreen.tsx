import type { Profile } from '@daycomb/core/chat';
import { useState, type ReactElement, type ReactNode } from 'react';
import { filterProfiles } from '@/stores/chat/people';
import { IconButton } from '../common/IconButton';
import { BottomBar } from '../ui/BottomBar';
import { HeaderCard } from '../ui/HeaderCard';
import { List } from '../ui/List';
import { NoMatches } from '../ui/NoMatches';
import { Screen } from '../ui/Screen';
import { SearchInput } from '../ui/SearchInput';

type Props = {
  title: string;
  subtitle: string;
  profiles: Profile[];
  renderProfile(profile: Profile): ReactElement;
  empty?: ReactNode;
  addAction?: { label: string; onPress(): unknown };
};

/** A searchable list of people whom the device already knows. */
export function PeopleScreen({
  title,
  subtitle,
  profiles,
  renderProfile,
  empty,
  addAction,
}: Props) {
  const [query, setQuery] = useState('');
  const footer = (
    <BottomBar>
      <SearchInput value={query} onChangeText={setQuery} />
      {addAction && <IconButton variant="primary" icon="plus" {...addAction} />}
    </BottomBar>
  );
  return (
    <Screen scrolls={false} footer={footer}>
      <HeaderCard title={title} subtitle={subtitle} />
      <List
        items={filterProfiles(profiles, query)}
        getKey={({ id }) => id}
        renderItem={renderProfile}
        empty={profiles.length > 0 ? <NoMatches /> : empty}
      />
    </Screen>
  );
}

import type { Profile } from '@daycomb/core/chat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePeopleSearch } from '@/stores/chat/people';
import { Hexagon } from '../icons/Hexagon';
import { EmptyState } from '../ui/EmptyState';
import { List } from '../ui/List';
import { RemoteState } from '../ui/RemoteState';
import { PersonRow } from './PersonRow';

type Props = {
  query: string;
  /** Makes the rows checkboxes. */
  selected?: readonly Profile[];
  excludedIds?: readonly string[];
  header?: ReactNode;
  onSelect(profile: Profile): unknown;
};

/** The user's contacts, and anyone whose handle starts with `query`. */
export function PeopleList({ query, selected, excludedIds = [], header, onSelect }: Props) {
  const { t } = useTranslation();
  const { profiles, remote } = usePeopleSearch(query);
  const isSearching = query.trim() !== '';
  const unlistedSelection = isSearching
    ? []
    : (selected ?? []).filter(({ id }) => !profiles.some((profile) => profile.id === id));

  function renderProfile(profile: Profile) {
    if (!selected) return <PersonRow profile={profile} onPress={() => onSelect(profile)} />;
    const isSelected = selected.some(({ id }) => id === profile.id);
    return (
      <PersonRow
        profile={profile}
        role="checkbox"
        aria-checked={isSelected}
        fill={isSelected ? 'cell' : undefined}
        trailing={<Hexagon variant={isSelected ? 'solid' : 'outline'} />}
        onPress={() => onSelect(profile)}
      />
    );
  }

  function renderEmptyState() {
    if (isSearching && (remote.isLoading || remote.error)) return <RemoteState remote={remote} />;
    const state = isSearching ? 'noMatches' : 'noContacts';
    return (
      <EmptyState
        icon="search"
        title={t(`chat.people.${state}.title`)}
        message={t(`chat.people.${state}.message`)}
      />
    );
  }

  return (
    <List
      items={[...unlistedSelection, ...profiles].filter(({ id }) => !excludedIds.includes(id))}
      getKey={({ id }) => id}
      renderItem={renderProfile}
      header={header}
      empty={renderEmptyState()}
    />
  );
}

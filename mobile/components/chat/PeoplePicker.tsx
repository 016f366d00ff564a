import type { Profile } from '@daycomb/core/chat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getDisplayName } from '@/stores/chat/people';
import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { BottomBar } from '../ui/BottomBar';
import { HeaderCard } from '../ui/HeaderCard';
import { ModalScreen } from '../ui/ModalScreen';
import { Screen } from '../ui/Screen';
import { SearchInput } from '../ui/SearchInput';
import { PeopleList } from './PeopleList';

type Props = {
  title: string;
  hint?: string;
  initialSelection?: readonly Profile[];
  excludedIds?: readonly string[];
  /** Confirms the first person who is tapped. */
  isSingle?: boolean;
  /** The caller closes the picker. An error is shown, and keeps the selection. */
  onConfirm(profiles: Profile[]): unknown;
  onDismiss(): void;
};

function PeoplePickerContent(props: Props) {
  const { title, hint, initialSelection = [], excludedIds, isSingle, onConfirm, onDismiss } = props;
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [selected, setSelected] = useState([...initialSelection]);

  function toggleProfile(profile: Profile) {
    const others = selected.filter(({ id }) => id !== profile.id);
    setSelected(others.length < selected.length ? others : [...selected, profile]);
    setQuery('');
  }

  const footer = (
    <BottomBar onBack={onDismiss}>
      <SearchInput label={t('chat.people.search')} value={query} onChangeText={setQuery} />
      {!isSingle && (
        <Button variant="primary" label={t('common.done')} onPress={() => onConfirm(selected)} />
      )}
    </BottomBar>
  );
  return (
    <Screen scrolls={false} footer={footer}>
      <HeaderCard title={title} subtitle={hint}>
        {!isSingle && (
          <Text size="label" numberOfLines={2}>
            {selected.map(getDisplayName).join(', ') || t('chat.people.noneChosen')}
          </Text>
        )}
      </HeaderCard>
      <PeopleList
        query={query}
        selected={isSingle ? undefined : selected}
        excludedIds={excludedIds}
        onSelect={isSingle ? (profile) => onConfirm([profile]) : toggleProfile}
      />
    </Screen>
  );
}

/** A full-screen choice among contacts and handle matches, open while mounted. */
export function PeoplePicker(props: Props) {
  return (
    <ModalScreen label={props.title} onDismiss={props.onDismiss}>
      <PeoplePickerContent {...props} />
    </ModalScreen>
  );
}

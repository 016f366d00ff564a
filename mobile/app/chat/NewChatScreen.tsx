import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PeopleList } from '@/components/chat/PeopleList';
import { Button } from '@/components/common/Button';
import { BottomBar } from '@/components/ui/BottomBar';
import { HeaderCard } from '@/components/ui/HeaderCard';
import { Screen } from '@/components/ui/Screen';
import { SearchInput } from '@/components/ui/SearchInput';
import { openDirectChat } from '@/stores/chat/conversationActions';
import { openScreen } from '@/stores/navigation';

export function NewChatScreen() {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const footer = (
    <>
      {query === '' && (
        <Button icon="people" label={t('chat.group.new')} onPress={() => openScreen('NewGroup')} />
      )}
      <BottomBar>
        <SearchInput label={t('chat.people.search')} value={query} onChangeText={setQuery} />
      </BottomBar>
    </>
  );
  return (
    <Screen scrolls={false} footer={footer}>
      <HeaderCard title={t('chat.newChat.title')} subtitle={t('chat.newChat.subtitle')} />
      <PeopleList query={query} onSelect={({ id }) => openDirectChat(id)} />
    </Screen>
  );
}

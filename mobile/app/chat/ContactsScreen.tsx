import { useTranslation } from 'react-i18next';
import { PeopleScreen } from '@/components/chat/PeopleScreen';
import { PersonRow } from '@/components/chat/PersonRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { showPersonMenu } from '@/stores/chat/conversationActions';
import { listContactProfiles } from '@/stores/chat/people';
import { openScreen } from '@/stores/navigation';
import { useRecords } from '@/stores/records';

export function ContactsScreen() {
  const { t } = useTranslation();
  return (
    <PeopleScreen
      title={t('chat.contacts.title')}
      subtitle={t('chat.contacts.subtitle')}
      profiles={useRecords(listContactProfiles)}
      renderProfile={(profile) => (
        <PersonRow profile={profile} onPress={() => showPersonMenu(profile.id)} />
      )}
      empty={
        <EmptyState
          icon="people"
          title={t('chat.contacts.emptyTitle')}
          message={t('chat.contacts.emptyMessage')}
        />
      }
      addAction={{ label: t('chat.newChat.title'), onPress: () => openScreen('NewChat') }}
    />
  );
}

import type { Conversation, Profile } from '@daycomb/core/chat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { addGroupMembers } from '@/stores/chat/conversationActions';
import { openLink, openScreen } from '@/stores/navigation';
import { ListRow } from '../ui/ListRow';
import { PeoplePicker } from './PeoplePicker';

type Props = { group: Conversation };

export function GroupAdminRows({ group: { id, memberIds, invitedIds } }: Props) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  async function addPeople(profiles: Profile[]) {
    if (profiles.length > 0)
      await addGroupMembers(
        id,
        profiles.map((profile) => profile.id),
      );
    setIsPickerOpen(false);
  }

  return (
    <>
      <ListRow
        icon="plus"
        title={t('chat.group.addPeople')}
        onPress={() => setIsPickerOpen(true)}
      />
      <ListRow
        icon="share"
        title={t('chat.group.sendCard')}
        onPress={() => openLink(`/share/group/${id}`)}
      />
      <ListRow
        icon="edit"
        title={t('chat.group.rename')}
        onPress={() => openScreen('RenameGroup', { id })}
      />
      {isPickerOpen && (
        <PeoplePicker
          title={t('chat.group.addPeople')}
          hint={t('chat.group.hint')}
          excludedIds={[...memberIds, ...invitedIds]}
          onConfirm={addPeople}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

import type { Profile } from '@daycomb/core/chat';
import { useTranslation } from 'react-i18next';
import { PeopleScreen } from '@/components/chat/PeopleScreen';
import { PersonRow } from '@/components/chat/PersonRow';
import { Chip } from '@/components/common/Chip';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { showPersonMenu } from '@/stores/chat/conversationActions';
import { useChat } from '@/stores/chat/conversations';
import { listProfiles } from '@/stores/chat/people';
import type { ScreenProps } from '@/stores/navigation';
import { useRecords } from '@/stores/records';
import { getSession } from '@/stores/session';

export function GroupMembersScreen({ route }: ScreenProps<'GroupMembers'>) {
  const { t } = useTranslation();
  const chat = useChat(route.params.id);
  const { memberIds = [], invitedIds = [], adminIds = [] } = chat?.conversation ?? {};
  const profiles = useRecords((records) =>
    [memberIds, invitedIds].flatMap((ids) => listProfiles(records, ids)),
  );
  if (!chat) return <MissingRecordScreen />;

  function renderMember(profile: Profile) {
    const isSelf = profile.id === getSession().userId;
    const chips = (
      <>
        {adminIds.includes(profile.id) && <Chip label={t('chat.group.admin')} />}
        {invitedIds.includes(profile.id) && <Chip tone="warning" label={t('chat.group.invited')} />}
      </>
    );
    return (
      <PersonRow
        profile={profile}
        trailing={chips}
        onPress={isSelf ? undefined : () => showPersonMenu(profile.id, chat?.conversation)}
      />
    );
  }

  return (
    <PeopleScreen
      title={t('chat.group.members')}
      subtitle={chat.title}
      profiles={profiles}
      renderProfile={renderMember}
    />
  );
}

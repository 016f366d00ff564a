import { getPeerId, muteConversation, type Conversation } from '@daycomb/core/chat';
import { useTranslation } from 'react-i18next';
import { AvatarCard, LARGE_AVATAR_SIZE } from '@/components/chat/AvatarCard';
import { ConversationAvatar } from '@/components/chat/ConversationAvatar';
import { GroupAdminRows } from '@/components/chat/GroupAdminRows';
import { ToggleRow } from '@/components/forms/ToggleRow';
import { BottomBar } from '@/components/ui/BottomBar';
import { ListRow } from '@/components/ui/ListRow';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { Screen } from '@/components/ui/Screen';
import { confirmLeaving, listRelationshipActions } from '@/stores/chat/conversationActions';
import { getConversationSubtitle, joinMemberNames, useChat } from '@/stores/chat/conversations';
import { openScreen, type ScreenProps } from '@/stores/navigation';
import { runCommand, useRecords } from '@/stores/records';
import { getSession } from '@/stores/session';

const PREVIEWED_MEMBER_COUNT = 6;

function PeerRows({ peerId }: { peerId: string }) {
  const actions = useRecords((records) => listRelationshipActions(records, peerId));
  return actions.map(({ label, icon, isDestructive, onPress }) => (
    <ListRow
      key={label}
      icon={icon}
      title={label}
      tone={isDestructive ? 'bad' : 'text'}
      onPress={onPress}
    />
  ));
}

function GroupRows({ group }: { group: Conversation }) {
  const { t } = useTranslation();
  const { id, memberIds, adminIds } = group;
  const { userId } = getSession();
  const names = useRecords((records) =>
    joinMemberNames(records, memberIds.slice(0, PREVIEWED_MEMBER_COUNT)),
  );
  return (
    <>
      <ListRow
        icon="people"
        title={t('chat.group.members')}
        subtitle={memberIds.length > PREVIEWED_MEMBER_COUNT ? `${names}…` : names}
        onPress={() => openScreen('GroupMembers', { id })}
      />
      {adminIds.includes(userId) && <GroupAdminRows group={group} />}
      {memberIds.includes(userId) && (
        <ListRow
          icon="signOut"
          tone="bad"
          title={t('chat.leave.action')}
          onPress={() => confirmLeaving(group)}
        />
      )}
    </>
  );
}

export function ConversationDetailsScreen({ route }: ScreenProps<'ConversationDetails'>) {
  const { id } = route.params;
  const { t } = useTranslation();
  const chat = useChat(id);
  const subtitle = useRecords((records) =>
    chat ? getConversationSubtitle(records, chat.conversation) : '',
  );
  if (!chat) return <MissingRecordScreen />;

  const { conversation, membership } = chat;
  const peerId = getPeerId(conversation, getSession().userId);
  return (
    <Screen footer={<BottomBar title={t('chat.details.title')} />}>
      <AvatarCard
        avatar={<ConversationAvatar conversation={conversation} size={LARGE_AVATAR_SIZE} />}
        title={chat.title}
        subtitle={subtitle}
      />
      <ToggleRow
        label={t('chat.details.mute')}
        description={t('chat.details.muteDescription')}
        value={membership.isMuted}
        onChange={(isMuted) => runCommand(muteConversation, { id, isMuted })}
      />
      {conversation.type === 'group' && <GroupRows group={conversation} />}
      {peerId !== undefined && <PeerRows peerId={peerId} />}
      <ListRow
        icon="flag"
        tone="bad"
        title={t('chat.report.action')}
        onPress={() => openScreen('ReportConversation', { conversationId: id })}
      />
    </Screen>
  );
}

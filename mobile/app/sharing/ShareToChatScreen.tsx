import { useTranslation } from 'react-i18next';
import { ConversationAvatar } from '@/components/chat/ConversationAvatar';
import { Icon } from '@/components/icons/Icon';
import { SearchListScreen } from '@/components/ui/SearchListScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { useChatList } from '@/stores/chat/conversations';
import { openScreen, replaceScreen, type ScreenProps } from '@/stores/navigation';
import { useRecords } from '@/stores/records';
import { findTargetTitle, sendCard } from '@/stores/sharing/sending';

export function ShareToChatScreen({ route }: ScreenProps<'ShareToChat'>) {
  const target = route.params;
  const { t } = useTranslation();
  const title = useRecords((records) => findTargetTitle(records, target));
  const { chats } = useChatList();
  if (title === undefined) return <MissingRecordScreen />;

  async function sendToChat(conversationId: string) {
    if (await sendCard(conversationId, target))
      replaceScreen('Conversation', { id: conversationId });
  }

  const purpose = target.type === 'handover' ? 'handover' : 'send';
  return (
    <SearchListScreen
      title={t(`sharing.${purpose}.chatTitle`, { title })}
      hint={t(`sharing.${purpose}.chatHint`)}
      items={chats.filter(({ conversation }) => conversation.id !== target.targetId)}
      getKey={({ conversation }) => conversation.id}
      renderItem={(chat) => (
        <ListRow
          title={chat.title}
          leading={<ConversationAvatar conversation={chat.conversation} />}
          trailing={<Icon name="send" size={20} />}
          onPress={() => sendToChat(chat.conversation.id)}
        />
      )}
      empty={
        <EmptyState
          icon="chat"
          title={t('sharing.send.noChatsTitle')}
          message={t('sharing.send.noChatsMessage')}
          action={{ label: t('sharing.send.startChat'), onPress: () => openScreen('NewChat') }}
        />
      }
    />
  );
}

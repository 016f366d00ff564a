import { getPeerId, isBlocked, isContact, unblockUser } from '@daycomb/core/chat';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Composer } from '@/components/chat/Composer';
import { ConversationHeader } from '@/components/chat/ConversationHeader';
import { MessageList, type MessageListHandle } from '@/components/chat/MessageList';
import { RequestBar } from '@/components/chat/RequestBar';
import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { BottomBar } from '@/components/ui/BottomBar';
import { EmptyState } from '@/components/ui/EmptyState';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { Screen } from '@/components/ui/Screen';
import { getMemberName, useChat, type Chat } from '@/stores/chat/conversations';
import { useReadTracking } from '@/stores/chat/reading';
import type { ScreenProps } from '@/stores/navigation';
import { runCommand, useRecords, useUser } from '@/stores/records';

type FooterProps = { chat: Chat; onSend(): void };

function ConversationFooter({ chat: { conversation, membership }, onSend }: FooterProps) {
  const { t } = useTranslation();
  const user = useUser();
  const peerId = getPeerId(conversation, user.id);
  const isPeerBlocked = useRecords((records) => isBlocked(records, peerId));
  const isStranger = useRecords((records) => peerId !== undefined && !isContact(records, peerId));

  if (peerId && isPeerBlocked) {
    return (
      <BottomBar title={t('chat.conversation.blocked')}>
        <Button
          variant="primary"
          label={t('chat.block.undo')}
          onPress={() => runCommand(unblockUser, { otherUserId: peerId })}
        />
      </BottomBar>
    );
  }
  if (membership.status === 'pending')
    return <RequestBar conversation={conversation} membership={membership} />;
  if (conversation.type === 'direct' && !peerId)
    return <BottomBar title={t('chat.conversation.accountDeleted')} />;

  const refusesReplies = peerId !== undefined && user.messagePolicy === 'nobody';
  return (
    <>
      {(refusesReplies || (isStranger && membership.status === 'active')) && (
        <Text size="caption" tone="secondary" align="center">
          {t(refusesReplies ? 'chat.conversation.repliesRefused' : 'chat.request.outgoing')}
        </Text>
      )}
      <Composer conversationId={conversation.id} onSend={onSend} />
    </>
  );
}

export function ConversationScreen({ route }: ScreenProps<'Conversation'>) {
  const { id, seq } = route.params;
  const { t } = useTranslation();
  const chat = useChat(id);
  const name = useRecords((records) => getMemberName(records, chat?.membership.invitedById));
  const listRef = useRef<MessageListHandle>(null);
  useReadTracking(id);
  if (!chat) return <MissingRecordScreen />;

  const isGroup = chat.conversation.type === 'group';
  const isRequest = chat.membership.status !== 'active';
  return (
    <Screen
      scrolls={false}
      footer={<ConversationFooter chat={chat} onSend={() => listRef.current?.showLatest()} />}
    >
      <ConversationHeader chat={chat} />
      {isGroup && isRequest ? (
        <EmptyState
          icon="people"
          title={t('chat.request.invitedBy', { name })}
          message={t('chat.request.groupExplanation')}
        />
      ) : (
        <MessageList
          key={`${id}/${seq}`}
          ref={listRef}
          conversationId={id}
          isGroup={isGroup}
          isRequest={isRequest}
          initialSeq={Number(seq) || undefined}
        />
      )}
    </Screen>
  );
}

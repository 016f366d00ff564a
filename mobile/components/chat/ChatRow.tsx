import { isBlocked, type ConversationSummary } from '@daycomb/core/chat';
import type { RecordReader } from '@daycomb/core/records';
import { toLocalDate } from '@daycomb/core/time';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { INSET } from '@/constants/theme';
import { getMemberName, getMessagePreview, type Chat } from '@/stores/chat/conversations';
import { useDraft } from '@/stores/chat/drafts';
import { useUnsentStatus } from '@/stores/chat/timeline';
import { useClock, useLocale } from '@/stores/clock';
import { useFormatter } from '@/stores/format';
import { openScreen } from '@/stores/navigation';
import { useRecords } from '@/stores/records';
import { getSession } from '@/stores/session';
import { Badge } from '../common/Badge';
import { Column, Row } from '../common/Layout';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { Icon } from '../icons/Icon';
import { ConversationAvatar } from './ConversationAvatar';

type Props = Chat & { summary?: ConversationSummary };

export const ChatRow = memo(function ChatRow({ conversation, membership, title, summary }: Props) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatter();
  const today = useClock((clock) => clock.today);
  const { zone } = useLocale();
  const draftText = useDraft(conversation.id).text.trim();
  const unsentStatus = useUnsentStatus(conversation.id);
  const { lastMessage, unreadCount = 0 } = summary ?? {};

  function getPreview(records: RecordReader): string {
    if (unsentStatus)
      return t(unsentStatus === 'refused' ? 'chat.list.notSent' : 'chat.message.sending');
    if (draftText) return t('chat.list.draft', { text: draftText });
    if (membership.status === 'pending' && conversation.type === 'group') {
      return t('chat.request.invitedBy', { name: getMemberName(records, membership.invitedById) });
    }
    if (!lastMessage) return t('chat.conversation.emptyTitle');
    const { senderId, deletedAt } = lastMessage;
    if (isBlocked(records, senderId)) return t('chat.message.blocked');
    const text = getMessagePreview(lastMessage);
    const hasName =
      !deletedAt && (conversation.type === 'group' || senderId === getSession().userId);
    return hasName
      ? t('chat.list.preview', { name: getMemberName(records, senderId), text })
      : text;
  }

  function formatSentAt(sentAt: string): string {
    const date = toLocalDate(sentAt, zone);
    return date === today ? formatTime(sentAt) : formatDate(date, 'short');
  }

  const preview = useRecords(getPreview);
  const time = lastMessage && formatSentAt(lastMessage.sentAt);
  const labelParts = [
    title,
    unreadCount > 0 && t('chat.list.unread', { count: unreadCount }),
    membership.isMuted && t('chat.list.muted'),
    preview,
    time,
  ];
  return (
    <Touchable
      isOutlined
      aria-label={labelParts.filter(Boolean).join(', ')}
      fill={unreadCount > 0 && !membership.isMuted ? 'solid' : undefined}
      onPress={() => openScreen('Conversation', { id: conversation.id })}
      style={styles.row}
    >
      <ConversationAvatar conversation={conversation} size={46} />
      <Column gap={3} fills>
        <Row>
          <Text numberOfLines={2} fills>
            {title}
          </Text>
          <Text size="caption" tone="secondary">
            {time}
          </Text>
        </Row>
        <Row>
          <Text
            size="caption"
            tone={unsentStatus === 'refused' ? 'bad' : 'secondary'}
            numberOfLines={2}
            fills
          >
            {preview}
          </Text>
          {membership.isMuted && <Icon name="bellOff" size={18} tone="secondary" />}
          <Badge count={unreadCount} />
        </Row>
      </Column>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: INSET, padding: INSET },
});

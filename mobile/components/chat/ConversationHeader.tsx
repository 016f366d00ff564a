import { getPeerId, type Conversation } from '@daycomb/core/chat';
import { useTranslation } from 'react-i18next';
import { INSET, MIN_TARGET_SIZE } from '@/constants/theme';
import { getConversationTitle, joinMemberNames } from '@/stores/chat/conversations';
import { formatHandle, useProfile } from '@/stores/chat/people';
import { useTypingUserIds } from '@/stores/chat/typing';
import { joinDetails } from '@/stores/format';
import { openScreen } from '@/stores/navigation';
import { useRecords } from '@/stores/records';
import { getSession } from '@/stores/session';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { Column, Row } from '../common/Layout';
import { Text } from '../common/Text';
import { ConversationAvatar } from './ConversationAvatar';

type Props = { conversation: Conversation; hasDetailsButton?: boolean; grows?: boolean };

export function ConversationHeader({ conversation, hasDetailsButton, grows }: Props) {
  const { t } = useTranslation();
  const { id, type, memberIds } = conversation;
  const title = useRecords((records) => getConversationTitle(records, conversation));
  const peer = useProfile(getPeerId(conversation, getSession().userId));
  const typingIds = useTypingUserIds(id);
  const names = useRecords((records) => joinMemberNames(records, typingIds));
  const subtitle = joinDetails(
    type === 'group'
      ? t('chat.group.memberCount', { count: memberIds.length })
      : formatHandle(peer),
    names && t('chat.conversation.typing', { names, count: typingIds.length }),
  );
  // Above the messages, the header leaves them room even with the keyboard open.
  const lineCount = hasDetailsButton ? 2 : undefined;
  return (
    <Card grows={grows}>
      <Row gap={INSET}>
        <ConversationAvatar
          conversation={conversation}
          size={hasDetailsButton ? MIN_TARGET_SIZE : 80}
        />
        <Column gap={0} fills>
          <Text role="heading" size="title" numberOfLines={lineCount}>
            {title}
          </Text>
          <Text size="caption" tone="secondary" numberOfLines={lineCount}>
            {subtitle}
          </Text>
        </Column>
        {hasDetailsButton && (
          <IconButton
            isCompact
            icon="more"
            label={t('chat.details.title')}
            onPress={() => openScreen('ConversationDetails', { id })}
          />
        )}
      </Row>
    </Card>
  );
}

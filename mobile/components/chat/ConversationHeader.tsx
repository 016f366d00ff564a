import { useTranslation } from 'react-i18next';
import { INSET, MAX_CONTROL_FONT_SCALE, MIN_TARGET_SIZE } from '@/constants/theme';
import { getConversationSubtitle, joinMemberNames, type Chat } from '@/stores/chat/conversations';
import { useTypingUserIds } from '@/stores/chat/typing';
import { joinDetails } from '@/stores/format';
import { openScreen } from '@/stores/navigation';
import { useRecords } from '@/stores/records';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { Column, Row } from '../common/Layout';
import { Text } from '../common/Text';
import { ConversationAvatar } from './ConversationAvatar';

type Props = { chat: Chat };

/** Its lines are capped, to leave the messages room while the keyboard is open. */
export function ConversationHeader({ chat: { conversation, title } }: Props) {
  const { t } = useTranslation();
  const typingIds = useTypingUserIds(conversation.id);
  const subtitle = useRecords((records) => {
    const names = joinMemberNames(records, typingIds);
    return joinDetails(
      getConversationSubtitle(records, conversation),
      names && t('chat.conversation.typing', { names, count: typingIds.length }),
    );
  });
  return (
    <Card>
      <Row gap={INSET}>
        <ConversationAvatar conversation={conversation} size={MIN_TARGET_SIZE} />
        <Column gap={0} fills>
          <Text
            role="heading"
            size="title"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          >
            {title}
          </Text>
          <Text
            size="caption"
            tone="secondary"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          >
            {subtitle}
          </Text>
        </Column>
        <IconButton
          isCompact
          icon="more"
          label={t('chat.details.title')}
          onPress={() => openScreen('ConversationDetails', { id: conversation.id })}
        />
      </Row>
    </Card>
  );
}

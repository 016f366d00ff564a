import { declineConversation, type Conversation, type Membership } from '@daycomb/core/chat';
import { useTranslation } from 'react-i18next';
import { acceptRequest, confirmBlock } from '@/stores/chat/conversationActions';
import { getMemberName, getRequesterId } from '@/stores/chat/conversations';
import { goBack } from '@/stores/navigation';
import { runCommand, useRecords } from '@/stores/records';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Row } from '../common/Layout';
import { Text } from '../common/Text';
import { BottomBar } from '../ui/BottomBar';

type Props = { conversation: Conversation; membership: Membership };

/** Answers a message request or a group invitation. */
export function RequestBar({ conversation, membership }: Props) {
  const { t } = useTranslation();
  const requesterId = getRequesterId(conversation, membership);
  const name = useRecords((records) => getMemberName(records, requesterId));

  function handleDecline() {
    runCommand(declineConversation, { id: conversation.id });
    goBack();
  }

  async function handleBlock(userId: string) {
    if (!(await confirmBlock(userId))) return;
    // A message request stays pending, so that unblocking brings it back.
    if (conversation.type === 'group') handleDecline();
    else goBack();
  }

  return (
    <>
      {conversation.type === 'direct' && (
        <Card>
          <Text size="caption" tone="secondary">
            {t('chat.request.explanation', { name })}
          </Text>
        </Card>
      )}
      <Row align="stretch">
        {requesterId !== null && (
          <Button
            fills
            variant="destructive"
            label={t('chat.block.action')}
            onPress={() => handleBlock(requesterId)}
          />
        )}
        <Button fills label={t('chat.request.decline')} onPress={handleDecline} />
      </Row>
      <BottomBar>
        <Button
          fills
          variant="primary"
          label={t('chat.request.accept')}
          onPress={() => acceptRequest(conversation)}
        />
      </BottomBar>
    </>
  );
}

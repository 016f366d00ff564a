import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GAP, INSET } from '@/constants/theme';
import { retryUnsentMessage } from '@/stores/chat/messageActions';
import type { DisplayedMessage } from '@/stores/chat/timeline';
import { joinDetails, useFormatter } from '@/stores/format';
import { getSession } from '@/stores/session';
import { findFirstWebUrl } from '@/stores/sharing/links';
import { usePalette } from '@/stores/theme';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Row } from '../common/Layout';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { Icon } from '../icons/Icon';
import { MessageContent } from './MessageContent';
import { Quote } from './Quote';
import { Reactions } from './Reactions';

export type MessageBubbleProps = {
  message: DisplayedMessage;
  senderName?: string;
  readCount: number;
  isGroup: boolean;
  /** False in a request, whose links the user has not chosen to trust. */
  showsLinkPreview: boolean;
  onOpenMenu(message: DisplayedMessage): void;
  onOpenSeq(seq: number): unknown;
};

export function MessageBubble(props: MessageBubbleProps) {
  const { message, senderName, readCount, isGroup, showsLinkPreview, onOpenMenu, onOpenSeq } =
    props;
  const { conversationId, kind, body, replyToSeq, editedAt, deletedAt, outboxEntry } = message;
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  // In the dark palette, a cell is too close to the solid fill of the user's own messages.
  const receivedFill = usePalette().scheme === 'dark' ? 'card' : 'cell';
  const isOwn = message.senderId === getSession().userId;
  const refusal = outboxEntry?.refusal;

  function getStatus(): string {
    if (outboxEntry) return refusal?.message ?? t('chat.message.sending');
    const receipt = t(isGroup ? 'chat.message.readByCount' : 'chat.message.read', { readCount });
    return joinDetails(
      editedAt && t('chat.message.edited'),
      formatTime(message.sentAt),
      isOwn && !deletedAt && (readCount > 0 ? receipt : t('chat.message.sent')),
    );
  }

  function openMenu() {
    onOpenMenu(message);
  }

  const fill = isOwn ? 'solid' : receivedFill;
  const style = [styles.bubble, isOwn && styles.own];
  const content = (
    <>
      {senderName !== undefined && (
        <Text size="caption" tone="secondary">
          {senderName}
        </Text>
      )}
      {replyToSeq !== null && (
        <Touchable onPress={() => onOpenSeq(replyToSeq)} onLongPress={openMenu}>
          <Quote conversationId={conversationId} seq={replyToSeq} />
        </Touchable>
      )}
      <MessageContent
        message={message}
        showsLinkPreview={showsLinkPreview}
        onLongPress={openMenu}
      />
    </>
  );
  const footer = (
    <Row gap={INSET} wraps>
      <Reactions reactions={message.reactions} />
      <Text
        size="caption"
        tone={refusal ? 'bad' : 'secondary'}
        align="right"
        style={styles.growsInRow}
      >
        {getStatus()}
      </Text>
    </Row>
  );
  if (deletedAt)
    return (
      <Card fill="card" style={style}>
        {content}
        {footer}
      </Card>
    );

  // A screen reader cannot reach a control inside a button, so such a bubble gets a menu button.
  const hasControls = kind !== 'text' || replyToSeq || refusal || findFirstWebUrl(body ?? '');
  if (!hasControls) {
    return (
      <Touchable
        fill={fill}
        style={style}
        accessibilityHint={t('chat.message.options')}
        onPress={openMenu}
        onLongPress={openMenu}
      >
        {content}
        {footer}
      </Touchable>
    );
  }
  return (
    <Touchable
      fill={fill}
      style={style}
      role="group"
      accessible={false}
      tabIndex={-1}
      onPress={openMenu}
      onLongPress={openMenu}
    >
      {content}
      <Touchable
        aria-label={joinDetails(t('chat.message.options'), getStatus())}
        onPress={openMenu}
        style={styles.menuButton}
      >
        <View style={styles.growsInRow}>{footer}</View>
        <Icon name="more" size={20} tone="secondary" />
      </Touchable>
      {refusal && (
        <Button
          isCompact
          icon="repeat"
          label={t('chat.message.retry')}
          onPress={() => retryUnsentMessage(message)}
          style={styles.retry}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bubble: { alignSelf: 'flex-start', maxWidth: '84%', gap: 3, padding: INSET, paddingBottom: GAP },
  own: { alignSelf: 'flex-end' },
  growsInRow: { flexGrow: 1, flexShrink: 1 },
  menuButton: { flexDirection: 'row', alignItems: 'center', gap: INSET, marginVertical: -GAP },
  retry: { marginVertical: GAP },
});

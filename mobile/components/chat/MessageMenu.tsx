import { REACTION_EMOJIS } from '@daycomb/core/chat';
import type { RecordReader } from '@daycomb/core/records';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ROW_HEIGHT } from '@/constants/theme';
import { getMemberName, getMessagePreview, joinMemberNames } from '@/stores/chat/conversations';
import { listMessageActions, toggleReaction } from '@/stores/chat/messageActions';
import { listReceiptUserIds, type DisplayedMessage } from '@/stores/chat/timeline';
import { joinDetails, useFormatter } from '@/stores/format';
import { useRecords } from '@/stores/records';
import { getSession } from '@/stores/session';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Row } from '../common/Layout';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';

type Props = { message: DisplayedMessage; onDismiss(): void };

export function MessageMenu({ message, onDismiss }: Props) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const ownEmoji = message.reactions[getSession().userId];

  function getDetails(records: RecordReader): string {
    const names = joinMemberNames(records, listReceiptUserIds(message));
    return joinDetails(
      formatDateTime(message.sentAt),
      names && t('chat.message.readByNames', { names }),
      ...Object.entries(message.reactions).map(
        ([id, emoji]) => `${emoji} ${getMemberName(records, id)}`,
      ),
    );
  }

  function dismissAndRun(action: () => unknown) {
    onDismiss();
    return action();
  }

  const senderName = useRecords((records) => getMemberName(records, message.senderId));
  const details = useRecords(getDetails);
  return (
    <Sheet title={senderName} message={getMessagePreview(message)} onDismiss={onDismiss}>
      <Card>
        <Text size="caption" tone="secondary">
          {details}
        </Text>
      </Card>
      {!message.outboxEntry && (
        <Row>
          {REACTION_EMOJIS.map((emoji) => (
            <Touchable
              key={emoji}
              isOutlined
              aria-label={t(
                emoji === ownEmoji ? 'chat.message.removeReaction' : 'chat.message.react',
                { emoji },
              )}
              fill={emoji === ownEmoji ? 'solid' : undefined}
              onPress={() => dismissAndRun(() => toggleReaction(message, emoji))}
              style={styles.emoji}
            >
              <Text size="title" align="center" allowFontScaling={false}>
                {emoji}
              </Text>
            </Touchable>
          ))}
        </Row>
      )}
      {listMessageActions(message).map(({ label, icon, isDestructive, onPress }) => (
        <ListRow
          key={label}
          title={label}
          icon={icon}
          tone={isDestructive ? 'bad' : 'text'}
          onPress={() => dismissAndRun(onPress)}
        />
      ))}
      <Button label={t('common.cancel')} onPress={onDismiss} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ emoji: { flex: 1, minHeight: ROW_HEIGHT } });

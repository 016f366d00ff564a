import { isBlocked } from '@daycomb/core/chat';
import { addDays, toLocalDate, type LocalDate } from '@daycomb/core/time';
import { useRecyclingState } from '@shopify/flash-list';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GAP, INSET, RADIUS } from '@/constants/theme';
import { getMemberName } from '@/stores/chat/conversations';
import type { DisplayedMessage } from '@/stores/chat/timeline';
import { useClock, useLocale } from '@/stores/clock';
import { useFormatter } from '@/stores/format';
import { useRecords } from '@/stores/records';
import { getSession } from '@/stores/session';
import { usePalette } from '@/stores/theme';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { MessageBubble, type MessageBubbleProps } from './MessageBubble';

type Props = Omit<MessageBubbleProps, 'senderName'> & {
  previous?: DisplayedMessage;
  isFirstUnread: boolean;
  isHighlighted: boolean;
};

function DayDivider({ date }: { date: LocalDate }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useClock((clock) => clock.today);
  const relativeLabels = {
    [today]: t('chat.conversation.today'),
    [addDays(today, -1)]: t('chat.conversation.yesterday'),
  };
  return (
    <Text role="heading" size="caption" tone="secondary" align="center" style={styles.day}>
      {relativeLabels[date] ?? formatDate(date, 'full')}
    </Text>
  );
}

/** A bubble, with the dividers above it. */
export const MessageRow = memo(function MessageRow({
  previous,
  isFirstUnread,
  isHighlighted,
  ...props
}: Props) {
  const { message, isGroup } = props;
  const { id, senderId, sentAt } = message;
  const { t } = useTranslation();
  const { zone } = useLocale();
  const palette = usePalette();
  const sender = useRecords((records) => ({
    name: getMemberName(records, senderId),
    isBlocked: isBlocked(records, senderId),
  }));
  const [isRevealed, setIsRevealed] = useRecyclingState(false, [id]);

  const date = toLocalDate(sentAt, zone);
  const startsDay = !previous || toLocalDate(previous.sentAt, zone) < date;
  const startsTurn = startsDay || isFirstUnread || previous.senderId !== senderId;
  const showsName = isGroup && startsTurn && senderId !== getSession().userId;
  return (
    <View style={styles.row}>
      {startsDay && <DayDivider date={date} />}
      {isFirstUnread && (
        <Card style={styles.unread}>
          <Text size="caption" align="center">
            {t('chat.conversation.newMessages')}
          </Text>
        </Card>
      )}
      <View style={isHighlighted && [styles.highlight, { backgroundColor: palette.cell }]}>
        {isGroup && sender.isBlocked && !isRevealed ? (
          <Button
            isCompact
            icon="block"
            label={t('chat.message.showBlocked')}
            onPress={() => setIsRevealed(true)}
            style={styles.folded}
          />
        ) : (
          <MessageBubble {...props} senderName={showsName ? sender.name : undefined} />
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingTop: GAP },
  day: { paddingVertical: INSET },
  unread: { padding: GAP, marginBottom: GAP },
  highlight: { borderRadius: RADIUS },
  folded: { alignSelf: 'flex-start', maxWidth: '100%' },
});

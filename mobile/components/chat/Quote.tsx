import { isBlocked } from '@daycomb/core/chat';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { INSET } from '@/constants/theme';
import { getMemberName, getMessagePreview } from '@/stores/chat/conversations';
import { useMessageAt } from '@/stores/chat/timeline';
import { useRecords } from '@/stores/records';
import { usePalette } from '@/stores/theme';
import { Column } from '../common/Layout';
import { Text } from '../common/Text';

type Props = { conversationId: string; seq: number };

/** The message that a reply answers. */
export function Quote({ conversationId, seq }: Props) {
  const { t } = useTranslation();
  const message = useMessageAt(conversationId, seq);
  const name = useRecords((records) => getMemberName(records, message?.senderId));
  const isSenderBlocked = useRecords((records) => isBlocked(records, message?.senderId));
  const preview = message ? getMessagePreview(message) : t('chat.message.earlier');
  return (
    <Column gap={0} style={[styles.quote, { borderColor: usePalette().outline }]}>
      {message && (
        <Text size="caption" numberOfLines={1}>
          {name}
        </Text>
      )}
      <Text size="caption" tone="secondary" numberOfLines={2}>
        {isSenderBlocked ? t('chat.message.blocked') : preview}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ quote: { borderLeftWidth: 2, paddingLeft: INSET } });

import type { Message } from '@daycomb/core/chat';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../common/Text';
import { FileRow } from '../media/FileRow';
import { PhotoTile } from '../media/PhotoTile';
import { InviteCard } from '../sharing/InviteCard';
import { LinkedText } from '../sharing/LinkedText';
import { LinkPreviewCard } from '../sharing/LinkPreviewCard';

const ATTACHMENT_WIDTH = 270;

type Props = { message: Message; showsLinkPreview: boolean; onLongPress(): void };

export function MessageContent({ message, showsLinkPreview, onLongPress }: Props) {
  const { t } = useTranslation();
  const { kind, body, attachmentKey, fileName, sizeBytes, aspectRatio, invite } = message;
  if (message.deletedAt)
    return (
      <Text size="label" tone="secondary">
        {t('chat.message.deleted')}
      </Text>
    );
  if (invite) {
    return (
      <InviteCard
        invitationId={message.id}
        type={invite.type}
        title={body}
        onLongPress={onLongPress}
      />
    );
  }
  return (
    <>
      {attachmentKey && kind === 'image' && (
        <PhotoTile
          key={attachmentKey}
          mediaKey={attachmentKey}
          width={ATTACHMENT_WIDTH}
          aspectRatio={aspectRatio ?? 1}
          onLongPress={onLongPress}
        />
      )}
      {attachmentKey && kind === 'file' && (
        <View style={styles.attachment}>
          <FileRow
            mediaKey={attachmentKey}
            fileName={fileName ?? t('chat.message.file')}
            sizeBytes={sizeBytes ?? 0}
            onLongPress={onLongPress}
          />
        </View>
      )}
      {body !== null && <LinkedText text={body} size="label" onLongPress={onLongPress} />}
      {body !== null && showsLinkPreview && (
        <LinkPreviewCard text={body} onLongPress={onLongPress} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ attachment: { width: ATTACHMENT_WIDTH, maxWidth: '100%' } });

import { Image } from 'expo-image';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { INSET, RADIUS } from '@/constants/theme';
import { useLinkPreview } from '@/stores/sharing/linkPreviews';
import { findFirstWebUrl, getDisplayHost, openUrlInApp } from '@/stores/sharing/links';
import { Column } from '../common/Layout';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { Icon } from '../icons/Icon';

const IMAGE_SIZE = 56;

type Props = { text: string; onLongPress?(): unknown };

function UrlPreview({ url, onLongPress }: Pick<Props, 'onLongPress'> & { url: string }) {
  const preview = useLinkPreview(url);
  if (!preview) return null;
  return (
    <Touchable
      isOutlined
      role="link"
      onPress={() => openUrlInApp(url)}
      onLongPress={onLongPress}
      style={styles.card}
    >
      {preview.imageUri ? (
        <Image accessibilityLabel="" source={{ uri: preview.imageUri }} style={styles.image} />
      ) : (
        <Icon name="globe" />
      )}
      <Column gap={2} style={styles.details}>
        <Text size="label" numberOfLines={3}>
          {preview.title}
        </Text>
        {preview.description !== null && (
          <Text size="caption" tone="secondary" numberOfLines={2}>
            {preview.description}
          </Text>
        )}
        <Text size="caption" tone="secondary">
          {getDisplayHost(url)}
        </Text>
      </Column>
    </Touchable>
  );
}

/** The preview of the first link in `text`. Renders nothing if there is none. */
export function LinkPreviewCard({ text, onLongPress }: Props) {
  const url = useMemo(() => findFirstWebUrl(text), [text]);
  return url ? <UrlPreview url={url} onLongPress={onLongPress} /> : null;
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', justifyContent: 'flex-start', gap: INSET, padding: INSET },
  details: { flexShrink: 1 },
  image: { width: IMAGE_SIZE, height: IMAGE_SIZE, borderRadius: RADIUS },
});

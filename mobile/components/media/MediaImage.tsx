import type { MediaVariant } from '@daycomb/core/media';
import { Image } from 'expo-image';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS } from '@/constants/theme';
import { useMediaUri } from '@/stores/media/files';
import { usePalette } from '@/stores/theme';
import { Icon } from '../icons/Icon';

type Props = {
  mediaKey: string;
  /** Read by screen readers. Leave it out if the parent has a label. */
  label?: string;
  variant?: MediaVariant;
  contentFit?: 'cover' | 'contain';
  /** Sets the size. */
  style: StyleProp<ViewStyle>;
};

/** Works offline for an image that this device attached or has shown before. */
export function MediaImage({
  mediaKey,
  label = '',
  variant = 'thumbnail',
  contentFit = 'cover',
  style,
}: Props) {
  const uri = useMediaUri(mediaKey, variant).data;
  const backgroundColor = usePalette().cell;
  return (
    <View style={[styles.frame, { backgroundColor }, style]}>
      {uri ? (
        <Image
          source={{ uri }}
          accessible={label !== ''}
          accessibilityLabel={label}
          contentFit={contentFit}
          cachePolicy="memory"
          recyclingKey={mediaKey}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="image" tone="secondary" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
    overflow: 'hidden',
  },
});

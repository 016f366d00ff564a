import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { openScreen } from '@/stores/navigation';
import { Column } from '../common/Layout';
import { Touchable } from '../common/Touchable';
import { MediaImage } from './MediaImage';
import { UploadStatus } from './UploadStatus';

const MIN_ASPECT_RATIO = 0.75;
const MAX_ASPECT_RATIO = 2;

type Props = {
  mediaKey: string;
  /** In points. */
  width: number;
  /** Width divided by height. A very tall or wide photo is cropped. */
  aspectRatio?: number;
  label?: string;
  /** Replaces opening the full-screen viewer. */
  onPress?(): unknown;
  onLongPress?(): unknown;
};

/** A thumbnail above its upload status. */
export function PhotoTile({
  mediaKey,
  width,
  aspectRatio = 1,
  label,
  onPress,
  onLongPress,
}: Props) {
  const { t } = useTranslation();
  const clampedRatio = Math.min(Math.max(aspectRatio, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
  return (
    <Column style={[styles.tile, { width }]}>
      <Touchable
        isOutlined
        aria-label={label ?? t('media.photo')}
        onPress={onPress ?? (() => openScreen('Photo', { mediaKey }))}
        onLongPress={onLongPress}
      >
        <MediaImage mediaKey={mediaKey} style={{ aspectRatio: clampedRatio }} />
      </Touchable>
      <UploadStatus mediaKey={mediaKey} />
    </Column>
  );
}

const styles = StyleSheet.create({ tile: { maxWidth: '100%' } });

import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common/IconButton';
import { ZoomableImage, type ZoomHandle } from '@/components/media/ZoomableImage';
import { BottomBar } from '@/components/ui/BottomBar';
import { RemoteState } from '@/components/ui/RemoteState';
import { Screen } from '@/components/ui/Screen';
import { shareMedia, useMediaUri } from '@/stores/media/files';
import type { ScreenProps } from '@/stores/navigation';

export function PhotoScreen({ route }: ScreenProps<'Photo'>) {
  const { mediaKey } = route.params;
  const { t } = useTranslation();
  const zoomRef = useRef<ZoomHandle>(null);
  const fullImage = useMediaUri(mediaKey, 'full');
  const thumbnail = useMediaUri(mediaKey, 'thumbnail');
  const uri = fullImage.data ?? thumbnail.data;

  const footer = (
    <BottomBar title={t('media.photo')}>
      <IconButton
        icon="search"
        label={t('media.zoom')}
        disabled={!uri}
        onPress={() => zoomRef.current?.toggleZoom()}
      />
      <IconButton icon="share" label={t('media.share')} onPress={() => shareMedia(mediaKey)} />
    </BottomBar>
  );
  return (
    <Screen scrolls={false} footer={footer}>
      {uri ? (
        <ZoomableImage ref={zoomRef} uri={uri} label={t('media.photo')} />
      ) : (
        <RemoteState remote={fullImage} />
      )}
    </Screen>
  );
}

import { Image } from 'expo-image';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { BottomBar } from '@/components/ui/BottomBar';
import { EmptyState } from '@/components/ui/EmptyState';
import { RemoteState } from '@/components/ui/RemoteState';
import { Screen } from '@/components/ui/Screen';
import type { CameraHandle } from '@/services/interfaces/media';
import { completeCapture } from '@/stores/media/camera';
import { goBack } from '@/stores/navigation';
import { useRemoteData } from '@/stores/remoteData';
import { getServices } from '@/stores/runtime';

function CameraUnavailable() {
  const { t } = useTranslation();

  // The permission is read on opening, so the screen closes while the user changes it.
  function openSettings() {
    goBack();
    return getServices().links.openSystemSettings();
  }
  return (
    <Screen footer={<BottomBar />}>
      <EmptyState
        icon="camera"
        title={t('media.camera.unavailableTitle')}
        message={t('media.camera.unavailableMessage')}
        action={{ label: t('media.camera.openSettings'), onPress: openSettings }}
      />
    </Screen>
  );
}

function Viewfinder({ onCapture }: { onCapture(uri: string | undefined): void }) {
  const { t } = useTranslation();
  const { CameraPreview } = getServices();
  const cameraRef = useRef<CameraHandle>(null);
  const [isFrontFacing, setIsFrontFacing] = useState(false);
  const [status, setStatus] = useState<'starting' | 'ready' | 'failed'>('starting');
  if (status === 'failed') return <CameraUnavailable />;

  const footer = (
    <BottomBar>
      <Button
        fills
        variant="primary"
        icon="camera"
        label={t('media.camera.capture')}
        disabled={status !== 'ready'}
        onPress={async () => onCapture(await cameraRef.current?.capturePhoto())}
      />
      <IconButton
        icon="repeat"
        label={t('media.camera.switch')}
        onPress={() => setIsFrontFacing(!isFrontFacing)}
      />
    </BottomBar>
  );
  return (
    <Screen scrolls={false} footer={footer}>
      <Card style={styles.frame}>
        <CameraPreview
          ref={cameraRef}
          facing={isFrontFacing ? 'front' : 'back'}
          onReady={() => setStatus('ready')}
          onError={() => setStatus('failed')}
        />
      </Card>
    </Screen>
  );
}

function PhotoReview({ uri, onRetake }: { uri: string; onRetake(): void }) {
  const { t } = useTranslation();

  function acceptPhoto() {
    completeCapture(uri);
    goBack();
  }
  const footer = (
    <BottomBar>
      <Button fills label={t('media.camera.retake')} onPress={onRetake} />
      <Button fills variant="primary" label={t('media.camera.accept')} onPress={acceptPhoto} />
    </BottomBar>
  );
  return (
    <Screen scrolls={false} footer={footer}>
      <Card style={styles.frame}>
        <Image
          accessible
          accessibilityLabel={t('media.photo')}
          source={{ uri }}
          contentFit="contain"
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      </Card>
    </Screen>
  );
}

export function CameraScreen() {
  const permission = useRemoteData(getServices().requestCameraPermission);
  const [photoUri, setPhotoUri] = useState<string>();
  useEffect(() => () => completeCapture(null), []);

  if (permission.isLoading) {
    return (
      <Screen footer={<BottomBar />}>
        <RemoteState remote={permission} />
      </Screen>
    );
  }
  if (!permission.data) return <CameraUnavailable />;
  if (!photoUri) return <Viewfinder onCapture={setPhotoUri} />;
  return <PhotoReview uri={photoUri} onRetake={() => setPhotoUri(undefined)} />;
}

const styles = StyleSheet.create({ frame: { flex: 1, padding: 0, overflow: 'hidden' } });

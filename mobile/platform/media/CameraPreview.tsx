import { Camera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { CameraPreviewProps } from '@/services/interfaces/media';

export async function requestCameraPermission(): Promise<boolean> {
  return (await Camera.requestCameraPermissionsAsync()).granted;
}

export function CameraPreview({ ref, facing, onReady, onError }: CameraPreviewProps) {
  const viewRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      if (!viewRef.current) throw new Error('capturePhoto was called on an unmounted CameraView');
      return (await viewRef.current.takePictureAsync()).uri;
    },
  }));
  return (
    <CameraView
      ref={viewRef}
      facing={facing}
      flash="auto"
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

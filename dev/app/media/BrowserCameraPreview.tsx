import { useEffect } from 'react';
import { CameraPreview } from '@/platform/media/CameraPreview';
import type { CameraPreviewProps } from '@/services/interfaces/media';

/** In a browser, expo-camera reports that it is ready before its video has a frame to capture. */
export function BrowserCameraPreview({ onReady, ...props }: CameraPreviewProps) {
  useEffect(() => {
    document.addEventListener('canplaythrough', onReady, { capture: true });
    return () => document.removeEventListener('canplaythrough', onReady, { capture: true });
  }, [onReady]);
  return <CameraPreview {...props} onReady={() => undefined} />;
}

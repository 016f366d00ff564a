import type { AppFeature } from '@/stores/feature';
import { startMediaClient } from '@/stores/media/uploads';
import { getServices } from '@/stores/runtime';
import { CameraScreen } from './CameraScreen';
import { PhotoScreen } from './PhotoScreen';

declare module '@/stores/navigation' {
  interface ScreenParams {
    Camera: undefined;
    Photo: { mediaKey: string };
  }
}

export const mediaFeature: AppFeature = {
  screens: {
    Camera: { Component: CameraScreen },
    Photo: { Component: PhotoScreen },
  },
  onSessionStart: startMediaClient,
  onSignOut: ({ userId }) => getServices().openMediaStorage(userId).clear(),
};

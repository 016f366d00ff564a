import { CameraPreview, requestCameraPermission } from '@/platform/media/CameraPreview';
import { images } from '@/platform/media/images';
import type { MediaServices } from '@/services/interfaces/media';
import { openBrowserMediaStorage } from './browserMediaStorage';
import { BrowserWebPage } from './BrowserWebPage';

export const mediaServices: MediaServices = {
  images,
  openMediaStorage: openBrowserMediaStorage,
  requestCameraPermission,
  CameraPreview,
  WebPage: BrowserWebPage,
};

import { requestCameraPermission } from '@/platform/media/CameraPreview';
import { BrowserCameraPreview } from './BrowserCameraPreview';
import { images } from '@/platform/media/images';
import type { MediaServices } from '@/services/interfaces/media';
import { openBrowserMediaStorage } from './browserMediaStorage';
import { BrowserWebPage } from './BrowserWebPage';

export const mediaServices: MediaServices = {
  images,
  openMediaStorage: openBrowserMediaStorage,
  requestCameraPermission,
  CameraPreview: BrowserCameraPreview,
  WebPage: BrowserWebPage,
};

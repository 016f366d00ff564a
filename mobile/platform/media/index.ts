import type { MediaServices } from '@/services/interfaces/media';
import { CameraPreview, requestCameraPermission } from './CameraPreview';
import { images } from './images';
import { openMediaStorage } from './mediaStorage';
import { WebPage } from './WebPage';

export const mediaServices: MediaServices = {
  images,
  openMediaStorage,
  requestCameraPermission,
  CameraPreview,
  WebPage,
};

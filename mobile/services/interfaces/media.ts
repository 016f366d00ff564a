import type { ImageSize } from '@daycomb/core/media';
import type { ComponentType, RefObject } from 'react';
import type { LocalFile } from './device';

export type ImageFormat = 'jpeg' | 'png';

export interface SourceImage {
  /** A file URI or a data URI. */
  uri: string;
  /** The format to encode it in. PNG keeps transparency. */
  format: ImageFormat;
}

export interface ImageService {
  /** Resolves to an empty list if the user cancels. */
  pickFromLibrary(maxCount: number): Promise<SourceImage[]>;
  /** Writes an upright temporary copy of at most 2048 pixels per side, without metadata. */
  compress(image: SourceImage): Promise<ImageSize & { uri: string }>;
}

/** The system may delete files in `cache`, but never those in `pending`, which await upload. */
export type MediaArea = 'pending' | 'cache';

/** One account's media files on the device. */
export interface MediaStorage {
  /** Moves a temporary file into `area`. */
  save(area: MediaArea, id: string, file: Pick<LocalFile, 'uri' | 'name'>): Promise<LocalFile>;
  /** Looks in both areas. */
  find(id: string): Promise<LocalFile | null>;
  listPendingIds(): Promise<string[]>;
  moveToCache(id: string): Promise<void>;
  clearCache(): Promise<void>;
  /** Removes both areas. */
  clear(): Promise<void>;
}

export interface CameraHandle {
  /** Resolves to the URI of a temporary JPEG. */
  capturePhoto(): Promise<string>;
}

export interface CameraPreviewProps {
  ref: RefObject<CameraHandle | null>;
  facing: 'back' | 'front';
  onReady(): void;
  onError(): void;
}

export interface WebPageHandle {
  goBack(): void;
}

export interface WebPageState {
  url: string;
  canGoBack: boolean;
  isLoading: boolean;
}

export interface WebPageProps {
  ref: RefObject<WebPageHandle | null>;
  url: string;
  onStateChange(state: WebPageState): void;
  onError(): void;
}

export interface MediaServices {
  images: ImageService;
  openMediaStorage(userId: string): MediaStorage;
  /** Resolves to whether the permission is granted. */
  requestCameraPermission(): Promise<boolean>;
  CameraPreview: ComponentType<CameraPreviewProps>;
  /** Navigates to http and https URLs only. */
  WebPage: ComponentType<WebPageProps>;
}

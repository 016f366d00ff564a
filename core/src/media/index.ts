import { Refusal } from '../errors';

export const MAX_MEDIA_BYTES = 50 * 1024 * 1024;
export const MAX_IMAGE_PIXELS_PER_SIDE = 2048;

export const MEDIA_KINDS = ['image', 'file'] as const;
/** An `image` is re-encoded and has a thumbnail. A `file` is stored byte for byte. */
export type MediaKind = (typeof MEDIA_KINDS)[number];

export const MEDIA_VARIANTS = ['full', 'thumbnail'] as const;
export type MediaVariant = (typeof MEDIA_VARIANTS)[number];

export interface ImageSize {
  width: number;
  height: number;
}

export interface MediaFile {
  key: string;
  kind: MediaKind;
  contentType: string;
  sizeBytes: number;
  /** Null for a `file`. */
  width: number | null;
  height: number | null;
}

/** The response of `GET /media/:key`. */
export interface SignedMedia extends MediaFile {
  url: string;
  thumbnailUrl: string | null;
  expiresAt: string;
}

export function assertMediaSize(sizeBytes: number): void {
  if (sizeBytes > MAX_MEDIA_BYTES) {
    throw new Refusal(413, 'too_large', 'This file is too large. The limit is 50 MB.');
  }
}

/** Scales `size` down, never up, until neither side exceeds `maxSide`. */
export function fitImageSize({ width, height }: ImageSize, maxSide: number): ImageSize {
  const scale = Math.min(1, maxSide / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

export function getImageFileName(contentType: string): string {
  return contentType === 'image/png' ? 'photo.png' : 'photo.jpg';
}

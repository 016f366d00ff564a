import { randomUUID } from 'node:crypto';
import type { MediaFile, MediaKind, SignedMedia } from '@daycomb/core/media';
import sharp from 'sharp';
import type { ApiClient } from '../../../dev/server/apiClient';

export function createImage(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

export function uploadMedia(
  user: ApiClient,
  kind: MediaKind,
  content: Buffer | string,
  key: string = randomUUID(),
) {
  return user.request<MediaFile>('POST', `/media?key=${key}&kind=${kind}`, content, {
    'content-type': 'application/octet-stream',
  });
}

export function signMedia(user: ApiClient, key: string) {
  return user.call<SignedMedia>('GET', `/media/${key}`);
}

export async function downloadBytes(url: string | null) {
  const response = await fetch(String(url));
  return Buffer.from(await response.arrayBuffer());
}

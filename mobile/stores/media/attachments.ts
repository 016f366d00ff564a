import { assertMediaSize, getImageFileName, type MediaFile } from '@daycomb/core/media';
import { t } from 'i18next';
import type { ImageFormat, SourceImage } from '@/services/interfaces/media';
import { askChoice } from '../dialog';
import { getServices } from '../runtime';
import { requestCapture } from './camera';
import { getMediaClient } from './uploads';

const PHOTO_FORMATS_BY_MIME_TYPE: Record<string, ImageFormat> = {
  'image/jpeg': 'jpeg',
  'image/heic': 'jpeg',
  'image/heif': 'jpeg',
  'image/png': 'png',
  'image/webp': 'png',
};

/** A file that is stored on the device and queued for upload. */
export interface Attachment extends MediaFile {
  fileName: string;
}

export type PhotoSource = 'camera' | 'library';

export async function attachImage(image: SourceImage): Promise<Attachment> {
  const { uri, width, height } = await getServices().images.compress(image);
  const contentType = `image/${image.format}`;
  const fileName = getImageFileName(contentType);
  const upload = await getMediaClient().queueUpload('image', { uri, name: fileName });
  return { ...upload, kind: 'image', contentType, fileName, width, height };
}

async function pickImages(source: PhotoSource, maxCount: number): Promise<SourceImage[]> {
  if (source === 'library') return getServices().images.pickFromLibrary(maxCount);
  const uri = await requestCapture();
  return uri ? [{ uri, format: 'jpeg' }] : [];
}

/** Resolves to an empty list if the user cancels. */
export async function attachPhotos(source: PhotoSource, maxCount = 1): Promise<Attachment[]> {
  const attachments: Attachment[] = [];
  // One at a time, because a decoded photo takes about 50 MB of memory.
  for (const image of await pickImages(source, maxCount))
    attachments.push(await attachImage(image));
  return attachments;
}

/** Like `attachPhotos`, after asking for the source in a sheet headed `title`. */
export async function choosePhotos(title: string, maxCount = 1): Promise<Attachment[]> {
  const source = await askChoice<PhotoSource>({
    title,
    options: [
      { value: 'camera', icon: 'camera', label: t('media.sources.camera') },
      { value: 'library', icon: 'image', label: t('media.sources.library') },
    ],
  });
  return source ? attachPhotos(source, maxCount) : [];
}

/**
 * Resolves to null if the user cancels. Throws a `Refusal` for a file over 50 MB. A photo becomes an
 * image attachment, because the original's metadata can hold the place where it was taken.
 */
export async function attachFile(): Promise<Attachment | null> {
  const file = await getServices().files.pickFile();
  if (!file) return null;
  const format = PHOTO_FORMATS_BY_MIME_TYPE[file.mimeType];
  if (format) return attachImage({ uri: file.uri, format });

  assertMediaSize(file.sizeBytes);
  const upload = await getMediaClient().queueUpload('file', file);
  return {
    ...upload,
    kind: 'file',
    contentType: file.mimeType,
    fileName: file.name,
    width: null,
    height: null,
  };
}

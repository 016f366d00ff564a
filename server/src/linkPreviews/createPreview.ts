import type { LinkPreview } from '@daycomb/core/linkPreviews';
import { fileTypeFromBuffer } from 'file-type';
import sharp from 'sharp';
import type { ServerContext } from '../context';
import { isSupportedImageType } from '../media/images';
import { readPageMetadata } from './pageMetadata';
import type { WebFetcher } from './ports';

/** Covers the page, its redirects and its image together. */
const TIMEOUT_MS = 5000;
const PAGE_LIMITS = { contentTypePrefix: 'text/html', maxBytes: 1024 * 1024 };
const IMAGE_LIMITS = { contentTypePrefix: 'image/', maxBytes: 5 * 1024 * 1024 };
const MAX_IMAGE_PIXEL_COUNT = 25_000_000;
const IMAGE_PIXELS_PER_SIDE = 168;

async function fetchImageUri(fetcher: WebFetcher, url: string, signal: AbortSignal) {
  const { body } = await fetcher.fetch({ ...IMAGE_LIMITS, url, signal });
  const fileType = await fileTypeFromBuffer(body);
  if (!isSupportedImageType(fileType?.mime)) return null;
  const jpeg = await sharp(body, { autoOrient: true, limitInputPixels: MAX_IMAGE_PIXEL_COUNT })
    .resize(IMAGE_PIXELS_PER_SIDE, IMAGE_PIXELS_PER_SIDE)
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer();
  return `data:image/jpeg;base64,${jpeg.toString('base64')}`;
}

/** Resolves to null for any failure, so that a caller learns nothing about the server's network. */
export async function createPreview(
  { adapters: { webFetcher }, logger }: ServerContext,
  url: string,
): Promise<LinkPreview | null> {
  function logFailure(error: Error): null {
    logger.debug({ reason: error.message }, 'link preview request failed');
    return null;
  }
  const signal = AbortSignal.timeout(TIMEOUT_MS);
  const page = await webFetcher.fetch({ ...PAGE_LIMITS, url, signal }).catch(logFailure);
  if (!page) return null;

  const { title, description, imageUrl } = readPageMetadata(page.body.toString());
  if (!title) return null;
  if (!imageUrl || !URL.canParse(imageUrl, page.url)) return { title, description, imageUri: null };

  const absoluteImageUrl = new URL(imageUrl, page.url).href;
  const imageUri = await fetchImageUri(webFetcher, absoluteImageUrl, signal).catch(logFailure);
  return { title, description, imageUri };
}

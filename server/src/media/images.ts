import { createInputError } from '@daycomb/core/errors';
import { MAX_IMAGE_PIXELS_PER_SIDE, type ImageSize } from '@daycomb/core/media';
import { fileTypeFromFile } from 'file-type';
import sharp from 'sharp';

const THUMBNAIL_PIXELS_PER_SIDE = 640;
const MAX_INPUT_PIXEL_COUNT = 120_000_000;
/** Raster formats only: sharp would also render an SVG. */
const INPUT_TYPES = ['image/jpeg', 'image/png', 'image/apng', 'image/webp', 'image/gif'];

// Each upload is read once, so the operation cache would only hold memory and file handles.
sharp.cache(false);

export interface EncodedImage extends ImageSize {
  contentType: string;
  full: Buffer;
  thumbnail: Buffer;
}

export function isSupportedImageType(contentType: string | undefined): boolean {
  return INPUT_TYPES.includes(contentType ?? '');
}

function throwUnreadableImageError(): never {
  throw createInputError({
    body: 'This photo could not be read. Send a JPEG, PNG, WebP or GIF of up to 120 megapixels.',
  });
}

/** sharp writes no metadata unless asked to, which removes the GPS tags. */
function resizeImage(input: string | Buffer, maxSide: number, format: 'jpeg' | 'png') {
  return sharp(input, { autoOrient: true, limitInputPixels: MAX_INPUT_PIXEL_COUNT })
    .resize(maxSide, maxSide, { fit: 'inside', withoutEnlargement: true })
    .toFormat(format)
    .toBuffer({ resolveWithObject: true })
    .catch(throwUnreadableImageError);
}

export async function encodeImage(path: string): Promise<EncodedImage> {
  const fileType = await fileTypeFromFile(path);
  if (!isSupportedImageType(fileType?.mime)) throwUnreadableImageError();

  const metadata = await sharp(path).metadata().catch(throwUnreadableImageError);
  const format = metadata.hasAlpha || metadata.format === 'png' ? 'png' : 'jpeg';
  const full = await resizeImage(path, MAX_IMAGE_PIXELS_PER_SIDE, format);
  const thumbnail = await resizeImage(full.data, THUMBNAIL_PIXELS_PER_SIDE, format);
  return {
    contentType: `image/${format}`,
    width: full.info.width,
    height: full.info.height,
    full: full.data,
    thumbnail: thumbnail.data,
  };
}

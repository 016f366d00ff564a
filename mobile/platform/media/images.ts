import { fitImageSize, MAX_IMAGE_PIXELS_PER_SIDE } from '@daycomb/core/media';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import type { ImageService } from '@/services/interfaces/media';

const JPEG_QUALITY = 0.85;
const SAVE_FORMATS = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG };

export const images: ImageService = {
  // The system picker runs outside the app, so it needs no library permission.
  async pickFromLibrary(maxCount) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
    });
    return (assets ?? []).map(({ uri, mimeType }) => ({
      uri,
      format: mimeType === 'image/png' ? 'png' : 'jpeg',
    }));
  },

  async compress({ uri, format }) {
    const context = ImageManipulator.manipulate(uri);
    // Decoding applies the EXIF orientation, so these are the upright dimensions.
    const original = await context.renderAsync();
    const size = fitImageSize(original, MAX_IMAGE_PIXELS_PER_SIDE);
    const resized = await context.resize(size).renderAsync();
    try {
      return await resized.saveAsync({ format: SAVE_FORMATS[format], compress: JPEG_QUALITY });
    } finally {
      for (const nativeObject of [context, original, resized]) nativeObject.release();
    }
  },
};

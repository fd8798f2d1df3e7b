import { LIMITS } from '@showroom/domain/limits';
import { File } from 'expo-file-system';
import {
  type ImageManipulatorContext,
  type ImageRef,
  SaveFormat,
  type SaveOptions,
} from 'expo-image-manipulator';
import type { ImagePickerAsset } from 'expo-image-picker';

const MAY_BE_TRANSPARENT = ['image/png', 'image/webp', 'image/gif'];

/**
 * JPEG turns a transparent ground black, and a phone's manipulator cannot paint one. Such a picture
 * goes as PNG if that is light enough, and the shop lays it on white.
 */
export function keepReadable(_context: ImageManipulatorContext, { mimeType }: ImagePickerAsset) {
  return async (image: ImageRef, options: SaveOptions) => {
    if (MAY_BE_TRANSPARENT.includes(mimeType ?? '')) {
      const png = await image.saveAsync({ format: SaveFormat.PNG });
      if (new File(png.uri).size <= LIMITS.uploadBytes) return png;
    }
    return image.saveAsync(options);
  };
}

import type { ImageManipulatorContext, ImageRef, SaveOptions } from 'expo-image-manipulator';
import type { ImagePickerAsset } from 'expo-image-picker';

import { colors } from '@/theme';

/** JPEG turns a transparent ground black, so the picture is first laid on white. */
export function keepReadable(
  context: ImageManipulatorContext,
  { width, height }: ImagePickerAsset,
) {
  context.extent({ backgroundColor: colors.paper, width, height });
  return (image: ImageRef, options: SaveOptions) => image.saveAsync(options);
}

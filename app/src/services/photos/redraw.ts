import { LIMITS } from '@showroom/domain/limits';
import { File } from 'expo-file-system';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import type { ImagePickerAsset } from 'expo-image-picker';

export interface Redrawing {
  width: number;
  height: number;
  format: SaveFormat;
  compress: number;
}

const MAY_BE_TRANSPARENT = ['image/png', 'image/webp', 'image/gif'];

/**
 * JPEG turns a transparent ground black, and a phone's manipulator cannot paint one. Such a picture
 * goes as PNG if that is light enough, and the shop lays it on white.
 */
async function save(image: ImageRef, mimeType = '', { format, compress }: Redrawing) {
  if (MAY_BE_TRANSPARENT.includes(mimeType)) {
    const png = await image.saveAsync({ format: SaveFormat.PNG });
    if (new File(png.uri).size <= LIMITS.uploadBytes) return png;
  }
  return image.saveAsync({ format, compress });
}

/** Resolves to the new file. */
export async function redraw(asset: ImagePickerAsset, wanted: Redrawing): Promise<string> {
  const context = ImageManipulator.manipulate(asset.uri);
  if (wanted.width < asset.width) context.resize({ width: wanted.width });
  const image = await context.renderAsync();
  const saved = await save(image, asset.mimeType, wanted);
  image.release();
  context.release();
  return saved.uri;
}

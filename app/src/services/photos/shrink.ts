import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ImagePickerAsset } from 'expo-image-picker';

import type { PhotoKind } from '@/stores/photoDrafts';

const ENCODINGS = {
  document: { longSide: 1600, format: SaveFormat.JPEG, compress: 0.6 },
  catalogue: { longSide: 2000, format: SaveFormat.JPEG, compress: 0.85 },
  // JPEG would turn a code's transparent ground black.
  qr: { longSide: 1000, format: SaveFormat.PNG, compress: 1 },
};

export const mimeTypeOf = (kind: PhotoKind) => `image/${ENCODINGS[kind].format}`;

/** Always re-encodes, since the picker may hand over raw HEIC. Resolves to the new file. */
export async function shrink(
  { uri, width, height }: ImagePickerAsset,
  kind: PhotoKind,
): Promise<string> {
  const { longSide, ...encoding } = ENCODINGS[kind];
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > longSide) {
    context.resize(width > height ? { width: longSide } : { height: longSide });
  }
  const image = await context.renderAsync();
  const saved = await image.saveAsync(encoding);
  image.release();
  context.release();
  return saved.uri;
}

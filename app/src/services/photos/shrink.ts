import { SaveFormat } from 'expo-image-manipulator';
import type { ImagePickerAsset } from 'expo-image-picker';

import type { PhotoKind } from '@/stores/photoDrafts';

import { redraw } from './redraw';

const ENCODINGS = {
  document: { longSide: 1600, format: SaveFormat.JPEG, compress: 0.6 },
  catalogue: { longSide: 2000, format: SaveFormat.JPEG, compress: 0.85 },
  // JPEG would blur a code's edges.
  qr: { longSide: 1000, format: SaveFormat.PNG, compress: 1 },
};

/** A scrolled screenshot is longer than any screen. Safari draws no canvas over 16.7 megapixels. */
const LONG_SCREENSHOT = { fromRatio: 2.4, shortSide: 1080, longSide: 15_000 };

export const mimeTypeOf = (kind: PhotoKind) => `image/${ENCODINGS[kind].format}`;

function scaleOf({ width, height }: ImagePickerAsset, kind: PhotoKind): number {
  const [short, long] = [Math.min(width, height), Math.max(width, height)];
  const { fromRatio, shortSide, longSide } = LONG_SCREENSHOT;
  return kind === 'document' && long > short * fromRatio
    ? Math.min(1, shortSide / short, longSide / long)
    : Math.min(1, ENCODINGS[kind].longSide / long);
}

/** Always re-encodes, since the picker may hand over raw HEIC. Resolves to the new file. */
export function shrink(asset: ImagePickerAsset, kind: PhotoKind): Promise<string> {
  const { format, compress } = ENCODINGS[kind];
  const scale = scaleOf(asset, kind);
  const size = { width: Math.round(asset.width * scale), height: Math.round(asset.height * scale) };
  return redraw(asset, { ...size, format, compress });
}

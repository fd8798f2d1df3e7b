import type { ImagePickerAsset } from 'expo-image-picker';

import { colors } from '@/theme';

import type { Redrawing } from './redraw';

/** By the browser's own scaling: Expo's resamples in JavaScript, for seconds on a slow phone. */
export async function redraw({ uri }: ImagePickerAsset, wanted: Redrawing): Promise<string> {
  const { width, height, format, compress } = wanted;
  const image = Object.assign(new Image(), { src: uri });
  await image.decode();

  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser refused a canvas');
  // JPEG turns a transparent ground black.
  context.fillStyle = colors.paper;
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, width, height);

  const blob = await new Promise<Blob | null>((done) =>
    canvas.toBlob(done, `image/${format}`, compress),
  );
  if (!blob) throw new Error('The browser could not encode the picture');
  return URL.createObjectURL(blob);
}

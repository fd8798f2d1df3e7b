import { nearestPictureWidth } from '@showroom/domain/pictures';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { saveFile } from '../saveFile';
import { fetchPicture } from './fetchPicture';

/** Narrower pictures are compressed harder, which blurs a code. */
export const QR_PIXELS = nearestPictureWidth(800);

/** Hands the code over as PNG: the shop serves WebP, which payment apps may not open. */
export async function saveQr(imageKey: string, name: string): Promise<void> {
  const source = await fetchPicture(imageKey, QR_PIXELS);
  const image = await ImageManipulator.manipulate(source).renderAsync();
  const { base64 = '' } = await image.saveAsync({ format: SaveFormat.PNG, base64: true });
  const bytes = Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0));
  await saveFile(`${name}.png`, bytes.buffer);
}

import { PICTURE_WIDTHS } from '@showroom/domain/pictures';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { mediaUrl } from '../api';
import { fetchFile, offerFile } from './files';

/** Hands the code over as PNG: the shop serves WebP, which payment apps may not open. */
export async function saveQr(imageKey: string, name: string): Promise<void> {
  const source = await fetchFile(mediaUrl(imageKey, PICTURE_WIDTHS[2]));
  const image = await ImageManipulator.manipulate(source).renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.PNG });
  await offerFile(uri, `${name}.png`);
}

import { LIMITS } from '@showroom/domain/limits';
import { MINUTE } from '@showroom/domain/time';
import type { DocumentPickerAsset } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import type { ImagePickerAsset } from 'expo-image-picker';

import { ApiFailure, failedWith } from '../api';
import { postPhoto } from '../photos/postPhoto';
import { mimeTypeOf, shrink } from '../photos/shrink';

const upload = (uri: string, type: string) => postPhoto(uri, type, { timeout: 5 * MINUTE });

function unreadable(): never {
  throw new ApiFailure('unsupported_media');
}

/** The picture itself is at fault, so sending it again is no use. */
export const isBadPicture = (error: unknown) => failedWith(error, 'unsupported_media', 'too_large');

export type PictureKind = 'catalogue' | 'qr';

/** Resolves to the key. */
export async function uploadPicked(asset: ImagePickerAsset, kind: PictureKind): Promise<string> {
  return upload(await shrink(asset, kind).catch(unreadable), mimeTypeOf(kind));
}

/** A sheet's picture goes as it is when it can, so that the shop knows it on the next import. */
export async function uploadFile({ uri, mimeType = '', size }: DocumentPickerAsset) {
  const fits = size !== undefined && size <= LIMITS.uploadBytes;
  if (fits && ['image/jpeg', 'image/png'].includes(mimeType)) return upload(uri, mimeType);
  const image = await ImageManipulator.manipulate(uri).renderAsync().catch(unreadable);
  const { width, height } = image;
  image.release();
  return uploadPicked({ uri, mimeType, width, height }, 'catalogue');
}

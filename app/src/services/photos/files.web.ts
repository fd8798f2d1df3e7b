import { del, get, set } from 'idb-keyval';

const keyOf = (photoId: string) => `photo-${photoId}`;

const bytesAt = async (uri: string) => (await fetch(uri)).arrayBuffer();

export async function keepFile(photoId: string, uri: string): Promise<string> {
  // Bytes, because Safari's private windows refuse to store a Blob.
  await set(keyOf(photoId), await bytesAt(uri));
  return uri;
}

export async function keptFileUri(photoId: string): Promise<string | undefined> {
  const bytes = await get<ArrayBuffer>(keyOf(photoId));
  return bytes && URL.createObjectURL(new Blob([bytes]));
}

export const deleteFile = (photoId: string) => del(keyOf(photoId));

export const formPart = async (uri: string, type: string) =>
  new Blob([await bytesAt(uri)], { type });

import { File, Paths } from 'expo-file-system';

// Not the cache folder, which the system may empty while a form waits.
const fileOf = (photoId: string) => new File(Paths.document, `photo-${photoId}`);

/** Resolves to where the photo can be read from now on. */
export async function keepFile(photoId: string, uri: string): Promise<string> {
  await new File(uri).copy(fileOf(photoId));
  return fileOf(photoId).uri;
}

export async function keptFileUri(photoId: string): Promise<string | undefined> {
  const file = fileOf(photoId);
  return file.exists ? file.uri : undefined;
}

export async function deleteFile(photoId: string): Promise<void> {
  const file = fileOf(photoId);
  if (file.exists) file.delete();
}

/** React Native's FormData streams a file that is named by its address. */
export const formPart = async (uri: string, type: string) =>
  ({ uri, type, name: 'photo' }) as unknown as Blob;

import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** The share sheet offers to save the file or to send it on. */
export async function saveFile(name: string, bytes: ArrayBuffer): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(new Uint8Array(bytes));
  await shareAsync(file.uri);
}

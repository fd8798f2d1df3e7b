import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { outgoingFolder } from './cacheFolders';

/** The share sheet offers to save the file or to send it on. */
export async function saveFile(name: string, bytes: ArrayBuffer): Promise<void> {
  const file = new File(outgoingFolder(), name);
  file.create({ overwrite: true });
  file.write(new Uint8Array(bytes));
  await shareAsync(file.uri);
}

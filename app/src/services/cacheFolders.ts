import { Directory, Paths } from 'expo-file-system';

import { onSignOut } from '@/stores/session';

const OUTGOING = 'Outgoing';
/** Where Expo's modules leave their copies of receipts, photos, sheets and printed pages. */
const OF_MODULES = ['ImagePicker', 'ImageManipulator', 'DocumentPicker', 'Print'];

/** For files on their way to the share sheet. Another app may read one long after it closes. */
export function outgoingFolder(): Directory {
  const folder = new Directory(Paths.cache, OUTGOING);
  folder.create({ idempotent: true });
  return folder;
}

async function remove(name: string) {
  const folder = new Directory(Paths.cache, name);
  if (folder.exists) folder.delete();
}

onSignOut(() => void Promise.allSettled([OUTGOING, ...OF_MODULES].map(remove)));

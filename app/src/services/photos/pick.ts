import { HOUR } from '@showroom/domain/time';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { notePick, type PhotoTarget, usePhotoDrafts } from '@/stores/photoDrafts';

import { addPhotos, discardAbandonedPhotos, roomIn } from './drafts';

export type PhotoSource = 'camera' | 'gallery';

export interface PickingRoute {
  name: string;
  params?: object;
}

/** After this long the person has moved on, and is not taken back to the form. */
const RETURN_WITHIN = HOUR;

/** The system's gallery picker needs no permission. */
function launch(source: PhotoSource, room: number) {
  return source === 'camera'
    ? launchCameraAsync()
    : launchImageLibraryAsync({ allowsMultipleSelection: room > 1, selectionLimit: room });
}

export async function pickPhotos(source: PhotoSource, target: PhotoTarget, route: PickingRoute) {
  notePick(target.draftId);
  try {
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
      return notePick(target.draftId, 'denied');
    }
    await usePhotoDrafts.setState({ picking: { target, route, at: Date.now() } });
    const { assets } = await launch(source, roomIn(target));
    await addPhotos(target, assets ?? []);
  } catch {
    notePick(target.draftId, 'unreadable');
  } finally {
    usePhotoDrafts.setState({ picking: null });
  }
}

/**
 * At launch: takes in the photo that Android held on to after killing the app behind the camera.
 * Resolves to the screen that was picking, if there was one.
 */
export async function recoverPick(): Promise<PickingRoute | undefined> {
  discardAbandonedPhotos();
  const { picking } = usePhotoDrafts.getState();
  if (!picking) return undefined;
  usePhotoDrafts.setState({ picking: null });
  const result = await getPendingResultAsync().catch(() => null);
  if (result && 'assets' in result && result.assets) void addPhotos(picking.target, result.assets);
  return Date.now() - picking.at < RETURN_WITHIN ? picking.route : undefined;
}

import { DAY, HOUR } from '@showroom/domain/time';
import type { ImagePickerAsset } from 'expo-image-picker';

import {
  type DraftPhoto,
  noteActivity,
  notePick,
  noteUploaded,
  photosOf,
  type PhotoTarget,
  usePhotoActivity,
  usePhotoDrafts,
} from '@/stores/photoDrafts';
import { onSignOut } from '@/stores/session';

import { newIdempotencyKey } from '../api';
import { serverNow } from '../serverClock';
import { deleteFile, keepFile, keptFileUri } from './files';
import { shrink } from './shrink';
import { stopUpload, uploadPhoto } from './upload';

/** The shop deletes an upload that is not used within a day. */
const UPLOAD_LIFE = DAY - HOUR;
const DRAFT_LIFE = 10 * DAY;

export function discardPhotos(unwanted: (photo: DraftPhoto) => boolean): void {
  const { photos } = usePhotoDrafts.getState();
  usePhotoDrafts.setState({ photos: photos.filter((photo) => !unwanted(photo)) });
  for (const { id } of photos.filter(unwanted)) {
    stopUpload(id);
    deleteFile(id).catch(() => undefined);
  }
}

onSignOut(() => discardPhotos(() => true));

export const discardAbandonedPhotos = () =>
  discardPhotos(({ pickedAt }) => serverNow() - pickedAt > DRAFT_LIFE);

async function addPhoto(target: PhotoTarget, asset: ImagePickerAsset) {
  const photo = { id: newIdempotencyKey(), target, pickedAt: serverNow() };
  const shrunk = await shrink(asset, target.kind);
  // A full device can still send the photo; it only cannot keep it over a restart.
  const uri = await keepFile(photo.id, shrunk).catch(() => shrunk);
  if (target.max === 1) discardPhotos((old) => old.target.draftId === target.draftId);
  noteActivity(photo.id, { uri });
  usePhotoDrafts.setState(({ photos }) => ({ photos: [...photos, photo] }));
  uploadPhoto(photo, uri);
}

/** A field of one photo always has room: the new one replaces the old. */
export const roomIn = ({ draftId, max }: PhotoTarget) =>
  max === 1 ? 1 : Math.max(0, max - photosOf(draftId).length);

export async function addPhotos(target: PhotoTarget, assets: ImagePickerAsset[]): Promise<void> {
  notePick(target.draftId, 'preparing');
  let unreadable = false;
  for (const asset of assets.slice(0, roomIn(target))) {
    await addPhoto(target, asset).catch(() => (unreadable = true));
  }
  notePick(target.draftId, unreadable ? 'unreadable' : undefined);
}

/** Finds a draft's photos on the device, and uploads those that the shop does not hold. */
export async function resumeUploads(draftId: string): Promise<void> {
  for (const { id } of photosOf(draftId)) {
    const uri =
      usePhotoActivity.getState().byPhoto[id]?.uri ??
      (await keptFileUri(id).catch(() => undefined));
    const photo = photosOf(draftId).find((candidate) => candidate.id === id);
    if (!photo || !uri) {
      discardPhotos((lost) => lost.id === id);
      continue;
    }
    noteActivity(id, { uri });
    if (photo.uploaded && serverNow() - photo.uploaded.at < UPLOAD_LIFE) continue;
    noteUploaded(id, undefined);
    uploadPhoto(photo, uri);
  }
}

/** For when the shop no longer knows the keys that it gave. */
export function uploadAgain(draftId: string): Promise<void> {
  for (const { id } of photosOf(draftId)) noteUploaded(id, undefined);
  return resumeUploads(draftId);
}

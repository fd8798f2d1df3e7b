import { create } from 'zustand';

import { deviceStore } from './deviceStore';

export type PhotoKind = 'document' | 'catalogue' | 'qr';

/** The form that photos are picked for. */
export interface PhotoTarget {
  draftId: string;
  max: number;
  kind: PhotoKind;
  /** A guest uploads with this order's token. */
  orderId?: string;
  /** Someone asked to pay uploads with their link's. */
  payToken?: string;
}

export interface DraftPhoto {
  id: string;
  target: PhotoTarget;
  pickedAt: number;
  uploaded?: { key: string; at: number };
}

interface PhotoDrafts {
  photos: DraftPhoto[];
  /** Set while the camera or the gallery is open, when the system may kill the app. */
  picking: { target: PhotoTarget; route?: { name: string; params?: object }; at: number } | null;
}

export const usePhotoDrafts = deviceStore<PhotoDrafts>(
  { photos: [], picking: null },
  { name: 'photo-drafts' },
);

export interface PhotoActivity {
  uri?: string;
  /** From 0 to 1, while the upload waits its turn or runs. */
  progress?: number;
  error?: unknown;
}

export type PickState = 'preparing' | 'denied' | 'unreadable';

/** What holds only for this run of the app. */
export const usePhotoActivity = create<{
  byPhoto: Record<string, PhotoActivity>;
  byDraft: Record<string, PickState | undefined>;
}>(() => ({ byPhoto: {}, byDraft: {} }));

export const noteActivity = (photoId: string, change: PhotoActivity) =>
  usePhotoActivity.setState(({ byPhoto }) => ({
    byPhoto: { ...byPhoto, [photoId]: { ...byPhoto[photoId], ...change } },
  }));

export const notePick = (draftId: string, state?: PickState) =>
  usePhotoActivity.setState(({ byDraft }) => ({ byDraft: { ...byDraft, [draftId]: state } }));

export const photosOf = (draftId: string, { photos } = usePhotoDrafts.getState()) =>
  photos.filter(({ target }) => target.draftId === draftId);

export function noteUploaded(photoId: string, uploaded: DraftPhoto['uploaded']): void {
  usePhotoDrafts.setState(({ photos }) => ({
    photos: photos.map((photo) => (photo.id === photoId ? { ...photo, uploaded } : photo)),
  }));
}

import { useRoute } from '@react-navigation/native';
import { useEffect } from 'react';

import { discardPhotos, resumeUploads, uploadAgain } from '@/services/photos/drafts';
import { type PhotoSource, pickPhotos } from '@/services/photos/pick';
import { photosOf, type PhotoTarget, usePhotoActivity, usePhotoDrafts } from '@/stores/photoDrafts';

type Options = Partial<Omit<PhotoTarget, 'draftId'>>;

/**
 * The photos of one form. Each is shrunk and uploaded as soon as it is picked, and stays on the
 * device under `draftId` until `clear`.
 */
export function usePhotos(
  draftId: string,
  { max = 1, kind = 'document', ...uploader }: Options = {},
) {
  const { name, params } = useRoute();
  const { byPhoto, byDraft } = usePhotoActivity();
  const items = photosOf(draftId, usePhotoDrafts()).map(({ id, uploaded }) => ({
    id,
    key: uploaded?.key,
    ...byPhoto[id],
  }));

  useEffect(() => void resumeUploads(draftId), [draftId]);

  return {
    items,
    max,
    pickState: byDraft[draftId],
    /** Of the photos that have reached the shop. */
    keys: items.flatMap(({ key }) => key ?? []),
    busy: byDraft[draftId] === 'preparing' || items.some(({ key, error }) => !key && !error),
    failure: items.find(({ key, error }) => !key && error)?.error,
    pick: (source: PhotoSource) =>
      void pickPhotos(source, { draftId, max, kind, ...uploader }, { name, params }),
    retry: () => void resumeUploads(draftId),
    uploadAgain: () => void uploadAgain(draftId),
    remove: (photoId: string) => discardPhotos(({ id }) => id === photoId),
    clear: () => discardPhotos(({ target }) => target.draftId === draftId),
  };
}

export type Photos = ReturnType<typeof usePhotos>;

import { useIsMutating, useMutation } from '@tanstack/react-query';
import { type ImagePickerAsset, launchImageLibraryAsync } from 'expo-image-picker';
import { useState } from 'react';

import { isBadPicture, type PictureKind, uploadPicked } from '@/services/manage/pictures';

const UPLOADS = ['staff photo'];

/** Whether any of a form's photos is still on its way. */
export const useUploading = () => useIsMutating({ mutationKey: UPLOADS }) > 0;

export interface PhotoList {
  keys: string[];
  onChange: (keys: string[]) => void;
  /** With 1, a new photo replaces the old. */
  most: number;
  kind?: PictureKind;
}

/** A photo, and what to call it: a phone may give no file name. */
type Picked = { asset: ImagePickerAsset; name: string };

const NONE_LEFT_OUT = { unreadable: [] as string[], overLimit: [] as string[] };

/** Sends picked photos one by one. One that cannot be used is named, and the rest carry on. */
export function usePhotoQueue({ keys, onChange, most, kind = 'catalogue' }: PhotoList) {
  // An upload is private until the form is saved, so it is shown from the device.
  const [localUris, setLocalUris] = useState<Record<string, string>>({});
  const [leftOut, setLeftOut] = useState(NONE_LEFT_OUT);
  const room = most === 1 ? 1 : most - keys.length;
  const leaveOut = (why: keyof typeof leftOut, name: string) =>
    setLeftOut((earlier) => ({ ...earlier, [why]: [...earlier[why], name] }));

  async function send({ asset, name }: Picked, kept: string[]): Promise<string[]> {
    if (kept.length >= most) {
      leaveOut('overLimit', name);
      return kept;
    }
    try {
      const key = await uploadPicked(asset, kind);
      setLocalUris((uris) => ({ ...uris, [key]: asset.uri }));
      onChange([...kept, key]);
      return [...kept, key];
    } catch (error) {
      if (!isBadPicture(error)) throw error;
      leaveOut('unreadable', name);
      return kept;
    }
  }

  const upload = useMutation({
    mutationKey: UPLOADS,
    // Each photo that is dealt with leaves the queue, so a retry carries on where the line dropped.
    async mutationFn(queue: Picked[]) {
      let kept = most === 1 ? [] : keys;
      for (const picked of [...queue]) {
        kept = await send(picked, kept);
        queue.shift();
      }
    },
  });

  const picking = useMutation({
    mutationFn: () =>
      launchImageLibraryAsync({ allowsMultipleSelection: room > 1, selectionLimit: room }),
    onSuccess({ assets }) {
      if (!assets) return;
      setLeftOut(NONE_LEFT_OUT);
      upload.mutate(assets.map((asset, at) => ({ asset, name: asset.fileName ?? `#${at + 1}` })));
    },
  });

  return {
    localUris,
    leftOut,
    room,
    busy: upload.isPending,
    error: upload.error,
    /** A browser refuses the whole choice if one of its files is no picture at all. */
    choiceRefused: picking.isError,
    pick: () => picking.mutate(),
    retry: () => upload.variables && upload.mutate(upload.variables),
  };
}

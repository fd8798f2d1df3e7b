import { MINUTE } from '@showroom/domain/time';
import debounce from 'lodash/debounce';

import { type DraftPhoto, noteActivity, noteUploaded } from '@/stores/photoDrafts';

import { ApiFailure } from '../api';
import { asPayer } from '../paying';
import { serverNow } from '../serverClock';
import { postPhoto } from './postPhoto';
import { mimeTypeOf } from './shrink';

/** A slow upload may take as long as it needs; only one that stands still is given up. */
const STALL_MS = MINUTE;

const running = new Map<string, AbortController>();

async function send({ id, target }: DraftPhoto, uri: string, control: AbortController) {
  const giveUpLater = debounce(() => control.abort(), STALL_MS);
  try {
    giveUpLater();
    const key = await postPhoto(uri, mimeTypeOf(target.kind), {
      ...asPayer(target),
      timeout: 0,
      signal: control.signal,
      onUploadProgress: ({ progress = 0 }) => {
        giveUpLater();
        if (running.get(id) === control) noteActivity(id, { progress });
      },
    });
    noteUploaded(id, { key, at: serverNow() });
  } catch (error) {
    noteActivity(id, { error: control.signal.aborted ? new ApiFailure('timeout') : error });
  } finally {
    giveUpLater.cancel();
    running.delete(id);
  }
}

let queue: Promise<void> = Promise.resolve();

/** Photos go up one at a time, so that a lost line loses only one photo's progress. */
export function uploadPhoto(photo: DraftPhoto, uri: string): void {
  if (running.has(photo.id)) return;
  const control = new AbortController();
  running.set(photo.id, control);
  noteActivity(photo.id, { progress: 0, error: undefined });
  queue = queue.then(() => send(photo, uri, control));
}

export const stopUpload = (photoId: string) => running.get(photoId)?.abort();

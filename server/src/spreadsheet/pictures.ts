import { readdir, readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { comparableFileName, SPREADSHEET_LIMITS } from '@showroom/domain/api/spreadsheet';
import { isAnyOf, type Sql } from '../database';
import {
  publishPictures,
  registerPictures,
  storePublicPicture,
  type PublicPicture,
} from '../media';
import { media } from '../media/tables';
import { Refusal } from '../refusal';
import type { FileStore } from '../storage';
import type { Viewer } from '../viewer';
import { Fault } from './cells';
import { inParts, type Progress } from './pace';

export type Picture = Pick<PublicPicture, 'key' | 'contentHash'>;

/** By the file name that the sheet gives. */
export type Pictures = Map<string, Picture | Fault>;

export interface PictureSource {
  find(names: string[], progress?: Progress): Promise<Pictures>;
  /** Makes the pictures that were found part of the catalogue. */
  keep(tx: Sql): Promise<void>;
}

const AT_ONCE = 4;

/** Pictures that `load` stores in `files`, or says are not there. */
export function loadedPictures(
  files: FileStore,
  load: (name: string) => Promise<PublicPicture | Fault>,
): PictureSource {
  const stored: PublicPicture[] = [];
  return {
    async find(names, progress) {
      const pictures: Pictures = new Map();
      for await (const batch of inParts(names, progress, AT_ONCE)) {
        const loaded = await Promise.all(
          batch.map(async (name) => [name, await load(name)] as const),
        );
        for (const [name, picture] of loaded) {
          pictures.set(name, picture);
          if (!(picture instanceof Fault)) stored.push(picture);
        }
      }
      return pictures;
    },
    async keep(tx) {
      await files.flush();
      await registerPictures(tx, stored);
    },
  };
}

/** Names are looked up in the folder's listing, so a sheet can reach nothing outside it. */
export async function picturesInFolder(files: FileStore, folder?: string): Promise<PictureSource> {
  const listing = folder ? await readdir(folder, { recursive: true }) : [];
  const exact = new Set(listing);
  const loose = new Map(listing.map((path) => [comparableFileName(path), path]));
  return loadedPictures(files, async (name) => {
    const listed = exact.has(name) ? name : loose.get(comparableFileName(name));
    if (!folder || !listed) return new Fault('unknownPicture');
    const path = join(folder, listed);
    const file = await stat(path);
    if (!file.isFile() || file.size > SPREADSHEET_LIMITS.pictureBytes)
      return new Fault('unreadablePicture');
    return storePublicPicture(files, await readFile(path)).catch((error: unknown) => {
      if (!(error instanceof Refusal) || error.code === 'unavailable') throw error;
      return new Fault('unreadablePicture');
    });
  });
}

/** A staff member's own uploads, by file name. */
export function uploadedPictures(
  db: Sql,
  viewer: Viewer,
  keys: Record<string, string>,
): PictureSource {
  const used: string[] = [];
  return {
    async find(names) {
      const rows = await db
        .select()
        .from(media)
        .where(isAnyOf(media.key, Object.values(keys)));
      const byKey = new Map(rows.map((row) => [row.key, row]));
      const byName = new Map(
        Object.entries(keys).map(([name, key]) => [comparableFileName(name), byKey.get(key)]),
      );
      const found = names.map((name) => [name, byName.get(comparableFileName(name))] as const);
      for (const [, picture] of found) if (picture) used.push(picture.key);
      return new Map(
        found.map(([name, picture]) => [name, picture ?? new Fault('unknownPicture')]),
      );
    },
    keep: (tx) => publishPictures(tx, viewer, used, 'pictures'),
  };
}

/** For a preview, which tells the staff member what to upload. */
export const picturesToCome: PictureSource = {
  find: async (names) => new Map(names.map((name) => [name, { key: name, contentHash: name }])),
  keep: async () => undefined,
};

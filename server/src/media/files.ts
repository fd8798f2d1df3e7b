import { existsSync } from 'node:fs';
import { mkdir, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import writeFileAtomic from 'write-file-atomic';
import { flushFolder } from '../flush';
import { logFailure } from '../log';
import { Refusal } from '../refusal';
import type { FileStore } from '../storage';

export function filesInMemory(): FileStore {
  const files = new Map<string, Buffer>();
  return {
    read: async (name) => files.get(name),
    write: async (name, bytes) => void files.set(name, bytes),
    remove: async (name) => void files.delete(name),
    flush: async () => undefined,
  };
}

export const mediaFolderIn = (dataDir: string) => join(dataDir, 'media');

export function filesInFolder(dataDir: string): FileStore {
  const folder = mediaFolderIn(dataDir);
  return {
    read: (name) =>
      readFile(join(folder, name)).catch((error: NodeJS.ErrnoException) => {
        if (error.code === 'ENOENT') return undefined;
        throw unusable(error);
      }),
    async write(name, bytes) {
      try {
        // Receipts are in it, which other users of the machine have no business reading.
        await mkdir(folder, { recursive: true, mode: 0o700 });
        await writeFileAtomic(join(folder, name), bytes);
      } catch (error) {
        throw unusable(error);
      }
    },
    remove: (name) => rm(join(folder, name), { force: true }),
    async flush() {
      if (existsSync(folder)) flushFolder(folder);
    },
  };
}

function unusable(error: unknown): Refusal {
  logFailure(error);
  return new Refusal('unavailable', 'The media folder cannot be used');
}

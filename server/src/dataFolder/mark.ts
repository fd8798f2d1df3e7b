import { existsSync, mkdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import writeFileAtomic from 'write-file-atomic';
import * as z from 'zod';
import { flushFolder } from '../flush';
import { CommandRefusal } from '../refusal';

const mark = z.object({ shopId: z.guid(), folderId: z.guid() });
export type Mark = z.infer<typeof mark>;

const markIn = (dataDir: string) => join(dataDir, 'showroom-shop.json');

export function readMark(dataDir: string): Mark | undefined {
  const file = markIn(dataDir);
  if (!existsSync(file)) return undefined;
  const text = readFileSync(file, 'utf8');
  try {
    return mark.parse(JSON.parse(text));
  } catch {
    throw new CommandRefusal(`${file} is damaged. Delete it, and run "showroom use-folder".`);
  }
}

export function writeMark(dataDir: string, { shopId, folderId }: Mark): void {
  mkdirSync(dataDir, { recursive: true });
  writeFileAtomic.sync(markIn(dataDir), `${JSON.stringify({ shopId, folderId })}\n`);
  flushFolder(dataDir);
}

import * as z from 'zod';

/**
 * A backup holds, in this order:
 *   showroom-backup.json       the manifest
 *   tables/<table>/<n>.json    an array of rows, each a PostgreSQL row literal
 *   media/<key>.webp           each picture at full size; smaller copies are made again on demand
 *   search-vocabulary.json     if the shop has one
 * Changing this raises FORMAT, and every earlier format must still be read.
 */
export const FORMAT = 1;

export const MANIFEST_PART = 'showroom-backup.json';

export const manifest = z.object({
  format: z.int(),
  takenAt: z.iso.datetime(),
  mode: z.enum(['demo', 'real']).optional(),
  shopId: z.guid().optional(),
  /** Those that made the tables that the rows came from. */
  migrations: z.array(z.string()).min(1),
});
export type Manifest = z.infer<typeof manifest>;

export const rowsPart = (table: string, batch: number) => `tables/${table}/${batch}.json`;
export const tableOf = (part: string) => /^tables\/(\w+)\/\d+\.json$/.exec(part)?.[1];

export const picturePart = (fileName: string) => `media/${fileName}`;
export const pictureOf = (part: string) => /^media\/(\w+\.webp)$/.exec(part)?.[1];

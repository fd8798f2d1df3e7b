import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import * as z from 'zod';
import { CommandRefusal } from '../refusal';
import { colourGroups } from './colourGroups';
import builtInWords from './vocabulary.json';

export const SHOP_VOCABULARY_FILE = 'search-vocabulary.json';

const list = z
  .string()
  .default('')
  .transform((text) =>
    text
      .split(/[,،]/)
      .map((entry) => entry.trim())
      .filter(Boolean),
  );
const groups = z
  .record(z.string(), z.strictObject({ words: list, kindOf: list, alsoShows: list, alone: list }))
  .default({});
const vocabularyFile = z.strictObject({
  products: groups,
  qualities: groups,
  counts: groups,
  colours: groups,
  uses: groups,
  ignored: list,
  notSold: list,
});

export type VocabularyFile = z.output<typeof vocabularyFile>;

export const groupsOf = ({ products, qualities, counts, colours, uses }: VocabularyFile) => ({
  ...products,
  ...qualities,
  ...counts,
  ...colours,
  ...uses,
});

function readShopFile(path: string, builtIn: VocabularyFile[]): VocabularyFile {
  const parsed = vocabularyFile.safeParse(
    JSON.parse(readFileSync(path, 'utf8').replace(/^\uFEFF/, '')),
  );
  if (!parsed.success) throw new Error(z.prettifyError(parsed.error));
  const known = Object.assign({}, ...[...builtIn, parsed.data].map(groupsOf));
  for (const [name, { kindOf, alsoShows }] of Object.entries(groupsOf(parsed.data))) {
    const missing = [...kindOf, ...alsoShows].find((other) => !Object.hasOwn(known, other));
    if (missing) throw new Error(`"${name}" refers to "${missing}", which is not a group.`);
  }
  return parsed.data;
}

/** The built-in vocabulary, then the shop's additions if its data folder has any. */
export function readVocabularyFiles(dataDir?: string): VocabularyFile[] {
  const words = vocabularyFile.parse(builtInWords);
  const builtIn = [{ ...vocabularyFile.parse({}), colours: colourGroups(words.qualities) }, words];
  const path = dataDir && join(dataDir, SHOP_VOCABULARY_FILE);
  if (!path || !existsSync(path)) return builtIn;
  try {
    return [...builtIn, readShopFile(path, builtIn)];
  } catch (cause) {
    const reason = cause instanceof Error ? cause.message : String(cause);
    throw new CommandRefusal(`${path} cannot be used: ${reason}`, { cause });
  }
}

import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import * as z from 'zod';
import { CommandRefusal } from '../refusal';
import builtIn from './vocabulary.json';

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
  .record(z.string(), z.strictObject({ words: list, kindOf: list, alsoShows: list }))
  .default({});
const vocabularyFile = z.strictObject({
  products: groups,
  qualities: groups,
  uses: groups,
  ignored: list,
  notSold: list,
});

export type VocabularyFile = z.output<typeof vocabularyFile>;

const groupsOf = (file: VocabularyFile) => ({ ...file.products, ...file.qualities, ...file.uses });

function readShopFile(path: string, base: VocabularyFile): VocabularyFile {
  const parsed = vocabularyFile.safeParse(
    JSON.parse(readFileSync(path, 'utf8').replace(/^\uFEFF/, '')),
  );
  if (!parsed.success) throw new Error(z.prettifyError(parsed.error));
  const known = { ...groupsOf(base), ...groupsOf(parsed.data) };
  for (const [name, { kindOf, alsoShows }] of Object.entries(groupsOf(parsed.data))) {
    const missing = [...kindOf, ...alsoShows].find((other) => !Object.hasOwn(known, other));
    if (missing) throw new Error(`"${name}" refers to "${missing}", which is not a group.`);
  }
  return parsed.data;
}

/** The built-in vocabulary, then the shop's additions if its data folder has any. */
export function readVocabularyFiles(dataDir?: string): VocabularyFile[] {
  const base = vocabularyFile.parse(builtIn);
  const path = dataDir && join(dataDir, SHOP_VOCABULARY_FILE);
  if (!path || !existsSync(path)) return [base];
  try {
    return [base, readShopFile(path, base)];
  } catch (cause) {
    const reason = cause instanceof Error ? cause.message : String(cause);
    throw new CommandRefusal(`${path} cannot be used: ${reason}`, { cause });
  }
}

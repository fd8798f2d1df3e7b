// What each of the web build's `…Screens` chunks needs before it can run.
import { readFileSync } from 'node:fs';

import type { Rolldown } from 'vite';

type Chunk = Rolldown.OutputChunk;

/** Each chunk by its name, with every chunk that it imports. */
export function screenChunks(chunks: Chunk[]): Map<string, Chunk[]> {
  const withImports = (chunk: Chunk): Chunk[] => {
    const found = new Set([chunk]);
    for (const { imports } of found) {
      for (const other of chunks) if (imports.includes(other.fileName)) found.add(other);
    }
    return [...found];
  };
  return new Map(
    chunks
      .filter(({ isDynamicEntry, name }) => isDynamicEntry && name.endsWith('Screens'))
      .map((chunk) => [chunk.name.replace('Screens', ''), withImports(chunk)]),
  );
}

/** The types know every text, so only this notices one that a screen's chunk does not bring. */
export function checkTexts(name: string, chunks: Chunk[]): void {
  const files = chunks
    .flatMap(({ moduleIds }) => moduleIds)
    .filter((file) => /\/app\/src\/.*\.tsx?$/.test(file));
  const brought = files.map((file) => /\/i18n\/ar\/(\w+)\.ts$/.exec(file)?.[1]);
  for (const file of files) {
    const uses = readFileSync(file, 'utf8').matchAll(
      /useTranslation\((\[.*?\]|'\w+')|\bt\(['`](\w+):/g,
    );
    const wanted = [...uses].flatMap(([, list, prefix]) => list?.match(/\w+/g) ?? prefix ?? []);
    const missing = wanted.find((texts) => !brought.includes(texts));
    if (missing)
      throw new Error(`${file} uses the ${missing} texts, which the ${name} chunk lacks.`);
  }
}

import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import fc from 'fast-check';
import { describe, expect, it, onTestFinished } from 'vitest';
import { readVocabularyFiles, SearchIndex, Vocabulary } from '..';

const builtIn = new Vocabulary(readVocabularyFiles());

const product = (nameAr, code = 'X-1') => ({
  code,
  nameAr,
  nameEn: '',
  description: '',
  attributes: [],
  category: '',
  groups: [],
  variants: [{ sku: `${code}-1`, options: ['أحمر'], widthCm: 100, lengthCm: 200 }],
});

const found = (index, text) => index.search(text).sort((a, b) => a.slot - b.slot);

describe('the index', () => {
  it('answers after any edits as if it had been built afresh', () => {
    const names = ['كنبة الياسمين', 'كنبة الشهباء', 'سجادة الياسمين', 'طاولة وسط', 'سرير زنوبيا'];
    const edit = fc.tuple(fc.nat(5), fc.option(fc.constantFrom(...names)));
    fc.assert(
      fc.property(fc.array(edit, { maxLength: 25 }), (edits) => {
        const [edited, fresh] = [new SearchIndex(builtIn), new SearchIndex(builtIn)];
        for (const [slot, name] of edits) {
          if (name) edited.put(slot, product(name, `X-${slot}`));
          else edited.remove(slot);
        }
        for (const [slot, name] of new Map(edits))
          if (name) fresh.put(slot, product(name, `X-${slot}`));
        for (const text of [...names, 'ياسمن', 'زنوب', 'sofa', 'حمراء', 'X-3', 'x 2 1']) {
          expect(found(edited, text)).toEqual(found(fresh, text));
        }
      }),
      { seed: 1, numRuns: 40 },
    );
  });

  it('takes any text as a query', () => {
    const index = new SearchIndex(builtIn);
    index.put(0, product('كنبة الياسمين'));
    fc.assert(
      fc.property(fc.string({ unit: 'binary', maxLength: 100 }), (text) => {
        expect(index.search(text).every(({ slot, score }) => slot === 0 && score > 0)).toBe(true);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe('the built-in vocabulary', () => {
  const [{ products, qualities, uses }] = readVocabularyFiles();

  it('relates only groups that exist', () => {
    const groups = { ...products, ...qualities, ...uses };
    const named = Object.values(groups).flatMap(({ kindOf, alsoShows }) => [
      ...kindOf,
      ...alsoShows,
    ]);
    expect(named.filter((name) => !(name in groups))).toEqual([]);
  });

  it('finds a product of each kind by every one of its names', () => {
    const index = new SearchIndex(builtIn);
    const kinds = Object.values(products);
    kinds.forEach(({ words }, slot) => index.put(slot, product(words[0])));
    const lost = kinds.flatMap(({ words }, slot) =>
      words.filter((word) => !index.search(word).some((hit) => hit.slot === slot)),
    );
    expect(lost).toEqual([]);
  });
});

describe("a shop's own words", () => {
  function vocabularyWith(text) {
    const folder = mkdtempSync(join(tmpdir(), 'showroom-words-'));
    onTestFinished(() => rmSync(folder, { recursive: true }));
    writeFileSync(join(folder, 'search-vocabulary.json'), text);
    return new Vocabulary(readVocabularyFiles(folder));
  }

  it('add to the built-in ones, and overrule them', () => {
    const products = {
      sofa: { words: 'قعادة، مصطبة' },
      dowry: { words: 'صندوق عروس', kindOf: 'chest' },
    };
    const index = new SearchIndex(vocabularyWith(`\uFEFF${JSON.stringify({ products })}`));
    index.put(0, product('كنبة الياسمين'));
    index.put(1, product('صندوق عروس'));
    const slotsFor = (text) => found(index, text).map(({ slot }) => slot);
    expect(['القعادات', 'مصطبة', 'couch', 'chest'].map(slotsFor)).toEqual([[0], [0], [0], [1]]);
  });

  it.each([
    ['{', /search-vocabulary\.json cannot be used/],
    ['{"product": {}}', /product/],
    ['{"products": {"a": {"kindOf": "sofaa"}}}', /"sofaa", which is not a group/],
  ])('are refused when written as %s', (text, reason) => {
    expect(() => vocabularyWith(text)).toThrow(reason);
  });
});

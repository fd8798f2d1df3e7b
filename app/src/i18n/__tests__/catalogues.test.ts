import { i18n } from '@/i18n';
import { firstCatalogues } from '../firstCatalogues';
import { laterCatalogues } from '../laterCatalogues';
import { productCatalogues } from '../productCatalogues';
import { staffCatalogues } from '../staffCatalogues';

const PLURAL = /_(zero|one|two|few|many|other)$/;
const FORMS = { ar: ['zero', 'one', 'two', 'few', 'many', 'other'], en: ['one', 'other'] };

const flatten = (texts: object, path = ''): [string, string][] =>
  Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[path + key, value]] : flatten(value, `${path}${key}.`),
  );

const all = [firstCatalogues, productCatalogues, laterCatalogues, staffCatalogues];
const texts = {
  ar: all.flatMap(({ ar }) => flatten(ar)),
  en: all.flatMap(({ en }) => flatten(en)),
};

/** Each key with the values it interpolates; a plural form may spell its count out. */
const signatures = (entries: [string, string][]) =>
  new Set(
    entries.flatMap(([key, text]) => {
      const stem = key.replace(PLURAL, '_plural');
      const values = [...text.matchAll(/{{(\w+)/g)].map((match) => match[1]);
      return [stem, ...values.filter((name) => name !== 'count').map((name) => `${stem}:${name}`)];
    }),
  );

it('has the same keys and values in Arabic and English', () => {
  const [ar, en] = [signatures(texts.ar), signatures(texts.en)];
  expect([...en].filter((key) => !ar.has(key))).toEqual([]);
  expect([...ar].filter((key) => !en.has(key))).toEqual([]);
});

it.each(['ar', 'en'] as const)('has every plural form and no blank text in %s', (language) => {
  const keys = new Set(texts[language].map(([key]) => key));
  const wanted = [...keys]
    .filter((key) => PLURAL.test(key))
    .flatMap((key) => FORMS[language].map((form) => key.replace(PLURAL, `_${form}`)));
  expect(wanted.filter((key) => !keys.has(key))).toEqual([]);
  expect(texts[language].filter(([, text]) => !text.trim())).toEqual([]);
});

it('counts in the six Arabic forms', () => {
  expect([0, 1, 2, 3, 11, 100].map((count) => i18n.t('items', { count }))).toEqual([
    'لا توجد قطع',
    'قطعة واحدة',
    'قطعتان',
    '3 قطع',
    '11 قطعة',
    '100 قطعة',
  ]);
});

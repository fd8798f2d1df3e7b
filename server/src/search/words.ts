import { cleanDigits } from '@showroom/domain/typed';

const PLAIN_LETTERS: Record<string, string> = {
  ٱ: 'ا',
  ة: 'ه',
  ۃ: 'ه',
  ہ: 'ه',
  ھ: 'ه',
  ە: 'ه',
  ى: 'ي',
  ی: 'ي',
  ے: 'ي',
  ک: 'ك',
  گ: 'ك',
  پ: 'ب',
  چ: 'ج',
  ژ: 'ج',
  ڤ: 'ف',
};
const LETTER_FORMS = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');
// Decomposing turns every hamza on a seat into a mark, so one pattern drops them all.
const UNSPOKEN = /[\p{M}\p{Cf}ـء'’]/gu;
const TOKEN =
  /\d+(?:\.\d+)?(?:\s*(?:سم|متر|م|c?m)?\s*(?:[x×*]|في|ب|by)\s*\d+(?:\.\d+)?)?|[a-z]+|[^\P{L}a-z]+/gu;
const ARTICLE = /^(?:[وف]?(?:[بكعه]?ال|لل))/;
/** A rug's size is said aloud in metres: مترين بتلاتة. */
const SPOKEN_SIDES = ['متر', 'مترين|ا?[تث]نين', '[تث]لا[تث]ه?', 'اربعه?', 'خمسه?', 'سته?'];
const SIDE = SPOKEN_SIDES.map((side) => `(${side})`).join('|');
const SPOKEN_SIZE = new RegExp(`(?<!\\S)(?:${SIDE}) (?:ب|في) ?(?:${SIDE})(?!\\S)`, 'g');

/** What is added to the metres in a length that is said aloud: متر وستين. */
const SPOKEN_REST: [said: string, cm: number][] = [
  ['عشره?', 10],
  ['عشرين', 20],
  ['ربع', 25],
  ['[تث]لا[تث]ين', 30],
  ['اربعين', 40],
  ['نصف?|خمسين', 50],
  ['ستين', 60],
  ['سبعين', 70],
  ['[تث]مانين', 80],
  ['تسعين', 90],
];
const REST = SPOKEN_REST.map(([said]) => said).join('|');
const SPOKEN_LENGTH = new RegExp(`(?<!\\S)متر(ين)?(?: و ?(${REST}|\\d0))?(?!\\S)`, 'g');
const METRES = /^(?:م|m|متر|امتار|met(?:re|er)s?)$/;

export const SHORTEST_WORD = 3;
const LONGEST_SIDE_IN_METRES = 12;

/** Lower case, Western digits, one form of each letter and no diacritics. */
export function plainText(text: string): string {
  if (/^[ -&(-~]*$/.test(text)) return text.toLowerCase();
  return cleanDigits(text.normalize('NFKD'))
    .toLowerCase()
    .replace(UNSPOKEN, '')
    .replace(LETTER_FORMS, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replaceAll('٫', '.');
}

/** A size is one word, the same whichever side comes first and in metres or centimetres. */
export function sizeWord(width: number, length: number): string {
  const scale = Math.max(width, length) <= LONGEST_SIDE_IN_METRES ? 100 : 1;
  return [width, length]
    .map((side) => Math.round(side * scale))
    .sort((a, b) => a - b)
    .join('x');
}

export function withoutArticle(word: string, shortest = SHORTEST_WORD): string {
  const rest = word.replace(ARTICLE, '');
  // Again, since a word may itself start with the article's letters: الألماني and ألماني.
  return rest === word || rest.length < shortest ? word : withoutArticle(rest);
}

function withSizesInDigits(text: string): string {
  const sized = text.replace(SPOKEN_SIZE, (_size, ...groups: unknown[]) =>
    groups
      .slice(0, 2 * SPOKEN_SIDES.length)
      .flatMap((said, at) => (said ? (at % SPOKEN_SIDES.length) + 1 : []))
      .join('x'),
  );
  return sized.replace(SPOKEN_LENGTH, (metre, two?: string, rest?: string) => {
    if (!two && !rest) return metre;
    const said = SPOKEN_REST.find(([words]) => new RegExp(`^(?:${words})$`).test(rest ?? ''));
    return String((two ? 200 : 100) + (said?.[1] ?? Number(rest ?? 0)));
  });
}

/** `1.60` and `2 متر` as centimetres; any other number as it is. */
function lengthWord(number: string, next = ''): string {
  const inMetres =
    (number.includes('.') || METRES.test(next)) && Number(number) <= LONGEST_SIDE_IN_METRES;
  return inMetres ? String(Math.round(Number(number) * 100)) : number;
}

/** The words of a product's text or of a query, in the form that both are compared in. */
export function wordsOf(text: string): string[] {
  return (withSizesInDigits(plainText(text)).match(TOKEN) ?? []).map((word, at, all) => {
    if (!isNumeric(word)) return withoutArticle(word.replace(/(.)\1{2,}/g, '$1$1'));
    const [width, length] = word.split(/[^\d.]+/);
    return length ? sizeWord(Number(width), Number(length)) : lengthWord(word, all[at + 1]);
  });
}

/** `sof 01`, `SOF-01` and `SOF٠١` are one code. */
export const codeOf = (text: string) => plainText(text).replace(/[^\p{L}\d]/gu, '');

export const isArabic = (text: string) => /\p{Script=Arabic}/u.test(text);

export const isNumeric = (word: string) => /^\d/.test(word);

/** Endings of number, gender and possession, each with what the base word has in its place. */
const ENDINGS: [ending: string, replacements: string[]][] = [
  ['يات', ['يه', 'ي', '']],
  ['ات', ['ه', '', 'ا']],
  ['تين', ['ه']],
  ['تان', ['ه']],
  ['ين', ['']],
  ['يه', ['ي', '']],
  ['ه', ['', 'ا']],
  ['ي', ['']],
  ['ا', ['ه']],
  ['تي', ['ه']],
  ['تك', ['ه']],
  ['تنا', ['ه']],
  ['ies', ['y']],
  ['s', ['']],
  ['es', ['']],
];

/** The words that this one may be an inflection of, likeliest first. */
export function baseForms(word: string): string[] {
  const forms: string[] = [];
  for (const [ending, replacements] of ENDINGS) {
    if (!word.endsWith(ending)) continue;
    const stem = word.slice(0, -ending.length);
    forms.push(...replacements.map((replacement) => stem + replacement));
  }
  return forms.filter((form) => form.length >= SHORTEST_WORD);
}

/** What a word outside the vocabulary shares with its inflections. */
export function stemOf(word: string): string {
  return word.replace(/(?<=.{3})(?:يات|ات|يه|ه|ي|e?s|e)$/, '');
}

/** The word without a leading "and", "with" or "for", if it may have one. */
export function withoutParticle(word: string): string | undefined {
  return word.length > SHORTEST_WORD && /^[وبل]/.test(word) ? word.slice(1) : undefined;
}

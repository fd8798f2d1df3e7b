import { plainText } from './words';

const LATIN_KEYS = ['qwertyuiop[]', "asdfghjkl;'", 'zxcvbnm,./'];
/** The Arabic letters on the same keys of a computer; a space is a key with no letter to keep. */
const ARABIC_KEYS = ['ضصثقفغعهخحجد', 'شسيبلاتنمكط', 'ئءؤر ىةوزظ'];
const PHONE_KEYS = [
  ['ضصثقفغعهخحج', 'شسيبلاتنمكط', 'ذءؤرىةوزظد'],
  ['ضصثقفغعهخحج', 'شسيبلاتنمكة', 'ءظطذدزروى'],
];
const SOUND_ALIKE =
  'تطث سصث دضذ ذزظ ضظ قكغ قا جغ جش حه حخ عا اه ته يه اي وا cks sz fv bp iy ae ei ou ao gj mn';
const WEAK_LETTERS = 'اويaeiouh';

/** What each slip costs. An unrelated wrong letter is the unit. */
const COST = { doubled: 0.4, likely: 0.6, missing: 0.75, extra: 0.9, wrong: 1 };

const pairKey = (a: number, b: number) => a * 0x10000 + b;
const likelySlips = new Set<number>();

function confuse(a = '', b = '') {
  const [x, y] = [plainText(a).charCodeAt(0), plainText(b).charCodeAt(0)];
  if (x && y) likelySlips.add(pairKey(x, y)).add(pairKey(y, x));
}

for (const rows of [LATIN_KEYS, ARABIC_KEYS, ...PHONE_KEYS]) {
  rows.forEach((row, r) =>
    [...row].forEach((key, k) => {
      for (const neighbour of [row[k + 1], rows[r + 1]?.[k], rows[r + 1]?.[k - 1]]) {
        confuse(key, neighbour);
      }
    }),
  );
}
for (const group of SOUND_ALIKE.split(' ')) {
  for (const a of group) for (const b of group) confuse(a, b);
}

function gapCost(word: string, at: number, otherwise: number): number {
  const letter = word.charAt(at);
  if (letter === word[at - 1]) return COST.doubled;
  return WEAK_LETTERS.includes(letter) ? otherwise - 0.15 : otherwise;
}

/** An edit distance in which the slips that people make cost less than the ones they don't. */
export function typoCost(typed: string, meant: string): number {
  const width = meant.length + 1;
  const costs = [0];
  const at = (i: number, j: number) => (i < 0 || j < 0 ? Infinity : (costs[i * width + j] ?? 0));
  for (let i = 0; i <= typed.length; i++) {
    for (let j = i === 0 ? 1 : 0; j < width; j++) {
      const [a, b] = [typed.charCodeAt(i - 1), meant.charCodeAt(j - 1)];
      const wrong = a === b ? 0 : likelySlips.has(pairKey(a, b)) ? COST.likely : COST.wrong;
      const swapped = a === meant.charCodeAt(j - 2) && b === typed.charCodeAt(i - 2);
      costs[i * width + j] = Math.min(
        at(i - 1, j - 1) + wrong,
        at(i - 1, j) + gapCost(typed, i - 1, COST.extra),
        at(i, j - 1) + gapCost(meant, j - 1, COST.missing),
        swapped ? at(i - 2, j - 2) + COST.likely : Infinity,
      );
    }
  }
  return at(typed.length, meant.length);
}

/** The most that a correction may cost. Short words have many neighbours, so they get less. */
export function typoBudget(length: number): number {
  if (length < 3) return 0;
  if (length === 3) return COST.missing;
  if (length <= 5) return COST.wrong;
  return length <= 7 ? 1.4 : 2 * COST.wrong;
}

export function swapsOf(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, i) => word.slice(0, i) + word.charAt(i + 1) + word.charAt(i) + word.slice(i + 2),
  );
}

/** What the same keys would have typed had the keyboard been switched to Arabic. */
export function onArabicKeyboard(text: string): string {
  const [latin, arabic] = [LATIN_KEYS.join(''), ARABIC_KEYS.join('')];
  return Array.from(text.toLowerCase(), (key) =>
    key === 'b' ? 'لا' : (arabic[latin.indexOf(key)] ?? key),
  ).join('');
}

import { cleanDigits, stripMarks } from './typed';

const ONE_FORM: Record<string, string> = { ٱ: 'ا', ة: 'ه', ى: 'ي', ی: 'ي', ک: 'ك' };
const OTHER_FORMS = new RegExp(`[${Object.keys(ONE_FORM).join('')}]`, 'g');
// Decomposing turns every hamza on a seat into a mark, so one pattern drops them all.
const UNSPOKEN = /[\p{M}\p{Cf}ـء]/gu;

/** Lower case, Western digits, one form of each letter, no marks, and one space between words. */
export function foldText(text: string): string {
  return cleanDigits(text.normalize('NFKD'))
    .toLowerCase()
    .replace(UNSPOKEN, '')
    .replace(OTHER_FORMS, (letter) => ONE_FORM[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim();
}

/** What all spellings of one value share. A space counts only between digits: `1 20` is not `120`. */
export const spellingKey = (text: string) =>
  foldText(text).replace(/(\d) (?=\d)| /g, (space, digit?: string) => (digit ? space : ''));

/** A name as it is kept: as typed, but composed, and without stray spaces or direction marks. */
export const tidyName = (text: string) =>
  stripMarks(text).normalize('NFC').replace(/\s+/g, ' ').trim();

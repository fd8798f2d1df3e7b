// An export's last column holds a short mark of each cell of its row. With it an import can tell
// the cells that were edited in the file from those that were edited in the shop since.

import { crc32 } from 'node:zlib';
import { comparableCode } from '@showroom/domain/codes';
import { tidyName } from '@showroom/domain/spelling';
import { Fault, isBlank, type Reader } from './cells';
import type { Field } from './columns';

/** In the order of their marks, which files that people keep depend on. */
const MARKED: Field[] = [
  ...(['code', 'department', 'collection', 'category', 'nameAr', 'nameEn'] as const),
  ...(['descriptionAr', 'material', 'origin', 'weave', 'pile', 'related'] as const),
  ...(['sku', 'colour', 'sizeLabel', 'widthCm', 'lengthCm', 'heightCm', 'fabric'] as const),
  ...(['priceCents', 'compareAtCents', 'stock'] as const),
];
const CODES = new Set<Field>(['code', 'sku', 'related']);

const VERSION = 'v1';
const EMPTY = '_';
const WIDTH = 6;
const MARK = `${EMPTY}|[0-9a-z]{${WIDTH}}`;
const WHOLE = new RegExp(`^${VERSION}(?:${MARK}){${MARKED.length}}$`);
const EACH = new RegExp(MARK, 'g');

/** The same for a value, and for that value after it was written to a cell and read again. */
function markOf(name: Field, spelling: string): string {
  if (isBlank(spelling)) return EMPTY;
  const text = CODES.has(name) ? comparableCode(spelling) : tidyName(spelling);
  return (crc32(text) % 36 ** WIDTH).toString(36).padStart(WIDTH, '0');
}

export const markRow = (spellingOf: (name: Field) => string) =>
  VERSION + MARKED.map((name) => markOf(name, spellingOf(name))).join('');

export const readMarks: Reader<string> = (cell) => {
  const marks = comparableCode(String(cell)).toLowerCase();
  return WHOLE.test(marks) ? marks : new Fault('damagedMarks');
};

function markIn(marks: string, name: Field): string | undefined {
  return marks.slice(VERSION.length).match(EACH)?.[MARKED.indexOf(name)];
}

/** A row that was copied, and given another code, says nothing of that code's past. */
export const marksFor = (name: 'code' | 'sku', code: string, marks: string | null | undefined) =>
  marks && markIn(marks, name) === markOf(name, code) ? marks : undefined;

/** Who changed a cell on which the file and the shop differ. With no marks, the file is right. */
export function editedIn(marks: string | undefined, name: Field, file: string, shop: string) {
  const exported = marks && markIn(marks, name);
  if (!exported || exported === markOf(name, shop)) return 'file';
  return exported === markOf(name, file) ? 'shop' : 'both';
}

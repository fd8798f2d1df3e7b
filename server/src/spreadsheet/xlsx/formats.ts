import { format, getFormatInfo } from 'numfmt';
import { Fault, ShownNumber, type Cell, type NumberFormat } from '../cells';
import type { Archive } from './archive';

// A workbook names these by number alone. The others that it leaves unspelled show a plain number.
const BUILT_IN = new Map<number, string>([
  ...[1, 3, 5, 6, 37, 38, 41, 42].map((id) => [id, '0'] as const),
  ...[2, 4, 7, 8, 39, 40, 43, 44].map((id) => [id, '0.00'] as const),
  ...[9, 10].map((id) => [id, '0%'] as const),
  ...[14, 15, 16, 17, 18, 19, 20, 21, 22, 45, 46, 47].map((id) => [id, 'd-mmm'] as const),
]);

const LONGEST_PATTERN = 255;
const LENIENT = { throws: false, nbsp: false };
const ROUNDING = new Set(['number', 'grouped', 'currency']);

/** What a cell's style does to its number. */
export type Style = (value: number) => Cell;

const plain: Style = (value) => value;

function styleOf(pattern: string | undefined): Style {
  if (!pattern || pattern.length > LONGEST_PATTERN) return plain;
  const { type, isDate, maxDecimals, scale } = getFormatInfo(pattern);
  if (isDate) return () => new Fault('dateCell');
  const rounds = ROUNDING.has(type) && scale === 1;
  const unit = format(pattern, 1, LENIENT).replace(/[^\p{L}\p{Sc}%]/gu, '');
  if (!rounds && (!unit || type === 'scientific')) return plain;
  const shown: NumberFormat = {
    decimals: rounds ? maxDecimals : undefined,
    unit,
    show: (value) => format(pattern, value, LENIENT),
  };
  return (value) => new ShownNumber(value, shown);
}

/** The workbook's cell styles, by position. Each is worked out when a cell first has it. */
export async function readStyles(archive: Archive, path: string | undefined) {
  const patterns = new Map(BUILT_IN);
  const formatIds: number[] = [];
  let section = '';
  if (path) {
    await archive.visit(path, {
      open(element, { numFmtId, formatCode = '' }) {
        if (element === 'numFmts' || element === 'cellXfs') section = element;
        if (element === 'xf' && section === 'cellXfs') formatIds.push(Number(numFmtId));
        if (element === 'numFmt' && section === 'numFmts')
          patterns.set(Number(numFmtId), formatCode);
      },
      close(element) {
        if (element === section) section = '';
      },
    });
  }
  const styles: Style[] = [];
  return (position: number) =>
    (styles[position] ??= styleOf(patterns.get(formatIds[position] ?? 0)));
}

export type Styles = Awaited<ReturnType<typeof readStyles>>;

import type { SpreadsheetProblem } from '@showroom/domain/api/spreadsheet';
import { isBlank, type Row } from './cells';
import { COLUMNS, REQUIRED_FIELDS, type Field } from './columns';
import { arabicHeading, fieldOf, namesCurrency, ownField } from './headings';
import { Problems, refuse, shortened, type Place } from './problems';

/** How far down the header is looked for, past titles and empty rows. */
export const HEADER_DEPTH = 50;

const NUMBERS = ['priceCents', 'compareAtCents', 'stock'] as const;
const OF_A_PIECE = ['code', 'nameAr', 'priceCents'] as const;

/**
 * The SKU and one more name make a header. So do three names that describe pieces, so that the SKU
 * can be asked for; a tab that only lists colours and fabrics has none.
 */
export function isHeader(cells: Row['cells']): boolean {
  const named = new Set(cells.flatMap((cell) => fieldOf(cell) ?? []));
  if (named.has('sku')) return named.size >= 2;
  return named.size >= 3 && OF_A_PIECE.some((name) => named.has(name));
}

export interface Header extends Place {
  positions: Map<Field, number>;
  /** Of a column that says which currency a row's prices are in. */
  currency: number;
  ignored: string[];
  width: number;
}

export const missingColumn = ({ tab, row }: Place, name: Field): SpreadsheetProblem => ({
  kind: 'missingColumn',
  tab,
  row,
  column: COLUMNS[name].header,
  other: arabicHeading(name),
});

export function refuseHeadless(): never {
  const wanted = REQUIRED_FIELDS.map((name) => `${COLUMNS[name].header} (${arabicHeading(name)})`);
  refuse({ kind: 'noHeader', other: wanted.join(', ') });
}

export function readHeader({ number: row, cells }: Row, tab: string | undefined): Header {
  const problems = new Problems();
  const positions = new Map<Field, number>();
  const currency = cells.findIndex(namesCurrency);
  const ignored: string[] = [];
  const own = new Set(cells.map(ownField));
  cells.forEach((cell, position) => {
    // Beside `price_usd`, a column called "price" is the shop's own.
    const name = own.has(fieldOf(cell)) ? ownField(cell) : fieldOf(cell);
    if (name && positions.has(name)) {
      const column = COLUMNS[name].header;
      problems.add({ kind: 'repeatedColumn', tab, row, column, value: String(cell) });
    } else if (name) positions.set(name, position);
    else if (typeof cell === 'string' && !isBlank(cell) && position !== currency) {
      ignored.push(shortened(cell));
    }
  });
  if (!positions.has('sku')) {
    for (const name of REQUIRED_FIELDS) {
      if (!positions.has(name)) problems.add(missingColumn({ tab, row }, name));
    }
  }
  problems.refuseIfAny();
  return { tab, row, positions, currency, ignored, width: cells.length };
}

/** Some programs drop a row's last empty cells, but a row that stops before its numbers is cut. */
export function linesUp({ width, positions }: Header, cells: Row['cells']): boolean {
  const reaches = (name: Field) => (positions.get(name) ?? 0) < cells.length;
  return cells.length <= width && NUMBERS.every(reaches);
}

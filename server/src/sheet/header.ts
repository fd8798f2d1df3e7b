import { stripMarks } from '@showroom/domain/typed';
import { isBlank, type Row } from './cells';
import { COLUMNS, FIELDS, type Field } from './columns';
import { Problems, shortened } from './problems';

/** How far down the header is looked for, past titles and empty rows. */
export const HEADER_DEPTH = 50;

const NUMBERS = ['priceCents', 'compareAtCents', 'stock'] as const;

const comparable = (header: string) =>
  stripMarks(header)
    .toLowerCase()
    .replace(/[\s_\-.()*:]/g, '')
    .replace(/^color$/, 'colour');

const BY_HEADER = new Map(FIELDS.map((name) => [comparable(COLUMNS[name].header), name]));

const fieldOf = (cell: Row['cells'][number]) =>
  typeof cell === 'string' ? BY_HEADER.get(comparable(cell)) : undefined;

/** Three known names make a header, so that a missing column can be named. */
export function isHeader(cells: Row['cells']): boolean {
  return cells.filter(fieldOf).length >= 3;
}

export interface Header {
  row: number;
  positions: Map<Field, number>;
  ignored: string[];
  width: number;
}

export function readHeader({ number: row, cells }: Row): Header {
  const problems = new Problems();
  const header: Header = { row, positions: new Map(), ignored: [], width: cells.length };
  cells.forEach((cell, position) => {
    const name = fieldOf(cell);
    if (name && header.positions.has(name)) {
      problems.add({ kind: 'repeatedColumn', row, column: COLUMNS[name].header });
    } else if (name) header.positions.set(name, position);
    else if (typeof cell === 'string' && !isBlank(cell)) header.ignored.push(shortened(cell));
  });
  for (const name of FIELDS) {
    if (COLUMNS[name].blank === undefined && !header.positions.has(name)) {
      problems.add({ kind: 'missingColumn', row, column: COLUMNS[name].header });
    }
  }
  problems.refuseIfAny();
  return header;
}

/** Some programs drop a row's last empty cells, but a row that stops before its numbers is cut. */
export function linesUp({ width, positions }: Header, cells: Row['cells']): boolean {
  const reaches = (name: Field) => (positions.get(name) ?? 0) < cells.length;
  return cells.length <= width && NUMBERS.every(reaches);
}

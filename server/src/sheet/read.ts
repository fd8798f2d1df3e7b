import { SHEET_LIMITS } from '@showroom/domain/api/sheet';
import { comparableCode, Fault, isBlank, type Cell, type Row } from './cells';
import { COLUMNS, FIELDS, spelled, type Cells, type Field } from './columns';
import type { ProductCells, VariantCells } from './columns';
import { readCsv } from './csv';
import { HEADER_DEPTH, isHeader, linesUp, readHeader, type Header } from './header';
import type { Progress } from './pace';
import { Problems, refuse } from './problems';

/** A field is absent when its column is absent, or when its cell was faulty. */
export interface SheetProduct {
  row: number;
  cells: Partial<ProductCells> & Pick<ProductCells, 'code'>;
  /** The rows of those cells that the product's first row left empty. */
  laterRows?: Partial<Record<Field, number>>;
}

export interface SheetVariant {
  row: number;
  product: SheetProduct;
  cells: Partial<VariantCells> & Pick<VariantCells, 'sku'>;
}

/** A sheet's rows, gathered into products and checked against each other. */
export class Sheet {
  /** By `comparableCode`. */
  readonly products = new Map<string, SheetProduct>();
  readonly variants = new Map<string, SheetVariant>();
  readonly problems = new Problems();
  private readonly unreadable = new Set<string>();
  private rows = 0;

  constructor(readonly header: Header) {}

  take({ number: row, cells, delimited }: Row): void {
    const cellOf = (name: Field) => cells[this.header.positions.get(name) ?? -1];
    if (FIELDS.every((name) => isBlank(cellOf(name)))) return;
    if (++this.rows > SHEET_LIMITS.rows) refuse({ kind: 'tooManyRows' });
    if (/^\s*sku\s*$/i.test(String(cellOf('sku'))) && isHeader(cells)) return;
    if (delimited && !linesUp(this.header, cells)) {
      return this.problems.add({ kind: 'wrongCellCount', row });
    }

    const read = { product: {} as Partial<Cells>, variant: {} as Partial<Cells> };
    for (const name of this.header.positions.keys()) {
      this.readCell(read[COLUMNS[name].of], name, cellOf(name), row);
    }
    const { code } = read.product;
    const { sku } = read.variant;
    if (code === undefined) return;
    const product = this.mergeProduct({ ...read.product, code }, row);
    if (sku !== undefined) this.addVariant({ row, product, cells: { ...read.variant, sku } });
  }

  /** A product's cells may be filled on any one of its rows, so they are judged at the end. */
  finish(): this {
    for (const { row, cells } of this.products.values()) {
      for (const name of this.header.positions.keys()) {
        if (COLUMNS[name].of !== 'product' || name in cells) continue;
        if (!this.unreadable.has(`${row} ${name}`)) this.fillBlank(cells, name, row);
      }
    }
    return this;
  }

  pictureNames(): string[] {
    const named = [...this.variants.values()].flatMap(({ cells }) => [
      ...(cells.images ?? []),
      ...(cells.roomImages ?? []),
    ]);
    return [...new Set(named)];
  }

  private fillBlank<Name extends Field>(into: Partial<Cells>, name: Name, row: number): void {
    const { blank, header } = COLUMNS[name];
    if (blank === undefined) this.problems.add({ kind: 'required', row, column: header });
    else into[name] = blank;
  }

  private readCell<Name extends Field>(
    into: Partial<Cells>,
    name: Name,
    cell: Cell | undefined,
    row: number,
  ): void {
    const { of, read, header } = COLUMNS[name];
    if (cell === undefined || isBlank(cell)) {
      if (of === 'variant' || name === 'code') this.fillBlank(into, name, row);
      return;
    }
    const value = cell instanceof Fault ? cell : read(cell);
    if (value instanceof Fault) {
      const typed = cell instanceof Fault ? cell.value : String(cell);
      this.problems.add({ kind: value.kind, row, column: header, value: typed });
      if (of === 'product') this.unreadable.add(`${row} ${name}`);
    } else into[name] = value;
  }

  private mergeProduct(cells: SheetProduct['cells'], row: number): SheetProduct {
    const key = comparableCode(cells.code);
    const product = this.products.get(key) ?? { row, cells };
    this.products.set(key, product);
    for (const name of Object.keys(cells) as (keyof ProductCells)[]) {
      const value = spelled(name, cells[name]);
      if (!(name in product.cells)) {
        Object.assign(product.cells, { [name]: cells[name] });
        product.laterRows = { ...product.laterRows, [name]: row };
      } else if (name !== 'code' && value !== spelled(name, product.cells[name])) {
        const other = String(rowOf(product, name));
        this.problems.add({ kind: 'disagrees', row, column: COLUMNS[name].header, value, other });
      }
    }
    return product;
  }

  private addVariant(variant: SheetVariant): void {
    const { row, cells } = variant;
    const key = comparableCode(cells.sku);
    const first = this.variants.get(key);
    if (!first) return void this.variants.set(key, variant);
    const other = String(first.row);
    this.problems.add({ kind: 'repeatedSku', row, column: 'sku', value: cells.sku, other });
  }
}

export function rowOf(product: SheetProduct, name: Field): number {
  return product.laterRows?.[name] ?? product.row;
}

const startsWith = (bytes: Buffer, hex: string) => bytes.toString('hex', 0, 4) === hex;
const ZIP = '504b0304';
// The old .xls format, which Excel also uses for a workbook with a password.
const COMPOUND_FILE = 'd0cf11e0';

/** Reads CSV or XLSX, whatever the file is called. */
export async function readSheet(bytes: Buffer, progress: Progress): Promise<Sheet> {
  if (startsWith(bytes, COMPOUND_FILE)) refuse({ kind: 'notASheet' });
  let sheet: Sheet | undefined;
  const take = (row: Row) => {
    if (sheet) sheet.take(row);
    else if (row.number <= HEADER_DEPTH && isHeader(row.cells)) sheet = new Sheet(readHeader(row));
  };
  if (startsWith(bytes, ZIP)) {
    const { tabsOf } = await import('./xlsx/read');
    for await (const readTab of tabsOf(bytes)) {
      await readTab(take, progress);
      if (sheet) break;
    }
  } else await readCsv(bytes, take, progress);
  return sheet?.finish() ?? refuse({ kind: 'noHeader' });
}

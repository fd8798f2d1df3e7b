/**
 * The step between reading and planning: rows become products with their variants, and rows that
 * repeat or contradict each other become problems.
 */
import type { SpreadsheetSummary } from '@showroom/domain/api/spreadsheet';
import { comparableCode } from '@showroom/domain/codes';
import { spellingKey } from '@showroom/domain/spelling';
import { VALUE_KINDS } from '@showroom/domain/values';
import { marksFor } from './asExported';
import { Fault, isBlank, namesDollars, type Cell, type Row } from './cells';
import type { CatalogueCodes } from './codes';
import { COLUMNS, REQUIRED_FIELDS, spelled, type Cells, type Field } from './columns';
import type { ProductCells, VariantCells } from './columns';
import { linesUp, missingColumn, type Header } from './header';
import { nameOfPlace, placeOf, Problems, shortened, type Place } from './problems';

interface Line {
  header: Header;
  row: number;
}

/** A field is absent when its column is absent, or when its cell was faulty. */
export interface SpreadsheetProduct extends Line {
  cells: Partial<ProductCells> & Pick<ProductCells, 'code'>;
  /** See `asExported.ts`. */
  marks?: string;
  /** The places of those cells that the product's first row left empty. */
  later?: Partial<Record<Field, Place>>;
  /** The headers of its rows, beside that of the first. */
  otherHeaders?: Set<Header>;
}

export interface SpreadsheetVariant extends Line {
  product: SpreadsheetProduct;
  cells: Partial<VariantCells> & Pick<VariantCells, 'sku'>;
}

export const placeOfCell = (product: SpreadsheetProduct, name: Field) =>
  product.later?.[name] ?? placeOf(product);

export const headersOf = ({ header, otherHeaders = new Set() }: SpreadsheetProduct) => [
  header,
  ...otherHeaders,
];

const LISTED = new Set<Field>(VALUE_KINDS);

function agree(name: Field, one: string, other: string): boolean {
  if (one === other || name === 'code') return true;
  if (name === 'related') return comparableCode(one) === comparableCode(other);
  return LISTED.has(name) && spellingKey(one) === spellingKey(other);
}

/** A sheet's rows, gathered into products and checked against each other. */
export class Spreadsheet {
  /** By `StoredCodes.keyOf`. */
  readonly products = new Map<string, SpreadsheetProduct>();
  readonly variants = new Map<string, SpreadsheetVariant>();
  readonly problems = new Problems();
  readonly headers: Header[] = [];
  readonly ignoredTabs: string[] = [];
  readonly headingRows: SpreadsheetSummary['headingRows'] = [];
  private readonly unreadable = new Set<string>();
  private readonly askedFor = new Map<Header, Set<Field>>();

  constructor(private readonly codes: CatalogueCodes) {}

  /** False for a row with nothing to read. */
  take(header: Header, { number: row, cells, delimited, spans = [] }: Row): boolean {
    const line = { header, row };
    const filled = [...header.positions].filter(([, position]) => !isBlank(cells[position]));
    const [first] = filled;
    if (!first) return false;
    if (filled.length === 1 && this.isHeading(first, cells, spans.length > 0)) {
      this.headingRows.push({ ...placeOf(line), text: shortened(String(cells[first[1]])) });
    } else if (delimited && !linesUp(header, cells)) {
      this.problems.add({ kind: 'wrongCellCount', ...placeOf(line) });
    } else {
      for (const [left, right] of spans)
        for (let at = left; at <= right; at++) cells[at] = cells[left];
      this.readRow(line, cells);
    }
    return true;
  }

  /** A product's cells may be filled on any one of its rows, so they are judged at the end. */
  finish(): this {
    for (const product of this.products.values()) {
      const named = new Set(headersOf(product).flatMap(({ positions }) => [...positions.keys()]));
      for (const name of named) {
        if (COLUMNS[name].of !== 'product' || name in product.cells) continue;
        if (!this.unreadable.has(faultKey(product, name)))
          this.fillBlank(product.cells, name, product);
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

  /** Names, once each, the columns that something new needs and this header lacks. */
  require(header: Header, names: Field[]): void {
    const asked = this.askedFor.get(header) ?? new Set();
    for (const name of names) {
      if (header.positions.has(name) || asked.has(name)) continue;
      this.askedFor.set(header, asked.add(name));
      this.problems.add(missingColumn(header, name));
    }
  }

  /** Words alone on a row, where a title would stand. A lone SKU, price or colour is a slip. */
  private isHeading([name, position]: [Field, number], cells: Row['cells'], merged: boolean) {
    const cell = cells[position];
    if (typeof cell !== 'string' || !/\p{L}/u.test(cell)) return false;
    if (cells.some((other, at) => at !== position && /\d/.test(String(other)))) return false;
    if (name === 'sku' && this.codes.skus.find(cell)) return false;
    const looksLikeCode = /^\S*\d\S*$/.test(cell.trim());
    const canBeTitle = position === 0 || name === 'sku' || COLUMNS[name].of === 'product';
    return merged || (canBeTitle && !looksLikeCode);
  }

  private readRow(line: Line, cells: Row['cells']): void {
    const { positions, currency } = line.header;
    const read = { product: {} as Partial<Cells>, variant: {} as Partial<Cells> };
    for (const [name, position] of positions) {
      this.readCell(read[COLUMNS[name].of], name, cells[position], line);
    }
    if (!isBlank(cells[currency]) && !namesDollars(String(cells[currency]))) {
      this.problems.add({
        kind: 'otherCurrency',
        ...placeOf(line),
        value: String(cells[currency]),
      });
    }
    const { sku, asExported } = read.variant;
    const uncoded = isBlank(cells[positions.get('code') ?? -1]);
    const code = uncoded ? this.productCodeOf(sku, line) : read.product.code;
    if (code === undefined) return;
    const product = this.mergeProduct({ ...read.product, code }, line);
    product.marks ??= marksFor('code', code, asExported);
    if (sku !== undefined) this.addVariant({ ...line, product, cells: { ...read.variant, sku } });
  }

  /** A row needs no product code when the shop knows its SKU. */
  private productCodeOf(sku: string | undefined, line: Line): string | undefined {
    const code = sku && this.codes.productCodeOf(sku);
    if (code) return code;
    const other = sku && this.codes.skus.lookAlike(sku);
    const problem = { ...placeOf(line), column: 'sku', value: sku };
    if (other) this.problems.add({ ...problem, kind: 'lookAlike', other });
    else if (line.header.positions.has('code')) this.fillBlank({}, 'code', line);
    else if (sku) {
      this.problems.add({ ...problem, kind: 'unknownSku' });
      // A sheet with names is meant to add pieces; a price list is not.
      if (line.header.positions.has('nameAr')) this.require(line.header, REQUIRED_FIELDS);
    }
    return undefined;
  }

  private fillBlank<Name extends Field>(into: Partial<Cells>, name: Name, line: Line): void {
    const { blank, header } = COLUMNS[name];
    if (blank !== undefined) into[name] = blank;
    else this.problems.add({ kind: 'required', ...placeOf(line), column: header });
  }

  private readCell<Name extends Field>(
    into: Partial<Cells>,
    name: Name,
    cell: Cell | undefined,
    line: Line,
  ): void {
    const { of, read, header } = COLUMNS[name];
    if (cell === undefined || isBlank(cell)) {
      if (of === 'variant') this.fillBlank(into, name, line);
      return;
    }
    const value = cell instanceof Fault ? cell : read(cell);
    if (value instanceof Fault) {
      const typed = cell instanceof Fault ? cell.value : String(cell);
      this.problems.add({ kind: value.kind, ...placeOf(line), column: header, value: typed });
      if (of === 'product') this.unreadable.add(faultKey(line, name));
    } else into[name] = value;
  }

  private mergeProduct(cells: SpreadsheetProduct['cells'], line: Line): SpreadsheetProduct {
    const key = this.codes.products.keyOf(cells.code);
    const product = this.products.get(key) ?? { ...line, cells };
    this.products.set(key, product);
    if (product.cells === cells) return product;
    if (line.header !== product.header) (product.otherHeaders ??= new Set()).add(line.header);
    for (const name of Object.keys(cells) as (keyof ProductCells)[]) {
      const value = spelled(name, cells[name]);
      if (!(name in product.cells)) {
        Object.assign(product.cells, { [name]: cells[name] });
        product.later = { ...product.later, [name]: placeOf(line) };
      } else if (!agree(name, value, spelled(name, product.cells[name]))) {
        const other = nameOfPlace(placeOfCell(product, name), line.header.tab);
        const column = COLUMNS[name].header;
        this.problems.add({ kind: 'disagrees', ...placeOf(line), column, value, other });
      }
    }
    return product;
  }

  private addVariant(variant: SpreadsheetVariant): void {
    const { sku: value } = variant.cells;
    const key = this.codes.skus.keyOf(value);
    const first = this.variants.get(key);
    if (!first) return void this.variants.set(key, variant);
    const other = nameOfPlace(placeOf(first), variant.header.tab);
    this.problems.add({ kind: 'repeatedSku', ...placeOf(variant), column: 'sku', value, other });
  }
}

const faultKey = ({ header, row }: Line, name: Field) => `${header.tab} ${row} ${name}`;

import { randomUUID } from 'node:crypto';
import type { ValueLists } from '../catalogue';
import type { Sql } from '../database';
import { LIST_MARK } from './cells';
import type { StoredCodes } from './codes';
import { COLUMNS, REQUIRED_FIELDS, type Field, type ProductCells } from './columns';
import type { Differences } from './differences';
import { inParts, type Progress } from './pace';
import { placeOf } from './problems';
import { headersOf, placeOfCell, type Spreadsheet, type SpreadsheetProduct } from './rows';
import { storedProducts, type StoredProduct } from './stored';

/** A product of the sheet, as the shop will have it. */
export interface Owner {
  id: string;
  nameAr: string;
  stored: boolean;
  archived: boolean;
}

export interface ChangedProduct {
  id: string;
  cells: Partial<ProductCells>;
}

/** What a sheet would do to products. */
export class ProductPlan {
  readonly added: SpreadsheetProduct[] = [];
  readonly changed: ChangedProduct[] = [];
  /** Those whose matching pieces are to be written. */
  readonly relinked: SpreadsheetProduct[] = [];
  private readonly owners = new Map<SpreadsheetProduct, Owner>();

  constructor(
    private readonly sheet: Spreadsheet,
    private readonly codes: StoredCodes,
    private readonly differences: Differences,
  ) {
    for (const product of sheet.products.values()) {
      const { code, nameAr = '' } = product.cells;
      const id = codes.find(code)?.id;
      this.owners.set(product, { id: id ?? randomUUID(), nameAr, stored: !!id, archived: false });
    }
  }

  async make(db: Sql, lists: ValueLists, progress: Progress): Promise<void> {
    for await (const batch of inParts([...this.owners], progress)) {
      const ids = batch.flatMap(([, { id, stored }]) => (stored ? id : []));
      const rows = ids.length > 0 ? await storedProducts(db, ids) : [];
      const byId = new Map(rows.map((row) => [row.id, row]));
      for (const [product, { id }] of batch) {
        product.cells = lists.resolve(product.cells);
        const stored = byId.get(id);
        if (stored) this.planStoredProduct(product, stored);
        else this.planNewProduct(product);
      }
    }
  }

  ownerOf(product: SpreadsheetProduct): Owner {
    const owner = this.owners.get(product);
    if (!owner) throw new Error('The product is of another sheet');
    return owner;
  }

  idOf(code: string): string | undefined {
    const inSheet = this.sheet.products.get(this.codes.keyOf(code));
    return inSheet ? this.ownerOf(inSheet).id : this.codes.find(code)?.id;
  }

  private planNewProduct(product: SpreadsheetProduct): void {
    const { code: value, nameAr, related } = product.cells;
    const other = this.codes.lookAlike(value, nameAr);
    const absent = (name: Field) =>
      !headersOf(product).some(({ positions }) => positions.has(name));
    if (other) {
      const column = COLUMNS.code.header;
      this.sheet.problems.add({ kind: 'lookAlike', ...placeOf(product), column, value, other });
    } else this.sheet.require(product.header, REQUIRED_FIELDS.filter(absent));
    this.added.push(product);
    if (related?.length) this.relink(product);
  }

  private planStoredProduct(product: SpreadsheetProduct, stored: StoredProduct): void {
    const { code, related, ...others } = product.cells;
    const listKey = (codes: string[]) => codes.map((one) => this.codes.keyOf(one)).join(LIST_MARK);
    // An export leaves archived pieces out, and loading it back must not unlink them.
    const sameList =
      !related ||
      [stored.related, stored.relatedWithArchived].map(listKey).includes(listKey(related));
    const subject = {
      code: stored.code,
      marks: product.marks,
      placeOf: (name: Field) => placeOfCell(product, name),
    };
    const cells: Partial<ProductCells> = this.differences.taken(
      subject,
      sameList ? others : { ...others, related },
      stored,
    );
    Object.assign(this.ownerOf(product), {
      nameAr: cells.nameAr ?? stored.nameAr,
      archived: stored.archived,
    });
    if (Object.keys(cells).length === 0) return;
    if (cells.related) this.relink(product);
    // A collection is named within its department.
    const { department, collection } = stored;
    const moved = 'department' in cells || 'collection' in cells;
    this.changed.push({
      id: stored.id,
      cells: moved ? { department, collection, ...cells } : cells,
    });
  }

  private relink(product: SpreadsheetProduct): void {
    for (const value of product.cells.related ?? []) {
      const id = this.idOf(value);
      if (id && id !== this.ownerOf(product).id) continue;
      const kind = id ? 'relatedToItself' : 'unknownRelated';
      this.sheet.problems.add({
        kind,
        ...placeOfCell(product, 'related'),
        column: 'related',
        value,
      });
    }
    this.relinked.push(product);
  }
}

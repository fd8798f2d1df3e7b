import { randomUUID } from 'node:crypto';
import { SHEET_LIMITS, type SheetSummary } from '@showroom/domain/api/sheet';
import { variants } from '../catalogue/tables';
import { isAnyOf, type Sql } from '../database';
import { comparableCode, Fault, guardFormula, LIST_MARK } from './cells';
import { COLUMNS, spelled, type Cells, type Field } from './columns';
import { inParts, stretch, type Progress } from './pace';
import type { Picture, Pictures } from './pictures';
import { shortened } from './problems';
import { rowOf, type Sheet, type SheetProduct, type SheetVariant } from './read';
import { idsByCode, storedProducts, storedVariants } from './stored';
import type { StoredProduct, StoredVariant } from './stored';

/** What a sheet would add and change. Making it writes nothing. */
export class Plan {
  readonly newProducts: SheetProduct[] = [];
  readonly changedProducts: SheetProduct[] = [];
  /** Products whose matching pieces are to be written. */
  readonly relinked: SheetProduct[] = [];
  readonly newVariants: SheetVariant[] = [];
  readonly changedVariants: { id: string; variant: SheetVariant; fields: Field[] }[] = [];
  readonly stockMoves = new Map<string, number>();
  private productIds = new Map<string, string>();
  private readonly notes = { changes: [] as SheetSummary['changes'], stockKept: 0, oversold: 0 };

  private constructor(
    private readonly sheet: Sheet,
    private readonly pictures: Pictures,
    private readonly setStock: boolean,
  ) {}

  static async make(
    db: Sql,
    sheet: Sheet,
    pictures: Pictures,
    setStock: boolean,
    progress: Progress,
  ) {
    const plan = new Plan(sheet, pictures, setStock);
    await plan.planProducts(db, stretch(progress, 0, 0.3));
    await plan.planVariants(db, stretch(progress, 0.3, 1));
    sheet.problems.refuseIfAny();
    return plan;
  }

  productIdOf(code: string): string | undefined {
    return this.productIds.get(comparableCode(code));
  }

  picturesOf(names: string[] | null | undefined): Picture[] {
    return (names ?? []).flatMap((name) => {
      const picture = this.pictures.get(name);
      return picture && !(picture instanceof Fault) ? picture : [];
    });
  }

  summary(): SheetSummary {
    const tally = (all: number, { length: added }: unknown[], { length: changed }: unknown[]) => ({
      added,
      changed,
      unchanged: all - added - changed,
    });
    return {
      products: tally(this.sheet.products.size, this.newProducts, this.changedProducts),
      variants: tally(this.sheet.variants.size, this.newVariants, this.changedVariants),
      ...this.notes,
      ignoredColumns: this.sheet.header.ignored,
      pictureNames: [...this.pictures.keys()],
    };
  }

  private async planProducts(db: Sql, progress: Progress): Promise<void> {
    this.productIds = await idsByCode(db, 'product');
    for (const key of this.sheet.products.keys()) {
      if (!this.productIds.has(key)) this.productIds.set(key, randomUUID());
    }
    for await (const batch of inParts([...this.sheet.products.values()], progress)) {
      const ids = batch.flatMap(({ cells }) => this.productIdOf(cells.code) ?? []);
      const stored = new Map((await storedProducts(db, ids)).map((row) => [row.id, row]));
      batch.forEach((product, at) => this.planProduct(product, stored.get(ids[at] ?? '')));
    }
  }

  private planProduct(product: SheetProduct, stored: StoredProduct | undefined): void {
    const { code, related, ...cells } = product.cells;
    for (const value of related ?? []) {
      const id = this.productIdOf(value);
      if (id && id !== this.productIdOf(code)) continue;
      const kind = id ? 'relatedToItself' : 'unknownRelated';
      this.sheet.problems.add({ kind, row: rowOf(product, 'related'), column: 'related', value });
    }
    if (!stored) {
      this.newProducts.push(product);
      if (related?.length) this.relinked.push(product);
      return;
    }
    // An export leaves archived pieces out, and loading it back must not unlink them.
    const sameList = (codes: string[]) => listKey(codes) === listKey(related ?? codes);
    const relinked = !sameList(stored.related) && !sameList(stored.relatedWithArchived);
    if (relinked) this.relinked.push(product);
    const fields = this.differences(stored.code, stored, relinked ? { ...cells, related } : cells);
    if (fields.length > 0) this.changedProducts.push(product);
  }

  private async planVariants(db: Sql, progress: Progress): Promise<void> {
    const idOf = await idsByCode(db, 'variant');
    for await (const batch of inParts([...this.sheet.variants], progress)) {
      const ids = batch.flatMap(([key]) => idOf.get(key) ?? []);
      const rows = ids.length > 0 ? await storedVariants(db, isAnyOf(variants.id, ids)) : [];
      const stored = new Map(rows.map((row) => [row.id, row]));
      for (const [key, variant] of batch)
        this.planVariant(variant, stored.get(idOf.get(key) ?? ''));
    }
  }

  private planVariant(variant: SheetVariant, stored: StoredVariant | undefined): void {
    const { problems } = this.sheet;
    const { row, product } = variant;
    const { sku, stock, images, roomImages, ...cells } = variant.cells;
    const newPictures = [
      ...this.planPictures(variant, 'images', images, stored?.imageContent),
      ...this.planPictures(variant, 'roomImages', roomImages, stored?.roomImageContent),
    ];
    if (!stored) {
      const uncounted = stock === null || !this.sheet.header.positions.has('stock');
      if (uncounted) problems.add({ kind: 'required', row, column: 'stock' });
      this.newVariants.push(variant);
    } else if (stored.productId !== this.productIdOf(product.cells.code)) {
      problems.add({
        kind: 'skuOfOtherProduct',
        row,
        column: 'sku',
        value: sku,
        other: stored.code,
      });
    } else {
      const fields = [...this.differences(stored.sku, stored, cells), ...newPictures];
      for (const name of newPictures)
        this.note(stored.sku, name, '', spelled(name, variant.cells[name]));
      if (typeof stock === 'number') this.planStock(stored, stock);
      if (fields.length > 0 || this.stockMoves.has(stored.id)) {
        this.changedVariants.push({ id: stored.id, variant, fields });
      }
    }
  }

  private planPictures<Name extends 'images' | 'roomImages'>(
    { row }: SheetVariant,
    name: Name,
    fileNames: string[] | null | undefined,
    storedContent: string[] | null | undefined,
  ): Name[] {
    if (!fileNames?.length) return [];
    for (const value of fileNames) {
      const picture = this.pictures.get(value) ?? new Fault('unknownPicture');
      if (!(picture instanceof Fault)) continue;
      this.sheet.problems.add({ kind: picture.kind, row, column: COLUMNS[name].header, value });
    }
    const content = this.picturesOf(fileNames).map(({ contentHash }) => contentHash);
    return content.join() === storedContent?.join() ? [] : [name];
  }

  private planStock({ id, sku, forSale, held }: StoredVariant, counted: number): void {
    const move = Math.max(counted - held, 0) - forSale;
    if (this.setStock && counted < held) this.notes.oversold++;
    if (move === 0) return;
    if (!this.setStock) return void this.notes.stockKept++;
    this.stockMoves.set(id, move);
    this.note(sku, 'stock', String(forSale + held), String(counted));
  }

  private differences(code: string, stored: Partial<Cells>, cells: Partial<Cells>): Field[] {
    return (Object.keys(cells) as Field[]).filter((name) => {
      const from = spelled(name, stored[name]);
      const to = spelled(name, cells[name]);
      // Reading tidies text, so a stored value that reads as this one is no change.
      if (from === to || COLUMNS[name].read(guardFormula(from)) === to) return false;
      this.note(code, name, from, to);
      return true;
    });
  }

  private note(code: string, name: Field, from: string, to: string): void {
    if (this.notes.changes.length >= SHEET_LIMITS.listedChanges) return;
    const column = COLUMNS[name].header;
    this.notes.changes.push({ code, column, from: shortened(from), to: shortened(to) });
  }
}

const listKey = (codes: string[]) => comparableCode(codes.join(LIST_MARK));

import type { SpreadsheetProblem } from '@showroom/domain/api/spreadsheet';
import { isFairComparison } from '@showroom/domain/price';
import { onShelf } from '@showroom/domain/stock';
import type { ValueLists } from '../catalogue';
import { variants } from '../catalogue/tables';
import { isAnyOf, type Sql } from '../database';
import { marksFor } from './asExported';
import { Fault } from './cells';
import type { StoredCodes } from './codes';
import { COLUMNS, spelled, type Field, type VariantCells } from './columns';
import type { Differences, Subject } from './differences';
import { inParts, type Progress } from './pace';
import type { Picture, Pictures } from './pictures';
import type { Owner, ProductPlan } from './planProducts';
import { placeOf } from './problems';
import type { Spreadsheet, SpreadsheetVariant } from './rows';
import { storedVariants, type StoredVariant } from './stored';

export interface PlanInput {
  sheet: Spreadsheet;
  pictures: Pictures;
  lists: ValueLists;
  setStock: boolean;
}

export interface ChangedVariant {
  id: string;
  productId: string;
  cells: Partial<VariantCells>;
  shelfMove: number;
}

export const OPTIONS = ['colour', 'fabric', 'sizeLabel'] as const;
const optionsKey = (productId: string, cells: Partial<VariantCells>) =>
  JSON.stringify([productId, ...OPTIONS.map((name) => cells[name] ?? null)]);

/** What a sheet would do to variants. */
export class VariantPlan {
  readonly added: SpreadsheetVariant[] = [];
  readonly changed: ChangedVariant[] = [];
  readonly notes = { stockKept: 0, oversold: 0, archived: [] as string[] };
  private readonly sheet: Spreadsheet;

  constructor(
    private readonly input: PlanInput,
    private readonly skus: StoredCodes,
    private readonly differences: Differences,
    private readonly products: ProductPlan,
  ) {
    this.sheet = input.sheet;
  }

  async make(db: Sql, progress: Progress): Promise<void> {
    for await (const batch of inParts([...this.sheet.variants.values()], progress)) {
      const ids = batch.map(({ cells }) => this.skus.find(cells.sku)?.id);
      const known = ids.filter((id) => id !== undefined);
      const rows = known.length > 0 ? await storedVariants(db, isAnyOf(variants.id, known)) : [];
      const byId = new Map<string | undefined, StoredVariant>(rows.map((row) => [row.id, row]));
      batch.forEach((variant, at) => {
        variant.cells = this.input.lists.resolve(variant.cells);
        const [stored, owner] = [byId.get(ids[at]), this.products.ownerOf(variant.product)];
        const value = variant.cells.sku;
        if (owner.archived || stored?.archived) this.notes.archived.push(value);
        if (!stored) this.planNewVariant(variant, owner);
        else if (stored.productId === owner.id) this.planStoredVariant(variant, stored);
        else this.problem(variant, 'sku', { kind: 'skuOfOtherProduct', value, other: stored.code });
      });
    }
    await this.refuseRenamed(db);
  }

  picturesOf(names: string[] | null | undefined): Picture[] {
    return (names ?? []).flatMap((name) => {
      const picture = this.input.pictures.get(name);
      return picture && !(picture instanceof Fault) ? picture : [];
    });
  }

  private problem(variant: SpreadsheetVariant, name: Field, problem: SpreadsheetProblem): void {
    this.sheet.problems.add({ ...problem, ...placeOf(variant), column: COLUMNS[name].header });
  }

  private planNewVariant(variant: SpreadsheetVariant, owner: Owner): void {
    const { sku: value, priceCents, compareAtCents = null } = variant.cells;
    const other = this.skus.lookAlike(value, owner.id);
    if (other) this.problem(variant, 'sku', { kind: 'lookAlike', value, other });
    else this.sheet.require(variant.header, ['priceCents']);
    // An export loads into an empty shop as it is.
    const exported = marksFor('sku', value, variant.cells.asExported);
    if (priceCents && !exported) this.checkPrices(variant, priceCents, compareAtCents);
    this.newPictures(variant);
    this.added.push(variant);
  }

  private planStoredVariant(variant: SpreadsheetVariant, stored: StoredVariant): void {
    const { sku, stock, images, roomImages, asExported, ...others } = variant.cells;
    const subject = {
      code: stored.sku,
      marks: marksFor('sku', sku, asExported),
      placeOf: () => placeOf(variant),
    };
    const cells: Partial<VariantCells> = this.differences.taken(subject, others, stored);
    if ('compareAtCents' in cells) {
      const { priceCents, compareAtCents } = { ...stored, ...cells };
      this.checkPrices(variant, priceCents, compareAtCents);
    }
    for (const name of this.newPictures(variant, stored)) {
      cells[name] = variant.cells[name];
      this.differences.note(stored.sku, name, '', spelled(name, cells[name]));
    }
    const shelfMove = typeof stock === 'number' ? this.planCount(subject, stored, stock) : 0;
    if (Object.keys(cells).length > 0 || shelfMove !== 0) {
      this.changed.push({ id: stored.id, productId: stored.productId, cells, shelfMove });
    }
  }

  private checkPrices(
    variant: SpreadsheetVariant,
    priceCents: number,
    compareAtCents: number | null,
  ) {
    if (isFairComparison({ priceCents, compareAtCents })) return;
    const [value, other] = [compareAtCents, priceCents].map((cents) =>
      spelled('priceCents', cents),
    );
    this.problem(variant, 'compareAtCents', { kind: 'notAbovePrice', value, other });
  }

  /** The lists of pictures that the row replaces. */
  private newPictures(variant: SpreadsheetVariant, stored?: StoredVariant) {
    return (['images', 'roomImages'] as const).filter((name) => {
      const fileNames = variant.cells[name];
      if (!fileNames?.length) return false;
      for (const value of fileNames) {
        const picture = this.input.pictures.get(value) ?? new Fault('unknownPicture');
        if (picture instanceof Fault) this.problem(variant, name, { kind: picture.kind, value });
      }
      const content = this.picturesOf(fileNames).map(({ contentHash }) => contentHash);
      return content.join() !== stored?.content[name]?.join();
    });
  }

  private planCount(subject: Subject, stored: StoredVariant, counted: number): number {
    const shelf = onShelf(stored);
    if (!this.input.setStock) {
      if (counted !== shelf) this.notes.stockKept++;
      return 0;
    }
    const taken = this.differences.takes(subject, 'stock', String(counted), String(shelf));
    if ((taken ? counted : shelf) < stored.held) this.notes.oversold++;
    return taken ? counted - shelf : 0;
  }

  /** An exported row whose SKU has since been changed in the shop would come back as a twin. */
  private async refuseRenamed(db: Sql): Promise<void> {
    const vanished = this.added.filter(
      ({ product, cells }) =>
        this.products.ownerOf(product).stored && marksFor('sku', cells.sku, cells.asExported),
    );
    for await (const batch of inParts(vanished)) {
      const ids = batch.map(({ product }) => this.products.ownerOf(product).id);
      const unnamed = (await storedVariants(db, isAnyOf(variants.productId, ids))).filter(
        ({ sku }) => !this.sheet.variants.has(this.skus.keyOf(sku)),
      );
      const skus = new Map(unnamed.map((row) => [optionsKey(row.productId, row), row.sku]));
      for (const variant of batch) {
        const other = skus.get(
          optionsKey(this.products.ownerOf(variant.product).id, variant.cells),
        );
        if (other)
          this.problem(variant, 'sku', { kind: 'editedTwice', value: variant.cells.sku, other });
      }
    }
  }
}

import { randomUUID } from 'node:crypto';
import type { SpreadsheetProblem, SpreadsheetSummary } from '@showroom/domain/api/spreadsheet';
import { isFairComparison } from '@showroom/domain/price';
import { onShelf } from '@showroom/domain/stock';
import type { ValueLists } from '../catalogue';
import { variants } from '../catalogue/tables';
import { isAnyOf, type Sql } from '../database';
import { marksFor } from './asExported';
import { Fault, LIST_MARK } from './cells';
import type { CatalogueCodes } from './codes';
import { COLUMNS, REQUIRED_FIELDS, spelled, type Cells, type Field } from './columns';
import type { ProductCells, VariantCells } from './columns';
import { Differences, type Subject } from './differences';
import { inParts, stretch, type Progress } from './pace';
import type { Picture, Pictures } from './pictures';
import { placeOf } from './problems';
import {
  headersOf,
  placeOfCell,
  type Spreadsheet,
  type SpreadsheetProduct,
  type SpreadsheetVariant,
} from './rows';
import { storedCodes, storedProducts, storedVariants } from './stored';
import type { StoredProduct, StoredVariant } from './stored';

export interface PlanInput {
  sheet: Spreadsheet;
  pictures: Pictures;
  lists: ValueLists;
  setStock: boolean;
}

/** A product of the sheet, as the shop will have it. */
interface Owner {
  id: string;
  nameAr: string;
  stored: boolean;
  archived: boolean;
}

const OPTIONS = ['colour', 'fabric', 'sizeLabel'] as const;
const optionsKey = (productId: string, cells: Partial<VariantCells>) =>
  JSON.stringify([productId, ...OPTIONS.map((name) => cells[name] ?? null)]);

/** What a sheet would add and change. Making it writes nothing. */
export class Plan {
  readonly newProducts: SpreadsheetProduct[] = [];
  readonly changedProducts: { id: string; cells: Partial<ProductCells> }[] = [];
  /** Products whose matching pieces are to be written. */
  readonly relinked: SpreadsheetProduct[] = [];
  readonly newVariants: SpreadsheetVariant[] = [];
  readonly changedVariants: {
    id: string;
    productId: string;
    cells: Partial<VariantCells>;
    shelfMove: number;
  }[] = [];
  private readonly owners = new Map<SpreadsheetProduct, Owner>();
  private readonly differences: Differences;
  private readonly notes = { stockKept: 0, oversold: 0, archived: [] as string[] };
  private readonly sheet: Spreadsheet;

  private constructor(
    private readonly input: PlanInput,
    private readonly codes: CatalogueCodes,
  ) {
    this.sheet = input.sheet;
    this.differences = new Differences(this.sheet.problems);
    for (const product of this.sheet.products.values()) {
      const { code, nameAr = '' } = product.cells;
      const id = codes.products.find(code)?.id;
      this.owners.set(product, { id: id ?? randomUUID(), nameAr, stored: !!id, archived: false });
    }
  }

  static async make(db: Sql, input: PlanInput, progress: Progress) {
    const plan = new Plan(input, await storedCodes(db));
    await plan.planProducts(db, stretch(progress, 0, 0.3));
    await plan.planVariants(db, stretch(progress, 0.3, 1));
    await plan.refuseRenamed(db);
    input.sheet.problems.refuseIfAny();
    return plan;
  }

  ownerOf(product: SpreadsheetProduct): Owner {
    const owner = this.owners.get(product);
    if (!owner) throw new Error('The product is of another sheet');
    return owner;
  }

  productIdOf(code: string): string | undefined {
    const inSheet = this.sheet.products.get(this.codes.products.keyOf(code));
    return inSheet ? this.ownerOf(inSheet).id : this.codes.products.find(code)?.id;
  }

  picturesOf(names: string[] | null | undefined): Picture[] {
    return (names ?? []).flatMap((name) => {
      const picture = this.input.pictures.get(name);
      return picture && !(picture instanceof Fault) ? picture : [];
    });
  }

  summary(): SpreadsheetSummary {
    const { products, variants, headers, ignoredTabs, headingRows } = this.sheet;
    const tally = (all: number, { length: added }: unknown[], { length: changed }: unknown[]) => ({
      added,
      changed,
      unchanged: all - added - changed,
    });
    return {
      products: tally(products.size, this.newProducts, this.changedProducts),
      variants: tally(variants.size, this.newVariants, this.changedVariants),
      changes: this.differences.changes,
      newerKept: this.differences.newerKept,
      newRows: this.newVariants.map(({ product, cells }) => ({
        sku: cells.sku,
        nameAr: this.ownerOf(product).nameAr,
        options: OPTIONS.flatMap((name) => cells[name] ?? []).join(' · '),
        priceCents: cells.priceCents ?? 0,
        stock: cells.stock ?? 0,
      })),
      ...this.notes,
      ignoredColumns: [...new Set(headers.flatMap(({ ignored }) => ignored))],
      ignoredTabs,
      headingRows,
      pictureNames: [...this.input.pictures.keys()],
    };
  }

  private problem(variant: SpreadsheetVariant, name: Field, problem: SpreadsheetProblem): void {
    this.sheet.problems.add({ ...problem, ...placeOf(variant), column: COLUMNS[name].header });
  }

  /** The cells whose value is to be stored. */
  private edited<Given extends Partial<Cells>>(
    subject: Subject,
    cells: Given,
    stored: Partial<Cells>,
  ) {
    const taken = Object.entries(cells).filter(([key]) => {
      const name = key as Field;
      const [file, shop] = [spelled(name, cells[name]), spelled(name, stored[name])];
      return this.differences.takes(subject, name, file, shop);
    });
    return Object.fromEntries(taken) as Partial<Given>;
  }

  private async planProducts(db: Sql, progress: Progress): Promise<void> {
    for await (const batch of inParts([...this.owners], progress)) {
      const ids = batch.flatMap(([, { id, stored }]) => (stored ? id : []));
      const rows = ids.length > 0 ? await storedProducts(db, ids) : [];
      const byId = new Map(rows.map((row) => [row.id, row]));
      for (const [product, { id }] of batch) {
        product.cells = this.input.lists.resolve(product.cells);
        const stored = byId.get(id);
        if (stored) this.planStoredProduct(product, stored);
        else this.planNewProduct(product);
      }
    }
  }

  private planNewProduct(product: SpreadsheetProduct): void {
    const { code: value, nameAr, related } = product.cells;
    const other = this.codes.products.lookAlike(value, nameAr);
    const absent = (name: Field) =>
      !headersOf(product).some(({ positions }) => positions.has(name));
    if (other) {
      const column = COLUMNS.code.header;
      this.sheet.problems.add({ kind: 'lookAlike', ...placeOf(product), column, value, other });
    } else this.sheet.require(product.header, REQUIRED_FIELDS.filter(absent));
    this.newProducts.push(product);
    if (related?.length) this.relink(product);
  }

  private planStoredProduct(product: SpreadsheetProduct, stored: StoredProduct): void {
    const { code, related, ...others } = product.cells;
    const listKey = (codes: string[]) =>
      codes.map((one) => this.codes.products.keyOf(one)).join(LIST_MARK);
    // An export leaves archived pieces out, and loading it back must not unlink them.
    const sameList =
      !related ||
      [stored.related, stored.relatedWithArchived].map(listKey).includes(listKey(related));
    const subject = {
      code: stored.code,
      marks: product.marks,
      placeOf: (name: Field) => placeOfCell(product, name),
    };
    const cells: Partial<ProductCells> = this.edited(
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
    this.changedProducts.push({
      id: stored.id,
      cells: moved ? { department, collection, ...cells } : cells,
    });
  }

  private relink(product: SpreadsheetProduct): void {
    for (const value of product.cells.related ?? []) {
      const id = this.productIdOf(value);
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

  private async planVariants(db: Sql, progress: Progress): Promise<void> {
    for await (const batch of inParts([...this.sheet.variants.values()], progress)) {
      const ids = batch.map(({ cells }) => this.codes.skus.find(cells.sku)?.id);
      const known = ids.filter((id) => id !== undefined);
      const rows = known.length > 0 ? await storedVariants(db, isAnyOf(variants.id, known)) : [];
      const byId = new Map<string | undefined, StoredVariant>(rows.map((row) => [row.id, row]));
      batch.forEach((variant, at) => {
        variant.cells = this.input.lists.resolve(variant.cells);
        const [stored, owner] = [byId.get(ids[at]), this.ownerOf(variant.product)];
        const value = variant.cells.sku;
        if (owner.archived || stored?.archived) this.notes.archived.push(value);
        if (!stored) this.planNewVariant(variant, owner);
        else if (stored.productId === owner.id) this.planStoredVariant(variant, stored);
        else this.problem(variant, 'sku', { kind: 'skuOfOtherProduct', value, other: stored.code });
      });
    }
  }

  private planNewVariant(variant: SpreadsheetVariant, owner: Owner): void {
    const { sku: value, priceCents, compareAtCents = null } = variant.cells;
    const other = this.codes.skus.lookAlike(value, owner.id);
    if (other) this.problem(variant, 'sku', { kind: 'lookAlike', value, other });
    else this.sheet.require(variant.header, ['priceCents']);
    // An export of another shop's data loads as it is.
    const exported = marksFor('sku', value, variant.cells.asExported);
    if (priceCents && !exported) this.checkPrices(variant, priceCents, compareAtCents);
    this.newPictures(variant);
    this.newVariants.push(variant);
  }

  private planStoredVariant(variant: SpreadsheetVariant, stored: StoredVariant): void {
    const { sku, stock, images, roomImages, asExported, ...others } = variant.cells;
    const subject = {
      code: stored.sku,
      marks: marksFor('sku', sku, asExported),
      placeOf: () => placeOf(variant),
    };
    const cells: Partial<VariantCells> = this.edited(subject, others, stored);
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
      this.changedVariants.push({ id: stored.id, productId: stored.productId, cells, shelfMove });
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
    const vanished = this.newVariants.filter(
      ({ product, cells }) =>
        this.ownerOf(product).stored && marksFor('sku', cells.sku, cells.asExported),
    );
    for await (const batch of inParts(vanished)) {
      const ids = batch.map(({ product }) => this.ownerOf(product).id);
      const unnamed = (await storedVariants(db, isAnyOf(variants.productId, ids))).filter(
        ({ sku }) => !this.sheet.variants.has(this.codes.skus.keyOf(sku)),
      );
      const skus = new Map(unnamed.map((row) => [optionsKey(row.productId, row), row.sku]));
      for (const variant of batch) {
        const other = skus.get(optionsKey(this.ownerOf(variant.product).id, variant.cells));
        if (other)
          this.problem(variant, 'sku', { kind: 'editedTwice', value: variant.cells.sku, other });
      }
    }
  }
}

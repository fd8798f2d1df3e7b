import type { SpreadsheetSummary } from '@showroom/domain/api/spreadsheet';
import type { Sql } from '../database';
import { Differences } from './differences';
import { stretch, type Progress } from './pace';
import { ProductPlan } from './planProducts';
import { OPTIONS, VariantPlan, type PlanInput } from './planVariants';
import { storedCodes } from './stored';

/** What a sheet would add and change. Making it writes nothing. */
export interface Plan {
  products: ProductPlan;
  variants: VariantPlan;
  summary(): SpreadsheetSummary;
}

const tally = (all: number, { added, changed }: ProductPlan | VariantPlan) => ({
  added: added.length,
  changed: changed.length,
  unchanged: all - added.length - changed.length,
});

export async function makePlan(db: Sql, input: PlanInput, progress: Progress): Promise<Plan> {
  const { sheet, lists, pictures } = input;
  const codes = await storedCodes(db);
  const differences = new Differences(sheet.problems);
  const products = new ProductPlan(sheet, codes.products, differences);
  const variants = new VariantPlan(input, codes.skus, differences, products);
  await products.make(db, lists, stretch(progress, 0, 0.3));
  await variants.make(db, stretch(progress, 0.3, 1));
  sheet.problems.refuseIfAny();

  const summary = () => ({
    products: tally(sheet.products.size, products),
    variants: tally(sheet.variants.size, variants),
    changes: differences.changes,
    newerKept: differences.newerKept,
    newRows: variants.added.map(({ product, cells }) => ({
      sku: cells.sku,
      nameAr: products.ownerOf(product).nameAr,
      options: OPTIONS.flatMap((name) => cells[name] ?? []).join(' · '),
      priceCents: cells.priceCents ?? 0,
      stock: cells.stock ?? 0,
    })),
    ...variants.notes,
    ignoredColumns: [...new Set(sheet.headers.flatMap(({ ignored }) => ignored))],
    ignoredTabs: sheet.ignoredTabs,
    headingRows: sheet.headingRows,
    pictureNames: [...pictures.keys()],
  });
  return { products, variants, summary };
}

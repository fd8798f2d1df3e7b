import { labelOf } from '@showroom/domain/labels';
import type { Searchable } from '../search';
import type { StoredProduct } from './stored';

function inBothLanguages(...values: (string | null | undefined)[]): string[] {
  const labels = new Set<string>();
  for (const value of values) if (value) labels.add(labelOf(value, 'ar')).add(labelOf(value, 'en'));
  return [...labels];
}

/** The words of a product, which is all that search knows of it. */
export function searchable(product: StoredProduct): Searchable {
  const { department, category, collection } = product;
  return {
    code: product.code,
    nameAr: product.nameAr,
    nameEn: product.nameEn,
    description: product.descriptionAr,
    attributes: inBothLanguages(product.material, product.origin, product.weave, product.pile),
    category: labelOf(category, 'ar'),
    groups: inBothLanguages(department, category, collection?.nameAr, collection?.nameEn),
    variants: product.variants
      .filter(({ archived }) => !archived)
      .map(({ sku, colour, fabric, sizeLabel, widthCm, lengthCm }) => ({
        sku,
        options: inBothLanguages(colour, fabric, sizeLabel),
        widthCm,
        lengthCm,
      })),
  };
}

const PRODUCT_WORDS = [
  'code',
  'nameAr',
  'nameEn',
  'descriptionAr',
  'department',
  'category',
  'material',
  'origin',
  'weave',
  'pile',
  'archived',
] as const;
const VARIANT_WORDS = [
  'id',
  'sku',
  'colour',
  'fabric',
  'sizeLabel',
  'widthCm',
  'lengthCm',
  'archived',
] as const;

/** Whether search would see no difference, as after an order or a change of price. */
export function readsTheSame(before: StoredProduct, after: StoredProduct): boolean {
  return (
    PRODUCT_WORDS.every((field) => before[field] === after[field]) &&
    before.collection?.nameAr === after.collection?.nameAr &&
    before.collection?.nameEn === after.collection?.nameEn &&
    before.variants.length === after.variants.length &&
    before.variants.every((variant, at) =>
      VARIANT_WORDS.every((field) => variant[field] === after.variants[at]?.[field]),
    )
  );
}

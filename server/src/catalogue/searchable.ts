import type { Value } from '@showroom/domain/api/values';
import { labelOf } from '@showroom/domain/labels';
import type { Searchable } from '../search';
import type { StoredProduct } from './stored';

const otherNames = ({ nameEn, formerNames }: Value) => [
  ...formerNames,
  ...(nameEn ? [nameEn] : []),
];

/** The words of a product, which is all that search knows of it. */
export function searchable(product: StoredProduct): Searchable {
  const { department, category, collection } = product;
  /** In both languages, and as it was called before staff renamed or merged it. */
  function namesOf(...values: (string | null | undefined)[]): string[] {
    const names = values.flatMap((value) => {
      if (!value) return [];
      const given = product.values.filter(({ name }) => name === value).flatMap(otherNames);
      return [labelOf(value, 'ar'), labelOf(value, 'en'), ...given];
    });
    return [...new Set(names)];
  }
  return {
    code: product.code,
    nameAr: product.nameAr,
    nameEn: product.nameEn,
    description: product.descriptionAr,
    attributes: namesOf(product.material, product.origin, product.weave, product.pile),
    category: labelOf(category, 'ar'),
    groups: namesOf(department, category, collection?.nameAr, collection?.nameEn),
    variants: product.variants
      .filter(({ archived }) => !archived)
      .map(({ sku, colour, fabric, sizeLabel, widthCm, lengthCm }) => ({
        sku,
        options: namesOf(colour, fabric, sizeLabel),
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
    before.values.map(otherNames).join() === after.values.map(otherNames).join() &&
    before.variants.length === after.variants.length &&
    before.variants.every((variant, at) =>
      VARIANT_WORDS.every((field) => variant[field] === after.variants[at]?.[field]),
    )
  );
}

import * as field from '@showroom/domain/api/fields';
import { variantInput } from '@showroom/domain/api/manage-catalogue';
import { DEPARTMENTS, PILES, type Department, type Pile } from '@showroom/domain/labels';
import { LIMITS } from '@showroom/domain/limits';
import { plainAmount } from '@showroom/domain/money';
import {
  amount,
  list,
  LIST_MARK,
  oneOf,
  singleLine,
  text,
  unrounded,
  whole,
  type Reader,
} from './cells';

export interface ProductCells {
  code: string;
  department: Department;
  collection: string | null;
  category: string;
  nameAr: string;
  nameEn: string;
  descriptionAr: string;
  material: string;
  origin: string | null;
  weave: string | null;
  pile: Pile | null;
  related: string[];
}

export interface VariantCells {
  sku: string;
  colour: string | null;
  sizeLabel: string | null;
  widthCm: number | null;
  lengthCm: number | null;
  heightCm: number | null;
  fabric: string | null;
  priceCents: number;
  compareAtCents: number | null;
  stock: number | null;
  images: string[] | null;
  roomImages: string[] | null;
}

export type Cells = ProductCells & VariantCells;
export type Field = keyof Cells;

export interface Column<Value> {
  header: string;
  of: 'product' | 'variant';
  read: Reader<Value>;
  /** What an empty cell means. A column without it is required. */
  blank?: Value;
}

const name = singleLine(field.name);
const code = unrounded(name);
const prose = text(field.text());
const centimetres = whole(variantInput.shape.widthCm.unwrap().unwrap(), /(?:cm|سم)\s*$/i);
const dollars = amount(field.priceCents);
const pictures = list(LIMITS.variantPhotos);

/** The sheet's columns, in the order of an export. */
export const COLUMNS: { [Name in Field]: Column<Cells[Name]> } = {
  code: { header: 'product_code', of: 'product', read: code },
  department: { header: 'department', of: 'product', read: oneOf(DEPARTMENTS, 'notADepartment') },
  collection: { header: 'collection', of: 'product', read: name, blank: null },
  category: { header: 'category', of: 'product', read: name },
  nameAr: { header: 'name_ar', of: 'product', read: name },
  nameEn: { header: 'name_en', of: 'product', read: name, blank: '' },
  descriptionAr: { header: 'description_ar', of: 'product', read: prose, blank: '' },
  material: { header: 'material', of: 'product', read: name, blank: '' },
  origin: { header: 'rug_origin', of: 'product', read: name, blank: null },
  weave: { header: 'rug_weave', of: 'product', read: name, blank: null },
  pile: { header: 'rug_pile', of: 'product', read: oneOf(PILES, 'notAPile'), blank: null },
  sku: { header: 'sku', of: 'variant', read: code },
  colour: { header: 'colour', of: 'variant', read: name },
  sizeLabel: { header: 'size_label', of: 'variant', read: name },
  widthCm: { header: 'width_cm', of: 'variant', read: centimetres },
  lengthCm: { header: 'length_cm', of: 'variant', read: centimetres },
  heightCm: { header: 'height_cm', of: 'variant', read: centimetres, blank: null },
  fabric: { header: 'fabric', of: 'variant', read: name, blank: null },
  priceCents: { header: 'price_usd', of: 'variant', read: dollars },
  compareAtCents: { header: 'compare_at_usd', of: 'variant', read: dollars, blank: null },
  stock: { header: 'stock', of: 'variant', read: whole(variantInput.shape.stock), blank: null },
  images: { header: 'images', of: 'variant', read: pictures, blank: null },
  roomImages: { header: 'room_images', of: 'variant', read: pictures, blank: null },
  related: { header: 'related', of: 'product', read: list(LIMITS.relatedProducts), blank: [] },
};

export const FIELDS = Object.keys(COLUMNS) as Field[];

export const isMoney = (name: Field) => COLUMNS[name].read === dollars;

/** A value as its cell spells it. */
export function spelled(name: Field, value: Cells[Field] | undefined): string {
  if (Array.isArray(value)) return value.join(LIST_MARK);
  return typeof value === 'number' && isMoney(name) ? plainAmount(value) : String(value ?? '');
}

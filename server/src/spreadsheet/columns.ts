import * as field from '@showroom/domain/api/fields';
import {
  centimetres as size,
  code as codeRule,
  units,
} from '@showroom/domain/api/manage-catalogue';
import type { Department, Pile } from '@showroom/domain/labels';
import { LIMITS } from '@showroom/domain/limits';
import { parseCentimetres, parseCount } from '@showroom/domain/measures';
import { plainAmount } from '@showroom/domain/money';
import { readMarks } from './asExported';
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
  asExported: string | null;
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
const code = unrounded(singleLine(codeRule));
const prose = text(field.text());
const centimetres = whole(size, parseCentimetres);
const count = whole(units, parseCount);
const dollars = amount(field.priceCents);
const department = oneOf<Department>(
  {
    furniture: ['أثاث', 'الأثاث', 'مفروشات', 'المفروشات', 'أثاث ومفروشات'],
    rugs: ['سجاد', 'rug', 'carpets'],
  },
  'notADepartment',
);
const pile = oneOf<Pile>({ low: ['قصير'], medium: ['متوسط'], high: ['طويل'] }, 'notAPile');
const pictures = list(LIMITS.variantPhotos);

/** The sheet's columns, in the order of an export. */
export const COLUMNS: { [Name in Field]: Column<Cells[Name]> } = {
  code: { header: 'product_code', of: 'product', read: code },
  department: { header: 'department', of: 'product', read: department },
  collection: { header: 'collection', of: 'product', read: name, blank: null },
  category: { header: 'category', of: 'product', read: name },
  nameAr: { header: 'name_ar', of: 'product', read: name },
  nameEn: { header: 'name_en', of: 'product', read: name, blank: '' },
  descriptionAr: { header: 'description_ar', of: 'product', read: prose, blank: '' },
  material: { header: 'material', of: 'product', read: name, blank: '' },
  origin: { header: 'rug_origin', of: 'product', read: name, blank: null },
  weave: { header: 'rug_weave', of: 'product', read: name, blank: null },
  pile: { header: 'rug_pile', of: 'product', read: pile, blank: null },
  sku: { header: 'sku', of: 'variant', read: code },
  colour: { header: 'colour', of: 'variant', read: name, blank: null },
  sizeLabel: { header: 'size_label', of: 'variant', read: name, blank: null },
  widthCm: { header: 'width_cm', of: 'variant', read: centimetres, blank: null },
  lengthCm: { header: 'length_cm', of: 'variant', read: centimetres, blank: null },
  heightCm: { header: 'height_cm', of: 'variant', read: centimetres, blank: null },
  fabric: { header: 'fabric', of: 'variant', read: name, blank: null },
  priceCents: { header: 'price_usd', of: 'variant', read: dollars },
  compareAtCents: { header: 'compare_at_usd', of: 'variant', read: dollars, blank: null },
  stock: { header: 'stock', of: 'variant', read: count, blank: null },
  images: { header: 'images', of: 'variant', read: pictures, blank: null },
  roomImages: { header: 'room_images', of: 'variant', read: pictures, blank: null },
  related: { header: 'related', of: 'product', read: list(LIMITS.relatedProducts), blank: [] },
  asExported: { header: 'as_exported', of: 'variant', read: readMarks, blank: null },
};

export const FIELDS = Object.keys(COLUMNS) as Field[];

/** What a new piece cannot do without. */
export const REQUIRED_FIELDS = FIELDS.filter((name) => COLUMNS[name].blank === undefined);

export const isNumber = (name: Field) =>
  [dollars, centimetres, count].some((read) => read === COLUMNS[name].read);

export const isMoney = (name: Field) => COLUMNS[name].read === dollars;

/** A value as its cell spells it. */
export function spelled(name: Field, value: Cells[Field] | undefined): string {
  if (Array.isArray(value)) return value.join(LIST_MARK);
  return typeof value === 'number' && isMoney(name) ? plainAmount(value) : String(value ?? '');
}

import { spellingKey } from '@showroom/domain/spelling';
import type { Cell } from './cells';
import { COLUMNS, FIELDS, type Field } from './columns';

/** What else a column may be called. The first is the Arabic heading that messages name. */
const OTHER_HEADINGS: Record<Field, string[]> = {
  code: ['رمز المنتج', 'كود المنتج', 'رقم المنتج', 'الموديل', 'رقم الموديل'],
  department: ['القسم'],
  collection: ['التشكيلة', 'المجموعة'],
  category: ['الفئة', 'التصنيف'],
  nameAr: ['الاسم', 'الاسم بالعربية', 'الاسم العربي', 'اسم المنتج', 'name'],
  nameEn: ['الاسم بالإنكليزية', 'الاسم بالإنجليزية', 'الاسم الإنكليزي', 'الاسم الإنجليزي'],
  descriptionAr: ['الوصف', 'الوصف بالعربية', 'description'],
  material: ['الخامة', 'الخامات', 'المادة'],
  origin: ['المنشأ', 'بلد المنشأ', 'origin'],
  weave: ['نوع النسج', 'النسج', 'الحياكة', 'weave'],
  pile: ['الوبر', 'الوبرة', 'pile'],
  sku: ['رمز الصنف', 'كود الصنف', 'رقم الصنف', 'الرمز', 'الكود'],
  colour: ['اللون', 'color'],
  sizeLabel: ['المقاس', 'القياس', 'size'],
  widthCm: ['العرض', 'width'],
  lengthCm: ['الطول', 'العمق', 'length', 'depth'],
  heightCm: ['الارتفاع', 'height'],
  fabric: ['القماش', 'نوع القماش'],
  priceCents: ['السعر', 'price'],
  compareAtCents: ['السعر قبل الحسم', 'السعر قبل الخصم', 'السعر القديم', 'compare at'],
  stock: ['المخزون', 'الكمية', 'العدد', 'العدد المتاح', 'quantity', 'qty'],
  images: ['الصور', 'صور القطعة'],
  roomImages: ['صور داخل غرفة', 'صور الغرفة'],
  related: ['قطع تكمّل الغرفة', 'قطع مناسبة'],
  asExported: [],
};

const CURRENCY_HEADINGS = ['العملة', 'currency'];

const bare = (heading: string) => spellingKey(heading).replace(/[_\-.()[\]*:/]/g, '');

// Only our own units are dropped: a price in pounds or a width in metres is another column.
const loose = (heading: string) =>
  bare(heading)
    .replace(/^ال/, '')
    .replace(/(?:بالدولار|دولار|usd|\$|بالسنتيمتر|بالسم|(?<=..)سم|cm)$/, '');

const OWN = new Map(FIELDS.map((name) => [bare(COLUMNS[name].header), name]));
const OTHERS = new Map(
  FIELDS.flatMap((name) => OTHER_HEADINGS[name].map((heading) => [loose(heading), name])),
);

const LONGEST = 60;
const headingIn = (cell: Cell | undefined) =>
  typeof cell === 'string' && cell.length <= LONGEST ? cell : '';

/** The column that a cell names by the heading that an export gives it. */
export const ownField = (cell: Cell | undefined) => OWN.get(bare(headingIn(cell)));

export const fieldOf = (cell: Cell | undefined) =>
  ownField(cell) ?? OTHERS.get(loose(headingIn(cell)));

export const namesCurrency = (cell: Cell | undefined) =>
  CURRENCY_HEADINGS.some((heading) => loose(heading) === loose(headingIn(cell)));

export const arabicHeading = (name: Field) => OTHER_HEADINGS[name][0];

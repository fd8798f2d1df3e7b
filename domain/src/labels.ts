import { colourInEnglish, NAMED_COLOURS } from './colours';
import { spellingKey } from './spelling';

export const DEPARTMENTS = ['furniture', 'rugs'] as const;
export type Department = (typeof DEPARTMENTS)[number];

export const PILES = ['low', 'medium', 'high'] as const;
export type Pile = (typeof PILES)[number];

export type Language = 'ar' | 'en';

const KEYED = new Map(
  Object.entries({
    furniture: { ar: 'الأثاث والمفروشات', en: 'Furniture' },
    rugs: { ar: 'السجاد', en: 'Rugs' },
    low: { ar: 'وبر قصير', en: 'Low pile' },
    medium: { ar: 'وبر متوسط', en: 'Medium pile' },
    high: { ar: 'وبر طويل', en: 'High pile' },
  } satisfies Record<Department | Pile, Record<Language, string>>),
);

const CATEGORIES = {
  'غرف معيشة': 'Living room',
  'غرف نوم': 'Bedroom',
  'غرف طعام': 'Dining room',
  ستائر: 'Curtains',
  إضاءة: 'Lighting',
  إكسسوارات: 'Accessories',
  سجاد: 'Rugs',
};

const ENGLISH = new Map(
  Object.entries({
    // Collections
    دمشق: 'Damascus',
    حلب: 'Aleppo',
    الساحل: 'The Coast',
    تراث: 'Heritage',
    عصري: 'Modern',
    ...CATEGORIES,
    // Materials and fabrics
    خشب: 'Wood',
    'خشب زان': 'Beech',
    'خشب جوز': 'Walnut',
    'خشب سنديان': 'Oak',
    'خشب صنوبر': 'Pine',
    خيزران: 'Rattan',
    رخام: 'Marble',
    إسفنج: 'Foam',
    بوليستر: 'Polyester',
    أكريليك: 'Acrylic',
    حرير: 'Silk',
    نحاس: 'Brass',
    زجاج: 'Glass',
    معدن: 'Metal',
    خزف: 'Ceramic',
    قطن: 'Cotton',
    صوف: 'Wool',
    كتان: 'Linen',
    مخمل: 'Velvet',
    شانيل: 'Chenille',
    جلد: 'Leather',
    قطيفة: 'Velvet',
    بوكليه: 'Bouclé',
    شامواه: 'Suede',
    // Origins and weaves
    فارسي: 'Persian',
    إيراني: 'Iranian',
    أفغاني: 'Afghan',
    سوري: 'Syrian',
    تركي: 'Turkish',
    هندي: 'Indian',
    يدوي: 'Hand-knotted',
    منبسط: 'Flat-woven',
    آلي: 'Machine-woven',
    // Sizes
    مفرد: 'Single',
    مزدوج: 'Double',
    مقعدان: 'Two-seater',
    'ثلاثة مقاعد': 'Three-seater',
    زاوية: 'Corner',
    'ثلاث قطع': 'Three pieces',
    مثمّنة: 'Octagonal',
    'ستة أشخاص': 'Seats six',
    'ثمانية أشخاص': 'Seats eight',
    بابان: 'Two doors',
    'ثلاثة أبواب': 'Three doors',
    صغير: 'Small',
    وسط: 'Medium',
    كبير: 'Large',
  }).map(([name, english]) => [spellingKey(name), english]),
);

const inEnglish = (value: string) =>
  ENGLISH.get(spellingKey(value)) ?? colourInEnglish(value) ?? value.replace(/^قطر (?=\d)/, 'Ø ');

const translated = new Map<string, string>();

/** A catalogue value in the reader's language. One with no label shows as it was typed. */
export function labelOf(value: string, language: Language): string {
  const keyed = KEYED.get(value);
  if (keyed) return keyed[language];
  if (language === 'ar') return value;
  const english = translated.get(value) ?? inEnglish(value);
  translated.set(value, english);
  return english;
}

export const KNOWN_COLOURS = NAMED_COLOURS.flatMap(({ ar }) => ar.slice(0, 1));
export const KNOWN_CATEGORIES = Object.keys(CATEGORIES);

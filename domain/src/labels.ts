export const DEPARTMENTS = ['furniture', 'rugs'] as const;
export type Department = (typeof DEPARTMENTS)[number];

export const PILES = ['low', 'medium', 'high'] as const;
export type Pile = (typeof PILES)[number];

export type Language = 'ar' | 'en';

const COLOURS = new Map(
  Object.entries({
    أبيض: ['White', '#F4F2ED'],
    عاجي: ['Ivory', '#EFE4CB'],
    كريمي: ['Cream', '#F1E3C0'],
    بيج: ['Beige', '#CDB899'],
    رمادي: ['Grey', '#8B8D90'],
    فضي: ['Silver', '#BFC2C6'],
    أسود: ['Black', '#1B1B1D'],
    بني: ['Brown', '#74492B'],
    عسلي: ['Honey', '#B9823C'],
    ذهبي: ['Gold', '#C9A13F'],
    أصفر: ['Yellow', '#E3BE3C'],
    برتقالي: ['Orange', '#D9772F'],
    أحمر: ['Red', '#9E2429'],
    خمري: ['Burgundy', '#67192A'],
    زهري: ['Pink', '#DDA0AC'],
    وردي: ['Rose', '#D4838F'],
    بنفسجي: ['Purple', '#664480'],
    أزرق: ['Blue', '#31588A'],
    كحلي: ['Navy', '#1D2B4C'],
    تركوازي: ['Turquoise', '#2F9C9C'],
    أخضر: ['Green', '#2F6248'],
    زيتي: ['Olive', '#676B39'],
  } as const),
);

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
  }),
);

/** A catalogue value in the reader's language. One with no label shows as it was typed. */
export function labelOf(value: string, language: Language): string {
  const keyed = KEYED.get(value);
  if (keyed) return keyed[language];
  if (language === 'ar') return value;
  return COLOURS.get(value)?.[0] ?? ENGLISH.get(value) ?? value.replace(/^قطر (?=\d)/, 'Ø ');
}

export function swatchOf(colour: string): string | undefined {
  return COLOURS.get(colour)?.[1];
}

export const KNOWN_COLOURS = [...COLOURS.keys()];
export const KNOWN_CATEGORIES = Object.keys(CATEGORIES);

import { describe, expect, it } from 'vitest';
import { hexesNamed, NAMED_COLOURS } from '../colours';
import { footprintOf, lengthMeaning } from '../dimensions';
import { labelOf } from '../labels';
import { sizesInOrder } from '../sizes';
import { swatchesOf } from '../swatches';
import { photosShownFor } from '../variantPhotos';

describe('a colour’s name', () => {
  it.each([
    ['اسود', 'Black'],
    ['اوف وايت', 'Off-white'],
    ['أوفوايت', 'Off-white'],
    ['بيج فاتح', 'Light beige'],
    ['أزرق × رمادى', 'Blue / Grey'],
    ['بني غامق وبيج', 'Dark brown / Beige'],
    ['رمادي ورصاصي', 'Grey / Lead grey'],
    ['أبيض في ذهبي', 'White / Gold'],
    ['أخضر زيتي', 'Olive'],
    ['وردي', 'Rose'],
    ['الرمادية الغامقة', 'Dark grey'],
    ['بيج 204', 'بيج 204'],
    ['أحمر مشجر', 'أحمر مشجر'],
    ['light GRAY', 'light GRAY'],
  ])('%s is, in English, %s', (name, english) => {
    expect(labelOf(name, 'en')).toBe(english);
    expect(hexesNamed(name)).toHaveLength(english.split('/').length);
  });

  it.each(['موديل 7', 'حسب الطلب', 'ملون', 'جلد طبيعي', 'مخمل', 'constructor', ''])(
    '"%s" says no colour',
    (name) => expect(hexesNamed(name)).toEqual([]),
  );

  it('is lighter or darker as it says, in either language’s order', () => {
    const [light, plain, dark] = ['بيج فاتح', 'بيج', 'بيج غامق'].map((name) => hexesNamed(name)[0]);
    expect(light > plain && plain > dark).toBe(true);
    expect(hexesNamed('Light beige & dark beige')).toEqual([light, dark]);
  });

  it('belongs to one colour only', () => {
    for (const colour of NAMED_COLOURS) {
      for (const name of [...colour.ar, ...colour.en])
        expect(hexesNamed(name), name).toEqual([colour.hex]);
    }
  });
});

describe('sizes', () => {
  it.each([
    ['80×150', '160×230', '200×300'],
    ['80x150 cm', '1.6×2.3', '٢×٣', '3 في 4 م'],
    ['90', '120 سم', '180'],
    ['صغير', 'وسط', 'كبير', 'كبير جداً'],
    ['مفرد', 'مفرد ونص', 'مزدوج', 'كينغ'],
    ['مقعد', 'مقعدان', '3 مقاعد', 'أربعة مقاعد'],
    ['S', 'M', 'L', 'XL'],
  ])('run from %s upwards by their labels, whatever they cost', (...labels) => {
    const variants = labels.toReversed().map((sizeLabel, at) => ({ sizeLabel, priceCents: at }));
    expect(sizesInOrder(variants)).toEqual(labels);
  });

  it('go by dimensions where all have them, and else by price', () => {
    const corner = { sizeLabel: 'زاوية', widthCm: 280, lengthCm: 180, priceCents: 1 };
    const straight = { sizeLabel: 'مستقيمة', widthCm: 300, lengthCm: 90, priceCents: 2 };
    expect(sizesInOrder([corner, straight])).toEqual(['مستقيمة', 'زاوية']);
    const unmeasured = { ...straight, widthCm: null, lengthCm: null };
    expect(sizesInOrder([unmeasured, corner])).toEqual(['زاوية', 'مستقيمة']);
  });
});

const variant = (colour, fabric, ...imageKeys) => ({
  colour,
  fabric,
  imageKeys,
  roomImageKeys: [],
});

it('borrows a photo of the same fabric, else of the same colour, and never of another', () => {
  const all = [variant('بيج', 'مخمل', 'velvet'), variant('بيج', 'كتان', 'linen')];
  const shown = (...traits) => photosShownFor(variant(...traits), all);
  expect(shown('بيج', 'كتان', 'own')).toEqual({ imageKeys: ['own'], roomImageKeys: [] });
  expect(shown('بيج', 'كتان')).toEqual({ imageKeys: ['linen'], roomImageKeys: [] });
  expect(shown('بيج', 'جلد')).toMatchObject({
    imageKeys: ['velvet'],
    borrowedPhoto: { fabric: 'مخمل' },
  });
  expect(shown('أخضر', 'مخمل')).toEqual({ imageKeys: [], roomImageKeys: [] });
});

it('crops no swatch from a photo that two fabrics share', () => {
  const variants = [variant(null, 'مخمل', 'both'), variant(null, 'كتان', 'both', 'linen')];
  expect(swatchesOf(variants, () => undefined)).toEqual({
    كتان: { imageKey: 'linen', cropped: true },
  });
});

it('lays furniture out by width and depth, a rug lengthways, and a curtain not at all', () => {
  const size = { sizeLabel: null, widthCm: 160, lengthCm: 200 };
  const bed = { department: 'furniture', category: 'غرف نوم', nameAr: 'سرير حلب' };
  const rug = { department: 'rugs', category: 'سجاد', nameAr: 'سجادة دائرية' };
  const curtain = { department: 'furniture', category: 'ستائر', nameAr: 'ستارة' };
  expect([bed, rug, curtain].map(lengthMeaning)).toEqual(['depth', 'length', 'length']);
  expect(footprintOf(bed, size)).toEqual({ across: 160, deep: 200, outline: 'bed' });
  expect(footprintOf(rug, size)).toEqual({ across: 200, deep: 160, outline: 'plain' });
  expect(footprintOf(rug, { ...size, widthCm: 200 }).outline).toBe('round');
  expect(footprintOf(curtain, size)).toBeUndefined();
  expect(footprintOf(bed, { ...size, lengthCm: null })).toBeUndefined();
});

import { expect, test } from 'vitest';
import { readVocabularyFiles, SearchIndex, Vocabulary } from '..';

// Named as shops name things, rather than as the demo does.
const PRODUCTS = {
  corner: { nameAr: 'ركنه جنزاري K7' },
  cornerShelf: { nameAr: 'رف زاوية' },
  sofa: { nameAr: 'كنبه رمادى', material: 'خشب زان أحمر', widthCm: 210 },
  redSofa: { nameAr: 'أريكة نبيتي', widthCm: 150 },
  blueSofa: { nameAr: 'صوفا أزرق', widthCm: 270 },
  suite: { nameAr: 'أنتريه 4 قطع' },
  pair: { nameAr: 'كنبة+فوتيه' },
  diningSet: { nameAr: 'سفره 6 كراسي' },
  diningChair: { nameAr: 'كرسى سفره' },
  chair: { nameAr: 'كرسي رووز', nameEn: 'Rose chair' },
  chairCushion: { nameAr: 'وسادة كرسي', nameEn: 'Chair cushion' },
  chairThing: { nameAr: 'لبادة كرسي', nameEn: 'Chair glides' },
  desk: { nameAr: 'مكتب مع كرسي' },
  singleBed: { nameAr: 'سرير لبنى 100 سم' },
  doubleBed: { nameAr: 'سرير كحلي مع مرتبة', widthCm: 160 },
  kingBed: { nameAr: 'فيينا', category: 'سراير', widthCm: 200 },
  mattress: { nameAr: 'مرتبة سوست' },
  bedroom: { nameAr: 'غرفة نوم بدولاب جرار' },
};
const names = Object.keys(PRODUCTS);

const index = new SearchIndex(new Vocabulary(readVocabularyFiles()));
Object.values(PRODUCTS).forEach(({ material, widthCm = null, ...words }, slot) =>
  index.put(slot, {
    ...{ code: `X-${slot}`, nameEn: '', description: '', category: '', groups: [] },
    ...words,
    attributes: material ? [material] : [],
    variants: [{ sku: `X-${slot}-1`, options: [], widthCm, lengthCm: null }],
  }),
);

const ranked = (query) =>
  index
    .search(query)
    .sort((a, b) => b.score - a.score)
    .map(({ slot }) => names[slot]);

test.each([
  ['زاوية', ['corner']],
  ['corner', ['corner']],
  ['رف زاوية', ['cornerShelf']],
  ['sofa', ['sofa', 'redSofa', 'blueSofa']],
  ['طقم كنب', ['suite']],
  ['سفرة', ['diningSet']],
  ['طقم سفرة ستة أشخاص', ['diningSet']],
  ['كرسي سفرة', ['diningChair']],
  ['غرفة نوم', ['bedroom']],
  ['chair', ['chair', 'diningChair']],
  ['كرسي', ['chair', 'diningChair']],
  ['مخدة كرسي', ['chairCushion']],
  ['فرشة', ['mattress']],
  ['سرير مفرد', ['singleBed']],
  ['تخت مجوز', ['doubleBed', 'kingBed']],
  ['king bed', ['kingBed']],
  ['سرير متر وستين', ['doubleBed']],
  ['سرير 1.60', ['doubleBed']],
  ['سرير ٢ متر', ['kingBed']],
  ['كنبة ثلاث مقاعد', ['sofa']],
  ['كنبة مقعدين', ['redSofa']],
  ['blue sofa', ['blueSofa']],
  ['ركنة بترولي', ['corner']],
  ['كرسي زهري', ['chair']],
  ['سرير أزرق فاتح', ['singleBed']],
])('%s leads with %j', (query, leaders) => {
  expect(ranked(query).slice(0, leaders.length).sort()).toEqual(leaders.sort());
});

test('the red of a timber does not make a piece red', () => {
  expect(ranked('كنبة حمراء')).toEqual(['redSofa']);
  expect(ranked('زان')).toEqual(['sofa']);
});

test('sets follow the single pieces of their kind', () => {
  expect(ranked('couch').slice(-3, -2)).toEqual(['corner']);
  expect(ranked('couch').slice(-2).sort()).toEqual(['pair', 'suite']);
});

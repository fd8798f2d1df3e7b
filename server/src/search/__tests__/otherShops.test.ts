import { describe, expect, test } from 'vitest';
import { readVocabularyFiles, SearchIndex, Vocabulary } from '..';

const vocabulary = new Vocabulary(readVocabularyFiles());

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

/** Gives the names of the products that a query finds, best first. */
function shopOf(products) {
  const names = Object.keys(products);
  const index = new SearchIndex(vocabulary);
  Object.values(products).forEach(({ material, widthCm = null, ...words }, slot) =>
    index.put(slot, {
      ...{ code: `X-${slot}`, nameEn: '', description: '', category: '', groups: [] },
      ...words,
      attributes: material ? [material] : [],
      variants: [{ sku: `X-${slot}-1`, options: [], widthCm, lengthCm: null }],
    }),
  );
  return (query) =>
    index
      .search(query)
      .sort((a, b) => b.score - a.score)
      .map(({ slot }) => names[slot]);
}

const ranked = shopOf(PRODUCTS);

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

describe('a shop that writes specifications', () => {
  const found = shopOf({
    twoSeater: { nameAr: 'كنبة بمقعدين رمادي فاتح' },
    threeSeater: { nameAr: 'كنبة بثلاثة مقاعد رمادي', description: 'صندوق تخزين: لا\nالوسائد: 2' },
    corner: { nameAr: 'كنبة ركنة 3 قطع', description: '• صندوق تخزين: نعم • قابلة للفك: لا' },
    sofaBed: { nameAr: 'كنبة سرير' },
    coffeeCorner: { nameAr: 'ركنة قهوة برفين' },
    forFour: { nameAr: 'سفرة 6 قطع', description: 'طاولة وبنش و4 كراسي' },
    forSix: { nameAr: 'سفرة 7 قطع', description: 'معها بوفيه' },
    armchair: { nameAr: 'كرسي فوتيه زان أحمر' },
    redChair: { nameAr: 'كرسي زان نبيتي' },
    whiteChair: { nameAr: 'كرسي خشب زان أبيض' },
    singleBed: { nameAr: 'سرير 100 سم', description: 'تناسبه مرتبة بسمك 20 سم' },
    doubleBed: { nameAr: 'سرير 180 سم' },
    wardrobe: { nameAr: 'دولاب 3 ضلف ودرجين' },
    smallWardrobe: { nameAr: 'دولاب ضلفتين 3 أدراج' },
    files: { nameAr: 'دولاب مكتب' },
    kidsRoom: { nameAr: 'قوس قزح', category: 'غرف أطفال', description: 'سرير ودولاب ومكتب' },
    kidsThing: { nameAr: 'نجمة', category: 'غرف أطفال', description: 'تعلق فوق السرير' },
    kitchen: { nameAr: 'مطبخ ألمنيوم' },
    kitchenUnit: { nameAr: 'وحدة تخزين مطبخ' },
    bathroomUnit: { nameAr: 'وحدة تخزين حمام' },
    barStool: { nameAr: 'كرسي بار أسود' },
    changingTable: { nameAr: 'وحدة تغيير للرضع' },
    commode: { nameAr: 'كومود' },
    drawers: { nameAr: 'وحدة أدراج' },
  });

  test.each([
    ['كنبة لشخصين', ['twoSeater']],
    ['كنبة ثنائية', ['twoSeater']],
    ['كنبة تلات مقاعد', ['threeSeater']],
    ['كنبة لتلات أشخاص', ['threeSeater']],
    ['سفرة ٦ كراسي', ['forSix']],
    ['سفرة لأربعة أشخاص', ['forFour']],
    ['خزانة ٣ أبواب', ['wardrobe']],
    ['سرير لشخص', ['singleBed']],
    ['سرير لشخصين', ['doubleBed']],
    ['سرير 180x200', ['doubleBed']],
    ['كنبة تخزين', ['corner']],
    ['كنبة بتنفتح', ['sofaBed']],
    ['light grey sofa', ['twoSeater']],
    ['كرسي أحمر', ['redChair']],
    ['كرسي أبيض', ['whiteChair']],
    ['خزانة حمام', ['bathroomUnit']],
    ['black chair', ['barStool']],
    ['مرتبة', []],
    ['بوفيه', ['forSix']],
  ])('%s finds only %j', (query, names) => expect(found(query)).toEqual(names));

  test.each([
    ['زاوية', ['corner']],
    ['armchair', ['armchair']],
    ['طاولة مع كراسي', ['forFour', 'forSix']],
    ['خزانة تياب', ['wardrobe', 'smallWardrobe']],
    ['غرفة نوم ولادي', ['kidsRoom']],
    ['مطبخ', ['kitchen']],
    ['طاولة غيار', ['changingTable']],
    ['كومدينة', ['commode']],
    ['شوفنيرة', ['drawers']],
  ])('%s leads with %j', (query, leaders) => {
    expect(found(query).slice(0, leaders.length).sort()).toEqual(leaders.sort());
  });

  test('a red timber in a query asks for no red piece', () => {
    expect(found('كرسي زان أحمر').sort()).toEqual(['armchair', 'redChair', 'whiteChair']);
  });
});

import { listingQuery } from '@showroom/domain/api/catalogue';
import { cleared, inDepartment, offersRugFilters, rangeName, tidy, toggle } from '../filters';
import { asTyped, readTyped } from '../typedRanges';

it('keeps of a mangled link only what the server accepts', () => {
  const filters = tidy({
    q: ' كنبة ',
    department: ['rugs', 'cars'],
    pile: 'tall',
    colour: ['', 'أحمر', 'أحمر', 'x'.repeat(101)],
    minPriceCents: '-3',
    maxWidthCm: '200',
    inStock: 'maybe',
    sort: 'random',
  });
  expect(filters).toEqual({ q: 'كنبة', department: ['rugs'], colour: ['أحمر'], maxWidthCm: '200' });
  expect(listingQuery.safeParse(filters).success).toBe(true);
});

it('toggles one value of a facet', () => {
  const both = toggle({ colour: 'أزرق' }, 'colour', 'أحمر');
  expect(both).toEqual({ colour: ['أحمر', 'أزرق'] });
  expect(toggle(toggle(both, 'colour', 'أحمر'), 'colour', 'أزرق')).toEqual({});
});

it('leaves rug filters behind with the rugs, and stays in the department when cleared', () => {
  const rugs = { department: 'rugs', origin: 'فارسي', colour: 'أحمر', sort: 'price_asc' };
  expect(inDepartment(rugs, 'furniture')).toEqual({
    department: ['furniture'],
    colour: ['أحمر'],
    sort: 'price_asc',
  });
  expect(cleared(rugs)).toEqual({ department: ['rugs'], sort: 'price_asc' });
});

it('reads ranges in either kind of digits, and shows them again as typed', () => {
  const { bounds, problems } = readTyped({
    minPriceCents: '٩٩٫٥',
    maxPriceCents: '1200',
    minWidthCm: '٢٠٠',
  });
  expect(problems).toEqual({});
  expect(tidy(bounds)).toEqual({
    minPriceCents: '9950',
    maxPriceCents: '120000',
    minWidthCm: '200',
  });
  expect(asTyped(bounds)).toEqual({
    minPriceCents: '99.50',
    maxPriceCents: '1200',
    minWidthCm: '200',
  });
});

it('names a bound that is no number, and a range that runs backwards', () => {
  expect(readTyped({ minPriceCents: 'abc', minWidthCm: '300', maxWidthCm: '40' }).problems).toEqual(
    {
      minPriceCents: 'notANumber',
      maxWidthCm: 'reversed',
    },
  );
});

it.each([
  ['1,000', '100000'],
  ['١،٢٥٠', '125000'],
  ['$2.500', '250000'],
  ['1,000.50', '100050'],
  ['1,5', '150'],
])('reads the price %s', (maxPriceCents, cents) => {
  expect(readTyped({ maxPriceCents }).bounds.maxPriceCents).toBe(cents);
});

it('words the filters for what was found, whether or not a department was chosen', () => {
  const from = (...departments) => ({ department: departments.map((value) => ({ value })) });
  const worded = (...given) => [offersRugFilters(...given), rangeName('LengthCm', ...given)];
  expect(worded({ q: 'سجادة' }, from('rugs'))).toEqual([true, 'length']);
  expect(worded({ q: 'كنبة' }, from('furniture'))).toEqual([false, 'depth']);
  expect(worded({ category: 'ستائر' }, from('furniture'))).toEqual([false, 'length']);
  expect(worded({}, from('furniture', 'rugs'))).toEqual([false, 'LengthCm']);
  expect(worded({ pile: 'low', q: 'غسالة' }, from())).toEqual([true, 'LengthCm']);
});

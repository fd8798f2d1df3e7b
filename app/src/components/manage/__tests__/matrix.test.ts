import { cellsOf, matrixOf, readMatrix, withEntry } from '../matrix/matrix';

const product = { code: 'A', variants: [] };
const read = (matrix, of = product) => readMatrix(matrix, cellsOf(matrix, of));
const listed = { ...matrixOf(product), colours: ['بيج', 'أحمر'], fabrics: ['مخمل', 'جلد'] };

it('makes one variant, with nothing invented, of a price alone', () => {
  expect(read(withEntry(matrixOf(product), {}, { priceCents: '5' })).variants).toMatchObject([
    {
      sku: 'A-01',
      colour: null,
      fabric: null,
      sizeLabel: null,
      widthCm: null,
      priceCents: 500,
      stock: 0,
    },
  ]);
});

it('gives each variant the last price that covered it, also one listed later', () => {
  const all = withEntry(
    withEntry(listed, { colour: 'بيج' }, { priceCents: '9' }),
    {},
    { priceCents: '1' },
  );
  const matrix = {
    ...withEntry(all, { fabric: 'جلد' }, { priceCents: '2' }),
    colours: ['بيج', 'أسود'],
  };
  expect(read(matrix).variants.map(({ priceCents }) => priceCents)).toEqual([100, 100, 200, 200]);
});

it("puts a colour's photos on the fabric that they show, and before a fabric's own", () => {
  const [sofa, weave] = ['a', 'b'].map((digit) => digit.repeat(32));
  const matrix = { ...withEntry(listed, {}, { priceCents: '1' }), colourPhotos: { بيج: [sofa] } };
  const photosOf = (more) =>
    read({ ...matrix, ...more }).variants.map(({ imageKeys }) => imageKeys);
  expect(photosOf({ fabricShown: { بيج: 'جلد' } })).toEqual([[], [], [sofa], []]);
  expect(photosOf({ fabricPhotos: { جلد: [weave] } })).toEqual([
    [sofa],
    [],
    [sofa, weave],
    [weave],
  ]);
});

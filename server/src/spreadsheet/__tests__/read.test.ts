import { buffer } from 'node:stream/consumers';
import { SPREADSHEET_LIMITS } from '@showroom/domain/api/spreadsheet';
import { formatCents, plainAmount } from '@showroom/domain/money';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { ZipFile } from 'yazl';
import { readSpreadsheet } from '../read';
import { csvOf, DEMO_CSV, newRow, placesOf, rowsOf, xlsxOf } from './sheets';

async function read(file) {
  const sheet = await readSpreadsheet(Buffer.from(file), () => undefined);
  sheet.problems.refuseIfAny();
  return [...sheet.variants.values()].map(({ product, cells }) => ({ ...product.cells, ...cells }));
}

const problemsOf = (file) =>
  read(file).then(
    () => [],
    (refusal) => placesOf(refusal.problems),
  );
const demo = rowsOf(DEMO_CSV);
const edited = (edit) => demo.map((row) => ({ ...row, ...edit(row) }));
const arabicDigits = (text) =>
  text.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]).replace('.', '٫');

describe('a sheet as people save it', () => {
  it.each(
    Object.entries({
      'a byte order mark': () => `\ufeff${DEMO_CSV}`,
      CRLF: () => DEMO_CSV.replace(/\r?\n/g, '\r\n'),
      'a title and empty rows': () => `جرد "كانون"\n\n${DEMO_CSV.replace(/\n/g, '\n,,,\n')}`,
      'semicolons and decimal commas': () =>
        csvOf(
          edited((row) => ({ price_usd: row.price_usd.replace('.', ',') })),
          { delimiter: ';' },
        ),
      'Arabic digits': () =>
        csvOf(
          edited((row) => ({
            price_usd: arabicDigits(row.price_usd),
            stock: arabicDigits(row.stock),
          })),
        ),
      'dollar signs and units': () =>
        csvOf(
          edited((row) => ({
            price_usd: formatCents(Math.round(row.price_usd * 100)),
            width_cm: `${row.width_cm} سم`,
          })),
        ),
      'headers with capitals and spaces': () =>
        DEMO_CSV.replace(/.*/, (header) => header.toUpperCase().replaceAll('_', ' ')),
      'pasted spaces and direction marks': () =>
        csvOf(edited((row) => ({ category: `\u200f${row.category.replace(' ', '\u00a0 ')}` }))),
      'columns in another order': () => csvOf(demo, { columns: Object.keys(demo[0]).reverse() }),
      'a product described on its first row only': () =>
        csvOf(
          edited(({ sku }) => !sku.endsWith('-01') && { name_ar: '', category: '', related: '' }),
        ),
      'XLSX, behind a tab of notes': () => xlsxOf(edited((row) => ({ price_usd: +row.price_usd }))),
    }),
  )('gives the same catalogue with %s', async (_, save) => {
    const variants = await read(await save());
    expect(variants).toHaveLength(99);
    expect(variants).toEqual(await read(DEMO_CSV));
  });

  it('reads every price to the cent, as text and as a number cell', async () => {
    const prices = fc.sample(fc.integer({ min: 1, max: 100_000_000 }), { seed: 7, numRuns: 400 });
    const rows = (spell) =>
      prices.map((cents, at) => newRow(`P-${at}`, { price_usd: spell(cents) }));
    for (const file of [csvOf(rows(plainAmount)), await xlsxOf(rows((cents) => cents * 0.01))]) {
      const variants = await read(file);
      expect(variants.map(({ priceCents }) => priceCents)).toEqual(prices);
      // These files span many chunks, which split Arabic letters in the middle.
      expect(new Set(variants.map(({ nameAr }) => nameAr))).toEqual(new Set(['كنبة الياسمين']));
    }
  });

  it('reads the results of formulas, rich text and numeric codes', async () => {
    const row = newRow('A-1', {
      sku: 6211234567890,
      name_ar: { richText: [{ text: 'كنبة ' }, { text: 'الورد', font: { bold: true } }] },
      name_en: { formula: '"Rose "&"Sofa"', result: 'Rose Sofa' },
      price_usd: { formula: '520*1.1', result: 520 * 1.1 },
    });
    expect(await read(await xlsxOf([row]))).toMatchObject([
      { sku: '6211234567890', nameAr: 'كنبة الورد', nameEn: 'Rose Sofa', priceCents: 57200 },
    ]);
  });
});

describe('a wrong sheet', () => {
  it.each([
    ['price_usd', '1,250', 'ambiguous'],
    ['price_usd', '1.250', 'ambiguous'],
    ['price_usd', '€520', 'notAnAmount'],
    ['price_usd', '0', 'outOfRange'],
    ['price_usd', '', 'required'],
    ['stock', '-1', 'outOfRange'],
    ['stock', '2.5', 'notWhole'],
    ['width_cm', '1.600', 'ambiguous'],
    ['sku', '6.21123E+12', 'roundedCode'],
    ['department', 'toys', 'notADepartment'],
    ['name_ar', '', 'required'],
    ['name_ar', 'ا'.repeat(101), 'tooLong'],
  ])('names the row and column of %s = %s', async (column, value, kind) => {
    const rows = [
      newRow('A-1', { description_ar: 'سطر\nوسطر' }),
      newRow('B-1', { [column]: value }),
    ];
    expect(await problemsOf(`Title\n\n${csvOf(rows)}`)).toEqual([[5, column, kind]]);
  });

  it('names rows that contradict each other', async () => {
    const rows = [newRow('A-1'), newRow('A-2', { name_ar: 'كرسي' }), newRow('A-1', { sku: 'a-1' })];
    expect(await problemsOf(csvOf(rows))).toEqual([
      [3, 'name_ar', 'disagrees'],
      [4, 'sku', 'repeatedSku'],
    ]);
  });

  it('refuses cells that a spreadsheet spoiled', async () => {
    const rows = [
      newRow('A-1', { size_label: new Date('2027-03-02') }),
      newRow('A-2', { price_usd: { formula: '1/0', result: { error: '#DIV/0!' } } }),
      newRow('A-3', { compare_at_usd: { formula: 'S4*2' } }),
      newRow('A-4', { sku: 6211234567890120 }),
    ];
    expect(await problemsOf(await xlsxOf(rows))).toEqual([
      [2, 'size_label', 'dateCell'],
      [3, 'price_usd', 'brokenFormula'],
      [4, 'compare_at_usd', 'brokenFormula'],
      [5, 'sku', 'roundedCode'],
    ]);
  });

  it('refuses a row whose cells have slipped or been cut off', async () => {
    const csv = csvOf([newRow('A-1'), newRow('A-2')]);
    const slipped = [[2, undefined, 'wrongCellCount']];
    expect(await problemsOf(csv.replace('520.00', '520,00'))).toEqual(slipped);
    expect(await problemsOf(csv.slice(0, csv.indexOf('520.00') + 2))).toEqual(slipped);
    expect(await problemsOf(csv.replace('A-2', '"A-2'))).toEqual([[3, undefined, 'openQuote']]);
  });

  it.each([
    [
      'notUtf8',
      () => Buffer.concat([Buffer.from(DEMO_CSV), Buffer.from([0xdf, 0xe4, 0xc8, 0xc9])]),
    ],
    ['notUtf8', () => Buffer.from(`\ufeff${DEMO_CSV}`, 'utf16le')],
    ['noHeader', () => ''],
    ['missingColumn', () => DEMO_CSV.replace('sku', 'skew')],
    ['repeatedColumn', () => DEMO_CSV.replace('fabric', 'Colour')],
    ['notASheet', async () => (await xlsxOf(demo)).subarray(0, 5000)],
    ['tooManyRows', () => DEMO_CSV + '1\n'.repeat(SPREADSHEET_LIMITS.rows)],
  ])('refuses a whole file as %s', async (kind, save) => {
    expect((await problemsOf(await save())).map((place) => place[2])).toEqual([kind]);
  });

  it.each([
    ['unpacksTooLarge', SPREADSHEET_LIMITS.unpackedBytes + 1],
    ['notASheet', 100],
  ])('gives %s for a workbook part that declares %i bytes', async (kind, declared) => {
    const zip = new ZipFile();
    zip.addBuffer(Buffer.from(`<a>${' '.repeat(1e6)}</a>`), '_rels/.rels');
    zip.end();
    const file = await buffer(zip.outputStream);
    file.writeUInt32LE(declared, file.lastIndexOf('PK\x01\x02') + 24);
    expect(await problemsOf(file)).toEqual([[undefined, undefined, kind]]);
  });
});

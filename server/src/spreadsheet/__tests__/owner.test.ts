// What a shop's owner really does with a sheet.

import ExcelJS from 'exceljs';
import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { placeOrder } from '../../__tests__/buying';
import { useShop } from '../../__tests__/harness';
import { describeProblems } from '..';
import { csvOf, demoRow, importing, newRow, placesOf, rowsOf, UNCHANGED, xlsxOf } from './sheets';

const shop = useShop();
const { send, load, exported } = importing(shop);
const rowOf = async (sku) => rowsOf(await exported()).find((row) => row.sku === sku);
const patch = async (sku, fields) =>
  shop.staff.patch(`/staff/variants/${(await shop.variant(sku)).id}`, fields);
const withEdits = (rows, edits) => rows.map((row) => ({ ...row, ...edits[row.sku] }));
const bare = (sku, more = {}) => ({
  product_code: `P${sku}`,
  department: 'أثاث',
  category: 'غرف نوم',
  name_ar: 'سرير',
  sku,
  price_usd: '90',
  ...more,
});

describe('an export that has grown old', () => {
  it('leaves what a colleague changed since, and applies the rest', async () => {
    const rows = rowsOf(await exported());
    expect(rowsOf(await exported())).toEqual(rows);
    const { id, productId } = await shop.variant('SOF-01-01');
    await patch('SOF-01-01', { priceCents: 49_900 });
    await shop.staff.patch(`/staff/products/${productId}`, { nameEn: 'Newer', relatedIds: [] });
    await shop.staff.post(`/staff/variants/${id}/stock`, { delta: -1 });

    const edited = withEdits(rows, {
      'SOF-01-01': { height_cm: '99' },
      'RUG-02-01': { stock: '40' },
    });
    const { summary } = await load(edited, { setStock: true });
    expect(summary.changes.map(({ code, column }) => `${code} ${column}`)).toEqual([
      'SOF-01-01 height_cm',
      'RUG-02-01 stock',
    ]);
    expect(summary.newerKept.map(({ column }) => column)).toEqual([
      'name_en',
      'related',
      'price_usd',
      'stock',
    ]);
    expect(await rowOf('SOF-01-01')).toMatchObject({
      price_usd: '499.00',
      name_en: 'Newer',
      related: '',
      stock: '8',
      height_cm: '99',
    });
    expect((await load(edited, { setStock: true })).summary).toMatchObject(UNCHANGED);
  });

  it('does so as XLSX too, saved again by another program', async () => {
    const workbook = await new ExcelJS.Workbook().xlsx.load(await exported('xlsx'));
    await patch('SOF-01-02', { priceCents: 61_000 });
    const { summary } = await load(Buffer.from(await workbook.xlsx.writeBuffer()));
    expect(summary).toMatchObject({
      ...UNCHANGED,
      newerKept: [{ code: 'SOF-01-02', to: '610.00' }],
    });
  });

  it('names both values of a cell that both changed, until its marks are emptied', async () => {
    const row = { ...(await rowOf('SOF-01-01')), price_usd: '450' };
    await patch('SOF-01-01', { priceCents: 48_000 });
    const { problems } = await load([row]);
    expect(problems).toEqual([
      { kind: 'editedTwice', row: 2, column: 'price_usd', value: '450.00', other: '480.00' },
    ]);
    await load([{ ...row, as_exported: '' }]);
    expect((await shop.variant('SOF-01-01')).priceCents).toBe(45_000);
  });

  it('does not bring back a SKU that was renamed, but takes a copied row as a new one', async () => {
    const row = await rowOf('TBL-01-01');
    await patch('TBL-01-01', { sku: 'TABLE-A' });
    expect((await load([row])).problems).toMatchObject([{ value: 'TBL-01-01', other: 'TABLE-A' }]);
    const copy = [{ ...row, sku: 'TBL-01-77', colour: 'زيتي' }];
    expect((await load(copy)).summary.variants.added).toBe(1);
    expect(
      (await load([{ ...copy[0], price_usd: '7', compare_at_usd: '' }])).summary.variants.changed,
    ).toBe(1);
  });

  it('still loads with codes that an earlier version let differ only in case', async () => {
    await load([bare('LOW-1'), bare('UP-1', { price_usd: '80' })]);
    await shop.db.transaction(async (tx) => {
      await tx.execute(sql`update variants set sku = 'low-1' where sku = 'UP-1'`);
      await tx.execute(sql`update products set code = 'plow-1' where code = 'PUP-1'`);
    });
    expect((await load(await exported())).summary).toMatchObject(UNCHANGED);
    expect((await load('sku,price_usd\nlow-1,70')).summary.changes).toMatchObject([
      { code: 'low-1', from: '80.00' },
    ]);
    expect((await load('sku,price_usd\nLow-1,70')).problems).toMatchObject([{ kind: 'lookAlike' }]);
  });
});

describe('a partial sheet', () => {
  it('needs the SKU and any one column', async () => {
    await load('sku,price_usd\nغرف الجلوس\nsof-02-01,٧٧٧');
    await load('رمز الصنف;الخامة\nSOF-02-01;خيزران');
    await load('sku,fabric\nSOF-02-01,');
    await load('الكود,الكمية\nSOF-02-01,31', { setStock: true });
    expect(await rowOf('SOF-02-01')).toMatchObject({
      ...demoRow('SOF-02-01'),
      price_usd: '777.00',
      material: 'خيزران',
      fabric: '',
      stock: '31',
    });
  });

  it('says what a new piece lacks', async () => {
    const refusal = async (file) => placesOf((await load(file)).problems);
    expect(await refusal('sku,price_usd\nNOWHERE-9,5')).toEqual([[2, 'sku', 'unknownSku']]);
    const { category, price_usd, ...lacking } = bare('LACK-1');
    expect(await refusal([lacking])).toEqual([
      [1, 'category', 'missingColumn'],
      [1, 'price_usd', 'missingColumn'],
    ]);
    expect(describeProblems((await load('a,b\n1,2')).problems)).toMatch(
      /product_code \(رمز المنتج\).*price_usd \(السعر\)/,
    );
  });

  it('invents nothing for a piece with only the required columns', async () => {
    await load([bare('BARE-1', { colour: '-', name_ar: 'قالی\u200cچه' })]);
    expect((await rowOf('BARE-1')).name_ar).toBe('قالی\u200cچه');
    expect(await shop.variant('BARE-1')).toMatchObject({
      colour: null,
      sizeLabel: null,
      widthCm: null,
      lengthCm: null,
      stock: 0,
    });
  });

  it("holds a price before discount to the form's rule", async () => {
    const { problems } = await load('sku,price_usd,compare_at_usd\nSOF-02-01,800,790');
    expect(problems).toMatchObject([{ kind: 'notAbovePrice', value: '790.00', other: '800.00' }]);
    await load('sku,price_usd,compare_at_usd\nSOF-02-01,700,790');
    await load('sku,price_usd,compare_at_usd\nSOF-02-01,800,790');
    expect(await shop.variant('SOF-02-01')).toMatchObject({
      priceCents: 80_000,
      compareAtCents: null,
    });
  });

  it('counts the units held for an exchange as held', async () => {
    const order = await placeOrder(shop, { as: await shop.signIn(), buy: { 'RUG-08-01': 1 } });
    const { lines } = await order.deliver();
    const exchangeFor = (await shop.variant('RUG-08-02')).id;
    await order.askReturn({ lines: [{ lineId: lines[0].id, qty: 1, exchangeFor }] });
    await load('sku,stock\nRUG-08-02,5', { setStock: true });
    expect(await shop.stockOf('RUG-08-02')).toBe(4);
  });

  it('remembers a count below what is held', async () => {
    const order = await placeOrder(shop, { buy: { 'RUG-02-01': 2 } });
    await load('sku,stock\nRUG-02-01,0', { setStock: true });
    expect((await rowOf('RUG-02-01')).stock).toBe('0');
    await order.buyer.post(`${order.path}/cancel`, {});
    expect(await shop.stockOf('RUG-02-01')).toBe(0);
  });
});

it('takes another spelling of a value, or decomposed Arabic, as no change', async () => {
  const csv = (await exported()).toString();
  expect((await load(csv.normalize('NFD'))).summary).toMatchObject(UNCHANGED);
  expect((await load(csv.replaceAll(',أخضر,', ',اخضر,'))).summary).toMatchObject(UNCHANGED);
});

it('names a stored code that a new one looks like', async () => {
  const slips = {
    'RUG-1-02': ['RUG-1-O2', 'RUG-l-02', 'RUG 1 2', 'RUG-01-2'],
    '00123': ['123', '123.0'],
    '6211234567890127': ['6211234567890120', '6211234567890130'],
    '3-12': ['12-Mar', '3/12/2027'],
    '4.10': ['4.1'],
  };
  const row = (sku) => bare(sku, { product_code: 'ALIKE' });
  await load(Object.keys(slips).map(row));
  for (const [other, values] of Object.entries(slips)) {
    expect((await load(values.map(row))).problems).toMatchObject(
      values.map((value) => ({ kind: 'lookAlike', value, other })),
    );
  }
  expect((await load([row('RUG102')])).problems).toMatchObject([{ other: 'RUG-1-02' }]);
  expect((await load([bare('A-9', { product_code: 'S0F-01' })])).problems).toMatchObject([
    { column: 'product_code', other: 'SOF-01' },
  ]);
  const others = ['RUG-1-20', 'RUG-10-2', 'RUG-L-02', '1230', '6211234567890128', '12-3'];
  expect((await load(others.map(row))).summary.variants.added).toBe(others.length);
});

it('previews every change and new row, and what buyers will not see', async () => {
  await patch('RUG-03-01', { archived: true });
  const rows = rowsOf(await exported()).map((row) => ({ ...row, height_cm: '333' }));
  const added = [
    newRow('CHEAP-1', { price_usd: '4.50' }),
    { ...demoRow('RUG-03-01'), height_cm: '333' },
  ];
  const { summary } = await send('preview', [...rows, ...added]);
  expect(summary.changes).toHaveLength(rows.length + 1);
  expect(summary.newRows).toMatchObject([{ sku: 'CHEAP-1', priceCents: 450, stock: 9 }]);
  expect(summary.archived).toEqual(['RUG-03-01']);
});

describe('a workbook', () => {
  it('is read from every visible tab, with merged cells and heading rows', async () => {
    const workbook = new ExcelJS.Workbook();
    const sofas = workbook.addWorksheet('أثاث');
    sofas.addRows([
      ['رمز المنتج', 'القسم', 'الفئة', 'الاسم', 'رمز الصنف', 'القماش', 'العمق (سم)', 'السعر ($)'],
      ['كنب 2027'],
      ['TAB-A', 'أثاث', 'غرف معيشة', 'كنبة', 'TAB-A-1', 'مخمل', 90, 300],
      [null, null, null, null, 'TAB-A-2', null, null, 350],
    ]);
    for (const range of ['A2:H2', 'A3:A4', 'F3:F4', 'G3:G4']) sofas.mergeCells(range);
    const rugs = workbook.addWorksheet('سجاد');
    rugs.addRows([
      [
        'sku',
        'product_code',
        'department',
        'category',
        'name_ar',
        'price_usd',
        'width_cm',
        'length_cm',
      ],
      ['TAB-B-1', 'TAB-B', 'سجاد', 'سجاد', 'سجادة', 50, '3 م'],
    ]);
    rugs.mergeCells('G2:H2');
    workbook.addWorksheet('قوائم').addRow(['اللون', 'القماش', 'الفئة']);
    workbook.addWorksheet('قديم', { state: 'hidden' }).addRows([
      ['sku', 'price_usd'],
      ['TAB-B-1', 1],
    ]);
    const save = async () => load(Buffer.from(await workbook.xlsx.writeBuffer()));

    expect((await save()).summary).toMatchObject({
      variants: { added: 3 },
      ignoredTabs: ['قوائم'],
      headingRows: [{ tab: 'أثاث', row: 2, text: 'كنب 2027' }],
    });
    expect(await shop.variant('TAB-A-2')).toMatchObject({
      fabric: 'مخمل',
      lengthCm: 90,
      priceCents: 35_000,
    });
    expect(await shop.variant('TAB-B-1')).toMatchObject({
      widthCm: 300,
      lengthCm: 300,
      priceCents: 5000,
    });
    rugs.addRow(['TAB-A-1', 'TAB-B', null, null, null, 60]);
    expect((await save()).problems).toMatchObject([
      { kind: 'repeatedSku', tab: 'سجاد', row: 3, other: '3 (أثاث)' },
    ]);
  });

  const formatted = (row, formats) =>
    xlsxOf([row], (tab) => {
      for (const [name, numFmt] of Object.entries(formats))
        tab.getCell(2, Object.keys(row).indexOf(name) + 1).numFmt = numFmt;
    });

  it('gives its numbers as it shows them', async () => {
    const row = bare(777, {
      price_usd: { formula: '520/0.85', result: 520 / 0.85 },
      compare_at_usd: 700.005,
      width_cm: 2.4,
      length_cm: 89.6,
    });
    await load(
      await formatted(row, {
        sku: '00000',
        price_usd: '"US$"#,##0.00',
        width_cm: '0.0" م"',
        length_cm: '0',
      }),
    );
    expect(await shop.variant('00777')).toMatchObject({
      priceCents: 61_176,
      compareAtCents: 70_001,
      widthCm: 240,
      lengthCm: 90,
    });
  });

  it('is refused for an amount in another currency', async () => {
    const row = bare('LIRA-1', { price_usd: 90_000 });
    for (const file of [
      await formatted(row, { price_usd: '#,##0 "ل.س"' }),
      await formatted(row, { price_usd: '#,##0.00 [$€-407]' }),
      csvOf([{ ...row, price_usd: '90000 ل.س' }]),
    ]) {
      expect(placesOf((await load(file)).problems)).toEqual([[2, 'price_usd', 'notAnAmount']]);
    }
    expect((await load([{ ...row, العملة: 'SYP' }])).problems).toMatchObject([
      { kind: 'otherCurrency' },
    ]);
  });
});

import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { SPREADSHEET_LIMITS } from '@showroom/domain/api/spreadsheet';
import ExcelJS from 'exceljs';
import { expect, it, onTestFinished } from 'vitest';
import { photo, placeOrder, setStock } from '../../__tests__/buying';
import { useShop } from '../../__tests__/harness';
import { loadSpreadsheet, picturesInFolder } from '..';
import { csvOf, DEMO_CSV, demoRow, importing, newRow, placesOf, rowsOf, UNCHANGED } from './sheets';

const shop = useShop();
const { post, send, load, exported } = importing(shop);

it('exports the demo as the sheet that it came from, which changes nothing when loaded', async () => {
  expect(rowsOf(await exported())).toMatchObject(rowsOf(DEMO_CSV));
  const before = await shop.variant('SOF-01-01');
  expect(before.imageKeys).toHaveLength(1);
  expect((await load(DEMO_CSV)).summary).toMatchObject(UNCHANGED);
  expect(await shop.variant('SOF-01-01')).toEqual(before);
});

it('previews without changing, then adds products that buyers see at once', async () => {
  const rows = [
    newRow('NEW-1', { related: 'LATER|rug-01', collection: 'الغوطة' }),
    newRow('LATER-1'),
    { ...demoRow('SOF-01-02'), price_usd: '700' },
  ];
  const before = await exported();
  const preview = await send('preview', rows);
  expect(preview.summary).toMatchObject({
    products: { added: 2, changed: 0, unchanged: 1 },
    variants: { added: 2, changed: 1, unchanged: 0 },
    changes: [{ code: 'SOF-01-02', column: 'price_usd', from: '690.00', to: '700.00' }],
  });
  expect(await exported()).toEqual(before);

  const { summary, progress } = await load(rows);
  expect(summary).toEqual(preview.summary);
  expect(progress.length).toBeGreaterThan(3);
  expect(progress).toEqual(progress.toSorted());
  const { productId, stock } = await shop.variant('NEW-1');
  const { related } = await shop.anyone.get(`/products/${productId}`);
  expect([stock, related.map(({ code }) => code)]).toEqual([9, ['LATER', 'RUG-01']]);
  expect((await shop.anyone.get('/products?collection=الغوطة')).total).toBe(1);
  expect((await load(rows)).summary).toMatchObject(UNCHANGED);
});

it('changes nothing when any row is wrong', async () => {
  const before = await exported();
  const { problems } = await load([
    newRow('GOOD-1'),
    newRow('THIEF-1', { sku: 'RUG-01-01' }),
    newRow('LONELY-1', { related: 'NOWHERE' }),
    newRow('BLIND-1', { images: 'absent.jpg' }),
    newRow('FREE-1', { price_usd: '' }),
  ]);
  expect(placesOf(problems)).toEqual([
    [3, 'sku', 'skuOfOtherProduct'],
    [4, 'related', 'unknownRelated'],
    [5, 'images', 'unknownPicture'],
    [6, 'price_usd', 'required'],
  ]);
  expect(await exported()).toEqual(before);
});

it('keeps what an absent column holds, and clears what an empty cell does', async () => {
  const { name_en, fabric, collection, related, stock, ...row } = demoRow('SOF-01-03');
  await load([{ ...row, compare_at_usd: '', material: '' }]);
  expect(rowsOf(await exported()).find(({ sku }) => sku === row.sku)).toMatchObject({
    ...demoRow(row.sku),
    compare_at_usd: '',
    material: '',
  });
});

it('leaves stock alone unless the sheet is a count, from which held units come off', async () => {
  const counted = (stock) => [{ ...demoRow('RUG-01-01'), stock }];
  const order = await placeOrder(shop, { buy: { 'RUG-01-01': 2 } });
  expect((await load(counted(10))).summary.stockKept).toBe(1);
  expect(await shop.stockOf('RUG-01-01')).toBe(1);

  await load(counted(10), { setStock: true });
  expect(await shop.stockOf('RUG-01-01')).toBe(8);
  expect((await load(await exported(), { setStock: true })).summary).toMatchObject(UNCHANGED);
  expect((await load(counted(1), { setStock: true })).summary.oversold).toBe(1);
  expect(await shop.stockOf('RUG-01-01')).toBe(0);

  await order.deliver();
  await load(counted(5), { setStock: true });
  expect(await shop.stockOf('RUG-01-01')).toBe(5);
});

it('alerts once for a lower price and for new stock', async () => {
  const buyer = await shop.signIn();
  await setStock(shop, 'TBL-01-01', 0);
  const { id } = await shop.variant('TBL-01-01');
  await buyer.put(`/favourites/${id}`, { alertPrice: true, alertStock: true });
  const rows = [{ ...demoRow('TBL-01-01'), price_usd: '9.99', stock: '4' }];
  await load(rows, { setStock: true });
  await load(rows, { setStock: true });
  const { items } = await buyer.get('/notifications');
  expect(items.map(({ kind }) => kind).sort()).toEqual(['back_in_stock', 'price_drop']);
});

it('takes pictures by file name, from a folder or from uploads', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'showroom-pictures-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  await writeFile(join(folder, 'Front.JPG'), await photo('#123456'));
  await writeFile(join(folder, 'notes.jpg'), 'not a picture');
  let unflushed = 0;
  const files = {
    write: (name, bytes) => (unflushed++, shop.files.write(name, bytes)),
    flush: async () => (unflushed = 0),
  };
  const fromFolder = async (images) =>
    loadSpreadsheet(shop.db, Buffer.from(csvOf([newRow('PIC-1', { images })])), {
      pictures: await picturesInFolder(files, folder),
    });
  const refused = await fromFolder(`notes.jpg|${join(folder, 'Front.JPG')}`);
  expect(refused.problems.map(({ kind }) => kind)).toEqual(['unreadablePicture', 'unknownPicture']);
  await fromFolder('front.jpg');
  expect(unflushed).toBe(0);

  const rows = [newRow('PIC-1', { images: 'front.jpg', room_images: 'غرفة.jpg' })];
  expect((await send('preview', rows)).summary.pictureNames).toEqual(['front.jpg', 'غرفة.jpg']);
  const keyOf = async (colour) => (await shop.staff.upload(await photo(colour))).body.key;
  const pictures = { 'front.jpg': await keyOf('#123456'), 'غرفة.jpg': await keyOf('#654321') };
  const { summary } = await load(rows, { pictures });
  expect(summary.changes.map(({ column }) => column)).toEqual(['room_images']);
  const { imageKeys, roomImageKeys } = await shop.variant('PIC-1');
  for (const key of [imageKeys[0], roomImageKeys[0]]) {
    expect((await shop.anyone.call('GET', `/media/${key}`)).status).toBe(200);
  }
});

it('exports text as text, and loads it back unchanged', async () => {
  const names = [
    '=1+1',
    '+963',
    '-',
    '@SUM(A1)',
    "'=quoted",
    'a;"b",\r\n<c>&',
    '_x0041_\u0007',
    '007',
  ];
  const { productId } = await shop.variant('CLK-01-01');
  for (const nameEn of names) {
    await shop.staff.patch(`/staff/products/${productId}`, { nameEn });
    const [csv, xlsx] = [await exported(), await exported('xlsx')];
    expect(
      rowsOf(csv)
        .flatMap(Object.values)
        .filter((cell) => /^[=+\-@]/.test(cell)),
    ).toEqual([]);
    for (const file of [csv, xlsx]) expect((await load(file)).summary).toMatchObject(UNCHANGED);
  }
  const [tab] = (await new ExcelJS.Workbook().xlsx.load(await exported('xlsx'))).worksheets;
  expect(tab.getColumn('F').values).toContain('007');
  expect([tab.getCell('E2').value, tab.getCell('S2').value]).toEqual(['كنبة الياسمين', 520]);
});

it('leaves archived products out of an export without unlinking them', async () => {
  const { productId } = await shop.variant('LMP-03-01');
  await shop.staff.patch(`/staff/products/${productId}`, { archived: true });
  const csv = await exported();
  expect(csv.toString()).not.toContain('LMP-03');
  expect((await load(csv)).summary).toMatchObject(UNCHANGED);
});

it('is for staff only, and within the size limit', async () => {
  expect((await post('import', DEMO_CSV, {}, await shop.signIn())).status).toBe(403);
  expect((await shop.anyone.call('GET', '/staff/sheet')).status).toBe(401);
  expect((await post('import', DEMO_CSV, { setStock: 'yes' })).status).toBe(400);
  expect((await post('preview', Buffer.alloc(SPREADSHEET_LIMITS.fileBytes + 1))).status).toBe(413);
});

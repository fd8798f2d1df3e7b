import { randomBytes } from 'node:crypto';
import { DAY } from '@showroom/domain/time';
import sharp from 'sharp';
import { expect, test, vi } from 'vitest';
import { photo, placeOrder } from '../../__tests__/buying';
import { passTime, useShop } from '../../__tests__/harness';

const shop = useShop();
const statusFor = async (reader, key) => (await reader.call('GET', `/media/${key}`)).status;
const blank = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'white' } });

test('an upload is turned upright and loses its metadata', async () => {
  const { buyer } = await placeOrder(shop);
  const tagged = await blank(300, 200)
    .withExif({ IFD3: { GPSLatitudeRef: 'N' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const stored = await buyer.call('GET', `/media/${(await buyer.upload(tagged)).body.key}`);
  const { width, height, exif } = await sharp(stored.body).metadata();
  expect([width, height, exif]).toEqual([200, 300, undefined]);
  expect(stored.headers.get('cache-control')).toBe('private, no-store');
});

test('what is not a whole, modest JPEG or PNG is refused', async () => {
  const { buyer } = await placeOrder(shop);
  const jpeg = await sharp(randomBytes(300 * 300 * 3), {
    raw: { width: 300, height: 300, channels: 3 },
  })
    .jpeg()
    .toBuffer();
  const codeFor = async (bytes) => (await buyer.upload(bytes)).code;
  for (const bytes of [
    '',
    '<svg xmlns="http://www.w3.org/2000/svg"/>',
    jpeg.subarray(0, jpeg.length / 2),
    await photo('red', 'webp'),
  ]) {
    expect(await codeFor(bytes)).toBe('unsupported_media');
  }
  expect(await codeFor(Buffer.concat([jpeg, Buffer.alloc(5 * 1024 * 1024)]))).toBe('too_large');
  expect(await codeFor(await blank(7100, 7100).png({ compressionLevel: 1 }).toBuffer())).toBe(
    'too_large',
  );
  expect(await codeFor(await photo('red', 'png'))).toBeUndefined();
  expect((await shop.anyone.upload(jpeg)).code).toBe('unauthenticated');
  expect(await buyer.refusal('/media', {})).toBe('unsupported_media');
});

test('a receipt is for its owner and staff, not for an account that has only its phone', async () => {
  const [order, other] = [await placeOrder(shop), await placeOrder(shop)];
  const { key } = (await order.buyer.upload(await photo())).body;
  await expect(other.prove({ receiptKey: key })).rejects.toThrow('invalid');
  const account = await shop.signIn(order.contactPhone);
  const buyer = account.with({ 'x-order-token': order.accessToken });
  await buyer.post(`${order.path}/proof`, { receiptKey: key });
  const readers = [
    order.buyer,
    buyer,
    shop.staff,
    account,
    other.buyer,
    await shop.signIn(),
    shop.anyone,
  ];
  expect(await Promise.all(readers.map((reader) => statusFor(reader, key)))).toEqual([
    200, 200, 200, 404, 404, 404, 404,
  ]);

  const asQr = { holder: 'صالة', accountNumber: '1234', active: true, qrImageKey: key };
  expect((await shop.staff.call('PUT', '/staff/payment-accounts/ersal', asQr)).code).toBe(
    'invalid',
  );
});

test('a public picture is cached for good, at the nearest width, and light at card size', async () => {
  const noise = await sharp(randomBytes(500 * 500 * 3), {
    raw: { width: 500, height: 500, channels: 3 },
  })
    .resize(1000)
    .jpeg()
    .toBuffer();
  const { key } = (await shop.staff.upload(noise)).body;
  expect(await statusFor(shop.anyone, key)).toBe(404);
  await shop.staff.patch(`/staff/variants/${(await shop.variant('RUG-01-01')).id}`, {
    imageKeys: [key],
  });
  const card = await shop.anyone.call('GET', `/media/${key}?w=390`);
  expect(await sharp(card.body).metadata()).toMatchObject({ format: 'webp', width: 400 });
  expect(card.body.length).toBeLessThan(40_000);
  expect(card.headers.get('cache-control')).toContain('immutable');
});

test('an upload never attached is deleted after a day', async () => {
  const order = await placeOrder(shop);
  const [kept, unused] = [
    (await order.buyer.upload(await photo('blue'))).body.key,
    (await order.buyer.upload(await photo('green'))).body.key,
  ];
  await order.prove({ receiptKey: kept });
  passTime(DAY);
  await shop.sweep();
  expect([await statusFor(shop.staff, kept), await statusFor(shop.staff, unused)]).toEqual([
    200, 404,
  ]);
  expect(await shop.files.read(`${unused}.webp`)).toBeUndefined();
});

test('fifty first requests for one width share one resize', async () => {
  const { key } = (await shop.staff.upload(await photo('purple'))).body;
  const write = vi.spyOn(shop.files, 'write');
  const sent = await Promise.all(
    Array.from({ length: 50 }, () => shop.staff.get(`/media/${key}?w=200`)),
  );
  expect(new Set(sent.map((bytes) => bytes.toString('hex'))).size).toBe(1);
  expect(write).toHaveBeenCalledOnce();
});

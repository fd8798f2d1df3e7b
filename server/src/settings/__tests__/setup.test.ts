import { damascusInstant } from '@showroom/domain/time';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { placeOrder, toHoms } from '../../__tests__/buying';
import { setTime, useShop } from '../../__tests__/harness';
import { paymentAccounts } from '../tables';

const shop = useShop();

test('a showroom takes hours as typed, and is open by the Damascus clock', async () => {
  const { id, hours, phone } = await shop.staff.post('/staff/showrooms', {
    ...{ nameAr: 'صالة حمص', addressAr: 'حمص', lat: 34.73, lng: 36.71, phone: '031 2233445' },
    hours: { thu: [{ open: '٩', close: '1.30' }] },
  });
  expect([hours, phone]).toEqual([{ thu: [{ open: '09:00', close: '01:30' }] }, '+963312233445']);
  const openAt = async (day, time) => {
    setTime(damascusInstant(day, time), { running: true });
    return (await shop.anyone.get('/showrooms')).items.find((item) => item.id === id).openNow;
  };
  expect([await openAt('2027-01-08', '01:00'), await openAt('2027-01-08', '10:00')]).toEqual([
    true,
    false,
  ]);

  await shop.staff.patch(`/staff/showrooms/${id}`, { active: false });
  await expect(placeOrder(shop, { showroomId: id })).rejects.toThrow('showroomId');
});

test('a governorate or a method that is turned off is neither offered nor accepted', async () => {
  const homs = await toHoms(shop);
  await shop.staff.patch(`/staff/governorates/${homs.address.governorateId}`, { active: false });
  await shop.staff.put('/staff/payment-accounts/ersal', {
    holder: 'صالة',
    accountNumber: '1',
    active: false,
  });
  expect((await shop.anyone.get('/governorates')).items).toHaveLength(13);
  expect((await shop.anyone.get('/shop')).paymentMethods).toEqual(['sham_cash', 'bank_alsham']);
  await expect(placeOrder(shop, homs)).rejects.toThrow('governorateId');
  await expect(placeOrder(shop, { paymentMethod: 'ersal' })).rejects.toThrow('paymentMethod');
});

test('a payment account keeps the fields left out, and a new one needs them', async () => {
  const path = '/staff/payment-accounts/ersal';
  const account = await shop.staff.put(path, { accountNumber: '2222' });
  expect(await shop.staff.put(path, { holder: 'آخر' })).toEqual({ ...account, holder: 'آخر' });

  await shop.db.sql.delete(paymentAccounts).where(eq(paymentAccounts.method, 'ersal'));
  const { body } = await shop.staff.call('PUT', path, { holder: 'آخر', active: true });
  expect(body.error.details.fields).toEqual({ accountNumber: 'required' });
});

test('the management line is kept in a form that can be dialled', async () => {
  await shop.staff.patch('/staff/shop', { managementPhone: '٠١١ ٢٢٣٣٤٤٥' });
  expect((await shop.anyone.get('/shop')).managementPhone).toBe('+963112233445');
});

test("the shop's name, WhatsApp number and terms change one at a time", async () => {
  const { managementPhone } = await shop.staff.patch('/staff/shop', {});
  await shop.staff.patch('/staff/shop', { nameAr: ' بيت الشام ', whatsappPhone: '٠٩٣٣ ١٢٣ ٤٥٦' });
  await shop.staff.patch('/staff/shop', { returnTermsAr: 'سطر\nوسطر', privacyTermsEn: ' ' });
  expect(await shop.anyone.get('/shop')).toMatchObject({
    ...{ nameAr: 'بيت الشام', nameEn: null, whatsappPhone: '+963933123456', managementPhone },
  });
  expect(await shop.anyone.get('/shop/terms')).toMatchObject({
    returnTermsAr: 'سطر\nوسطر',
    privacyTermsEn: null,
  });
  await expect(shop.staff.patch('/staff/shop', { whatsappPhone: '12' })).rejects.toThrow('phone');
});

test("a governorate's range of days cannot run backwards", async () => {
  const [{ id }] = (await shop.anyone.get('/governorates')).items;
  const set = (days) => shop.staff.patch(`/staff/governorates/${id}`, days);
  await set({ minDays: 3, maxDays: 6 });
  await expect(set({ maxDays: 2 })).rejects.toThrow('maxDays');
  await expect(set({ minDays: -1 })).rejects.toThrow('minDays');
  await set({ deliveryFeeCents: 700 });
  expect((await shop.anyone.get('/governorates')).items[0]).toMatchObject({
    minDays: 3,
    maxDays: 6,
  });
  expect(await set({ minDays: null, maxDays: null })).toMatchObject({ maxDays: null });
});

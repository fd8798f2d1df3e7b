import { DAY, MINUTE } from '@showroom/domain/time';
import { describe, expect, test } from 'vitest';
import { balanceOf, buyerWithPoints, placeOrder, toHoms } from '../../__tests__/buying';
import { newPhone } from '../../__tests__/client';
import { passTime, useShop } from '../../__tests__/harness';

const shop = useShop();
const ask = (phone) => shop.anyone.refusal('/auth/otp', { phone });
const verify = (phone, code = '000000') => shop.anyone.refusal('/auth/verify', { phone, code });

describe('addresses', () => {
  test('one is the default, and only their owner can use or change them', async () => {
    const [buyer, stranger] = [await shop.signIn(), await shop.signIn()];
    const { address } = await toHoms(shop);
    const home = await buyer.post('/me/addresses', {
      ...address,
      label: 'البيت',
      phone: '٠٩٣٣١٢٣٤٥٦',
    });
    const work = await buyer.post('/me/addresses', { ...address, isDefault: true });
    const defaults = async () =>
      (await buyer.get('/me/addresses')).items
        .filter(({ isDefault }) => isDefault)
        .map(({ id }) => id);
    expect([home.phone, home.isDefault, await defaults()]).toEqual([
      '+963933123456',
      true,
      [work.id],
    ]);
    await buyer.delete(`/me/addresses/${work.id}`);
    expect(await defaults()).toEqual([home.id]);
    expect(await buyer.patch(`/me/addresses/${home.id}`, { city: 'تلكلخ' })).toEqual({
      ...home,
      city: 'تلكلخ',
    });

    expect((await stranger.call('PATCH', `/me/addresses/${home.id}`, { city: 'x' })).code).toBe(
      'not_found',
    );
    expect((await stranger.call('DELETE', `/me/addresses/${home.id}`)).code).toBe('not_found');
    const toHome = { fulfilment: 'delivery', addressId: home.id };
    await expect(placeOrder(shop, { as: stranger, ...toHome })).rejects.toThrow('invalid');
    expect((await placeOrder(shop, { as: buyer, ...toHome })).address.city).toBe('تلكلخ');
  });
});

describe('deleting an account', () => {
  test('waits for orders and refunds, then leaves nothing to sign in to', async () => {
    const profile = { name: 'زبون', email: 'buyer@example.com' };
    const order = await placeOrder(shop);
    const buyer = await shop.signIn(order.contactPhone, profile);
    await order.pay();
    expect((await buyer.call('DELETE', '/me')).code).toBe('wrong_status');
    const { refunds } = await buyer.post(`${order.path}/cancel`);
    expect((await buyer.call('DELETE', '/me')).code).toBe('wrong_status');
    await shop.staff.post(`/staff/refunds/${refunds[0].id}/sent`, { reference: 'BACK1' });
    await buyer.delete('/me');

    expect((await buyer.call('GET', '/me')).code).toBe('unauthenticated');
    expect((await order.buyer.call('GET', order.path)).code).toBe('not_found');
    const again = await shop.signIn(buyer.phone);
    expect(again.user).toMatchObject({ profileComplete: false, profileBonusOpen: false });
    expect((await shop.signIn()).user.profileBonusOpen).toBe(true);
    await again.patch('/me', profile);
    expect([(await again.get('/orders')).items, await balanceOf(again)]).toEqual([[], 0]);
    expect((await order.read()).paidCents).toBe(3000);
  });

  test('leaves staff able to change an order that was paid with its points', async () => {
    const buyer = await buyerWithPoints(shop, 100);
    const { path, lines } = await placeOrder(shop, { as: buyer, pointsUsed: 100 });
    await buyer.post(`${path}/cancel`);
    await buyer.delete('/me');
    const reason = 'بطلب من الزبون';
    await shop.staff.post(`/staff${path}/reopen`, { reason });
    const change = { lines: [{ lineId: lines[0].id, qty: 1 }], expectedTotalCents: 1400, reason };
    expect(await shop.staff.post(`${path}/change`, change)).toMatchObject({ dueCents: 1400 });
  });
});

describe('signing in', () => {
  test('any spelling of the phone and code reaches one account', async () => {
    await ask('٠٩٣٣١٢٣٤٥٦');
    const { user } = await shop.anyone.post('/auth/verify', {
      phone: '00963 933 123 456',
      code: '٠٠٠ ٠٠٠',
      name: 'زبون',
    });
    expect(user).toMatchObject({ phone: '+963933123456', role: 'customer' });
    expect((await shop.signIn('0933123456', { name: '' })).user).toEqual(user);
  });

  test('a code works once, for five minutes', async () => {
    const phone = newPhone();
    expect(await verify(phone)).toBe('wrong_code');
    await ask(phone);
    expect([await verify(phone), await verify(phone)]).toEqual([undefined, 'wrong_code']);
    await ask(phone);
    passTime(5 * MINUTE);
    expect(await verify(phone)).toBe('wrong_code');
  });

  test('five wrong codes lock the phone for ten minutes, whatever was asked between', async () => {
    const phone = newPhone();
    for (let wrong = 0; wrong < 5; wrong++) {
      if (wrong % 2 === 0) await ask(phone);
      expect(await verify(phone, '111111')).toBe('wrong_code');
    }
    expect(await verify(phone)).toBe('too_many_attempts');
    passTime(10 * MINUTE);
    await ask(phone);
    expect(await verify(phone)).toBeUndefined();
  });

  test('a phone gets five codes in ten minutes', async () => {
    const phone = newPhone();
    const answers = await Promise.all(Array.from({ length: 8 }, () => ask(phone)));
    expect(answers.filter((code) => code === 'too_many_attempts')).toHaveLength(3);
  });

  test('a session ends at sign-out, or after 180 days', async () => {
    const [leaver, stayer] = [await shop.signIn(), await shop.signIn()];
    await leaver.post('/auth/sign-out');
    passTime(179 * DAY);
    expect([
      (await leaver.call('GET', '/me')).status,
      (await stayer.call('GET', '/me')).status,
    ]).toEqual([401, 200]);
    passTime(DAY);
    expect((await stayer.call('GET', '/me')).status).toBe(401);
  });
});

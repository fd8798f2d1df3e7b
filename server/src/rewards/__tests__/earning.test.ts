import { expect, test } from 'vitest';
import { balanceOf, placeOrder } from '../../__tests__/buying';
import { newPhone } from '../../__tests__/client';
import { useShop } from '../../__tests__/harness';

const shop = useShop();
const together = (count, act) =>
  Promise.all(Array.from({ length: count }, (_, index) => act(index)));

test('a complete profile earns 50 points once, even when requests race', async () => {
  const buyer = await shop.signIn();
  expect((await buyer.patch('/me', { name: 'زبون' })).pointsBalance).toBe(0);
  await together(6, () => buyer.patch('/me', { email: 'buyer@example.com' }));
  await buyer.patch('/me', { email: null });
  await buyer.patch('/me', { email: 'other@example.com' });
  expect(await buyer.get('/points')).toMatchObject({
    balance: 50,
    items: [{ delta: 50, kind: 'profile' }],
  });
});

test("an invite earns 100 points at the friend's first delivery, once for that phone", async () => {
  const inviter = await shop.signIn();
  const invite = { inviteCode: inviter.user.inviteCode.toLowerCase() };
  const friend = await shop.signIn(newPhone(), invite);
  const orders = [await placeOrder(shop, { as: friend }), await placeOrder(shop, { as: friend })];
  expect(await balanceOf(inviter)).toBe(0);
  await together(2, (index) => orders[index].deliver());
  await friend.delete('/me');
  await (await placeOrder(shop, { as: await shop.signIn(friend.phone, invite) })).deliver();
  expect(await balanceOf(inviter)).toBe(100);
});

test('an invite code counts only at first sign-in, and a mistyped one spends no code', async () => {
  const [inviter, known] = [await shop.signIn(), await shop.signIn()];
  await (
    await placeOrder(shop, {
      as: await shop.signIn(known.phone, { inviteCode: inviter.user.inviteCode }),
    })
  ).deliver();
  expect(await balanceOf(inviter)).toBe(0);

  const phone = newPhone();
  await expect(shop.signIn(phone, { inviteCode: 'AAAA1111' })).rejects.toThrow('inviteCode');
  expect(await shop.anyone.refusal('/auth/verify', { phone, code: '000000' })).toBeUndefined();
});

test('a review needs a delivery, earns 20 points once, shows a first name, and can be hidden', async () => {
  const buyer = await shop.signIn(newPhone(), { name: 'عبد الله 0933123456' });
  const order = await placeOrder(shop, { as: buyer });
  const product = `/products/${order.lines[0].productId}`;
  const review = () => buyer.refusal(`${product}/reviews`, { stars: 4, text: '<b>جميلة</b>' });
  expect(await review()).toBe('forbidden');
  await order.deliver();
  expect((await buyer.get(`${product}/reviews`)).canReview).toBe(true);
  expect((await together(4, review)).filter((code) => code === 'already_reviewed')).toHaveLength(3);

  const shown = await buyer.get(`${product}/reviews`);
  expect(shown).toMatchObject({
    canReview: false,
    starCounts: [0, 0, 0, 1, 0],
    items: [{ firstName: 'عبد الله', text: '<b>جميلة</b>' }],
  });
  expect(await shop.anyone.get(product)).toMatchObject({ ratingAvg: 4, ratingCount: 1 });
  expect(await balanceOf(buyer)).toBe(50);

  await together(2, () => shop.staff.post(`/staff/reviews/${shown.items[0].id}/hide`));
  expect((await shop.anyone.get(`${product}/reviews`)).items).toEqual([]);
  expect((await shop.anyone.get(product)).ratingCount).toBe(0);
});

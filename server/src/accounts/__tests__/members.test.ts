import { expect, test } from 'vitest';
import { OWNER_PHONE } from '../../__tests__/client';
import { useShop } from '../../__tests__/harness';

const shop = useShop();
const pathOf = (phone) => `/staff/members/${encodeURIComponent(phone)}`;
const statusOf = async (person, path) => (await person.call('GET', path)).status;

test('an owner adds, lists and removes staff, who need no new sign-in', async () => {
  const cashier = await shop.signIn(undefined, { name: 'أمين الصندوق' });
  const added = { phone: cashier.phone, name: 'أمين الصندوق', owner: false };
  expect(await shop.staff.put(pathOf(cashier.phone.replace('+963', '0')))).toEqual(added);
  expect((await shop.staff.get('/staff/members')).items).toMatchObject([
    { phone: OWNER_PHONE, owner: true },
    added,
  ]);
  expect(await statusOf(cashier, '/staff/proofs')).toBe(200);
  expect(await statusOf(cashier, '/staff/members')).toBe(403);
  expect((await cashier.call('PUT', pathOf(cashier.phone), { owner: true })).status).toBe(403);
  await shop.staff.delete(pathOf(cashier.phone));
  expect(await statusOf(cashier, '/staff/proofs')).toBe(403);
});

test('the only owner cannot leave by any door', async () => {
  const own = pathOf(OWNER_PHONE);
  for (const request of [
    ['DELETE', '/me'],
    ['DELETE', own],
    ['PUT', own, { owner: false }],
  ]) {
    expect((await shop.staff.call(...request)).code).toBe('forbidden');
  }
  expect((await shop.staff.put(own, {})).owner).toBe(true);
});

test('of two owners who leave at once, one stays', async () => {
  const partner = await shop.signIn();
  await shop.staff.put(pathOf(partner.phone), { owner: true });
  const answers = await Promise.all([shop.staff, partner].map((one) => one.call('DELETE', '/me')));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 403]);
});

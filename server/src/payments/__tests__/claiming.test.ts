import { beforeAll, expect, test } from 'vitest';
import { DAY } from '@showroom/domain/time';
import { placeOrder } from '../../__tests__/buying';
import { withKey } from '../../__tests__/client';
import { passTime, useShop } from '../../__tests__/harness';
import { setRole } from '../../accounts';

const shop = useShop();
let first, second;

async function cashier(more?) {
  const account = await shop.signIn(undefined, more);
  await shop.db.transaction((tx) => setRole(tx, account.user.id, 'staff'));
  return account;
}
beforeAll(async () => {
  [first, second] = [await cashier({ name: 'الصندوق الأول' }), await cashier()];
});

async function dueRefund() {
  const order = await placeOrder(shop);
  const { refunds, proofs } = await order.pay(4000);
  const queued = async () =>
    (await second.get('/staff/refunds?limit=100')).items.find(({ id }) => id === refunds[0].id);
  return { order, queued, path: `/staff/refunds/${refunds[0].id}`, proof: proofs[0] };
}

test('a claim shuts out a second cashier, names the first, and never runs out', async () => {
  const { order, queued, path } = await dueRefund();
  expect(await queued()).toMatchObject({ claimedBy: null, claimedByName: null, claimedAt: null });
  const key = withKey();
  const claimed = await first.post(`${path}/claim`, undefined, key);
  expect(await first.post(`${path}/claim`, undefined, key)).toEqual(claimed);
  passTime(30 * DAY);
  expect(await second.refusal(`${path}/claim`)).toBe('wrong_status');
  // The same account on another phone is another cashier.
  expect(await first.refusal(`${path}/claim`)).toBe('wrong_status');
  expect(await queued()).toMatchObject({
    status: 'due',
    claimedBy: first.user.id,
    claimedByName: 'الصندوق الأول',
    claimedAt: claimed.refunds[0].claimedAt,
  });
  expect(JSON.stringify(await order.read())).not.toContain(first.user.id);
});

test('only the claimant or an owner puts a refund back', async () => {
  const { queued, path } = await dueRefund();
  expect(await first.refusal(`${path}/release`)).toBe('wrong_status');
  await first.post(`${path}/claim`);
  expect(await second.refusal(`${path}/release`)).toBe('forbidden');
  await first.post(`${path}/release`);
  await second.post(`${path}/claim`);
  expect((await queued()).claimedByName).toBe(second.phone);
  await shop.staff.post(`${path}/release`);
  expect(await queued()).toMatchObject({ claimedBy: null, claimedAt: null });
});

test('anyone may record a transfer, which ends all claiming', async () => {
  const { queued, path } = await dueRefund();
  await first.post(`${path}/claim`);
  await second.post(`${path}/sent`, { reference: 'BACK1' });
  expect(await queued()).toBeUndefined();
  expect(await first.refusal(`${path}/release`)).toBe('wrong_status');
  expect(await second.refusal(`${path}/claim`)).toBe('wrong_status');
});

test('an approval cannot be taken back while its excess is being transferred', async () => {
  const { path, proof } = await dueRefund();
  const takeBack = () => second.refusal(`/staff/proofs/${proof.id}/take-back`, { reason: 'خطأ' });
  await first.post(`${path}/claim`);
  expect(await takeBack()).toBe('wrong_status');
  await first.post(`${path}/release`);
  expect(await takeBack()).toBeUndefined();
});

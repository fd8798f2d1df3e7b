import { PAYMENT_METHODS } from '@showroom/domain/orderSteps';

import { sendProof, sheet } from './support/orders';
import { expect, expectAccessible, shown, test } from './support/test';

test.use({ viewport: { width: 1280, height: 800 }, hasTouch: false });

const NAMES = ['سامر الحلبي', 'رنا العطار', 'فادي حداد', 'لينا الشامي', 'هبة القباني'];

/** Types as a cashier does. */
function keyboardOf(page) {
  const cashier = {
    press: (key: string) => page.keyboard.press(key),
    type: (text: string) => page.keyboard.type(text),
    /** From the search to the open proof's amount. */
    async find(text: string) {
      await cashier.type(text);
      await cashier.press('Enter');
      await expect(shown(page, 'received')).toBeFocused();
    },
    async finish() {
      await cashier.press('Enter');
      await expect(shown(page, 'proof-search')).toHaveValue('');
      await expect(shown(page, 'proof-search')).toBeFocused();
    },
  };
  return cashier;
}

test.describe('with the queue empty', () => {
  test.use({ server: 'fresh' });

  test('a cashier clears 40 mixed transfers from the statement, with no mouse', async ({
    shop,
    staffPage: page,
  }) => {
    test.setTimeout(240_000);
    const transfers = [];
    for (let count = 0; count < 40; count++) {
      const order = await shop.placeOrder({
        items: count === 3 ? { 'RUG-01-01': 1 } : { 'SOF-01-01': 1 },
        contactName: count === 5 ? 'أحمد الخطيب' : NAMES[count % NAMES.length],
        contactPhone: `09550000${10 + count}`,
        paymentMethod: PAYMENT_METHODS[count % 3],
      });
      // An order's number is random, so each ending has a letter where no number does.
      const reference = `1846${7000 + count * 37}${10 + count}K7`;
      const senderName = count === 4 ? 'إيمان مصطفى' : undefined;
      if (count !== 5) await sendProof(shop, order, { reference, senderName });
      transfers.push({ order, reference, ending: reference.slice(-4) });
    }
    const [short, far, untrue, byAmount, bySender, unproved, ...ordinary] = transfers;
    const cashier = keyboardOf(page);
    const rows = shown(page, 'desk-row');

    await page.goto('/staff/proofs');
    await expect(shown(page, 'proof-search')).toBeFocused();
    await expect(rows.first()).toHaveText(/700010K7.*\$520\.00.*سامر الحلبي.*شام كاش/);
    await expect(rows.nth(10)).toBeInViewport();
    await expect(shown(page, 'approve')).toBeInViewport();
    await expectAccessible(page);

    await test.step('Enter never chooses among several matches', async () => {
      await cashier.type('520');
      await cashier.press('Enter');
      await expect(page.getByText('أكثر من نتيجة')).toBeVisible();
      await expect(shown(page, 'proof-search')).toBeFocused();
      await cashier.press('ArrowDown');
      await expect(shown(page, 'reference')).toContainText(far.reference);
      await cashier.press('Escape');
    });

    // The statement is not in the queue's order.
    for (const { ending } of ordinary.reverse()) {
      await cashier.find(ending);
      await cashier.finish();
    }

    await test.step('by amount, and by the sender in another spelling', async () => {
      for (const text of ['٤٠٠', 'ايمان مصطفي']) {
        await cashier.find(text);
        await cashier.finish();
      }
    });

    await test.step('short; and far short, which asks again', async () => {
      await cashier.find(short.ending);
      await cashier.type('500');
      await expect(shown(page, 'outcome')).toContainText('$20.00');
      await cashier.finish();

      await cashier.find(far.ending);
      await cashier.type('52');
      await cashier.press('Enter');
      await cashier.press('Enter');
      await expect(shown(page, 'doubt')).toHaveText(/\$52\.00.*\$520\.00/);
      await expect(shown(page, 'approve')).toBeEnabled();
      await cashier.finish();
    });

    await test.step('money with no proof is recorded, once its reused reference is seen', async () => {
      await cashier.type('الخطيب');
      await cashier.press('Enter');
      await expect(shown(page, 'payment-reference')).toBeFocused();
      await cashier.type(short.reference);
      await cashier.press('Enter');
      await expect(shown(page, 'doubt')).toContainText(short.order.number);
      await expect(shown(page, 'reused')).toContainText('$500.00');
      await cashier.press('ControlOrMeta+a');
      await cashier.type(unproved.reference);
      await cashier.finish();
    });

    await test.step('a proof that is not on the statement is rejected', async () => {
      await cashier.find(untrue.ending);
      await expect(shown(page, 'reject')).toBeEnabled();
      for (const key of ['Tab', 'Tab', 'Enter']) await cashier.press(key);
      const preset = sheet(page).getByRole('radio').first();
      for (const [target, key] of [
        [preset, 'Space'],
        [shown(page, 'confirm-action'), 'Enter'],
      ] as const) {
        await expect(async () => {
          await cashier.press('Tab');
          await expect(target).toBeFocused({ timeout: 50 });
        }).toPass({ intervals: [0] });
        await cashier.press(key);
      }
    });

    await expect(shown(page, 'empty-state')).toContainText('لا حوالات للمراجعة');
    const paid = new Map([
      [short, 50_000],
      [far, 5200],
      [untrue, 0],
    ]);
    for (const transfer of [short, far, untrue, byAmount, bySender, unproved, ...ordinary]) {
      expect(await shop.asStaff('GET', `/orders/${transfer.order.id}`)).toMatchObject({
        paidCents: paid.get(transfer) ?? transfer.order.totalCents,
        proofs: [{ reference: transfer.reference }],
      });
    }
  });
});

test('a cashier whose reply is lost hears that the approval went through', async ({
  shop,
  staffPage: page,
}) => {
  const order = await shop.advanceOrder(await shop.placeOrder(), 'payment_review');
  await page.route('**/approve', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await page.goto(`/staff/proofs?proofId=${order.proofs[0]?.id}`);
  await shown(page, 'approve').click();
  await expect(shown(page, 'empty-state')).toHaveText(/تم تسجيل قبولك.*\$520\.00/);
});

test('the order list is a table beside the open order, which stays as it moves on', async ({
  shop,
  staffPage: page,
}) => {
  const place = (contactName) => shop.placeOrder({ contactName });
  const older = await shop.advanceOrder(await place('مازن الدمشقي'), 'confirmed');
  await shop.advanceOrder(await place('رؤى الدمشقي'), 'confirmed');
  const pane = shown(page, 'desk-pane');
  await page.goto('/staff/orders?status=confirmed');
  await shown(page, 'order-search').fill('الدمشقى');
  await expect(shown(page, 'desk-row')).toHaveCount(2);
  await page.keyboard.press('ArrowDown');
  await expect(pane).toContainText(older.number);
  await expectAccessible(page);
  await shown(page, 'advance').click();
  await expect(shown(page, 'desk-row')).toHaveCount(1);
  await expect(pane).toHaveText(new RegExp(`${older.number}.*قيد التجهيز`));
});

test('a match chosen under one method is no choice under another', async ({
  shop,
  staffPage: page,
}) => {
  for (const [at, paymentMethod] of ['ersal', 'ersal', 'sham_cash', 'sham_cash'].entries()) {
    const order = await shop.placeOrder({ contactName: 'اسم متشابه', paymentMethod });
    await sendProof(shop, order, { reference: `ALIKE0${at}` });
  }
  const several = page.getByText('أكثر من نتيجة');
  await page.goto('/staff/proofs?method=ersal');
  await shown(page, 'proof-search').fill('متشابه');
  await expect(several).toBeVisible();
  await page.keyboard.press('ArrowDown');
  await expect(shown(page, 'reference')).toContainText('ALIKE01');
  await expect(several).toBeHidden();

  await page.getByRole('radio', { name: 'شام كاش' }).first().click();
  await expect(shown(page, 'reference')).toContainText('ALIKE02');
  await expect(several).toBeVisible();
});

test('money that was refunded is not said to have been received earlier', async ({
  shop,
  staffPage: page,
}) => {
  const order = await shop.advanceOrder(await shop.placeOrder(), 'confirmed');
  const act = (path, body) => shop.asStaff('POST', `/staff/${path}`, body);
  const reason = 'بطلب من الزبون';
  const { refunds } = await act(`orders/${order.id}/status`, { status: 'cancelled', note: reason });
  await act(`refunds/${refunds[0].id}/sent`, { reference: 'SENTBACK1' });
  await act(`orders/${order.id}/reopen`, { reason });
  const part = (await sendProof(shop, order, { reference: 'AGAINPART1' })).proofs.at(-1);
  await act(`proofs/${part.id}/approve`, { receivedCents: 10_000 });
  const rest = (await sendProof(shop, order, { reference: 'AGAINREST1' })).proofs.at(-1);

  await page.goto(`/staff/proofs?proofId=${rest.id}`);
  await expect(page.getByText('استلمنا سابقاً')).toHaveText(/\$100\.00.*\$520\.00/);
});

test('an order search asks for more characters only when it has too few', async ({
  staffPage: page,
}) => {
  await page.goto('/staff/orders?q=zz');
  await expect(shown(page, 'empty-state')).toContainText('4');
  await page.goto('/staff/orders?q=zzzzzz');
  await expect(shown(page, 'empty-state')).not.toContainText('4');
});

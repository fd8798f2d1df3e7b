import { eventually, newDevice, newPhone, sharp, shop } from './support/phone';

const stored = (orderId) => shop.asStaff('GET', `/orders/${orderId}`);

async function uploaded(key) {
  const headers = { authorization: `Bearer ${(await shop.staff()).token}` };
  const response = await global.outside.fetch(`${shop.url}/api/media/${key}`, { headers });
  return sharp(Buffer.from(await response.arrayBuffer())).metadata();
}

async function choose(phone, option) {
  await phone.tap('change-entry');
  await phone.tap(option);
}

const picturesIn = (view) =>
  JSON.stringify(view.findAll(({ props }) => props.source).map(({ props }) => props.source));

test('a guest chooses a variant, orders, sends a receipt, is approved, changes and cancels', async () => {
  await Promise.all(['SOF-01-04', 'SOF-01-06'].map((sku) => shop.addStock(sku, 2)));
  const [beige, grey] = await Promise.all(
    ['SOF-01-01', 'SOF-01-04'].map((sku) => shop.variant(sku)),
  );
  const phone = await newDevice().launch(beige.path);

  await phone.tap({ name: /^رمادي/ });
  await phone.sees('sku', grey.sku);
  await phone.sees('product-price', '$520.00');
  expect(picturesIn(await phone.find('product-photo'))).toContain(grey.imageKeys[0]);
  await phone.tap('add-to-cart');
  await phone.tap('go-to-checkout');

  await phone.tap('choose-delivery');
  await phone.tap('address-governorateId');
  await phone.tap({ name: /^حمص/ });
  await phone.type('address-city', 'الوعر');
  await phone.type('address-street', 'الشارع الرئيسي، بناء 4');
  await phone.type('contact-name', 'زبون');
  await phone.type('contact-phone', newPhone());
  await phone.tap('confirm-order');
  await phone.sees('amount-due', '$535.00');
  const { orderId } = phone.route().params;

  await phone.tap('photo-camera');
  await phone.find('photo-uploaded');
  await phone.tap('submit-proof');
  await phone.find('under-review');
  const [proof] = (await stored(orderId)).proofs;
  const { width, height } = await uploaded(proof.receiptKey);
  expect(width / height).toBeCloseTo(4 / 3);

  await phone.tap('open-order');
  await phone.sees('order-status', 'الدفع قيد المراجعة');
  await shop.asStaff('POST', `/staff/proofs/${proof.id}/approve`, {});
  await phone.sees('order-status', 'مؤكَّد');

  await choose(phone, 'change-pieces');
  await phone.tap('swap-line');
  await phone.tap({ name: /^ثلاثة مقاعد/ });
  await phone.sees('money-outcome', '$170.00');
  await phone.tap('confirm-change');
  await phone.signIn();
  await phone.sees('order-status', 'بانتظار الدفع');
  expect(await stored(orderId)).toMatchObject({ dueCents: 17_000, lines: [{ sku: 'SOF-01-06' }] });

  await choose(phone, 'cancel-order');
  await phone.sees('cancel-outcome', '$535.00');
  await phone.tap({ name: phone.t('orders:cancel.confirm') });
  await phone.sees('refund', '$535.00');
  expect(await stored(orderId)).toMatchObject({
    status: 'cancelled',
    refunds: [{ amountCents: 53_500 }],
  });
});

test('a guest returns a piece with a photo, though the app is killed behind the camera', async () => {
  const order = await shop.advanceOrder(await shop.placeOrder(), 'delivered');
  const phone = await newDevice()
    .keep({ orders: [order] })
    .launch(`/orders/${order.id}`);

  await choose(phone, 'return-piece');
  await phone.tap({ name: 'وصلت متضررة' });
  phone.device.killsBehindCamera = true;
  await phone.tap('photo-camera');
  await eventually(() => expect(phone.device.pendingPhoto).not.toBeNull());

  await phone.launch();
  await phone.find('photo-uploaded');
  await phone.sees('return-refund', '$520.00');
  await phone.tap('send-return');
  await phone.signIn();
  await phone.sees('order-status', 'قيد الإرجاع');
  const [request] = (await stored(order.id)).returns;
  expect(request.reason).toBe('وصلت متضررة');
  expect((await uploaded(request.photoKeys[0])).width).toBeGreaterThan(0);

  await shop.asStaff('POST', `/staff/returns/${request.id}/approve`, {});
  await shop.asStaff('POST', `/staff/returns/${request.id}/receive`, { restock: true });
  await phone.sees('refund', '$520.00');
});

test('a guest who has paid cancels with the code, one sheet at a time', async () => {
  const order = await shop.advanceOrder(await shop.placeOrder(), 'confirmed');
  const phone = await newDevice()
    .keep({ orders: [order] })
    .launch(`/orders/${order.id}`);

  await choose(phone, 'cancel-order');
  await phone.tap({ name: phone.t('orders:cancel.confirm') });
  await phone.signIn();
  await phone.sees('refund', '$520.00');
  expect((await stored(order.id)).status).toBe('cancelled');
});

test('a pay link opens the bill, and takes a receipt from someone with no account', async () => {
  const order = await shop.placeOrder();
  const { token } = await shop.post(`/orders/${order.id}/pay-link`, {}, order);
  // A chat app may take the full stop after a link as a part of it.
  const phone = await newDevice().launch(`/pay#${token}.`);

  await phone.isOn('PayLink');
  await phone.sees('amount-due', '$520.00');
  await phone.tap('photo-gallery');
  await phone.find('photo-uploaded');
  await phone.tap('submit-proof');
  await phone.find('under-review');
  expect((await stored(order.id)).proofs[0].receiptKey).toEqual(expect.any(String));
});

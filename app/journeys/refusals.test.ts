// What the app does when the device, or the person holding it, says no.
import { eventually, newDevice, newPhone, sharp, shop, system } from './support/phone';

test('paying: the clipboard, the share sheet and the camera each refuse, and there is a way on', async () => {
  const order = await shop.placeOrder();
  const phone = await newDevice()
    .keep({ orders: [order] })
    .launch(`/orders/${order.id}/pay`);
  const { device } = phone;
  await phone.find('amount-due');
  expect(phone.all('not-kept')).toEqual([]);
  const copyAccount = { name: 'نسخ: رقم الحساب' };

  device.refusing = new Set(['clipboard']);
  await phone.tap(copyAccount);
  await phone.sees('toast', phone.t('copyFailed'));
  device.refusing = new Set(['sharing']);
  await phone.tap(copyAccount);
  await eventually(() => expect(device.clipboard).toBe(order.payment.accountNumber));

  await phone.tap('ask-to-pay');
  await phone.sees('toast', phone.t('copiedInstead.link'));
  expect(device.clipboard).toContain(`${shop.url}/pay#`);
  await phone.tap('save-qr');
  await phone.find('inline-error');

  device.refusing = new Set(['camera']);
  await phone.tap('ask-to-pay');
  await phone.tap('save-qr');
  await eventually(() => expect(device.shared).toHaveLength(2));
  const [link, code] = device.shared;
  expect(link.message).toBe(device.clipboard);
  expect((await sharp(device.files.read(code.uri)).metadata()).format).toBe('png');

  await phone.tap('photo-camera');
  await phone.find({ name: phone.t('photos:denied') });
  await phone.tap({ name: phone.t('photos:openSettings') });
  expect(device.opened).toEqual(['settings']);
  await phone.tap('photo-gallery');
  await phone.find('photo-uploaded');
});

test('the dialler and the maps get their links, or else the clipboard does', async () => {
  const [showroom] = (await shop.get('/showrooms')).items;
  const phone = await newDevice().launch('/showrooms');
  const { device } = phone;
  const [call, directions] = ['call', 'directions'].map((key) => ({
    name: phone.t(`account:showrooms.${key}`),
  }));

  await phone.tap(call);
  await phone.tap(directions);
  const point = `${showroom.lat},${showroom.lng}`;
  const map = system === 'ios' ? `maps://?daddr=${point}` : `geo:${point}?q=${point}`;
  await eventually(() => expect(device.opened).toEqual([`tel:${showroom.phone}`, map]));

  device.refusing.add('links');
  await phone.tap(call);
  await phone.sees('toast', phone.t('copiedInstead.phone'));
  expect(device.clipboard).toBe(showroom.phone);
  await phone.tap(directions);
  await phone.sees('toast', phone.t('copiedInstead.address'));
  expect(device.clipboard).toContain(showroom.addressAr);
});

test('with a keychain that refuses, a guest orders once, is told to note the number, and pays', async () => {
  await shop.addStock('RUG-01-03', 1);
  const contactPhone = newPhone();
  const phone = newDevice();
  phone.device.refusing.add('keychain');
  await phone.launch((await shop.variant('RUG-01-03')).path);
  await phone.tap('add-to-cart');
  await phone.tap('go-to-checkout');
  await phone.tap('choose-pickup');
  await phone.type('contact-name', 'زبون');
  await phone.type('contact-phone', contactPhone);
  await phone.tap('confirm-order');

  await phone.sees('amount-due', '$400.00');
  const { items } = await shop.asStaff(
    'GET',
    `/staff/orders?q=${encodeURIComponent(contactPhone)}`,
  );
  expect(items).toHaveLength(1);
  await phone.sees('not-kept', items[0].number);
  await phone.type('proof-reference', `TX${contactPhone.slice(1)}`);
  await phone.tap('submit-proof');
  await phone.find('under-review');
});

test('with notices and background work refused, the open order still follows the shop', async () => {
  const order = await shop.advanceOrder(await shop.placeOrder(), 'payment_review');
  const phone = newDevice().keep({ orders: [order] });
  phone.device.refusing = new Set(['notices', 'background']);
  await phone.launch(`/orders/${order.id}`);

  await phone.tap({ name: phone.t('account:permission.allow') });
  await phone.sees('permission', phone.t('account:permission.refused'));
  await phone.tap({ name: phone.t('account:permission.openSettings') });
  expect(phone.device.opened).toEqual(['settings']);

  await shop.advanceOrder(order, 'confirmed');
  await phone.sees('order-status', 'مؤكَّد');
  expect(phone.device.tray).toEqual([]);
});

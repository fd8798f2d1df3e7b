// What happens while the app is closed, and what stays on the phone.
import { eventually, newDevice, shop } from './support/phone';

/** The app has read the shop's notices once, so that the next ones are news. */
const hasListened = ({ storage }) =>
  eventually(async () => expect(await storage.getItem('notices')).toMatch(/"reader":"/));

function runBackgroundPoll(phone) {
  phone.wake();
  const [task] = phone.device.scheduledTasks;
  return phone.device.tasks[task]();
}

test('the background poll announces an approval once, and a tap on it opens the order', async () => {
  const order = await shop.advanceOrder(await shop.placeOrder(), 'payment_review');
  const phone = await newDevice()
    .keep({ orders: [order] })
    .launch(`/orders/${order.id}`);
  const { device } = phone;
  await phone.tap({ name: phone.t('account:permission.allow') });
  await hasListened(device);
  await eventually(() => expect(phone.all('permission')).toEqual([]));
  phone.kill();

  await shop.advanceOrder(order, 'confirmed');
  // A phone that has not been unlocked since it started keeps its keychain shut.
  device.refusing.add('keychain');
  await runBackgroundPoll(phone);
  expect(device.tray).toEqual([]);
  device.refusing.clear();
  expect(await runBackgroundPoll(phone)).toBe('success');
  expect(await runBackgroundPoll(phone)).toBe('success');
  expect(device.tray.map(({ content }) => content)).toMatchObject([
    { title: expect.stringContaining(order.number), body: expect.stringContaining('وصلت حوالتك') },
  ]);

  [device.tappedNotice] = device.tray;
  await phone.launch();
  await phone.sees('order-status', 'مؤكَّد');
});

test('signing out leaves nothing of the buyer: keychain, storage, files or notices', async () => {
  const buyer = await shop.signIn(undefined, { name: 'سلمى الخطيب' });
  const order = await shop.placeOrder({ as: buyer, contactName: 'سلمى الخطيب' });
  const other = await shop.placeOrder({ as: buyer });
  const phone = newDevice().keep({ session: buyer });
  const { device } = phone;
  device.noticePermission.granted = true;
  const kept = async () =>
    JSON.stringify([
      device.keychain,
      await device.storage.multiGet(await device.storage.getAllKeys()),
    ]);

  await phone.launch(`/orders/${order.id}/pay`);
  await phone.type('proof-reference', 'TX778899');
  await phone.tap('photo-camera');
  await phone.find('photo-uploaded');
  await phone.tap('save-qr');
  await eventually(() => expect(device.shared.pop()).toBeDefined());
  await phone.tap('open-order');
  await phone.tap('receipt');
  await eventually(() => expect(device.shared).toMatchObject([{ mimeType: 'application/pdf' }]));
  expect(String(device.files.read(device.shared[0].uri))).toContain(order.number);
  await hasListened(device);
  await shop.advanceOrder(other, 'confirmed', buyer);
  await eventually(() => expect(device.tray).not.toEqual([]));
  const secrets = [buyer.token, buyer.user.phone, 'سلمى', order.id, 'TX778899'];
  const leftOf = (text) => secrets.filter((secret) => text.includes(secret));
  await eventually(async () => expect(leftOf(await kept())).toEqual(secrets));

  phone.open('/account');
  await phone.tap({ name: phone.t('account:signOut.title') });
  await phone.tap({ name: phone.t('account:signOut.confirm') });
  await eventually(async () => expect(leftOf(await kept())).toEqual([]));
  expect({ files: device.files.all().map(({ uri }) => uri), tray: device.tray }).toEqual({
    files: [],
    tray: [],
  });
  await expect(shop.get('/me', buyer)).rejects.toThrow('401');
});

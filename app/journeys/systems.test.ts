// What the app asks of each system's own views, where a browser needs nothing or something else.
import { eventually, newDevice, shop, system } from './support/phone';

const styleOf = ({ props }) => require('react-native').StyleSheet.flatten(props.style);

function nearest(view, matches) {
  return matches(view) ? view : nearest(view.parent, matches);
}

const KEYBOARD = { endCoordinates: { screenY: 500, height: 344 } };

function showKeyboard(phone) {
  if (system === 'ios') phone.emit('keyboardWillShow', KEYBOARD);
  phone.emit('keyboardDidShow', KEYBOARD);
}

test('strips start again when the language turns, and only the edge swipes back', async () => {
  const phone = await newDevice().launch();
  await phone.find('department-rugs');
  const strips = () =>
    phone.views(({ type, props }) => type === 'RCTScrollView' && props.horizontal);
  const inArabic = await eventually(() => {
    expect(strips()).not.toEqual([]);
    return strips();
  });

  await phone.tap('tab-Account');
  await phone.tap({ name: 'English' });
  await phone.tap('tab-Home');
  expect(strips().length).toBeGreaterThan(0);
  expect(strips().filter((strip) => inArabic.includes(strip)).length).toBe(0);

  phone.open((await shop.variant('RUG-01-01')).path);
  const screen = nearest(await phone.find('gallery'), ({ props }) => 'screenId' in props);
  expect(screen.props.fullScreenSwipeEnabled).toBe('false');
});

test('checkout: digits keep their order, the slider starts from the right, and Confirm clears the keyboard', async () => {
  const buyer = await shop.signIn();
  // A delivered order earns the points.
  await shop.advanceOrder(await shop.placeOrder({ as: buyer }), 'delivered', buyer);
  await shop.addStock('RUG-01-03', 1);
  const rug = await shop.variant('RUG-01-03');
  const phone = await newDevice().keep({ session: buyer }).launch(rug.path);
  await phone.tap('add-to-cart');
  await phone.tap('go-to-checkout');

  // Android orders digits by a field's layout direction, and ignores `writingDirection`.
  const direction = system === 'android' ? 'direction' : 'writingDirection';
  expect(styleOf(await phone.find('contact-phone'))[direction]).toBe('ltr');
  expect(styleOf(await phone.find('contact-name'))[direction]).toBe('rtl');

  expect((await phone.find('points-slider')).props.inverted).toBe(true);

  const page = await phone.find('checkout-screen');
  phone.fire(page, 'layout', { persist() {}, nativeEvent: { layout: { y: 0, height: 844 } } });
  showKeyboard(phone);
  await eventually(() => expect(styleOf(page).paddingBottom).toBe(344));
  expect(page.findAllByProps({ testID: 'confirm-order' })).not.toEqual([]);

  // An iPhone set to Arabic has turned its slider already.
  phone.device.systemIsRtl = true;
  await phone.launch('/checkout');
  expect((await phone.find('points-slider')).props.inverted).toBe(system === 'android');
});

test('a picture from the cache does not turn the countdown back', async () => {
  const order = await shop.placeOrder();
  const phone = newDevice().keep({ orders: [order] });
  // No other answer tells the time, or it would put the clock right again.
  phone.device.network.storedHeaders = (url) => ({
    'x-server-time': url.includes('/media/') ? String(Date.now() - 5 * 3_600_000) : '',
  });
  await phone.launch(`/orders/${order.id}/pay`);

  await phone.tap('save-qr');
  await eventually(() => expect(phone.device.shared).toHaveLength(1));
  const { serverNow } = require('@/services/serverClock');
  expect(Date.now() - serverNow()).toBeLessThan(3_600_000);
});

test('back closes a sheet, and asks before a change is dropped', async () => {
  const buyer = await shop.signIn();
  const order = await shop.placeOrder({ as: buyer, deliverTo: 'Homs' });
  const phone = await newDevice().keep({ session: buyer }).launch(`/orders/${order.id}`);

  await phone.tap('change-entry');
  await phone.find('cancel-order');
  phone.back();
  await eventually(() => expect(phone.sheet() ?? null).toBeNull());
  await phone.isOn('Order');

  await phone.tap('change-entry');
  await phone.tap('change-place');
  await phone.type('address-street', 'شارع الغوطة');
  await phone.sees('money-outcome', '$');
  phone.back();
  await phone.find({ name: phone.t('account:unsaved.text') });
  phone.back();
  expect((await phone.find('address-street')).props.value).toBe('شارع الغوطة');
  phone.back();
  await phone.tap({ name: phone.t('account:unsaved.discard') });
  await phone.isOn('Order');
});

test('a field that the keyboard covers is scrolled into view where the system leaves it', async () => {
  const phone = await newDevice().launch('/track');
  const { TextInput } = require('react-native');
  await phone.find({ name: phone.t('frame:titles.Track') });
  const { instance: scroll, props } = phone
    .views(({ instance, props }) => props.role === 'main' && instance?.scrollTo)
    .at(-1);
  const at = (y, height) => (tell) => tell(0, y, 390, height);
  scroll.getNativeScrollRef.mockReturnValue({ measureInWindow: at(100, 300) });
  function shrinkWithFieldAt(y) {
    const field = { measureInWindow: at(y, 50), measureLayout: (_, tell) => at(y - 100, 50)(tell) };
    TextInput.State = { ...TextInput.State, currentlyFocusedInput: () => field };
    scroll.scrollTo.mockClear();
    props.onLayout?.();
    return scroll.scrollTo.mock.calls.flat();
  }

  expect(shrinkWithFieldAt(350)).toEqual([]);
  expect(shrinkWithFieldAt(600)).toEqual(system === 'ios' ? [{ y: 282 }] : []);
});

test('the spot that opened a sheet is shielded in that sheet’s own window, for a moment', async () => {
  const order = await shop.placeOrder();
  const phone = await newDevice()
    .keep({ orders: [order] })
    .launch(`/orders/${order.id}/pay`);
  const button = await phone.find('not-your-phone');
  const finger = { nativeEvent: { pageX: 120, pageY: 700 } };
  const shieldsIn = (view) =>
    view.findAll((one) => one.type === 'View' && styleOf(one)?.transform?.[0]?.translateX);

  phone.fire(button, 'press', finger);
  const [shield] = shieldsIn(phone.sheet());
  expect(styleOf(shield)).toMatchObject({
    width: 72,
    transform: [{ translateX: 84 }, { translateY: 664 }],
  });
  expect(styleOf(nearest(shield.parent, (view) => styleOf(view)?.direction)).direction).toBe('ltr');
  await eventually(() => expect(shieldsIn(phone.sheet())).toHaveLength(0));
});

import { setTimeout as pause } from 'node:timers/promises';
import vm from 'node:vm';

import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

import { buyerPaths, staffPaths, tabPaths } from '../../app/src/navigation/paths';
import { screenAt } from '../../app/src/navigation/screenAt';
import { Shop } from '../support/api';
import { everyPath, fillShop } from '../support/busyShop';
import { AndroidPhone } from './support/androidPhone';
import { exportBundle } from './support/expo';

const HERMES_BUDGET = 6_500_000;

const shop = new Shop();
let bundle;

beforeAll(async () => {
  const [source] = await Promise.all([exportBundle('android', '--no-bytecode'), shop.start()]);
  bundle = new vm.Script(source.toString(), { filename: 'index.android.bundle' });
});

afterAll(() => shop.stop());

/** Waits until nothing is being fetched, and the screen has stopped changing. */
async function settle(phone) {
  let before;
  do {
    before = phone.screen.views().length;
    await pause(60);
  } while (phone.requestsUnderway > 0 || phone.screen.views().length !== before);
}

async function startPhone({ session, network } = {}) {
  const phone = new AndroidPhone(shop.url);
  if (session) phone.keychain.session = JSON.stringify({ state: session, version: 0 });
  Object.assign(phone.network, network);
  onTestFinished(() => phone.stop());
  phone.start(bundle);
  await expect.poll(phone.screen.text).toContain('السجاد');
  await settle(phone);
  return phone;
}

const isOffline = (phone) => Boolean(phone.screen.byTestId('offline-banner'));

test('the Android bundle opens every route with no error', async () => {
  const filled = await fillShop(shop);
  const paths = ['/sign-in', ...everyPath(filled)];
  const linked = paths.map((path) => screenAt(new URL(path, shop.url).pathname)?.screen);
  const screens = Object.keys({ ...tabPaths, ...buyerPaths, ...staffPaths });
  expect(screens.filter((screen) => !linked.includes(screen))).toEqual([]);

  const phone = await startPhone({ session: filled.owner });
  const home = phone.screen.text();
  for (const path of paths.filter((path) => !['/', '/sign-in'].includes(path))) {
    phone.open(path);
    await settle(phone);
    expect.soft(phone.faults.splice(0), path).toEqual([]);
    expect.soft(phone.screen.byTestId('error-state')?.name, path).toBeUndefined();
    expect.soft(phone.screen.text(), path).not.toMatch(/\{\{|undefined|NaN|غير موجودة/);
    expect.soft(phone.screen.text(), path).not.toBe(home);
  }

  const guest = await startPhone();
  guest.open('/sign-in');
  await expect
    .poll(() => guest.screen.views().map(({ name }) => name))
    .toContain('AndroidTextInput');
  expect(guest.faults).toEqual([]);
});

test('on a network that the system doubts, the app is online while the shop answers', async () => {
  const phone = await startPhone({ network: { isInternetReachable: false } });
  phone.open('/search?q=tabriz');
  await expect.poll(phone.screen.text).toContain('تبريز');
  expect(isOffline(phone)).toBe(false);

  phone.reachesShop = false;
  phone.changeNetwork({ type: 'none', isConnected: false });
  await expect.poll(() => isOffline(phone)).toBe(true);

  phone.reachesShop = true;
  phone.changeNetwork({ type: 'wifi', isConnected: true });
  await expect.poll(() => isOffline(phone)).toBe(false);
  expect(phone.faults).toEqual([]);
});

test('on a network that the system trusts, the app is offline while the shop is silent', async () => {
  const phone = await startPhone();
  phone.reachesShop = false;
  phone.open('/showrooms');
  await expect.poll(() => isOffline(phone)).toBe(true);

  // The system reports nothing: the app's own probe finds the shop again.
  phone.reachesShop = true;
  await expect.poll(() => isOffline(phone)).toBe(false);
});

test.each(['android', 'ios'])(
  'the %s bundle compiles for Hermes, within budget',
  async (system) => {
    const { length } = await exportBundle(system);
    console.log(`The ${system} Hermes bundle: ${Math.round(length / 1000)} KB`);
    expect(length).toBeLessThan(HERMES_BUDGET);
  },
);

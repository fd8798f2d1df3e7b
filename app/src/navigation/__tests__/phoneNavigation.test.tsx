import { getStateFromPath } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import { i18n } from '@/i18n';
import { queryClient } from '@/services/queryClient';
import { endSession, startSession } from '@/stores/session';

import { inviteLink, linking } from '../linking';
import { navigationRef } from '../navigationRef';
import { buyerPaths, staffPaths } from '../paths';

jest.mock('expo-notifications', () => ({
  setNotificationHandler() {},
  dismissAllNotificationsAsync: async () => undefined,
  getPermissionsAsync: async () => ({ granted: false, canAskAgain: false }),
  getLastNotificationResponse: () => null,
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
}));

// The real app with its real screens, on a phone with no network.
beforeAll(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  global.fetch = () => Promise.reject(new TypeError('Network request failed'));
});

beforeEach(async () => {
  endSession();
  queryClient.clear();
  render(<App />);
  await settle();
});

const settle = () => act(() => jest.advanceTimersByTimeAsync(2000));
const stateOf = (path) => getStateFromPath(path, linking.config);
const currentScreen = () => navigationRef.getCurrentRoute().name;

async function openLink(path) {
  act(() => navigationRef.resetRoot(stateOf(path.replace(/:\w+\??/, 'some-id'))));
  await settle();
}

test('opens in Arabic with five tabs, and reaches the rest by tapping', async () => {
  const tabs = ['الرئيسية', 'البحث', 'العروض', 'المفضلة', 'حسابي'];
  for (const name of tabs) {
    fireEvent.press(screen.getByRole('tab', { name }));
    await settle();
    expect(screen.getByRole('tab', { name })).toBeSelected();
    expect(screen.queryByText(i18n.t('brokenScreen'))).toBeNull();
  }
  fireEvent.press(screen.getByText('صالات العرض'));
  await settle();
  expect(currentScreen()).toBe('Showrooms');
  expect(screen.getByText(i18n.t('errors:failures.offline'))).toBeOnTheScreen();
});

test('every link opens its screen, and none breaks without a network', async () => {
  const user = { id: 'me', phone: '+963900000001', role: 'staff', owner: true };
  act(() => startSession({ token: 't', user: { ...user, pointsBalance: 0, inviteCode: 'A' } }));
  for (const [name, path] of Object.entries({ ...buyerPaths, ...staffPaths })) {
    await openLink(path);
    expect(currentScreen()).toBe(name);
    expect([name, screen.queryAllByText(i18n.t('brokenScreen')).length]).toEqual([name, 0]);
  }
}, 120_000);

test('staff screens are closed to a customer', async () => {
  act(() => startSession({ token: 't', user: { id: 'me', role: 'customer' } }));
  for (const path of Object.values(staffPaths)) {
    await openLink(path);
    expect(screen.getByText(i18n.t('frame:staffOnly'))).toBeOnTheScreen();
  }
});

test('links carry the variant and the invite code, and an unknown one says so', async () => {
  await openLink('/products/p1?variantId=v2');
  expect(navigationRef.getCurrentRoute().params).toEqual({ productId: 'p1', variantId: 'v2' });

  await openLink(inviteLink('AB12CD34').replace(linking.prefixes[1], ''));
  expect(navigationRef.getCurrentRoute().params).toEqual({ inviteCode: 'AB12CD34' });

  await openLink('/no/such/page');
  fireEvent.press(screen.getByText(i18n.t('frame:goHome')));
  await settle();
  expect(currentScreen()).toBe('Home');
});

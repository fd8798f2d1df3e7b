import { registry, standIn } from './standIn';

const SCREEN = { width: 390, height: 844, scale: 2, fontScale: 1, densityDpi: 320 };

const ABSENT =
  /FeatureFlags|Performance|Observer|AsyncSQL|AsyncLocal|PlatformLocalStorage|NativeAnimatedTurbo|^UIManager$|Expo|Unimodule|EXDev/i;

function storage() {
  const stored = new Map();
  return standIn({
    multiGet: (keys, done) =>
      done(
        null,
        keys.map((key) => [key, stored.get(key) ?? null]),
      ),
    multiSet: (pairs, done) =>
      done(
        null,
        pairs.forEach(([key, value]) => stored.set(key, value)),
      ),
    multiRemove: (keys, done) =>
      done(
        null,
        keys.forEach((key) => stored.delete(key)),
      ),
    getAllKeys: (done) => done(null, [...stored.keys()]),
  });
}

/** Sends the bundle's requests to the shop, and to nowhere else. */
function networking(phone) {
  const underway = new Map();
  async function send(method, url, id, headers, body) {
    if (!url.startsWith(`${phone.shopUrl}/`)) phone.faults.push(`A request to ${url}`);
    if (!url.startsWith(`${phone.shopUrl}/`) || !phone.reachesShop) throw new Error('No route');
    const { signal } = underway.get(id);
    const response = await fetch(url, { method, headers, body: body.string, signal });
    const text = await response.text();
    const answered = Object.fromEntries(response.headers);
    phone.emit('didReceiveNetworkResponse', [id, response.status, answered, url]);
    phone.emit('didReceiveNetworkData', [id, text]);
  }
  return standIn({
    sendRequest(method, url, id, headers, body) {
      underway.set(id, new AbortController());
      // A long poll is held open on purpose.
      const awaited = /[?&]wait=/.test(url) ? 0 : 1;
      phone.requestsUnderway += awaited;
      void send(method, url, id, headers, body)
        .then(() => null, String)
        .then((failure) => {
          phone.requestsUnderway -= awaited;
          phone.emit('didCompleteNetworkResponse', [id, failure, false]);
        });
    },
    abortRequest: (id) => underway.get(id)?.abort(),
  });
}

/** What `TurboModuleRegistry` finds on an Android phone. */
export const reactNativeModules = (phone) =>
  registry(
    {
      PlatformConstants: standIn({}, { reactNativeVersion: { major: 0, minor: 86 }, Version: 34 }),
      DeviceInfo: standIn({}, { Dimensions: { window: SCREEN, screen: SCREEN } }),
      SourceCode: standIn({}, { scriptURL: 'assets://index.android.bundle' }),
      I18nManager: standIn({}, { isRTL: false, doLeftAndRightSwapInRTL: true }),
      AppState: standIn({}, { initialAppState: 'active' }),
      BlobModule: standIn({}, { BLOB_URI_SCHEME: 'content' }),
      StatusBarManager: standIn({}, { HEIGHT: 24 }),
      RNCSafeAreaContext: standIn(
        {},
        {
          initialWindowMetrics: {
            frame: { x: 0, y: 0, ...SCREEN },
            insets: { top: 24, bottom: 24, left: 0, right: 0 },
          },
        },
      ),
      NativeMicrotasksCxx: { queueMicrotask },
      NativeIdleCallbacksCxx: {
        requestIdleCallback: (work) => phone.timers.setTimeout(work, 1),
        cancelIdleCallback: clearTimeout,
      },
      NativeDOMCxx: standIn({ linkRootNode: () => ({}), isConnected: () => true }),
      ExceptionsManager: standIn({ reportException: ({ message }) => phone.report(message) }),
      AccessibilityInfo: standIn({ isReduceMotionEnabled: (answer) => answer(true) }),
      IntentAndroid: standIn({ getInitialURL: async () => null }),
      RNGestureHandlerModule: standIn({ install: () => true }),
      RNCNetInfo: standIn({ getCurrentState: async () => phone.network }),
      RNCAsyncStorage: storage(),
      Networking: networking(phone),
    },
    ABSENT,
    standIn,
  );

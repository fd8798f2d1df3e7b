import { randomUUID } from 'node:crypto';

import { registry, standIn } from './standIn';

const ABSENT = /^(ExpoGo|ExpoUpdates|ExpoObserve|ExpoAppMetrics|NativeModulesProxy|EXDevLauncher)$/;

// Functions, since the bundle's compiled classes extend them by calling them.
function EventEmitter() {}
Object.assign(EventEmitter.prototype, {
  addListener: () => ({ remove() {} }),
  removeListener() {},
  removeAllListeners() {},
  emit() {},
  release() {},
});

function sharedClass(methods = {}) {
  function Shared(uri) {
    this.uri = uri;
  }
  Shared.prototype = Object.assign(Object.create(EventEmitter.prototype), methods);
  return Shared;
}

/** Expo's modules export their classes under capitalised names. */
const expoModule = (members = {}) =>
  new Proxy(standIn(Object.assign(new EventEmitter(), members)), {
    get: (module, name) =>
      module[name] ??
      (/^(?!.*Prototypes)[A-Z][a-z]/.test(String(name))
        ? (module[name] = sharedClass())
        : undefined),
  });

/** The `expo` global that Expo's native core installs. */
export const expoGlobal = ({ shopUrl, keychain }) => ({
  EventEmitter,
  NativeModule: EventEmitter,
  SharedObject: sharedClass(),
  SharedRef: sharedClass(),
  uuidv4: randomUUID,
  getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }),
  modules: registry(
    {
      ExponentConstants: {
        executionEnvironment: 'bare',
        manifest: JSON.stringify({ scheme: 'showroom', extra: { shopUrl } }),
      },
      ExpoSecureStore: expoModule({
        getValueWithKeyAsync: async (key) => keychain[key] ?? null,
        setValueWithKeyAsync: async (value, key) => void (keychain[key] = value),
      }),
      ExpoFontLoader: expoModule({ getLoadedFonts: () => [] }),
      ExpoAsset: expoModule({ downloadAsync: async () => 'file:///asset' }),
      ExpoNotificationPermissionsModule: expoModule({
        getPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
      }),
      ExpoCrypto: expoModule({ getRandomValues: (bytes) => crypto.getRandomValues(bytes) }),
      FileSystem: expoModule({
        documentDirectory: 'file:///documents/',
        cacheDirectory: 'file:///cache/',
        FileSystemFile: sharedClass({ validatePath() {} }),
        FileSystemDirectory: sharedClass({ validatePath() {} }),
      }),
    },
    ABSENT,
    expoModule,
  ),
});

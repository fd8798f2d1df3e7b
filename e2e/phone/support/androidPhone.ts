// Runs the exported Android bundle in a JavaScript context of its own. The native half is a
// stand-in, so this shows that the bundle starts and its screens render, not how they look.
import vm from 'node:vm';

import { expoGlobal } from './expoModules';
import { Fabric } from './fabric';
import { reactNativeModules } from './reactNativeModules';

const LACKING_IN_HERMES = [
  'Array.prototype.toSorted',
  'Array.fromAsync',
  'Object.groupBy',
  'Map.groupBy',
  'globalThis.Iterator',
];
const LOGGED_ERROR = 3;
/** The stand-in leaves React Native's feature flags at their defaults, which it remarks on. */
const OF_THE_STAND_IN = /feature flag/;

export class AndroidPhone {
  screen = new Fabric();
  /** Whatever the bundle threw or logged as an error. */
  faults = [];
  network = { type: 'wifi', isConnected: true, isInternetReachable: true, details: {} };
  reachesShop = true;
  requestsUnderway = 0;
  private running = true;
  private context;

  timers = {
    setTimeout: (work, ms, ...args) => setTimeout(this.guarded(work), ms, ...args).unref(),
    setInterval: (work, ms) => setInterval(this.guarded(work), ms).unref(),
    requestAnimationFrame: (work) => this.timers.setTimeout(() => work(performance.now()), 16),
    clearTimeout,
    clearInterval,
    cancelAnimationFrame: clearTimeout,
  };

  readonly keychain = {};

  constructor(readonly shopUrl) {}

  start(bundle) {
    this.context = vm.createContext({
      ...this.timers,
      TextEncoder,
      atob,
      btoa,
      HermesInternal: { hasPromise: () => true, enablePromiseRejectionTracker() {} },
      RN$Bridgeless: true,
      RN$registerCallableModule() {},
      RN$LegacyInterop_UIManager_getConstants: () => ({ ViewManagerNames: [] }),
      RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
      RN$LegacyInterop_UIManager_getDefaultEventTypes: () => ({}),
      __nativeComponentRegistry__hasComponent: () => true,
      nativePerformanceNow: () => performance.now(),
      nativeLoggingHook: (message, level) => level >= LOGGED_ERROR && this.report(message),
      nativeModuleProxy: reactNativeModules(this),
      nativeFabricUIManager: this.screen.manager,
      expo: expoGlobal(this),
    });
    vm.runInContext(LACKING_IN_HERMES.map((name) => `delete ${name}`).join(';'), this.context);
    bundle.runInContext(this.context);
    this.context.RN$AppRegistry.runApplication('main', { rootTag: 1, fabric: true });
  }

  stop() {
    this.running = false;
  }

  emit(event, facts) {
    this.guarded(() => this.context.__rctDeviceEventEmitter.emit(event, facts))();
  }

  open(path) {
    this.emit('url', { url: `showroom:/${path}` });
  }

  changeNetwork(change) {
    this.network = { ...this.network, ...change };
    this.emit('netInfo.networkStatusDidChange', this.network);
  }

  report(message) {
    if (!OF_THE_STAND_IN.test(message)) this.faults.push(message);
  }

  private guarded(work) {
    return (...args) => {
      try {
        if (this.running) work(...args);
      } catch (error) {
        this.report(error.stack);
      }
    };
  }
}

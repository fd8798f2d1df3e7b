// What a phone keeps between launches, and the device modules through which the app reaches it.
import { getRandomValues } from 'node:crypto';

import storage from '@react-native-async-storage/async-storage/jest/async-storage-mock';

import { Files, imageManipulator, takePhoto } from './files';
import { Network } from './network';

type Part = 'camera' | 'keychain' | 'clipboard' | 'sharing' | 'links' | 'notices' | 'background';

export class Device {
  /** The parts that say no, as the person or the system may make them. */
  refusing = new Set<Part>();
  systemIsRtl = false;
  keychain = {};
  storage = storage;
  files = new Files();
  network = new Network(this);
  clipboard = '';
  /** What went to the share sheet: a `message`, or a file's `uri`. */
  shared = [];
  /** The links that other apps took, and `settings`. */
  opened = [];
  tray = [];
  noticePermission = { granted: false, canAskAgain: true };
  scheduledTasks = new Set();
  /** The link and the notice that last opened the app. */
  link = null;
  tappedNotice = null;
  /** The app is killed behind the camera, and Android holds the photo for it. */
  killsBehindCamera = false;
  pendingPhoto = null;
  /** Of the running app. */
  tasks = {};
  listeners = {};

  constructor() {
    void storage.clear();
  }

  tell(event, facts) {
    [...(this.listeners[event] ?? [])].forEach((listener) => listener(facts));
  }

  install() {
    this.tasks = {};
    this.listeners = {};
    for (const [name, module] of Object.entries(this.modules())) {
      jest.doMock(name, () => ({ __esModule: true, ...module }));
    }
    jest.doMock('@react-native-community/netinfo', () =>
      require('@react-native-community/netinfo/jest/netinfo-mock'),
    );
    jest.doMock(
      'react-native-safe-area-context',
      () => require('react-native-safe-area-context/jest/mock').default,
    );

    const { AppState, Dimensions, I18nManager, Linking, Share } = require('react-native');
    const window = { width: 390, height: 844, scale: 2, fontScale: 1 };
    Dimensions.set({ window, screen: window });
    I18nManager.isRTL = this.systemIsRtl;
    Object.assign(AppState, { currentState: 'active', addEventListener: this.listen });
    Object.assign(Linking, {
      addEventListener: this.listen,
      getInitialURL: async () => this.link,
      openURL: this.unless('links', (url) => this.opened.push(url)),
      openSettings: async () => this.opened.push('settings'),
    });
    Share.share = this.unless('sharing', (content) => this.shared.push(content));
    this.network.install();
  }

  private listen = (event, listener) => {
    const listeners = (this.listeners[event] ??= new Set()).add(listener);
    return { remove: () => listeners.delete(listener) };
  };

  private unless =
    (part: Part, work) =>
    async (...facts) => {
      if (this.refusing.has(part)) throw new Error(`The device refused: ${part}`);
      return work(...facts);
    };

  private async pick() {
    const picked = { canceled: false, assets: [await takePhoto(this.files)] };
    if (!this.killsBehindCamera) return picked;
    this.pendingPhoto = picked;
    return new Promise(() => undefined);
  }

  private modules() {
    const linking = () => require('react-native').Linking;
    return {
      '@react-native-async-storage/async-storage': { default: storage },
      'expo-constants': {
        default: { expoConfig: { extra: { shopUrl: global.outside.shop.url } } },
      },
      'expo-crypto': { getRandomValues },
      'expo-file-system': this.files.module,
      'expo-image-manipulator': imageManipulator(this.files),
      'expo-image-picker': {
        requestCameraPermissionsAsync: async () => ({ granted: !this.refusing.has('camera') }),
        launchCameraAsync: this.unless('camera', () => this.pick()),
        launchImageLibraryAsync: () => this.pick(),
        getPendingResultAsync: async () => this.pendingPhoto,
      },
      'expo-secure-store': {
        getItemAsync: this.unless('keychain', (key) => this.keychain[key] ?? null),
        setItemAsync: this.unless('keychain', (key, value) => void (this.keychain[key] = value)),
        deleteItemAsync: this.unless('keychain', (key) => void delete this.keychain[key]),
      },
      'expo-clipboard': {
        setStringAsync: this.unless('clipboard', (text) => !!(this.clipboard = text)),
      },
      'expo-linking': {
        openURL: (url) => linking().openURL(url),
        openSettings: () => linking().openSettings(),
        useLinkingURL: () => this.link,
      },
      'expo-print': {
        // The "PDF" is the page's own markup.
        printToFileAsync: async ({ html }) => ({
          uri: this.files.cache('Print', 'pdf', Buffer.from(html)),
        }),
      },
      'expo-sharing': {
        shareAsync: this.unless('sharing', (uri, options) => this.shared.push({ uri, ...options })),
      },
      'expo-notifications': this.notifications(),
      'expo-task-manager': { defineTask: (name, task) => (this.tasks[name] = task) },
      'expo-background-task': {
        BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
        registerTaskAsync: this.unless('background', (name) => this.scheduledTasks.add(name)),
      },
    };
  }

  private notifications() {
    const channels = new Set();
    return {
      AndroidImportance: {},
      setNotificationHandler() {},
      setNotificationChannelAsync: async (channel) => channels.add(channel),
      getPermissionsAsync: async () => this.noticePermission,
      requestPermissionsAsync: async () =>
        (this.noticePermission = { granted: !this.refusing.has('notices'), canAskAgain: false }),
      scheduleNotificationAsync: async (request) => {
        const isAndroid = require('react-native').Platform.OS === 'android';
        if (!isAndroid || channels.has(request.trigger?.channelId)) this.tray.push(request);
      },
      dismissAllNotificationsAsync: async () => void (this.tray = []),
      getLastNotificationResponse: () =>
        this.tappedNotice && { notification: { request: this.tappedNotice } },
      clearLastNotificationResponse: () => (this.tappedNotice = null),
      addNotificationResponseReceivedListener: (listener) => this.listen('notice', listener),
    };
  }
}

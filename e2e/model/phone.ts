import { webcrypto } from 'node:crypto';

import axios, { AxiosError } from 'axios';
import { vi } from 'vitest';

import { newAddress } from '../../server/src/__tests__/client';

const never = new Promise(() => undefined);
const overHttp = axios.getAdapter('http');

/**
 * The app's real stores and services, with no screens, on a disk that outlives them. `line` decides
 * the fate of each request and counts down the writes until the app is killed.
 */
export async function openApp(url, disk, line) {
  let alive = true;
  let markKilled;
  const killed = new Promise((resolve) => (markKilled = resolve));
  function kill() {
    alive = false;
    markKilled();
    return never;
  }

  const write = async (change) => {
    if (!alive || line.writesLeft-- === 0) return kill();
    change();
  };
  const storage = {
    getItem: async (key) => disk.get(key) ?? null,
    getAllKeys: async () => [...disk.keys()].filter((key) => !key.startsWith('keychain ')),
    setItem: (key, value) => write(() => disk.set(key, value)),
    removeItem: (key) => write(() => disk.delete(key)),
    multiRemove: (keys) => write(() => keys.forEach((key) => disk.delete(key))),
  };

  const keychain = {
    AFTER_FIRST_UNLOCK: 0,
    getItemAsync: (key) => storage.getItem(`keychain ${key}`),
    setItemAsync: (key, value) =>
      line.keychainRefuses
        ? Promise.reject(new Error())
        : storage.setItem(`keychain ${key}`, value),
  };

  async function adapter(config) {
    if (!alive) return never;
    const lose = () => Promise.reject(new AxiosError('Network Error', 'ERR_NETWORK', config));
    const arrive = () => overHttp(config).catch(() => undefined);
    config.headers.set('x-forwarded-for', newAddress());
    const fate = await line.fateOf(config.url);
    if (fate === 'answered') return overHttp(config).finally(() => alive || never);
    if (fate === 'reply lost' || fate === 'killed waiting') await arrive();
    if (fate === 'delayed' || fate === 'delayed and killed') line.delayed.push(arrive);
    return fate.includes('killed') ? kill() : lose();
  }

  vi.resetModules();
  const device = {
    axios: { ...axios, create: (config) => axios.create({ ...config, adapter, proxy: false }) },
    'expo-crypto': { getRandomValues: (bytes) => webcrypto.getRandomValues(bytes) },
    'react-native': {
      Platform: { OS: 'android' },
      AppState: { addEventListener: () => undefined },
    },
    '@react-native-async-storage/async-storage': { default: storage },
    'expo-secure-store': keychain,
    '@/services/connectivity': { noteReachability: () => undefined },
    '@/services/shopUrl': { shopUrl: url },
    '@/components/ui/Toast': { showToast: () => undefined },
    '@/i18n': { i18n: { t: (key) => key } },
  };
  for (const [name, module] of Object.entries(device)) vi.doMock(name, () => module);

  const app = {
    ...(await import('@/stores/session')),
    ...(await import('@/stores/cart')),
    ...(await import('@/stores/checkout')),
    ...(await import('@/stores/checkoutDraft')),
    ...(await import('@/services/api')),
    ...(await import('@/services/cartSync')),
    ...(await import('@/components/checkout/review')),
    ...(await import('@/components/checkout/reviewActions')),
  };
  const { useSession, useOrderTokens, useCart, useCheckout, useCheckoutDraft } = app;
  for (const { persist } of [useSession, useOrderTokens, useCart, useCheckout, useCheckoutDraft]) {
    await persist.rehydrate();
  }
  return { ...app, kill, killed, isAlive: () => alive };
}

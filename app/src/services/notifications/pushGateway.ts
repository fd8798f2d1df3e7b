import { LONGEST_WAIT_SECONDS, type Notification } from '@showroom/domain/api/notifications';
import { SECOND } from '@showroom/domain/time';
import { focusManager, onlineManager } from '@tanstack/react-query';

import { takeNews } from '@/stores/seenNotices';

import { fetchNotifications, type PushToken } from './inbox';

/** Says that something changed. `news` is empty when none of it needs announcing. */
export interface PushMessage {
  news: Notification[];
}

/** Each call returns the function that undoes it. */
export interface PushGateway {
  register(token: PushToken): () => void;
  onMessage(handler: (message: PushMessage) => void): () => void;
}

const LONGEST_PAUSE_MS = 30 * SECOND;
const POLL_TIMEOUT_MS = (LONGEST_WAIT_SECONDS + 15) * SECOND;

const handlers = new Set<(message: PushMessage) => void>();

const pause = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms));

async function listen(token: PushToken, signal: AbortSignal) {
  let version: string | undefined;
  let failures = 0;
  while (!signal.aborted) {
    // A browser allows six connections to a host, so a hidden tab must not hold one open.
    const wait = focusManager.isFocused() ? LONGEST_WAIT_SECONDS : 0;
    const options = { params: { version, wait }, timeout: POLL_TIMEOUT_MS, signal };
    const page = await fetchNotifications(token, options).catch(() => null);
    if (signal.aborted) return;
    if (!page) {
      // Spread out, so that a restarted server is not met by every phone at once.
      await pause(Math.min(2 ** failures++ * SECOND, LONGEST_PAUSE_MS) * (0.5 + Math.random()));
      continue;
    }
    failures = 0;
    if (page.version !== version) {
      const message = { news: takeNews(page.items) };
      handlers.forEach((handler) => handler(message));
    }
    version = page.version;
    if (wait === 0) await pause(LONGEST_PAUSE_MS);
  }
}

/** Receives from the shop's own server, which holds each request until it has something to say. */
export const pushGateway: PushGateway = {
  register(token) {
    let listening: AbortController | undefined;
    const restart = () => {
      listening?.abort();
      listening = new AbortController();
      void listen(token, listening.signal);
    };
    restart();
    const subscriptions = [focusManager.subscribe(restart), onlineManager.subscribe(restart)];
    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      listening?.abort();
    };
  },

  onMessage(handler) {
    handlers.add(handler);
    return () => handlers.delete(handler);
  },
};

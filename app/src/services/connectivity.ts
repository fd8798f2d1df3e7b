// "Online" means that the shop answers. The system's own verdict comes from a Google host, which
// says nothing about a filtered network or a shop on the local one, so it is only a reason to look.
import NetInfo from '@react-native-community/netinfo';
import { SECOND } from '@showroom/domain/time';
import { onlineManager } from '@tanstack/react-query';
import axios from 'axios';

import { shopUrl } from './shopUrl';

const PROBE_TIMEOUT_MS = 15 * SECOND;
const RETRY_MS = 5 * SECOND;

let probing: AbortController | undefined;
let retry: ReturnType<typeof setTimeout> | undefined;

async function probe(): Promise<void> {
  clearTimeout(retry);
  probing?.abort();
  probing = new AbortController();
  const { signal } = probing;
  const reached = await axios
    .request({ url: `${shopUrl}/api/health`, timeout: PROBE_TIMEOUT_MS, signal })
    // A Wi-Fi login page answers too, but not in JSON.
    .then(({ data }) => typeof data === 'object')
    .catch(() => false);
  if (signal.aborted) return;
  probing = undefined;
  onlineManager.setOnline(reached);
  if (!reached) retry = setTimeout(probe, RETRY_MS);
}

/** A request that contradicts what the app believes starts a probe, which decides. */
export function noteReachability(reached: boolean): void {
  if (reached !== onlineManager.isOnline() && !probing) void probe();
}

NetInfo.configure({ reachabilityShouldRun: () => false });

onlineManager.setEventListener(() =>
  NetInfo.addEventListener(({ isConnected }) => {
    // A probe that is under way went out on the old network.
    if (probing || !isConnected || !onlineManager.isOnline()) void probe();
  }),
);

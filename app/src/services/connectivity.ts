import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';

import { shopUrl } from './shopUrl';

// "Online" means that the shop answers. The system's own test asks a Google host, which says
// nothing about a filtered network or a shop on the local one.
NetInfo.configure({
  reachabilityUrl: `${shopUrl}/api/health`,
  reachabilityMethod: 'GET',
  // Parsed, so that a Wi-Fi login page does not pass for the shop.
  reachabilityTest: (response) => response.json().then(() => response.ok),
  useNativeReachability: false,
});

onlineManager.setEventListener((setOnline) =>
  NetInfo.addEventListener(({ isInternetReachable }) => {
    // Null while a probe is under way.
    if (isInternetReachable !== null) setOnline(isInternetReachable);
  }),
);

/** A request that contradicts what the app believes brings the next probe forward. */
export function noteReachability(reached: boolean): void {
  if (reached !== onlineManager.isOnline()) void NetInfo.refresh();
}

import { SECOND } from '@showroom/domain/time';

let aheadOfDeviceMs = 0;

/** The time by the shop's clock, in epoch milliseconds: a phone's own clock may be wrong. */
export const serverNow = () => Date.now() + aheadOfDeviceMs;

export function setServerTime(epochMs: number): void {
  // Smaller differences are the network's delay, and would make countdowns stutter.
  if (Math.abs(epochMs - serverNow()) > SECOND) aheadOfDeviceMs = epochMs - Date.now();
}

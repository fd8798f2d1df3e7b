import ipaddr from 'ipaddr.js';

/** One IPv6 subscriber holds a whole /64, so counting its addresses singly would limit nothing. */
export function networkOf(address: string): string {
  // A proxy may forward any text as the address.
  if (!ipaddr.isValid(address)) return address;
  const ip = ipaddr.process(address);
  return ip instanceof ipaddr.IPv6 ? ip.parts.slice(0, 4).join(':') : ip.toString();
}

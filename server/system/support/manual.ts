import { readFileSync } from 'node:fs';

/** Tests take their settings from it, so what it says is what was run. */
export const MANUAL = readFileSync(
  new URL('../../../docs/running-a-shop.md', import.meta.url),
  'utf8',
);

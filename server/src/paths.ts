import { fileURLToPath } from 'node:url';

/** A file that ships with the package. This module is two folders deep, as source and bundled. */
export function shippedPath(path: string): string {
  return fileURLToPath(new URL(`../../${path}`, import.meta.url));
}

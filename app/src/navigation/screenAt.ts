import type { ScreenName } from './chunkOf';
import { buyerPaths, staffPaths, tabPaths } from './paths';

const ROUTES = Object.entries({ ...tabPaths, ...buyerPaths, ...staffPaths }).map(
  ([screen, path]) => {
    const parts = path.replace(/\/:\w+\?/, '(?:/[^/]+)?').replace(/:\w+/g, '([^/]+)');
    return { screen: screen as ScreenName, pattern: new RegExp(`^/${parts}/?$`) };
  },
);

/** The screen that a path opens, for code that runs without the navigator. */
export function screenAt(path: string) {
  for (const { screen, pattern } of ROUTES) {
    const match = pattern.exec(path);
    if (match) return { screen, id: match[1] };
  }
  return undefined;
}

import { staffPaths } from './paths';
import type { BuyerParamList, StaffParamList, TabParamList } from './routes';

export type ScreenName = keyof (TabParamList & BuyerParamList & StaffParamList);

/** Each is the module `<name>Screens.ts`, which the web build downloads on its own. */
export type ChunkName = 'listing' | 'product' | 'buying' | 'later' | 'staff';

const ON_THE_WAY_TO_AN_ORDER: Partial<Record<ScreenName, ChunkName>> = {
  Listing: 'listing',
  Product: 'product',
  Cart: 'buying',
  Checkout: 'buying',
  Payment: 'buying',
  PayLink: 'buying',
};

export const chunkOf = (screen: ScreenName): ChunkName =>
  ON_THE_WAY_TO_AN_ORDER[screen] ?? (screen in staffPaths ? 'staff' : 'later');

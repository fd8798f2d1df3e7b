import type { ComponentType } from 'react';

import * as buyingScreens from './buyingScreens';
import type { ScreenName } from './chunkOf';
import * as laterScreens from './laterScreens';
import * as listingScreens from './listingScreens';
import * as productScreens from './productScreens';
import * as staffScreens from './staffScreens';

const screens = {
  ...listingScreens,
  ...productScreens,
  ...buyingScreens,
  ...laterScreens,
  ...staffScreens,
};

export type LaterName = Exclude<ScreenName, 'Home'>;

/** A phone has all its code on board. `later.web.tsx` fetches it as it is needed. */
export const later = (name: LaterName) => screens[name] as ComponentType;

export const LaterOverlays = buyingScreens.Overlays;

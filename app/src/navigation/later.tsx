import type { ComponentType } from 'react';

import * as laterScreens from './laterScreens';
import * as staffScreens from './staffScreens';

const screens = { ...laterScreens, ...staffScreens };

export type LaterName = keyof typeof screens;

/** A phone has all its code on board. `later.web.tsx` fetches it when Home is on screen. */
export const later = (name: LaterName) => screens[name] as ComponentType;

export const LaterOverlays = laterScreens.Overlays;

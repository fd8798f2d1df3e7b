import type { ComponentType } from 'react';

import * as laterScreens from './laterScreens';

export type LaterName = keyof typeof laterScreens;

const screens: Record<LaterName, unknown> = laterScreens;

/** A phone has all its code on board. `later.web.tsx` fetches it when Home is on screen. */
export const later = (name: LaterName) => screens[name] as ComponentType;

export const LaterOverlays = laterScreens.Overlays;

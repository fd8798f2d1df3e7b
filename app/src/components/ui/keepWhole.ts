import type { ReactNode } from 'react';

/** A phone's own line breaking already keeps a dash with the digits that follow it. */
export const keepWhole = (text: ReactNode) => text;

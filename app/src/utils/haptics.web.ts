/** Browsers can only buzz, which is too coarse for a tap. */
export const tick = (): void => undefined;

/** A phone has it on board. */
export const fetchProductPage = (): void => undefined;

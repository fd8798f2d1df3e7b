/**
 * Keeps a number, price, phone or code in its own left-to-right order inside Arabic text, where
 * `0123 4567` would otherwise show as `4567 0123`. For display only: never copy the result.
 */
export const ltr = (value: string | number) => `\u2066${value}\u2069`;

/** Keeps text of unknown direction, such as a name someone typed, from reordering its sentence. */
export const isolate = (value: string) => `\u2068${value}\u2069`;

/** Isolates each `200×300` in a text, which Arabic would show as `300×200`. */
export const keepSizesInOrder = (text: string) => text.replace(/\d+(?: ?[×x] ?\d+)+/g, ltr);

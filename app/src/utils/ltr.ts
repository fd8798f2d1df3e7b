/**
 * Keeps a number, price, phone or code in its own left-to-right order inside Arabic text, where
 * `0123 4567` would otherwise show as `4567 0123`. For display only: never copy the result.
 */
export const ltr = (value: string | number) => `\u2066${value}\u2069`;

/** Keeps text of unknown direction, such as a name someone typed, from reordering its sentence. */
export const isolate = (value: string) => `\u2068${value}\u2069`;

/** A stretch of digits and Latin letters, with the signs between them. */
const LATIN_RUN = /[\da-z][\da-z .,×*/+–-]*[\da-z]/gi;

/** Keeps a label in its typed order, where Arabic would show `200×300` as `300×200`. */
export function keepSizesInOrder(text: string): string {
  if (!/\d/.test(text)) return text;
  if (!/[\u0621-\u064a]/.test(text)) return ltr(text);
  return text.replace(LATIN_RUN, (run) => (/^\d+$/.test(run) ? run : ltr(run)));
}

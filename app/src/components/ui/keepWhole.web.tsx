import type { ReactNode } from 'react';

/** A short `ltr()` value with a dash or a space in it: an order number, a SKU, a phone. */
const BREAKABLE = /(\u2066[^\u2069]{1,6}[- ][^\u2069]{1,12}\u2069)/;
const whole = { whiteSpace: 'pre' } as const;

/** A browser would end a line at the dash of `A-240517`. */
export function keepWhole(text: ReactNode): ReactNode {
  if (typeof text !== 'string' || !BREAKABLE.test(text)) return text;
  return text.split(BREAKABLE).map((part, index) =>
    index % 2 ? (
      <span key={index} style={whole}>
        {part}
      </span>
    ) : (
      part
    ),
  );
}

import type { ReactNode } from 'react';

/** An order number or a mobile number, as `ltr()` leaves it. */
const BREAKABLE = /(\u2066(?:[A-Z]-\d{6}|0\d{3} \d{3} \d{3})\u2069)/;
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

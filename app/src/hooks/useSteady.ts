import { useEffect, useState } from 'react';

const STEADY_AFTER_MS = 1000;

/**
 * False for a moment after `subject` changes. A button that has just taken on a new meaning waits
 * for it, or the second half of a double tap would land on work that nobody has looked at.
 */
export function useSteady(subject: string): boolean {
  const [steady, setSteady] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setSteady(subject), STEADY_AFTER_MS);
    return () => clearTimeout(timer);
  }, [subject]);
  return steady === subject;
}

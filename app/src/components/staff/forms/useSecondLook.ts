import { useCallback, useState } from 'react';

import { useSteady } from '@/hooks/useSteady';

/** Makes a doubtful action ask once more. The second half of a double press is no answer. */
export function useSecondLook() {
  const [doubt, setDoubt] = useState<string>();
  const steady = useSteady(doubt ?? '');
  return {
    /** The question on the screen. */
    doubt,
    locked: !!doubt && !steady,
    /** Whether to go ahead: nothing is in doubt, or this very doubt has been read. */
    passes(now: string | undefined): boolean {
      setDoubt(now);
      return !now || (now === doubt && steady);
    },
    forget: useCallback(() => setDoubt(undefined), []),
  };
}

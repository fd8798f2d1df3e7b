import { useState } from 'react';

import { newIdempotencyKey } from './api';

/** Until one succeeds, the same request keeps its key, so a lost reply cannot make it count twice. */
export function useRetryKeys() {
  const [keys] = useState(() => new Map<string, string>());
  return {
    keyFor(path: string, body: unknown): string {
      const request = JSON.stringify([path, body]);
      const key = keys.get(request) ?? newIdempotencyKey();
      keys.set(request, key);
      return key;
    },
    forgetKeys: () => keys.clear(),
  };
}

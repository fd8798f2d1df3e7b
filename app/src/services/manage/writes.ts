import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { api, newIdempotencyKey } from '../api';
import { refreshQueries } from '../queryClient';

/** Resolves when the staff's lists show the change; the buyers' screens follow. */
export function refreshAfterWrite(): Promise<void> {
  void refreshQueries('catalogue', 'shop');
  return refreshQueries('staff');
}

export interface Writer {
  post<Answer>(path: string, body: object): Promise<Answer>;
  patch: typeof api.patch;
  put: typeof api.put;
  delete: typeof api.delete;
}

/**
 * A staff change of one or more requests. Until it succeeds, the same POST keeps its idempotency
 * key, so a retry after a lost reply cannot move stock twice.
 */
export function useWrite<Input, Answer>(write: (send: Writer, input: Input) => Promise<Answer>) {
  const keys = useRef(new Map<string, string>());
  function post<Posted>(path: string, body: object) {
    const request = JSON.stringify([path, body]);
    const idempotencyKey = keys.current.get(request) ?? newIdempotencyKey();
    keys.current.set(request, idempotencyKey);
    return api.post<Posted>(path, body, { idempotencyKey });
  }
  return useMutation({
    mutationFn: (input: Input) => write({ ...api, post }, input),
    onSuccess: () => {
      keys.current.clear();
      return refreshAfterWrite();
    },
  });
}

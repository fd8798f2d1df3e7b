import { useMutation } from '@tanstack/react-query';

import { api } from '../api';
import { refreshQueries } from '../queryClient';
import { useRetryKeys } from '../retryKeys';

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

/** A staff change of one or more requests. */
export function useWrite<Input, Answer>(write: (send: Writer, input: Input) => Promise<Answer>) {
  const { keyFor, forgetKeys } = useRetryKeys();
  const post = <Posted>(path: string, body: object) =>
    api.post<Posted>(path, body, { idempotencyKey: keyFor(path, body) });
  return useMutation({
    mutationFn: (input: Input) => write({ ...api, post }, input),
    onSuccess: () => {
      forgetKeys();
      return refreshAfterWrite();
    },
    // The change may have been made though its reply was lost, or refused for a stale screen.
    onError: () => void refreshQueries('staff'),
  });
}

import { useCallback, useLayoutEffect, useRef } from 'react';

/** For handlers: one function for good, which gives the value as last drawn. */
export function useLatest<Value>(value: Value): () => Value {
  const latest = useRef(value);
  useLayoutEffect(() => {
    latest.current = value;
  });
  return useCallback(() => latest.current, []);
}

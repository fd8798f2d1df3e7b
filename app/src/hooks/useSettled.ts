import debounce from 'lodash/debounce';
import { useEffect, useState } from 'react';

const PAUSE_MS = 250;

/** A value that is being typed, as of the last pause. */
export function useSettled<Value>(value: Value): Value {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const settle = debounce(() => setSettled(value), PAUSE_MS);
    settle();
    return settle.cancel;
  }, [value]);
  return settled;
}

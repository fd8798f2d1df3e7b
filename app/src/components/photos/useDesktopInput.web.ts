import { useEffect, useEffectEvent } from 'react';
import type { DesktopInput } from './useDesktopInput';

/** Pixels of wheel travel that double the zoom. */
const DOUBLING = 300;

export function useDesktopInput({ onKey, onWheel }: DesktopInput): void {
  const press = useEffectEvent((event: KeyboardEvent) => {
    const forBrowser = event.ctrlKey || event.metaKey || event.altKey;
    if (!forBrowser && onKey(event.key)) event.preventDefault();
  });
  const turn = useEffectEvent((event: WheelEvent) => {
    event.preventDefault();
    onWheel(2 ** (-event.deltaY / DOUBLING), { x: event.clientX, y: event.clientY });
  });

  useEffect(() => {
    const listening = new AbortController();
    const options = { signal: listening.signal, capture: true, passive: false };
    window.addEventListener('keydown', (event) => press(event), options);
    window.addEventListener('wheel', (event) => turn(event), options);
    return () => listening.abort();
  }, []);
}

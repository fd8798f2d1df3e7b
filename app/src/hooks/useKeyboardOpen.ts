import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function onKeyboardChange(tell: () => void) {
  const listeners = [
    Keyboard.addListener('keyboardDidShow', tell),
    Keyboard.addListener('keyboardDidHide', tell),
  ];
  return () => listeners.forEach((listener) => listener.remove());
}

/** Never in a browser, which moves the page itself. */
export const useKeyboardOpen = () =>
  useSyncExternalStore(onKeyboardChange, () => Keyboard.isVisible());

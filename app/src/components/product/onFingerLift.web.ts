import type { ViewProps } from 'react-native';

/**
 * Presses when the finger lifts, and stops the mouse and focus events that a browser would imitate
 * before its click. A touch that scrolls has no `pointerup`; mice, keys and screen readers click.
 */
export const onFingerLift = (press: () => void): ViewProps => ({
  onPointerUp: ({ nativeEvent }) => nativeEvent.pointerType === 'touch' && press(),
  onTouchEnd: (event) => event.cancelable && event.preventDefault(),
});

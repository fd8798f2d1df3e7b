import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { DirectionView } from '@/i18n/DirectionView';

const DOUBLE_TAP_MS = 450;
const SIZE = 72;

const useFinger = create<{ x: number; y: number } | null>(() => null);
let timer: ReturnType<typeof setTimeout> | undefined;

/** Covers the spot that was just pressed. False if it was still covered: that press is a repeat. */
export function shieldFinger(event?: GestureResponderEvent): boolean {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  // A keyboard or a screen reader presses at no spot.
  if (!x || !y) return true;
  const last = useFinger.getState();
  // On a busy phone the second tap can come before the shield is drawn.
  if (last && Math.max(Math.abs(x - last.x), Math.abs(y - last.y)) < SIZE / 2) return false;
  useFinger.setState({ x, y }, true);
  clearTimeout(timer);
  timer = setTimeout(() => useFinger.setState(null, true), DOUBLE_TAP_MS);
  return true;
}

/** Takes the second half of a double tap, whatever has moved under the finger since the first. */
export function TapShield() {
  const finger = useFinger();
  if (!finger) return null;
  const transform = [{ translateX: finger.x - SIZE / 2 }, { translateY: finger.y - SIZE / 2 }];
  return (
    <DirectionView direction="ltr" style={styles.layer}>
      <View
        onStartShouldSetResponder={() => true}
        collapsable={false}
        style={[styles.shield, { transform }]}
      />
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  shield: { width: SIZE, height: SIZE },
});

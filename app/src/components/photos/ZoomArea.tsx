import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { Zoomer } from './useZoom';

const DOUBLE_TAP_SCALE = 2.5;
const DOUBLE_TAP_SLOP = 24;

interface Props {
  zoomer: Zoomer;
  zoomed: boolean;
  children: ReactNode;
}

/** Pinch, double tap and, once zoomed in, drag. It stays still while its content moves. */
export function ZoomArea({ zoomer, zoomed, children }: Props) {
  const gesture = useMemo(() => {
    const pinch = Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange, focalX: x, focalY: y }) => zoomer.scaleBy(scaleChange, { x, y }));
    const drag = Gesture.Pan()
      .runOnJS(true)
      .enabled(zoomed)
      .averageTouches(true)
      .onChange(({ changeX: x, changeY: y }) => zoomer.moveBy({ x, y }));
    const doubleTap = Gesture.Tap()
      .runOnJS(true)
      .numberOfTaps(2)
      .maxDistance(DOUBLE_TAP_SLOP)
      .onStart((at) => (zoomed ? zoomer.fit(true) : zoomer.scaleBy(DOUBLE_TAP_SCALE, at, true)));
    return Gesture.Race(Gesture.Simultaneous(pinch, drag), doubleTap);
  }, [zoomer, zoomed]);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.area}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ area: { flex: 1, overflow: 'hidden' } });

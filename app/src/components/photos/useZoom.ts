import { FRAME_RATIO } from '@showroom/domain/pictures';
import { useMemo, useSyncExternalStore } from 'react';
import { Animated } from 'react-native';
import { createStore } from 'zustand';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { motion } from '@/theme/motion';
import { FITTED, keptInFrame, scaledAbout, type Point, type Size, type Zoom } from './zoom';

function createZoomer(frame: Size, ratio: number, glideMs: number) {
  const store = createStore(() => FITTED);
  const shown = {
    x: new Animated.Value(0),
    y: new Animated.Value(0),
    scale: new Animated.Value(1),
  };

  function show(wanted: Zoom, glide: boolean) {
    const zoom = keptInFrame(wanted, frame, ratio);
    store.setState(zoom);
    for (const part of ['x', 'y', 'scale'] as const) {
      const timing = { ...motion.slide, duration: glideMs, toValue: zoom[part] };
      if (glide) Animated.timing(shown[part], timing).start();
      else shown[part].setValue(zoom[part]);
    }
  }

  return {
    store,
    transform: [{ translateX: shown.x }, { translateY: shown.y }, { scale: shown.scale }],
    /** `at` is measured from the frame's top left corner; its centre when left out. */
    scaleBy(factor: number, at?: Point, glide = false) {
      const focus = at ? { x: at.x - frame.width / 2, y: at.y - frame.height / 2 } : FITTED;
      show(scaledAbout(store.getState(), factor, focus), glide);
    },
    moveBy(step: Point) {
      const { scale, x, y } = store.getState();
      show({ scale, x: x + step.x, y: y + step.y }, false);
    },
    fit: (glide = false) => show(FITTED, glide),
  };
}

export type Zoomer = ReturnType<typeof createZoomer>;

/** The zoom of the photo in view. Gestures move animated values and cause no renders. */
export function useZoom({ width, height }: Size, ratio = FRAME_RATIO) {
  const glideMs = useReducedMotion() ? 0 : motion.slide.duration;
  const zoomer = useMemo(
    () => createZoomer({ width, height }, ratio, glideMs),
    [width, height, ratio, glideMs],
  );
  const { subscribe, getState } = zoomer.store;
  return { zoomer, zoomed: useSyncExternalStore(subscribe, () => getState().scale > 1) };
}

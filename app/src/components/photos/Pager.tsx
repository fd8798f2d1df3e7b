import clamp from 'lodash/clamp';
import { useLayoutEffect, useMemo, useState, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { useForwardSign } from '@/i18n/language';
import { motion } from '@/theme/motion';

/** Points a finger travels before it counts as a swipe, or as a scroll of the page. */
const SLOP = 12;
/** A flick counts for the distance it would cover in this many seconds. */
const FLICK_SECONDS = 0.2;
/** How far past the first or last page a drag can pull, in pages. */
const GIVE = 0.12;

export interface PagerProps {
  count: number;
  index: number;
  onIndexChange: (index: number) => void;
  width: number;
  /** Called for the page in view and its two neighbours. */
  renderPage: (index: number) => ReactNode;
  swipeable?: boolean;
  onTap?: () => void;
}

/**
 * Pages that follow a finger or a mouse, in reading order. A paging scroll view would not do:
 * browsers report its offsets backwards in Arabic, and a mouse cannot drag it.
 */
export function Pager(props: PagerProps) {
  const { count, index, onIndexChange, width, renderPage, swipeable = true, onTap } = props;
  const stride = useForwardSign() * width;
  const duration = useReducedMotion() ? 0 : motion.slide.duration;
  const [position] = useState(() => new Animated.Value(index));

  useLayoutEffect(() => {
    Animated.timing(position, { ...motion.slide, duration, toValue: index }).start();
  }, [position, index, duration]);

  const gesture = useMemo(() => {
    const swipe = Gesture.Pan()
      .runOnJS(true)
      .enabled(swipeable && count > 1)
      .maxPointers(1)
      .activeOffsetX([-SLOP, SLOP])
      .failOffsetY([-SLOP, SLOP])
      .onUpdate(({ translationX }) =>
        position.setValue(clamp(index - translationX / stride, -GIVE, count - 1 + GIVE)),
      )
      .onEnd(({ translationX, velocityX }, finished) => {
        const pages = finished ? -(translationX + velocityX * FLICK_SECONDS) / stride : 0;
        const landing = clamp(index + clamp(Math.round(pages * 1.5), -1, 1), 0, count - 1);
        Animated.timing(position, { ...motion.slide, duration, toValue: landing }).start();
        onIndexChange(landing);
      });
    const tap = Gesture.Tap()
      .runOnJS(true)
      .enabled(!!onTap)
      .maxDistance(SLOP)
      .onEnd((_, finished) => finished && onTap?.());
    return Gesture.Race(swipe, tap);
  }, [swipeable, count, index, stride, duration, position, onIndexChange, onTap]);

  const pages = useMemo(
    () =>
      [index - 1, index, index + 1]
        .filter((page) => page >= 0 && page < count)
        .map((page) => {
          const range = { inputRange: [page, page + 1], outputRange: [0, -stride] };
          const slide = { transform: [{ translateX: position.interpolate(range) }] };
          return { page, style: [StyleSheet.absoluteFill, slide] };
        }),
    [index, count, stride, position],
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.window}>
        {pages.map(({ page, style }) => (
          <Animated.View key={page} aria-hidden={page !== index} style={style}>
            {renderPage(page)}
          </Animated.View>
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ window: { flex: 1, overflow: 'hidden' } });

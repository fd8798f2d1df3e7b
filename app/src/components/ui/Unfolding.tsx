import { type ComponentProps, type RefObject, useRef } from 'react';
import type { ScrollView } from 'react-native';

import { useReducedMotion } from '@/hooks/useReducedMotion';
import { space } from '@/theme';

import { Stack } from './Stack';

/** More than a line of text or a row of buttons. */
const NEW_PART = 100;

type Props = ComponentProps<typeof Stack> & { scrollRef: RefObject<ScrollView | null> };

/** A direct child of a screen that scrolls to the top when a tap opens more of it. */
export function Unfolding({ scrollRef, ...props }: Props) {
  const animated = !useReducedMotion();
  const lastHeight = useRef(0);
  return (
    <Stack
      {...props}
      onLayout={({ nativeEvent: { layout } }) => {
        const opened = lastHeight.current > 0 && layout.height > lastHeight.current + NEW_PART;
        lastHeight.current = layout.height;
        if (opened) scrollRef.current?.scrollTo({ y: layout.y - space.sm, animated });
      }}
    />
  );
}

import { type Ref, useImperativeHandle, useRef } from 'react';
import { Platform, type ScrollView, TextInput, type View } from 'react-native';

import { space } from '@/theme';

/** Leaves room for the field's error. */
const MARGIN = space.xl;

function showFocusedField(scroll: ScrollView | null) {
  const field = TextInput.State.currentlyFocusedInput();
  if (!scroll || !field) return;
  // React Native's types leave this method out.
  const content = (scroll as ScrollView & { getInnerViewRef: () => View }).getInnerViewRef();
  scroll.getNativeScrollRef()?.measureInWindow((_x, top, _width, room) =>
    field.measureInWindow((_x, fieldTop, _width, height) => {
      if (fieldTop + height <= top + room) return;
      // It answers only for a field inside this scroll view.
      field.measureLayout(content, (_x, y) => scroll.scrollTo({ y: y + height + MARGIN - room }));
    }),
  );
}

/**
 * Props for a scroll view that the keyboard shrinks. Android and browsers then bring the focused
 * field back into view; React Native on iOS does not.
 */
export function useFieldInView(outerRef?: Ref<ScrollView>) {
  const ref = useRef<ScrollView>(null);
  useImperativeHandle(outerRef, () => ref.current as ScrollView);
  return { ref, onLayout: Platform.OS === 'ios' ? () => showFocusedField(ref.current) : undefined };
}

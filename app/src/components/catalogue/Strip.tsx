import type { ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet } from 'react-native';
import { useDirection } from '@/i18n/language';
import { layout, space } from '@/theme';

/** A row that scrolls sideways, out to the edges of a padded screen. */
export function Strip({ children, gap = 'ms' }: { children: ReactNode; gap?: keyof typeof space }) {
  return (
    <ScrollView
      // Android keeps the offset when the direction turns, which is then the far end.
      key={useDirection()}
      horizontal
      // A mouse has no other way to scroll sideways.
      showsHorizontalScrollIndicator={Platform.OS === 'web'}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={[styles.content, { gap: space[gap] }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -layout.gridGutter },
  content: { paddingHorizontal: layout.gridGutter, paddingVertical: space.xs },
});

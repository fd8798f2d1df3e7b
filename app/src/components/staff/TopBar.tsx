import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Stack } from '@/components/ui/Stack';
import { layout, space } from '@/theme';

/** Gives a screen's fixed `top` the page's gutters. */
export const TopBar = ({ children }: { children: ReactNode }) => (
  <Stack gap="sm" style={styles.bar}>
    {children}
  </Stack>
);

const styles = StyleSheet.create({
  bar: { paddingHorizontal: layout.gridGutter, paddingBottom: space.xs },
});

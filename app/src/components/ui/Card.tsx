import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, type Tone } from '@/theme';
import { Stack } from './Stack';

/** A surface for related content. `tone` colours its edge. */
export function Card({ tone, style, ...props }: ComponentProps<typeof Stack> & { tone?: Tone }) {
  return (
    <Stack
      gap="ms"
      {...props}
      style={[styles.card, tone && { borderColor: colors[tone] }, style]}
    />
  );
}

export const Divider = () => <View style={styles.divider} />;

const styles = StyleSheet.create({
  card: {
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  divider: { height: 1, backgroundColor: colors.line },
});

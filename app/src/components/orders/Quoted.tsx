import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Stack } from '@/components/ui/Stack';
import { colors, space } from '@/theme';
import { isolate } from '@/utils/ltr';

import { Hint } from './Hint';

/** Words that a person wrote. Draws nothing when there are none. */
export function Quoted({ label, text }: { label: string; text: string | null }) {
  if (!text) return null;
  return (
    <Stack gap="none" style={styles.quote}>
      <Hint>{label}</Hint>
      <AppText selectable>{isolate(text)}</AppText>
    </Stack>
  );
}

const styles = StyleSheet.create({
  quote: { paddingStart: space.ms, borderStartWidth: 2, borderColor: colors.outline },
});

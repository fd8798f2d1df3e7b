import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Stack } from './Stack';
import { useReasonText } from '@/i18n/presets';
import { colors, space } from '@/theme';

import { Hint } from './Hint';

/** Words that a person wrote. Draws nothing when there are none. */
export function Quoted({ label, text }: { label: string; text: string | null }) {
  const reasonText = useReasonText();
  if (!text) return null;
  return (
    <Stack gap="none" style={styles.quote}>
      <Hint>{label}</Hint>
      <AppText selectable>{reasonText(text)}</AppText>
    </Stack>
  );
}

const styles = StyleSheet.create({
  quote: { paddingStart: space.ms, borderStartWidth: 2, borderColor: colors.outline },
});

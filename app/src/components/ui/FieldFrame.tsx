import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radius, space } from '@/theme';
import { AppText } from './AppText';
import { Hint } from './Hint';
import { Row, Stack } from './Stack';

export interface FieldLabels {
  label: string;
  hint?: string;
  error?: string;
  optional?: boolean;
}

interface Props extends FieldLabels {
  /** The id of the line under the control, for its `aria-describedby`. */
  noteId?: string;
  children: ReactNode;
}

/** The label above a control and the hint or error under it. */
export function FieldFrame({ label, hint, error, optional, noteId, children }: Props) {
  const { t } = useTranslation();
  const note = error ?? hint;
  return (
    <Stack gap="xs">
      <Row wrap>
        <AppText strong style={styles.label}>
          {label}
        </AppText>
        {optional && <Hint>{t('optional')}</Hint>}
      </Row>
      {children}
      {!!note && (
        <AppText
          id={noteId}
          variant="caption"
          color={error ? 'error' : 'quiet'}
          role={error ? 'alert' : undefined}
        >
          {note}
        </AppText>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ label: { flexShrink: 1 } });

export const fieldStyles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 52,
    paddingHorizontal: space.ms,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.info, boxShadow: `0 0 0 1px ${colors.info}` },
  wrong: { borderColor: colors.error },
});

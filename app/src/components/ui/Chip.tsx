import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, layout, space } from '@/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

interface Props extends Omit<TappableProps, 'children'> {
  label: string;
  /** Given for a choice, which is a checkbox unless `role` says `radio`. */
  selected?: boolean;
  /** Shows a cross: pressing the chip takes it away. */
  removable?: boolean;
  count?: number;
  leading?: ReactNode;
}

export function Chip({ label, selected, removable, count, leading, style, ...props }: Props) {
  const { t } = useTranslation();
  const inverted = selected ?? removable;
  return (
    <Tappable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      aria-label={removable ? t('removeNamed', { name: label }) : undefined}
      {...props}
      style={[styles.chip, inverted && styles.inverted, style]}
    >
      {leading}
      <AppText color={inverted ? 'onAction' : 'text'} style={styles.label}>
        {label}
      </AppText>
      {count !== undefined && (
        <AppText variant="caption" color={inverted ? 'onAction' : 'quiet'}>
          {count}
        </AppText>
      )}
      {removable && <Icon icon={X} size={16} color="onAction" />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: layout.touch,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    // Round on one line, and still clear of the words on two.
    borderRadius: layout.touch / 2,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.raised,
  },
  inverted: { borderColor: colors.text, backgroundColor: colors.text },
  label: { flexShrink: 1 },
});

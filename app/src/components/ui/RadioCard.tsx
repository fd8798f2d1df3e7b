import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, tints } from '@/theme';
import { Caption, type CaptionProps } from './Caption';
import { Icon, type Glyph } from './Icon';
import { Stack } from './Stack';
import { Tappable } from './Tappable';

interface Props extends CaptionProps {
  selected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  icon?: Glyph;
  trailing?: ReactNode;
  disabled?: boolean;
  testID?: string;
}

export function RadioCard({
  title,
  detail,
  selected,
  role = 'radio',
  icon,
  trailing,
  ...props
}: Props) {
  return (
    <Tappable
      {...props}
      role={role}
      aria-checked={selected}
      style={[styles.card, selected && styles.chosenCard]}
    >
      <View style={[styles.mark, role === 'radio' && styles.round, selected && styles.chosenMark]}>
        {selected && <Icon icon={Check} size={15} color="onAction" />}
      </View>
      <Caption title={title} detail={detail} strong />
      {trailing}
      {icon && <Icon icon={icon} color={selected ? 'action' : 'quiet'} />}
    </Tappable>
  );
}

export function RadioGroup({ label, children }: { label: string; children: ReactNode }) {
  return (
    <Stack gap="sm" role="radiogroup" aria-label={label}>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.ms,
    minHeight: 56,
    paddingHorizontal: space.md,
    paddingVertical: space.ms,
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  chosenCard: { borderColor: colors.action, backgroundColor: tints.action },
  mark: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: space.xs,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  round: { borderRadius: radius.round },
  chosenMark: { borderColor: colors.action, backgroundColor: colors.action },
});

import { memo } from 'react';
import { Platform, StyleSheet, Text, type TextProps } from 'react-native';
import { useDirection } from '@/i18n/language';
import { colors, typeScale, type ColorName, type TextVariant } from '@/theme';
import { useFace } from '@/theme/fonts';
import { stylesOf } from '@/theme/stylesOf';
import { keepWhole } from './keepWhole';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  strong?: boolean;
  align?: 'start' | 'center' | 'end';
  /** Announces the text as a heading of this level. */
  level?: 1 | 2 | 3;
}

// Phones mirror `left` and `right` in a right-to-left layout; browsers do not.
const mirrorsItself = Platform.OS !== 'web';

export const AppText = memo(function AppText({
  variant = 'body',
  color = 'text',
  strong = false,
  align = 'start',
  level,
  style,
  children,
  ...props
}: AppTextProps) {
  const direction = useDirection();
  const { face } = typeScale[variant];
  const font = useFace(strong && face === 'body' ? 'strong' : face);
  const leftToRight = mirrorsItself || direction === 'ltr';
  const side = (align === 'start') === leftToRight ? 'left' : 'right';

  return (
    <Text
      {...(level && { role: 'heading', 'aria-level': level })}
      {...props}
      style={[
        styles.text,
        font,
        sizes[variant],
        inks[color],
        styles[direction],
        styles[align === 'center' ? align : side],
        style,
      ]}
    >
      {keepWhole(children)}
    </Text>
  );
});

const sizes = stylesOf(typeScale, ({ fontSize, lineHeight }) => ({ fontSize, lineHeight }));
const inks = stylesOf(colors, (color) => ({ color }));

const styles = StyleSheet.create({
  // A phone keeps a long word within its row by itself.
  text: Platform.select({ web: { maxWidth: '100%' }, default: {} }),
  rtl: { writingDirection: 'rtl' },
  ltr: { writingDirection: 'ltr' },
  left: { textAlign: 'left' },
  right: { textAlign: 'right' },
  center: { textAlign: 'center' },
});

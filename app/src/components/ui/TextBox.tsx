import { useState, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useDirection } from '@/i18n/language';
import { colors, space, typeScale } from '@/theme';
import { useFace } from '@/theme/fonts';
import { fieldStyles } from './FieldFrame';
import { Icon, type Glyph } from './Icon';

export interface TextBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  /** For phones, amounts, codes and addresses that read left to right in any language. */
  ltr?: boolean;
  icon?: Glyph;
  trailing?: ReactNode;
  invalid?: boolean;
}

// Android ignores `writingDirection`, and orders digits by the field's layout direction.
const TEXT_DIRECTION = Platform.OS === 'android' ? 'direction' : 'writingDirection';

/** A bare input. Forms use `TextField`, which adds the label and the error. */
export function TextBox({
  ltr,
  icon,
  trailing,
  invalid,
  style,
  onFocus,
  onBlur,
  ...props
}: TextBoxProps) {
  const [focused, setFocused] = useState(false);
  const direction = useDirection();
  const font = useFace('body');
  return (
    <View style={[fieldStyles.box, focused && fieldStyles.focused, invalid && fieldStyles.wrong]}>
      {icon && <Icon icon={icon} size={20} color="quiet" />}
      <TextInput
        placeholderTextColor={colors.quiet}
        selectionColor={colors.action}
        keyboardAppearance="dark"
        aria-invalid={invalid}
        {...(ltr && { autoCapitalize: 'none', autoCorrect: false })}
        {...props}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          font,
          styles.input,
          { [TEXT_DIRECTION]: ltr ? 'ltr' : direction },
          { textAlign: direction === 'rtl' ? 'right' : 'left' },
          props.multiline && styles.multiline,
          style,
        ]}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    fontSize: typeScale.lead.fontSize,
    color: colors.text,
    // The box around the input shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 104, paddingVertical: space.ms, textAlignVertical: 'top' },
});

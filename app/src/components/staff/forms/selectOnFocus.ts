import type { TextInputProps } from 'react-native';

/** Typing replaces what the field holds. */
export const selectOnFocus: TextInputProps = { selectTextOnFocus: true };

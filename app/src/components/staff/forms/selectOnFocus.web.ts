import type { TextInputProps } from 'react-native';

/** In a browser `selectTextOnFocus` selects a moment late, and takes a quick typist's first digit. */
export const selectOnFocus: TextInputProps = {
  onFocus: ({ target }) => {
    if (target instanceof HTMLInputElement) target.select();
  },
};

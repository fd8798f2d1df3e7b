import { useLayoutEffect } from 'react';
import { View, type ViewProps } from 'react-native';
import { useDirection, useLanguage, type Direction } from './language';

/** Lays its children out in the language's direction, or in the one given. */
export function DirectionView({ direction, ...props }: ViewProps & { direction?: Direction }) {
  const language = useLanguage();
  const ofLanguage = useDirection();

  useLayoutEffect(() => {
    document.documentElement.lang = language;
    document.documentElement.dir = ofLanguage;
  }, [language, ofLanguage]);

  // react-native-web resolves `start` and `end` styles from `dir`, which the native types lack.
  return <View {...props} {...{ dir: direction ?? ofLanguage }} />;
}

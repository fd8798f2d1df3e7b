import { View, type ViewProps } from 'react-native';
import { useDirection, type Direction } from './language';

/** Lays its children out in the language's direction, or in the one given. */
export function DirectionView({
  direction,
  style,
  ...props
}: ViewProps & { direction?: Direction }) {
  const ofLanguage = useDirection();
  return <View {...props} style={[{ direction: direction ?? ofLanguage }, style]} />;
}

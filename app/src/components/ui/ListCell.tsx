import { View, type ViewProps } from 'react-native';

/**
 * A list's `CellRendererComponent`. A browser measures the cells of a covered screen as 0 tall, and
 * a list that believed it would be blank when the reader comes back.
 */
export function ListCell({ onLayout, style, children }: ViewProps) {
  return (
    <View
      style={style}
      onLayout={(event) => event.nativeEvent.layout.width > 0 && onLayout?.(event)}
    >
      {children}
    </View>
  );
}

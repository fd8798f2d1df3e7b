import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

/** A style for each token, made once. A browser then switches classes and parses no inline style. */
export function stylesOf<Token, Style extends ViewStyle | TextStyle>(
  tokens: Record<string, Token>,
  styleOf: (token: Token) => Style,
): Record<string, Style> {
  const styles = Object.entries(tokens).map(([name, token]) => [name, styleOf(token)] as const);
  return StyleSheet.create(Object.fromEntries(styles));
}

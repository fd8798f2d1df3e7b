import { StyleSheet } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/Button';

/** One of several lesser actions. In a row that wraps, a long label wraps too. */
export const SmallButton = (props: ButtonProps) => (
  <Button small variant="secondary" style={styles.button} {...props} />
);

const styles = StyleSheet.create({ button: { maxWidth: '100%' } });

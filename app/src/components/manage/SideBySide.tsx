import { Children, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row, Stack } from '@/components/ui/Stack';

/** Short fields in equal columns. */
export function SideBySide({ children }: { children: ReactNode }) {
  return (
    <Row gap="ms" style={styles.top}>
      {Children.map(children, (child) => (
        <Stack grow>{child}</Stack>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ top: { alignItems: 'flex-start' } });

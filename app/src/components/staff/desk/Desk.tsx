import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Screen } from '@/components/ui/Screen';
import { Row, Stack } from '@/components/ui/Stack';
import { layout, space } from '@/theme';

interface Props {
  title: string;
  /** The open item, beside the table. */
  pane: ReactNode;
  /** Another item starts at the top of the pane. */
  openId: string | undefined;
  /** The filters and the table. */
  children: ReactNode;
}

/** A staff list on a wide screen. */
export function Desk({ title, pane, openId, children }: Props) {
  return (
    <Screen title={title} scroll={false} wide>
      <Row gap="md" style={styles.desk}>
        <Stack gap="sm" style={styles.list}>
          {children}
        </Stack>
        <ScrollView
          key={openId}
          keyboardShouldPersistTaps="handled"
          style={styles.pane}
          contentContainerStyle={styles.paneContent}
          testID="desk-pane"
        >
          {pane}
        </ScrollView>
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  desk: {
    flex: 1,
    alignItems: 'stretch',
    paddingHorizontal: layout.gridGutter,
    paddingBottom: space.md,
  },
  list: { flex: 3 },
  // A scroll view grows by 1 of its own, whatever `flex` says.
  pane: { flexGrow: 2, flexBasis: 0 },
  // The padding leaves room for focus rings.
  paneContent: { flexGrow: 1, gap: space.lg, paddingHorizontal: space.xs },
});

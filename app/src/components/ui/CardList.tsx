import { FlatList, type FlatListProps, StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { ListCell } from './ListCell';
import { pageContent } from './Screen';

/** Screens of a list that stay mounted, which bounds memory and work however long it grows. */
export const SCREENS_KEPT = 7;

const Separator = () => <View style={styles.separator} />;

/** The list that fills a screen with `scroll={false}`. */
export function CardList<Item>(props: FlatListProps<Item>) {
  return (
    <FlatList
      // A list that began empty draws past its first rows only when the browser is idle.
      key={props.data?.length ? 'filled' : 'empty'}
      // Android would detach a card that the keyboard covers, and close the sheet that it opened.
      removeClippedSubviews={false}
      windowSize={SCREENS_KEPT}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={pageContent}
      CellRendererComponent={ListCell}
      ItemSeparatorComponent={Separator}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponentStyle={styles.footer}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  separator: { height: space.md },
  header: { paddingBottom: space.md },
  footer: { paddingTop: space.md },
});

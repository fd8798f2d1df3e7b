import type { Card } from '@showroom/domain/api/catalogue';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';
import { ProductCard } from '@/components/catalogue/ProductCard';
import { pageContent } from '@/components/ui/Screen';
import { Loading, Skeleton } from '@/components/ui/Skeleton';
import { Row } from '@/components/ui/Stack';
import { GRID_GAP, useProductGrid } from '@/hooks/useGrid';

const FIRST_ROWS = 4;
/** Screens of cards kept mounted, which bounds memory however long the list grows. */
const WINDOW = 7;

export function ProductGrid(props: Omit<FlatListProps<Card>, 'renderItem'>) {
  const { columns, width } = useProductGrid();
  return (
    <FlatList
      // A list cannot change its number of columns while mounted.
      key={columns}
      {...props}
      numColumns={columns}
      keyExtractor={(card) => card.id}
      renderItem={({ item }) => <ProductCard card={item} width={width} />}
      initialNumToRender={FIRST_ROWS}
      maxToRenderPerBatch={FIRST_ROWS}
      windowSize={WINDOW}
      columnWrapperStyle={styles.row}
      contentContainerStyle={styles.content}
      testID="product-grid"
    />
  );
}

export function ProductGridSkeleton() {
  const { columns, width } = useProductGrid();
  return (
    <View style={pageContent}>
      <Loading>
        <Row wrap style={styles.row}>
          {Array.from({ length: columns * 2 }, (_, cell) => (
            <Skeleton key={cell} width={width} height={width + 56} />
          ))}
        </Row>
      </Loading>
    </View>
  );
}

const styles = StyleSheet.create({
  // Rows carry their own spacing: a list cannot measure a gap between its cells.
  content: { ...pageContent, gap: 0 },
  row: { gap: GRID_GAP, paddingBottom: GRID_GAP },
});

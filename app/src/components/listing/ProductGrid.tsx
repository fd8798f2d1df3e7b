import type { Card } from '@showroom/domain/api/catalogue';
import chunk from 'lodash/chunk';
import { useLayoutEffect } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';
import { ProductCard } from '@/components/catalogue/ProductCard';
import { SCREENS_KEPT } from '@/components/ui/CardList';
import { ListCell } from '@/components/ui/ListCell';
import { pageContent } from '@/components/ui/Screen';
import { Loading, Skeleton } from '@/components/ui/Skeleton';
import { Row } from '@/components/ui/Stack';
import { GRID_GAP, useProductGrid } from '@/hooks/useGrid';

import { fetchProductPage } from './fetchProductPage';

const FIRST_ROWS = 4;

interface Props extends Omit<FlatListProps<Card[]>, 'data' | 'renderItem'> {
  cards: Card[];
}

export function ProductGrid({ cards, ...props }: Props) {
  const { columns, width } = useProductGrid();
  // After the cards' answer, and before their pictures take every connection of a slow line.
  useLayoutEffect(() => fetchProductPage(), []);
  return (
    <FlatList
      {...props}
      data={chunk(cards, columns)}
      keyExtractor={(row) => row.map((card) => card.id).join()}
      renderItem={({ item: row }) => (
        <Row style={styles.row}>
          {row.map((card) => (
            <ProductCard key={card.id} card={card} width={width} />
          ))}
        </Row>
      )}
      CellRendererComponent={ListCell}
      initialNumToRender={FIRST_ROWS}
      maxToRenderPerBatch={FIRST_ROWS}
      windowSize={SCREENS_KEPT}
      contentContainerStyle={pageContent}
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
  row: { alignItems: 'stretch', gap: GRID_GAP, paddingBottom: GRID_GAP },
});

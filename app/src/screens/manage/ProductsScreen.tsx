import type { StaffProduct, StaffVariant } from '@showroom/domain/api/manage-catalogue';
import Plus from 'lucide-react-native/icons/plus';
import Sofa from 'lucide-react-native/icons/sofa';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProductSearchBox } from '@/components/manage/ProductSearchBox';
import { VariantRows } from '@/components/manage/VariantRows';
import { VariantSheet } from '@/components/manage/VariantSheet';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Caption } from '@/components/ui/Caption';
import { Card } from '@/components/ui/Card';
import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { endlessProps } from '@/components/ui/endlessProps';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Stack';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useSettled } from '@/hooks/useSettled';
import { useLocalName } from '@/i18n/language';
import type { ScreenProps } from '@/navigation/routes';
import { useStaffProducts } from '@/services/manage/queries';
import { layout, space } from '@/theme';
import { ltr } from '@/utils/ltr';

export function ProductsScreen({ navigation }: ScreenProps<'Products'>) {
  const { t } = useTranslation(['manage', 'common']);
  const nameOf = useLocalName();
  const [search, setSearch] = useState('');
  const [opened, setOpened] = useState<{ product: StaffProduct; variant: StaffVariant }>();
  const query = useStaffProducts(useSettled(search));
  const refresh = usePullToRefresh(query.refetch);

  const productCard = (product: StaffProduct) => (
    <Card gap="xs">
      <Row>
        <Caption strong title={nameOf(product)} detail={ltr(product.code)} />
        {product.archived && <Badge tone="quiet" label={t('archived')} />}
        {product.variants.length === 0 && <Badge tone="warning" label={t('product.noVariants')} />}
        <Button
          variant="link"
          label={t('common:edit')}
          aria-label={`${t('common:edit')}: ${nameOf(product)}`}
          onPress={() => navigation.navigate('ProductEdit', { productId: product.id })}
        />
      </Row>
      <VariantRows
        variants={product.variants}
        onOpen={(variant) => setOpened({ product, variant })}
      />
    </Card>
  );

  const empty = search ? (
    <EmptyState icon={Sofa} title={t('products.noMatch')} />
  ) : (
    <EmptyState
      icon={Sofa}
      title={t('products.empty')}
      text={t('products.emptyHint')}
      action={{ label: t('spreadsheet.title'), onPress: () => navigation.navigate('Spreadsheet') }}
    />
  );

  return (
    <Screen
      title={t('products.title')}
      scroll={false}
      top={
        <View style={styles.search}>
          <ProductSearchBox value={search} onChangeText={setSearch} />
        </View>
      }
      footer={
        <Button
          icon={Plus}
          label={t('product.add')}
          onPress={() => navigation.navigate('ProductEdit')}
        />
      }
    >
      <QueryView query={query}>
        {(products) => (
          <CardList
            {...endlessProps(query)}
            {...refresh}
            data={products}
            renderItem={({ item }) => productCard(item)}
            ListEmptyComponent={empty}
          />
        )}
      </QueryView>
      {opened && <VariantSheet {...opened} onClose={() => setOpened(undefined)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: layout.gridGutter, paddingBottom: space.sm },
});

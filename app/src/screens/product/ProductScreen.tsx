import PackageX from 'lucide-react-native/icons/package-x';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceProvider } from '@/components/product/Choice';
import { useProductLayout } from '@/components/product/ProductLayout';
import { ProductPage } from '@/components/product/ProductPage';
import { ProductPreview } from '@/components/product/ProductPreview';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { useRefetchOnReturn } from '@/hooks/useRefetchOnReturn';
import { useLocalName } from '@/i18n/language';
import type { ScreenProps } from '@/navigation/routes';
import { failedWith } from '@/services/api';
import { useProduct } from '@/services/product';

export function ProductScreen({ navigation, route }: ScreenProps<'Product'>) {
  const { t } = useTranslation(['product', 'frame']);
  const nameOf = useLocalName();
  const wide = useProductLayout().sideBySide;
  const { productId, variantId } = route.params;
  const { data, error, refetch } = useProduct(productId);
  useRefetchOnReturn(refetch);

  // The shop's word that a product is gone outranks the copy on the device.
  const gone = failedWith(error, 'not_found', 'invalid');
  const product = gone ? undefined : data;
  const title = product ? nameOf(product) : t('frame:titles.Product');

  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  const link = useCallback((id: string) => navigation.setParams({ variantId: id }), [navigation]);

  if (product) {
    return (
      <ChoiceProvider key={product.id} product={product} linkedId={variantId} onLink={link}>
        <ProductPage product={product} onRefresh={refetch} />
      </ChoiceProvider>
    );
  }

  return (
    <Screen title={title} cart wide={wide} testID="product-screen">
      {gone && (
        <EmptyState
          icon={PackageX}
          title={t('gone')}
          text={t('goneText')}
          action={{ label: t('browse'), onPress: () => navigation.replace('Listing') }}
        />
      )}
      {!gone && error && <ErrorState error={error} onRetry={() => void refetch()} />}
      {!error && <ProductPreview variantId={variantId} />}
    </Screen>
  );
}

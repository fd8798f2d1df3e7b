import { openingVariant } from '@showroom/domain/variantChoice';
import PackageX from 'lucide-react-native/icons/package-x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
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
  const { productId, variantId } = route.params;
  const { data, error, refetch } = useProduct(productId);
  useRefetchOnReturn(refetch);

  // The shop's word that a product is gone outranks the copy on the device.
  const gone = failedWith(error, 'not_found', 'invalid');
  const product = gone ? undefined : data;
  const linked = product?.variants.find(({ id }) => id === variantId);
  const variant = linked ?? (product && openingVariant(product.variants));
  const title = product ? nameOf(product) : t('frame:titles.Product');

  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  // Once in the link, the variant on screen no longer follows changes of price or stock.
  const openedOn = variantId ? undefined : variant?.id;
  useEffect(() => {
    if (openedOn) navigation.setParams({ variantId: openedOn });
  }, [navigation, openedOn]);

  if (product && variant) {
    return (
      <ProductPage
        key={product.id}
        product={product}
        variant={variant}
        substitute={!!variantId && !linked}
        onShow={(id) => navigation.setParams({ variantId: id })}
        onRefresh={refetch}
      />
    );
  }

  return (
    <Screen title={title} cart testID="product-screen">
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

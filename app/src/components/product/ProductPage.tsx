import type { Product } from '@showroom/domain/api/catalogue';
import Share2 from 'lucide-react-native/icons/share-2';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ProductStrip } from '@/components/catalogue/ProductStrip';
import { Reviews } from '@/components/reviews/Reviews';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Stack } from '@/components/ui/Stack';
import { useLabel, useLocalName } from '@/i18n/language';
import { productLink } from '@/navigation/linking';
import { shareText } from '@/services/deviceLinks';
import { Availability } from './Availability';
import { BuyBar } from './BuyBar';
import { useChoice } from './Choice';
import { Gallery } from './Gallery';
import { Headline } from './Headline';
import { Pickers } from './Pickers';
import { PurchaseProvider } from './Purchase';
import { Specifications } from './Specifications';
import { StockBadge } from './StockBadge';

function ShareButton() {
  const { t } = useTranslation('product');
  const { product, variant } = useChoice('trailing');
  const share = () => void shareText(productLink(product.id, variant.id), 'link');
  return <IconButton icon={Share2} label={t('share')} onPress={share} />;
}

function ChosenHeadline() {
  const { t } = useTranslation('product');
  const { product, variant, substitute } = useChoice();
  return (
    <>
      <Headline name={useLocalName()(product)} rating={product} price={variant}>
        <StockBadge stock={variant.stock} />
      </Headline>
      {substitute && <Notice tone="warning" text={t('optionGone')} />}
    </>
  );
}

interface Props {
  product: Product;
  onRefresh: () => Promise<unknown>;
}

/** Goes inside a `ChoiceProvider`, from which its parts read the variant. */
export const ProductPage = memo(function ProductPage({ product, onRefresh }: Props) {
  const { t } = useTranslation('product');
  return (
    <PurchaseProvider>
      <Screen
        title={useLabel()(product.category)}
        cart
        actions={<ShareButton />}
        footer={<BuyBar />}
        onRefresh={onRefresh}
        testID="product-screen"
      >
        <Stack gap="ms">
          <Gallery />
          <ChosenHeadline />
          <Pickers />
          <Availability />
        </Stack>
        <Specifications />
        {product.related.length > 0 && (
          <Section title={t('completeRoom')}>
            <ProductStrip cards={product.related} />
          </Section>
        )}
        <Reviews productId={product.id} />
      </Screen>
    </PurchaseProvider>
  );
});

import type { Product } from '@showroom/domain/api/catalogue';
import Share2 from 'lucide-react-native/icons/share-2';
import { memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { PriceNews } from '@/components/catalogue/PriceNews';
import { ProductStrip } from '@/components/catalogue/ProductStrip';
import { AskOnWhatsApp } from '@/components/shop/AskOnWhatsApp';
import { DeliveryPromise } from '@/components/shop/DeliveryPromise';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { currentLanguage, localName, optionsText, useLabel, useLocalName } from '@/i18n/language';
import { productLink } from '@/navigation/linking';
import { shareText } from '@/services/deviceLinks';
import { Availability } from './Availability';
import { BuyBar } from './BuyBar';
import { useChoice, useChosenOnPress } from './Choice';
import { Details } from './Details';
import { Dimensions } from './Dimensions';
import { Gallery } from './Gallery';
import { Headline } from './Headline';
import { useReviewsPart } from './laterParts';
import { ProductLayout, useProductLayout } from './ProductLayout';
import { PurchaseProvider } from './Purchase';
import { StockBadge } from './StockBadge';
import { VariantPickers } from './VariantPickers';

/** For buttons that look the same for every variant, and so are not drawn again by a tap. */
function useDescribeChoice() {
  const chosen = useChosenOnPress();
  return () => {
    const { product, variant } = chosen();
    const words = [localName(product, currentLanguage()), optionsText(variant)];
    return {
      product: words.filter(Boolean).join(' · '),
      link: productLink(product.id, variant.id),
    };
  };
}

function Choices() {
  const { t } = useTranslation('product');
  const { product, variant, substitute, pick } = useChoice();
  const width = useProductLayout().choicesWidth;
  return (
    <>
      <Headline name={useLocalName()(product)} rating={product} price={variant}>
        <StockBadge stock={variant.stock} />
      </Headline>
      <PriceNews key={variant.id} variantId={variant.id} priceCents={variant.priceCents} />
      {substitute && <Notice tone="warning" text={t('optionGone')} />}
      <VariantPickers {...{ product, variant, width }} onChange={pick} />
    </>
  );
}

function UnderThePiece({ product }: { product: Product }) {
  const { t } = useTranslation('product');
  const later = useReviewsPart();
  return (
    <>
      {product.related.length > 0 && (
        <Section title={t('completeRoom')}>
          <ProductStrip cards={product.related} />
        </Section>
      )}
      {later && <later.Reviews productId={product.id} />}
    </>
  );
}

interface Props {
  product: Product;
  onRefresh: () => Promise<unknown>;
}

/** Goes inside a `ChoiceProvider`. A tap draws again only the parts that read the variant. */
export const ProductPage = memo(function ProductPage({ product, onRefresh }: Props) {
  const { t } = useTranslation('product');
  // What lies below the first screen is drawn after it.
  const whole = useDeferredValue(true, false);
  const describeChoice = useDescribeChoice();
  const share = () => void shareText(describeChoice().link, 'link');
  return (
    <PurchaseProvider>
      <Screen
        title={useLabel()(product.category)}
        cart
        wide={useProductLayout().sideBySide}
        actions={<IconButton icon={Share2} label={t('share')} onPress={share} />}
        footer={<BuyBar />}
        onRefresh={onRefresh}
        testID="product-screen"
      >
        <ProductLayout
          photos={<Gallery />}
          choices={
            <>
              <Choices />
              <Availability />
              <DeliveryPromise />
              <AskOnWhatsApp about={describeChoice} />
            </>
          }
          details={
            whole && (
              <>
                <Dimensions />
                <Details product={product} />
              </>
            )
          }
        />
        {whole && <UnderThePiece product={product} />}
      </Screen>
    </PurchaseProvider>
  );
});

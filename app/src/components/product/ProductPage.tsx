import type { Card, Product, Variant } from '@showroom/domain/api/catalogue';
import { TRAITS } from '@showroom/domain/variantChoice';
import Share2 from 'lucide-react-native/icons/share-2';
import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ProductStrip } from '@/components/catalogue/ProductStrip';
import { Reviews } from '@/components/reviews/Reviews';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Stack } from '@/components/ui/Stack';
import { showToast } from '@/components/ui/Toast';
import { useLabel, useLocalName } from '@/i18n/language';
import { productLink } from '@/navigation/linking';
import { shareText } from '@/services/deviceLinks';
import { addToCart, maxQty, useCartQty } from '@/stores/cart';
import { NearestInStock, Quantity } from './Availability';
import { BuyBar } from './BuyBar';
import { Gallery } from './Gallery';
import { Headline } from './Headline';
import { Pickers } from './Pickers';
import { Specifications } from './Specifications';
import { StockBadge } from './StockBadge';
import { useChoice } from './useChoice';
import { summaryOf } from './variantFacts';

interface Props {
  product: Product;
  variant: Variant;
  /** The link named a variant that is not sold, and this one stands in for it. */
  substitute: boolean;
  onShow: (variantId: string) => void;
  onRefresh: () => Promise<unknown>;
}

const isSparse = (variants: Variant[]) =>
  variants.length <
  TRAITS.reduce((all, trait) => all * new Set(variants.map((one) => one[trait])).size, 1);

const CompleteTheRoom = memo(function CompleteTheRoom({ cards }: { cards: Card[] }) {
  const { t } = useTranslation('product');
  if (cards.length === 0) return null;
  return (
    <Section title={t('completeRoom')}>
      <ProductStrip cards={cards} />
    </Section>
  );
});

export function ProductPage({ product, variant, substitute, onShow, onRefresh }: Props) {
  const { t } = useTranslation('product');
  const label = useLabel();
  const name = useLocalName()(product);
  const choice = useChoice(product.variants, variant, onShow);
  const sparse = useMemo(() => isSparse(product.variants), [product.variants]);
  const neighbours = choice.pickers.flatMap(({ options }) => options.map(({ target }) => target));

  const inCart = useCartQty(variant.id);
  const most = Math.max(0, maxQty(variant) - inCart);
  const [wanted, setWanted] = useState(1);
  const qty = Math.min(wanted, most);

  function add() {
    if (!addToCart(summaryOf(product, variant), qty)) {
      return showToast(t('cartFull'), { tone: 'warning' });
    }
    setWanted(1);
    choice.accept();
  }

  return (
    <Screen
      title={label(product.category)}
      cart
      actions={
        <IconButton
          icon={Share2}
          label={t('share')}
          onPress={() => void shareText(productLink(product.id, variant.id), 'link')}
        />
      }
      footer={<BuyBar {...{ variant, qty, inCart }} sideEffects={choice.sideEffects} onAdd={add} />}
      onRefresh={onRefresh}
      testID="product-screen"
    >
      <Stack gap="ms">
        <Gallery {...{ product, variant, neighbours }} />
        <Headline name={name} rating={product} price={variant}>
          <StockBadge stock={variant.stock} />
        </Headline>
        {substitute && <Notice tone="warning" text={t('optionGone')} />}
        {choice.pickers.length > 0 && <Pickers {...choice} variant={variant} sparse={sparse} />}
        {variant.stock > 0 ? (
          <Quantity {...{ qty, most, inCart }} onChange={setWanted} />
        ) : (
          <NearestInStock variants={product.variants} soldOut={variant} onShow={onShow} />
        )}
      </Stack>
      <Specifications product={product} variant={variant} />
      <CompleteTheRoom cards={product.related} />
      <Reviews productId={product.id} />
    </Screen>
  );
}

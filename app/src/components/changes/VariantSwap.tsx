import type { Product } from '@showroom/domain/api/catalogue';
import type { OrderLine } from '@showroom/domain/api/orders';
import { exchangePrice } from '@showroom/domain/returns';
import { openingVariant } from '@showroom/domain/variantChoice';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { OtherFabricBadge } from '@/components/catalogue/OtherFabricBadge';
import { Picture } from '@/components/catalogue/Picture';
import { StockBadge } from '@/components/product/StockBadge';
import { VariantPickers } from '@/components/product/VariantPickers';
import { AppText } from '@/components/ui/AppText';
import { InlineError } from '@/components/ui/ErrorState';
import { Hint } from '@/components/ui/Hint';
import { Notice } from '@/components/ui/Notice';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { Row, Stack } from '@/components/ui/Stack';
import { useColumnWidth } from '@/hooks/useColumnWidth';
import { useOptionsText } from '@/i18n/language';
import { failedWith } from '@/services/api';
import { useProduct } from '@/services/product';
import { radius } from '@/theme';
import { money } from '@/utils/format';

interface Props {
  line: OrderLine;
  variantId: string;
  onChange: (variantId: string) => void;
  /** In an exchange, the line's own variant is a new piece too, and needs stock. */
  replacing?: boolean;
}

/** The product as this buyer would pay for it: their own variant costs what they paid. */
const pricedFor = (line: OrderLine, product: Product): Product => ({
  ...product,
  variants: product.variants.map((variant) => ({
    ...variant,
    priceCents: exchangePrice(line, variant.id, variant.priceCents),
  })),
});

function Choices({ sold, line, variantId, onChange, replacing }: Props & { sold: Product }) {
  const product = useMemo(() => pricedFor(line, sold), [line, sold]);
  const { t } = useTranslation('changes');
  const optionsText = useOptionsText();
  const photoWidth = Math.round(useColumnWidth() / 2);
  const { variants } = product;
  const variant = variants.find(({ id }) => id === variantId) ?? openingVariant(variants);

  // The variant that was ordered may be off sale by now: what is shown must be what is chosen.
  const shownId = variant?.id;
  const choose = useEffectEvent(onChange);
  useEffect(() => {
    if (shownId && shownId !== variantId) choose(shownId);
  }, [shownId, variantId]);
  if (!variant) return <Notice tone="warning" text={t('swap.gone')} />;

  const own = variant.id === line.variantId;
  const more = variant.priceCents - line.unitPriceCents;
  const amount = money(Math.abs(more));
  const difference =
    more === 0 ? t('swap.samePrice') : t(more > 0 ? 'swap.dearer' : 'swap.cheaper', { amount });
  return (
    <Stack gap="ms">
      <Row gap="ms" aria-live="polite" testID="swap-choice">
        <Stack gap="xs" style={{ width: photoWidth }}>
          <Picture imageKey={variant.imageKeys[0]} width={photoWidth} style={styles.photo} />
          {variant.borrowedPhoto && <OtherFabricBadge {...variant.borrowedPhoto} />}
        </Stack>
        <Stack gap="xs" grow>
          <AppText strong>{optionsText(variant)}</AppText>
          <AppText color={more > 0 ? 'warning' : more < 0 ? 'good' : 'quiet'}>
            {own ? t(replacing ? 'swap.same' : 'swap.yours') : difference}
          </AppText>
          {(!own || replacing) && <StockBadge stock={variant.stock} />}
        </Stack>
      </Row>
      <VariantPickers product={product} variant={variant} onChange={({ id }) => onChange(id)} />
      {variants.length === 1 && own && !replacing && <Hint>{t('swap.only')}</Hint>}
    </Stack>
  );
}

/** The product page's pickers for a piece of an order, with the choice's photo, stock and price. */
export function VariantSwap(props: Props) {
  const { t } = useTranslation('changes');
  const { data: product, error, refetch } = useProduct(props.line.productId);
  if (failedWith(error, 'not_found')) return <Notice tone="warning" text={t('swap.gone')} />;
  if (product) return <Choices {...props} sold={product} />;
  return error ? <InlineError error={error} onRetry={() => void refetch()} /> : <ListSkeleton />;
}

const styles = StyleSheet.create({ photo: { borderRadius: radius.card } });

import type { Favourite } from '@showroom/domain/api/account';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Picture } from '@/components/catalogue/Picture';
import { PriceNews } from '@/components/catalogue/PriceNews';
import { StockBadge } from '@/components/product/StockBadge';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card, Divider } from '@/components/ui/Card';
import { InlineError } from '@/components/ui/ErrorState';
import { Hint } from '@/components/ui/Hint';
import { Price } from '@/components/ui/Price';
import { Row, Stack } from '@/components/ui/Stack';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Tappable } from '@/components/ui/Tappable';
import { useOpenProduct } from '@/hooks/useOpenProduct';
import { useLocalName, useOptionsText } from '@/i18n/language';
import { useChangeFavourite } from '@/services/favourites';
import { radius, space } from '@/theme';
import { FavouriteHeart } from './FavouriteHeart';

const ALERTS = ['alertPrice', 'alertStock'] as const;
const PICTURE = 104;

function AlertSwitch({
  favourite,
  alert,
}: {
  favourite: Favourite;
  alert: (typeof ALERTS)[number];
}) {
  const { t } = useTranslation('product');
  const change = useChangeFavourite(favourite.variantId);
  const asked = change.isPending ? change.variables?.[alert] : undefined;
  return (
    <>
      <SwitchRow
        title={t(`favourites.${alert}`)}
        value={asked ?? favourite[alert]}
        onChange={(on) => change.mutate({ [alert]: on })}
      />
      <InlineError error={change.error} />
    </>
  );
}

export function FavouriteCard({ favourite }: { favourite: Favourite }) {
  const { t } = useTranslation('product');
  const nameOf = useLocalName();
  const optionsText = useOptionsText();
  const openProduct = useOpenProduct();
  const { productId, variantId, imageKey, blurhash, archived } = favourite;

  return (
    <Card gap="sm" style={styles.card} testID={`favourite-${favourite.sku}`}>
      <Row gap="none" style={styles.top}>
        <Tappable role="link" onPress={() => openProduct(productId, variantId)} style={styles.link}>
          <Picture {...{ imageKey, blurhash }} width={PICTURE} style={styles.picture} />
          <Stack gap="none" grow>
            <AppText strong>{nameOf(favourite)}</AppText>
            <Hint>{optionsText(favourite)}</Hint>
            <Price
              cents={favourite.priceCents}
              compareAtCents={favourite.compareAtCents}
              variant="lead"
            />
            <PriceNews variantId={variantId} priceCents={favourite.priceCents} />
            {archived ? (
              <Badge label={t('favourites.archived')} />
            ) : (
              <StockBadge stock={favourite.stock} />
            )}
          </Stack>
        </Tappable>
        <FavouriteHeart variantId={variantId} ground="clear" />
      </Row>
      <Divider />
      <Stack gap="none">
        {ALERTS.map((alert) => (
          <AlertSwitch key={alert} favourite={favourite} alert={alert} />
        ))}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.ms, paddingBottom: space.xs },
  top: { alignItems: 'flex-start' },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.ms },
  picture: { borderRadius: radius.button },
});

import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Hint } from '@/components/ui/Hint';
import { IconButton } from '@/components/ui/IconButton';
import { Price } from '@/components/ui/Price';
import { Row } from '@/components/ui/Stack';
import { Stepper } from '@/components/ui/Stepper';
import { Tappable } from '@/components/ui/Tappable';
import { showToast } from '@/components/ui/Toast';
import { useOpenProduct } from '@/hooks/useOpenProduct';
import { useLocalName } from '@/i18n/language';
import { addToCart, type CartLine, maxQty, setCartQty } from '@/stores/cart';
import { type CartChange, isShort } from '@/stores/cartLines';
import { money } from '@/utils/format';

import { LineHeading } from './LineHeading';
import { LineNews } from './LineNews';
import { Shortage } from './Shortage';

const PICTURE_WIDTH = 112;

export function CartLineCard({ line, changes }: { line: CartLine; changes: CartChange[] }) {
  const { t } = useTranslation(['cart', 'common']);
  const openProduct = useOpenProduct();
  const name = useLocalName()(line);
  const { variantId, qty, stock } = line;

  function remove() {
    setCartQty(variantId, 0);
    showToast(t('removed'), { action: { label: t('undo'), onPress: () => addToCart(line, qty) } });
  }

  const heading = (
    <LineHeading line={line} pictureWidth={PICTURE_WIDTH}>
      <Price variant="body" cents={line.priceCents} compareAtCents={line.compareAtCents} />
      <LineNews line={line} changes={changes} />
    </LineHeading>
  );
  return (
    <Card tone={isShort(line) ? 'error' : undefined} testID="cart-line">
      {line.archived ? (
        heading
      ) : (
        <Tappable role="link" onPress={() => openProduct(line.productId, variantId)}>
          {heading}
        </Tappable>
      )}
      <Shortage line={line} />
      {stock > 0 && (
        <Row wrap>
          <Stepper
            label={t('quantityOf', { name })}
            value={qty}
            max={maxQty(line)}
            onChange={(wanted) => setCartQty(variantId, wanted)}
            testID="line-qty"
          />
          <IconButton
            once
            icon={Trash}
            color="quiet"
            label={t('common:removeNamed', { name })}
            onPress={remove}
          />
          <AppText variant="price" align="end" style={styles.total} testID="line-total">
            {money(line.priceCents * qty)}
          </AppText>
        </Row>
      )}
      {qty === stock && <Hint>{t('allInCart')}</Hint>}
    </Card>
  );
}

const styles = StyleSheet.create({ total: { flexGrow: 1 } });

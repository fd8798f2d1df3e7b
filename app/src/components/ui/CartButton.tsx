import { useNavigation } from '@react-navigation/native';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCartCount } from '@/stores/cart';
import { colors, radius, space } from '@/theme';
import { ltr } from '@/utils/ltr';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export function CartButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useCartCount();
  return (
    <IconButton
      icon={ShoppingBag}
      label={count ? t('cartWith', { items: t('items', { count }) }) : t('cart')}
      onPress={() => navigation.navigate('Cart')}
      testID="cart-button"
    >
      {count > 0 && (
        <View style={styles.count}>
          <AppText
            variant="caption"
            strong
            color="onAction"
            align="center"
            maxFontSizeMultiplier={1.2}
          >
            {count > 99 ? ltr('99+') : count}
          </AppText>
        </View>
      )}
    </IconButton>
  );
}

const styles = StyleSheet.create({
  count: {
    position: 'absolute',
    top: 0,
    end: -2,
    minWidth: 21,
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.action,
  },
});

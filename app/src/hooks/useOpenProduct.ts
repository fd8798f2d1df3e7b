import { useNavigation } from '@react-navigation/native';
import type { Navigation } from '@/navigation/routes';

/** Opens a product on top of the current screen, so Back works from one product to another. */
export function useOpenProduct() {
  const navigation = useNavigation<Navigation>();
  return (productId: string, variantId: string) =>
    navigation.push('Product', { productId, variantId });
}

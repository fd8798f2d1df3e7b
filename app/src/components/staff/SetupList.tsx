import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useRefetchOnReturn } from '@/hooks/useRefetchOnReturn';
import { useShop } from '@/services/shop';

const CURES = {
  products: [{ label: 'products', screen: 'Products' }],
  paymentAccount: [{ label: 'paymentAccount', screen: 'PaymentAccounts' }],
  fulfilment: [
    { label: 'showroom', screen: 'ManageShowrooms' },
    { label: 'delivery', screen: 'Governorates' },
  ],
  managementLine: [{ label: 'managementLine', screen: 'ShopSettings' }],
} as const;

/** What a new shop still lacks. Draws nothing once it lacks nothing. */
export function SetupList() {
  const { t } = useTranslation('staff');
  const navigation = useNavigation();
  const { data: shop, refetch } = useShop();
  useRefetchOnReturn(refetch);
  if (!shop?.missing.length) return null;
  return (
    <Card gap="none" tone="warning" testID="setup">
      <AppText variant="lead" strong color="warning" level={2}>
        {t('home.setup')}
      </AppText>
      {shop.missing.map((step) =>
        CURES[step].map(({ label, screen }) => (
          <ListRow
            key={label}
            title={t(`home.missing.${label}`)}
            onPress={() => navigation.navigate(screen)}
          />
        )),
      )}
    </Card>
  );
}

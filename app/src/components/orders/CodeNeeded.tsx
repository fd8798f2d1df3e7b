import type { Order } from '@showroom/domain/api/orders';
import { useTranslation } from 'react-i18next';

import { NotYourPhone } from '@/components/payment/NotYourPhone';
import { Stack } from '@/components/ui/Stack';
import { useUser } from '@/stores/session';
import { phoneText } from '@/utils/format';

import { Hint } from '@/components/ui/Hint';

/** Warns a guest that the next tap leads to the sign-in code. */
export function CodeNeeded({ order }: { order: Order }) {
  const { t } = useTranslation('orders');
  if (useUser()) return null;
  return (
    <Stack gap="none">
      <Hint>{t('codeNeeded', { phone: phoneText(order.contactPhone) })}</Hint>
      {order.phoneCorrectable && <NotYourPhone order={order} />}
    </Stack>
  );
}

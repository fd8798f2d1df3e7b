import type { PaymentAccount } from '@showroom/domain/api/shop';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { InlineError } from '@/components/ui/ErrorState';
import { OptionSheet } from '@/components/ui/Select';
import { Row, Stack } from '@/components/ui/Stack';
import { type Payer, useSwitchMethod } from '@/services/paying';
import { useShop } from '@/services/shop';

/** The order's method, and the way to another that the shop offers. */
export function MethodSwitch({ payer, payment }: { payer: Payer; payment: PaymentAccount }) {
  const { t } = useTranslation('payment');
  const [open, setOpen] = useState(false);
  const shop = useShop();
  const change = useSwitchMethod(payer);
  const { method: current, active } = payment;
  const methods = (shop.data?.paymentMethods ?? []).filter(
    (method) => active || method !== current,
  );

  const button = methods.some((method) => method !== current) && (
    <Button
      variant={active ? 'link' : 'primary'}
      label={t(active ? 'changeMethod' : 'chooseMethod')}
      busy={change.isPending}
      onPress={() => {
        void shop.refetch();
        setOpen(true);
      }}
      testID="change-method"
    />
  );

  return (
    <Stack gap="sm">
      {active ? (
        <Row spread>
          <AppText variant="lead" strong color="action" testID="payment-method">
            {t(`methods.${current}`)}
          </AppText>
          {button}
        </Row>
      ) : (
        button
      )}
      <InlineError error={change.error} />
      <OptionSheet
        title={t('method')}
        visible={open}
        onClose={() => setOpen(false)}
        value={current}
        options={methods.map((value) => ({
          value,
          label: t(`methods.${value}`),
          detail: t(`methodHints.${value}`),
        }))}
        onChange={(paymentMethod) => change.mutate({ paymentMethod })}
      />
    </Stack>
  );
}

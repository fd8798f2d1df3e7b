import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';

import { CallShopButton } from '@/components/account/CallShopButton';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { InlineError } from '@/components/ui/ErrorState';
import { Icon } from '@/components/ui/Icon';
import { Row, Stack } from '@/components/ui/Stack';
import type { Navigation } from '@/navigation/routes';
import { type Tracked, trackOrder } from '@/services/tracking';
import { requireSignIn } from '@/stores/signInRequest';
import { phoneText } from '@/utils/format';

/** Says what a sign-in code would let the tracker do, before asking for one. */
export function WhatNext({ order, phone }: Tracked) {
  const { t } = useTranslation('tracking');
  const navigation = useNavigation<Navigation>();
  const { ownOrderId, afterSignIn: actions, number } = order;
  const open = (orderId: string) => navigation.replace('Order', { orderId });
  const signIn = useMutation({
    mutationFn: async () => {
      if (!(await requireSignIn({ phone }))) return;
      const again = await trackOrder({ number, phone });
      if (again.order.ownOrderId) open(again.order.ownOrderId);
    },
  });

  if (ownOrderId) return <Button small label={t('open')} onPress={() => open(ownOrderId)} />;
  if (!actions) {
    return (
      <>
        <AppText testID="what-next">{t('otherAccount')}</AppText>
        <CallShopButton />
      </>
    );
  }
  const any = actions.length > 0;
  return (
    <>
      <Stack gap="xs" testID="what-next">
        <AppText>{t(any ? 'canNow' : 'nothingToDo', { phone: phoneText(phone) })}</AppText>
        {actions.map((action) => (
          <Row key={action}>
            <Icon icon={Check} size={18} color="good" />
            <Stack grow>
              <AppText>{t(`can.${action}`)}</AppText>
            </Stack>
          </Row>
        ))}
      </Stack>
      <Button
        small
        variant={any ? 'primary' : 'secondary'}
        label={t('signIn')}
        busy={signIn.isPending}
        onPress={() => signIn.mutate()}
        testID="sign-in-to-manage"
      />
      <InlineError error={signIn.error} />
    </>
  );
}

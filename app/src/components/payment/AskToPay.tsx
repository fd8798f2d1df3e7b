import type { Order } from '@showroom/domain/api/orders';
import { useMutation } from '@tanstack/react-query';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { CopyButton } from '@/components/ui/CopyRow';
import { InlineError } from '@/components/ui/ErrorState';
import { Hint } from '@/components/ui/Hint';
import { Row, Stack } from '@/components/ui/Stack';
import { payLinkOf } from '@/navigation/linking';
import { shareText } from '@/services/deviceLinks';
import { makePayLink } from '@/services/paying';
import { useShopName } from '@/services/shop';
import { changeProofDraft, useProofDrafts } from '@/stores/proofDrafts';
import { money } from '@/utils/format';

export const useSharedPayToken = (orderId: string) =>
  useProofDrafts(({ byOrderId }) => byOrderId[orderId]?.sharedToken);

/** The link is kept: on a slow line a browser refuses to share what came long after the tap. */
export function AskToPay({ order }: { order: Order }) {
  const { t } = useTranslation('payment');
  const shop = useShopName();
  const token = useSharedPayToken(order.id);
  const messageWith = (secret: string) => {
    const facts = { shop, number: order.number, amount: money(order.dueCents) };
    return `${t('ask.message', facts)}\n${payLinkOf(secret)}`;
  };
  const make = useMutation({
    mutationFn: () => makePayLink(order.id),
    onSuccess: (link) => {
      changeProofDraft(order.id, { sharedToken: link.token });
      void shareText(messageWith(link.token), 'link');
    },
  });
  return (
    <Stack gap="sm">
      <Button
        small
        variant="secondary"
        icon={Send}
        label={t('ask.button')}
        busy={make.isPending}
        onPress={() => (token ? void shareText(messageWith(token), 'link') : make.mutate())}
        testID="ask-to-pay"
      />
      <InlineError error={make.error} />
      {!!token && (
        <Row gap="ms">
          <Stack grow>
            <Hint>{t('ask.shared')}</Hint>
          </Stack>
          <CopyButton label={t('ask.link')} value={messageWith(token)} />
        </Row>
      )}
    </Stack>
  );
}

import type { QueuedRefund } from '@showroom/domain/api/staff';
import { mayReleaseRefund } from '@showroom/domain/orderActions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { useDates } from '@/hooks/useDates';
import { useIsReloading } from '@/services/staff';
import { useClaimRefund, useReleaseRefund } from '@/services/staffActions';
import { useUser } from '@/stores/session';
import { staffNameText } from '@/utils/format';

import { StaffError } from '../forms/StaffError';

export function ClaimButton({ refund }: { refund: QueuedRefund }) {
  const { t } = useTranslation('staff');
  const claim = useClaimRefund(refund);
  const refreshing = useIsReloading('refunds');
  return (
    <>
      <StaffError error={claim.error} />
      <Button
        label={t('refund.claim')}
        // The card changes when the queue has been read again.
        busy={claim.isPending || (claim.isSuccess && refreshing)}
        onPress={() => claim.mutate({ amountCents: refund.amountCents, refundTo: refund.refundTo })}
        testID="claim-refund"
      />
    </>
  );
}

/** Who is transferring a refund and since when, with the way to put it back in the queue. */
export function ClaimNotice({ refund, since }: { refund: QueuedRefund; since: string }) {
  const { t } = useTranslation('staff');
  const { dateTime } = useDates();
  const user = useUser();
  const release = useReleaseRefund(refund);
  const [asking, setAsking] = useState(false);
  const mine = refund.claimedBy === user?.id;
  const words = {
    name: refund.claimedByName ? staffNameText(refund.claimedByName) : t('colleague'),
    time: dateTime(since),
  };
  const putBack = { label: t('refund.release'), onPress: () => setAsking(true) };
  return (
    <>
      <Notice
        tone={mine ? 'info' : 'warning'}
        text={t(mine ? 'refund.claimedByYou' : 'refund.claimedByOther', words)}
        action={user && mayReleaseRefund(refund, user) ? putBack : undefined}
        testID="refund-claim"
      />
      <ConfirmSheet
        visible={asking}
        title={t('refund.release')}
        text={t('refund.releaseText')}
        confirmLabel={t('refund.notSent')}
        danger
        busy={release.isPending || release.isSuccess}
        error={release.error}
        onConfirm={() => release.mutate()}
        onClose={() => setAsking(false)}
      />
    </>
  );
}

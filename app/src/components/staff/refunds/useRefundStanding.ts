import type { Refund } from '@showroom/domain/api/payments';
import { useTranslation } from 'react-i18next';

import type { Tone } from '@/theme';
import { staffNameText } from '@/utils/format';

/** Due, being sent by someone, or sent. */
export function useRefundStanding(): (refund: Refund) => { label: string; tone: Tone } {
  const { t } = useTranslation('staff');
  return ({ sentAt, claimedAt, claimedByMe, claimedByName }) => {
    if (sentAt) return { label: t('refund.standing.sent'), tone: 'good' };
    if (!claimedAt) return { label: t('refund.standing.due'), tone: 'warning' };
    if (claimedByMe) return { label: t('refund.standing.yours'), tone: 'action' };
    const name = claimedByName ? staffNameText(claimedByName) : t('colleague');
    return { label: t('refund.standing.theirs', { name }), tone: 'info' };
  };
}

import { useNavigation } from '@react-navigation/native';
import { LIMITS } from '@showroom/domain/limits';
import { useTranslation } from 'react-i18next';

import { InlineError } from '@/components/ui/ErrorState';
import { Notice } from '@/components/ui/Notice';
import type { Navigation } from '@/navigation/routes';
import { ApiFailure } from '@/services/api';
import type { Placing } from '@/services/checkout';
import { useUser } from '@/stores/session';
import { requireSignIn } from '@/stores/signInRequest';
import { money } from '@/utils/format';

interface Props {
  placing: Placing;
  /** As the screen shows it now. */
  totalCents: number | undefined;
}

/** Why the shop did not take the order, and the way forward. */
export function Refusal({ placing: { error, variables }, totalCents }: Props) {
  const { t } = useTranslation('checkout');
  const navigation = useNavigation<Navigation>();
  const isGuest = !useUser();
  if (!(error instanceof ApiFailure) || !variables) return <InlineError error={error} />;

  const warn = (text: string, action?: { label: string; onPress: () => void }) => (
    <Notice tone="warning" text={text} action={action} testID="refusal" />
  );
  switch (error.code) {
    case 'price_changed': {
      const before = variables.totals.totalCents;
      const now = error.details.totalCents ?? before;
      // The buyer has since changed the order, and this would name a total that is gone.
      if (now !== totalCents) return null;
      return warn(t('refused.price', { before: money(before), now: money(now) }));
    }
    case 'quantity_unavailable':
      // The short lines say so themselves, for as long as they are short.
      return null;
    case 'points_unavailable':
      return warn(t('refused.points'));
    case 'invalid':
      return warn(t('refused.withdrawn'));
    case 'sign_in_required':
      if (!isGuest) return null;
      return warn(t('refused.signIn', { units: LIMITS.guestUnits }), {
        label: t('refused.signInAction'),
        onPress: () => void requireSignIn(),
      });
    case 'too_many_unpaid_orders':
      return warn(t(isGuest ? 'refused.unpaidGuest' : 'refused.unpaid'), {
        label: t('refused.myOrders'),
        onPress: () => navigation.navigate('Orders'),
      });
    default:
      return <InlineError error={error} />;
  }
}

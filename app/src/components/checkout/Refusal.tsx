import { useNavigation } from '@react-navigation/native';
import { LIMITS } from '@showroom/domain/limits';
import { sum } from '@showroom/domain/money';
import { useTranslation } from 'react-i18next';

import { CallShopButton } from '@/components/account/CallShopButton';
import { InlineError } from '@/components/ui/ErrorState';
import { Notice } from '@/components/ui/Notice';
import type { Action } from '@/components/ui/Section';
import { failureCode } from '@/i18n/errorText';
import type { Navigation } from '@/navigation/routes';
import type { Outcome } from '@/stores/checkoutMachine';
import { requireSignIn } from '@/stores/signInRequest';

import type { Review } from './review';

interface Props {
  outcome: Outcome | undefined;
  review: Review;
  /** The bar already says what has changed. */
  explained: boolean;
}

/** Why the last Confirm made no order, and the way forward. */
export function Refusal({ outcome, review: { user, lines }, explained }: Props) {
  const { t } = useTranslation('checkout');
  const navigation = useNavigation<Navigation>();
  const signIn = { label: t('refused.signInAction'), onPress: () => void requireSignIn() };
  const myOrders = { label: t('refused.myOrders'), onPress: () => navigation.navigate('Orders') };
  const warn = (text: string, action?: Action) => (
    <Notice tone="warning" text={text} action={action} testID="refusal" />
  );

  if (outcome?.kind === 'neverArrived') return warn(t('refused.neverArrived'));
  if (outcome?.kind === 'forgotten') return warn(t('refused.forgotten'), myOrders);
  if (outcome?.kind !== 'refused') return null;
  switch (failureCode(outcome.error)) {
    case 'price_changed':
    case 'quantity_unavailable':
    case 'points_unavailable':
    case 'invalid':
      return explained ? null : warn(t('refused.changed'));
    case 'unauthenticated':
      // The bar says so for as long as the buyer is signed out.
      return null;
    case 'sign_in_required':
      if (user) return null;
      return sum(lines, (line) => line.qty) > LIMITS.guestUnits
        ? warn(t('refused.signIn', { units: LIMITS.guestUnits }), signIn)
        : warn(t('refused.busyNetwork'), signIn);
    case 'too_many_unpaid_orders':
      return warn(t(user ? 'refused.waiting' : 'refused.waitingGuest'), myOrders);
    case 'forbidden':
      return (
        <Notice tone="error" text={t('refused.blocked')} testID="refusal">
          <CallShopButton />
        </Notice>
      );
    default:
      return <InlineError error={outcome.error} />;
  }
}

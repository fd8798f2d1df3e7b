import { LIMITS } from '@showroom/domain/limits';
import { useTranslation } from 'react-i18next';

import { useCartNews } from '@/components/cart/cartNews';
import { NewsNotice } from '@/components/cart/NewsNotice';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useKeyboardOpen } from '@/hooks/useKeyboardOpen';
import { useTimeToRead } from '@/hooks/useTimeToRead';
import { useCheckout } from '@/stores/checkout';
import { requireSignIn } from '@/stores/signInRequest';
import { money } from '@/utils/format';
import { ltr } from '@/utils/ltr';

import { ChoiceSummary, type FormPart } from './ChoiceSummary';
import { Refusal } from './Refusal';
import type { Review } from './review';
import { TermsLine } from './TermsLine';

interface Props {
  review: Review;
  onConfirm: () => void;
  onShow: (part: FormPart) => void;
}

function useNews({ news }: Review): string[] {
  const { t } = useTranslation('checkout');
  const { outcome } = useCheckout();
  const figures = news.figures.map(({ figure, before, now }) => {
    const text = figure === 'pointsUsed' ? String : money;
    return t(`news.${figure}`, { before: text(before), now: text(now) });
  });
  const earlier = outcome?.kind === 'placed' && outcome.newCheckout && outcome.order;
  return [
    ...(earlier ? [t('news.secondOrder', { number: ltr(earlier.number) })] : []),
    ...useCartNews(news.cart),
    ...(news.placeEdited ? [t('news.place')] : []),
    ...figures,
  ];
}

/** What stands between the buyer and the order; the first, if there are several. */
function useObstacle({ short, tooManyLines, choices }: Review): string | undefined {
  const { t } = useTranslation(['checkout', 'cart']);
  const [withdrawn] = choices.withdrawn;
  if (short) return t('refused.quantity');
  if (tooManyLines) return t('cart:tooManyLines', { most: LIMITS.orderLines });
  return withdrawn && t(`withdrawn.${withdrawn}`);
}

/** The button, and beside it all that the buyer must know before pressing it. */
export function ConfirmBar({ review, onConfirm, onShow }: Props) {
  const { t } = useTranslation('checkout');
  const { phase, outcome } = useCheckout();
  const { totals, choices, feeUnknown, blocked } = review;
  const { sessionEnded } = review.news;
  const news = useNews(review);
  const obstacle = useObstacle(review);
  const unasked = outcome?.kind === 'neverArrived' || outcome?.kind === 'forgotten';
  const hasNotices = news.length > 0 || sessionEnded || !!obstacle || !!outcome;
  // Above a keyboard there is no room for notices and fields both, and the button never shows alone.
  const typing = useKeyboardOpen();
  const hidden = typing && hasNotices;
  const reading = useTimeToRead(
    hidden ? '' : [...news, sessionEnded || '', unasked || ''].join(''),
  );
  if (hidden) return null;

  return (
    <>
      {sessionEnded ? (
        <Notice
          tone="warning"
          text={t('sessionEnded')}
          action={{ label: t('refused.signInAction'), onPress: () => void requireSignIn() }}
          testID="session-ended"
        />
      ) : (
        obstacle && <Notice tone="error" text={obstacle} testID="obstacle" />
      )}
      <NewsNotice sentences={news} />
      <Refusal outcome={outcome} review={review} explained={blocked || news.length > 0} />
      <ChoiceSummary choices={choices} onShow={onShow} />
      <Button
        label={feeUnknown ? t('confirm') : t('confirmFor', { amount: money(totals.totalCents) })}
        busy={phase !== 'choosing'}
        disabled={phase === 'choosing' && (blocked || reading)}
        onPress={onConfirm}
        testID="confirm-order"
      />
      {!typing && <TermsLine />}
    </>
  );
}

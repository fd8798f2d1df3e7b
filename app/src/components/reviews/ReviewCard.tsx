import type { Review } from '@showroom/domain/api/account';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Caption } from '@/components/ui/Caption';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Row } from '@/components/ui/Stack';
import { Stars } from '@/components/ui/Stars';
import { useDates } from '@/hooks/useDates';
import { useHideReview } from '@/services/reviews';
import { useUser } from '@/stores/session';
import { isolate } from '@/utils/ltr';

function HideButton({ reviewId }: { reviewId: string }) {
  const { t } = useTranslation('product');
  const [asking, setAsking] = useState(false);
  const hide = useHideReview();
  return (
    <>
      <Button variant="link" label={t('reviews.hide')} onPress={() => setAsking(true)} />
      <ConfirmSheet
        danger
        visible={asking}
        title={t('reviews.hideTitle')}
        text={t('reviews.hideText')}
        confirmLabel={t('reviews.hideConfirm')}
        busy={hide.isPending}
        error={hide.error}
        onConfirm={() => hide.mutate(reviewId, { onSuccess: () => setAsking(false) })}
        onClose={() => setAsking(false)}
      />
    </>
  );
}

export function ReviewCard({ review }: { review: Review }) {
  const { t } = useTranslation('product');
  const dates = useDates();
  const staff = useUser()?.role === 'staff';
  return (
    <Card gap="sm" testID="review">
      <Row>
        <Caption
          title={review.firstName ?? t('reviews.buyer')}
          detail={dates.date(review.createdAt)}
        />
        <Stars value={review.stars} />
        {staff && <HideButton reviewId={review.id} />}
      </Row>
      {!!review.text && <AppText>{isolate(review.text)}</AppText>}
    </Card>
  );
}

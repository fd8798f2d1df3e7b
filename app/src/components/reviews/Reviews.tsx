import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { InlineError } from '@/components/ui/ErrorState';
import { Section } from '@/components/ui/Section';
import { ShowMore } from '@/components/ui/ShowMore';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { allItems } from '@/services/paging';
import { useReviews } from '@/services/reviews';
import { RatingSummary } from './RatingSummary';
import { ReviewCard } from './ReviewCard';
import { WriteReview } from './WriteReview';

export const Reviews = memo(function Reviews({ productId }: { productId: string }) {
  const { t } = useTranslation(['product', 'common']);
  const query = useReviews(productId);
  const { data, error } = query;
  const first = data?.pages[0];

  return (
    <Section title={t('reviews.title')}>
      {!data && !error && <ListSkeleton rows={1} />}
      {first &&
        (first.starCounts.some(Boolean) ? (
          <RatingSummary starCounts={first.starCounts} />
        ) : (
          <AppText color="quiet">{t('reviews.none')}</AppText>
        ))}
      {first?.canReview && <WriteReview productId={productId} />}
      {data && allItems(data).map((review) => <ReviewCard key={review.id} review={review} />)}
      {!data && <InlineError error={error} onRetry={() => void query.refetch()} />}
      {query.isFetchNextPageError && <InlineError error={error} />}
      <ShowMore query={query} />
    </Section>
  );
});

// The product page's heavy parts. A phone has them on board; a browser sells the piece first.
import { WriteReview } from '@/components/reviews/WriteReview';
import * as gestures from './gestures';

export const useGestures = (): typeof gestures | undefined => gestures;

export const useReviewForm = (): { WriteReview: typeof WriteReview } | undefined => ({
  WriteReview,
});

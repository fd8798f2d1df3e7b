// A phone has all its code on board. A browser sells the piece before these have downloaded.
import { Reviews } from '@/components/reviews/Reviews';

export const useReviewsPart = (): { Reviews: typeof Reviews } | undefined => ({ Reviews });

export const useHasCheckout = () => true;

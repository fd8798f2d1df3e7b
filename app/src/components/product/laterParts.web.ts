import { chunks } from '@/navigation/chunks.web';

export const useReviewsPart = () => chunks.later.useChunk().module;

export const useHasCheckout = () => chunks.buying.useChunk(({ module }) => !!module);

import { PICTURE_WIDTHS, nearestPictureWidth } from '@showroom/domain/pictures';
import { skipToken, useQuery } from '@tanstack/react-query';

import { fetchPicture } from './fetchPicture';

/**
 * A receipt or a return photo as a data URI, by default at its largest. It is held in memory only,
 * and forgotten at sign-out.
 */
export function usePrivatePicture(
  imageKey: string | null | undefined,
  { orderId, pixels = Math.max(...PICTURE_WIDTHS) }: { orderId?: string; pixels?: number } = {},
) {
  const w = nearestPictureWidth(pixels);
  return useQuery({
    queryKey: ['private-picture', imageKey, w],
    queryFn: imageKey ? ({ signal }) => fetchPicture(imageKey, w, { orderId, signal }) : skipToken,
    staleTime: Infinity,
  });
}

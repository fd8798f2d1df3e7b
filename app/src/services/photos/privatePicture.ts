import { PICTURE_WIDTHS, nearestPictureWidth } from '@showroom/domain/pictures';
import { useQuery } from '@tanstack/react-query';

import { fetchPicture } from './fetchPicture';

/**
 * A receipt or a return photo as a data URI, by default at its largest. It is held in memory only,
 * and forgotten at sign-out.
 */
export function usePrivatePicture(
  imageKey: string,
  { orderId, pixels = Math.max(...PICTURE_WIDTHS) }: { orderId?: string; pixels?: number } = {},
) {
  const w = nearestPictureWidth(pixels);
  return useQuery({
    queryKey: ['private-picture', imageKey, w],
    queryFn: ({ signal }) => fetchPicture(imageKey, w, { orderId, signal }),
    staleTime: Infinity,
  });
}

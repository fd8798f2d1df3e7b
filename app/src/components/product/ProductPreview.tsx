import { useMemo } from 'react';
import { Picture } from '@/components/catalogue/Picture';
import { ListSkeleton, Loading, Skeleton } from '@/components/ui/Skeleton';
import { Stack } from '@/components/ui/Stack';
import { useLocalName } from '@/i18n/language';
import { glimpseOf } from '@/services/product';
import { space } from '@/theme';
import { Headline } from './Headline';
import { PhotoFrame, usePhotoWidth } from './PhotoFrame';

/** The page while it loads: filled from the card that was tapped, where there was one. */
export function ProductPreview({ variantId }: { variantId?: string }) {
  const nameOf = useLocalName();
  const width = usePhotoWidth();
  const glimpse = useMemo(() => (variantId ? glimpseOf(variantId) : undefined), [variantId]);
  return (
    <Stack gap="ms">
      <PhotoFrame>
        {glimpse && (
          <Picture imageKey={glimpse.imageKey} blurhash={glimpse.blurhash} width={width} />
        )}
      </PhotoFrame>
      {glimpse ? (
        <Headline name={nameOf(glimpse)} price={glimpse} />
      ) : (
        <Loading>
          <Skeleton width="60%" height={space.xl} />
          <Skeleton width="30%" height={space.lg} />
        </Loading>
      )}
      <ListSkeleton rows={2} />
    </Stack>
  );
}

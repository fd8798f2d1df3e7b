import { useMemo } from 'react';
import { Picture } from '@/components/catalogue/Picture';
import { ListSkeleton, Loading, Skeleton } from '@/components/ui/Skeleton';
import { useLocalName } from '@/i18n/language';
import { glimpseOf } from '@/services/product';
import { space } from '@/theme';
import { Headline } from './Headline';
import { PhotoFrame, ProductLayout, useProductLayout } from './ProductLayout';

/** The page while it loads: filled from the card that was tapped, where there was one. */
export function ProductPreview({ variantId }: { variantId?: string }) {
  const nameOf = useLocalName();
  const width = useProductLayout().photoWidth;
  const glimpse = useMemo(() => (variantId ? glimpseOf(variantId) : undefined), [variantId]);
  const headline = glimpse ? (
    <Headline name={nameOf(glimpse)} price={glimpse} />
  ) : (
    <Loading>
      <Skeleton width="60%" height={space.xl} />
      <Skeleton width="30%" height={space.lg} />
    </Loading>
  );
  return (
    <ProductLayout
      photos={
        <PhotoFrame>
          {glimpse && (
            <Picture imageKey={glimpse.imageKey} blurhash={glimpse.blurhash} width={width} />
          )}
        </PhotoFrame>
      }
      choices={
        <>
          {headline}
          <ListSkeleton rows={2} />
        </>
      }
    />
  );
}

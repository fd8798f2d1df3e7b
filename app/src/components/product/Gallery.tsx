import { PICTURE_WIDTHS } from '@showroom/domain/pictures';
import { photosOf } from '@showroom/domain/variantPhotos';
import clamp from 'lodash/clamp';
import { memo, useCallback, useState, type KeyboardEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DiscountBadge } from '@/components/catalogue/DiscountBadge';
import { OtherFabricBadge } from '@/components/catalogue/OtherFabricBadge';
import { Picture, pictureUrl } from '@/components/catalogue/Picture';
import type { PagerProps } from '@/components/photos/Pager';
import { useGestures } from '@/components/photos/useGestures';
import { Row } from '@/components/ui/Stack';
import { useForwardSign } from '@/i18n/language';
import { mediaUrl } from '@/services/api';
import { space } from '@/theme';
import { useChoice } from './Choice';
import { GalleryControls } from './GalleryControls';
import { GalleryPhoto, usePhotoLabel } from './GalleryPhoto';
import { GalleryStrip } from './GalleryStrip';
import { PhotoFrame, useProductLayout } from './ProductLayout';
import { SaleClock } from './SaleClock';
import { usePrefetchedPhotos } from './usePrefetchedPhotos';

const SHARPEST = Math.max(...PICTURE_WIDTHS);
const ARROWS: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1 };

/** Stays as it is through a change of variant, since each photo reads the choice for itself. */
const Photos = memo(function Photos(props: Omit<PagerProps, 'renderPage'>) {
  const { count, index, width } = props;
  const gestures = useGestures();
  const photo = (page: number) => (
    <GalleryPhoto page={page} inView={page === index} width={width} />
  );
  if (count === 0) return <Picture imageKey={null} width={width} />;
  return gestures ? <gestures.SwipedPhotos {...props} renderPage={photo} /> : photo(index);
});

function FullScreen(props: { width: number; startAt: number; onClose: (page: number) => void }) {
  const { width, ...viewer } = props;
  const { product, variant } = useChoice();
  const labelOf = usePhotoLabel(product, variant);
  const photos = photosOf(variant).map((key, page) => ({
    source: mediaUrl(key, SHARPEST),
    placeholder: pictureUrl(key, width),
    label: labelOf(page),
  }));
  const gestures = useGestures();
  return gestures && <gestures.PhotoViewer photos={photos} {...viewer} />;
}

export function Gallery() {
  const { product, variant, tap } = useChoice();
  const { t } = useTranslation('product');
  const { photoWidth: width, sideBySide } = useProductLayout();
  const forward = useForwardSign();
  const count = photosOf(variant).length;
  usePrefetchedPhotos(product.variants, variant, tap?.axis, width);

  const [viewing, setViewing] = useState(false);
  const [turned, setTurned] = useState(0);
  const [shownId, setShownId] = useState(variant.id);
  if (shownId !== variant.id) {
    setShownId(variant.id);
    setTurned(0);
  }
  const index = clamp(turned, 0, Math.max(0, count - 1));
  const view = useCallback(() => setViewing(true), []);

  const onKeyDown = ({ key }: KeyboardEvent) => setTurned(index + (ARROWS[key] ?? 0) * forward);

  return (
    <>
      <PhotoFrame role="group" aria-label={t('photos.title')} testID="gallery" {...{ onKeyDown }}>
        <Photos count={count} index={index} onIndexChange={setTurned} width={width} onTap={view} />
        {(variant.compareAtCents || variant.borrowedPhoto) && (
          <Row wrap gap="xs" style={styles.offer}>
            <DiscountBadge
              priceCents={variant.priceCents}
              compareAtCents={variant.compareAtCents}
            />
            {variant.saleEndsAt && <SaleClock endsAt={variant.saleEndsAt} />}
            {variant.borrowedPhoto && <OtherFabricBadge {...variant.borrowedPhoto} />}
          </Row>
        )}
        <GalleryControls count={count} index={index} onEnlarge={view} />
      </PhotoFrame>
      {sideBySide && count > 1 && (
        <GalleryStrip photos={photosOf(variant)} index={index} onTurn={setTurned} />
      )}
      {viewing && (
        <FullScreen
          width={width}
          startAt={index}
          onClose={(page) => {
            setTurned(page);
            setViewing(false);
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  offer: { position: 'absolute', top: space.md, start: space.ms, end: 56, pointerEvents: 'none' },
});

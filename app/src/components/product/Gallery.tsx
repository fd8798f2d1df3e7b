import { PICTURE_WIDTHS } from '@showroom/domain/pictures';
import clamp from 'lodash/clamp';
import { useCallback, useDeferredValue, useState, type KeyboardEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { DiscountBadge } from '@/components/catalogue/DiscountBadge';
import { Picture, pictureUrl } from '@/components/catalogue/Picture';
import { Pager, useForwardSign } from '@/components/photos/Pager';
import { PhotoViewer } from '@/components/photos/PhotoViewer';
import { Row } from '@/components/ui/Stack';
import { useSettled } from '@/hooks/useSettled';
import { useLocalName, useOptionsText } from '@/i18n/language';
import { mediaUrl } from '@/services/api';
import { space } from '@/theme';
import { useChoice } from './Choice';
import { FetchedPhoto } from './FetchedPhoto';
import { GalleryControls } from './GalleryControls';
import { PhotoFrame, usePhotoWidth } from './PhotoFrame';
import { SaleClock } from './SaleClock';
import { usePrefetchedPhotos } from './usePrefetchedPhotos';
import { photosOf } from './variantFacts';

const SHARPEST = Math.max(...PICTURE_WIDTHS);
const ARROWS: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1 };

export function Gallery() {
  const { product, variant, held } = useChoice();
  const { t } = useTranslation('product');
  const width = usePhotoWidth();
  const forward = useForwardSign();
  const names = { name: useLocalName()(product), options: useOptionsText()(variant) };
  const keys = photosOf(variant);
  const lingering = useSettled(variant.id) === variant.id;
  const isOnDevice = usePrefetchedPhotos(product.variants, variant, held, width);
  const heartOf = useDeferredValue(variant.id);

  const [viewing, setViewing] = useState(false);
  const [turned, setTurned] = useState(0);
  const [shownId, setShownId] = useState(variant.id);
  if (shownId !== variant.id) {
    setShownId(variant.id);
    setTurned(0);
  }
  const index = clamp(turned, 0, Math.max(0, keys.length - 1));
  const view = useCallback(() => setViewing(true), []);

  const labelOf = (page: number) =>
    t(page < variant.imageKeys.length ? 'photos.studio' : 'photos.room', names);

  function renderPage(page: number) {
    const key = keys[page];
    // The other photos wait until the buyer stays on this variant.
    if (!key || (page !== index && !lingering)) return null;
    return (
      <View style={StyleSheet.absoluteFill} testID={page === index ? 'product-photo' : undefined}>
        {isOnDevice(key) ? (
          <FetchedPhoto url={pictureUrl(key, width)} label={labelOf(page)} />
        ) : (
          <Picture
            imageKey={key}
            blurhash={product.blurhashes[key]}
            width={width}
            label={labelOf(page)}
            priority={page === index ? 'high' : 'low'}
            loading="eager"
            draggable={false}
          />
        )}
      </View>
    );
  }

  const onKeyDown = ({ key }: KeyboardEvent) => setTurned(index + (ARROWS[key] ?? 0) * forward);

  return (
    <>
      <PhotoFrame role="group" aria-label={t('photos.title')} testID="gallery" {...{ onKeyDown }}>
        {keys.length === 0 ? (
          <Picture imageKey={null} width={width} />
        ) : (
          <GestureHandlerRootView>
            <Pager
              count={keys.length}
              index={index}
              onIndexChange={setTurned}
              width={width}
              renderPage={renderPage}
              onTap={view}
            />
          </GestureHandlerRootView>
        )}
        <Row wrap gap="xs" style={styles.offer}>
          <DiscountBadge priceCents={variant.priceCents} compareAtCents={variant.compareAtCents} />
          {variant.saleEndsAt && <SaleClock endsAt={variant.saleEndsAt} />}
        </Row>
        <GalleryControls variantId={heartOf} count={keys.length} index={index} onEnlarge={view} />
      </PhotoFrame>
      {viewing && (
        <PhotoViewer
          photos={keys.map((key, page) => ({
            source: mediaUrl(key, SHARPEST),
            placeholder: pictureUrl(key, width),
            label: labelOf(page),
          }))}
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

import { Image, type ImageProps } from 'expo-image';
import clamp from 'lodash/clamp';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Modal, StyleSheet, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { DirectionView } from '@/i18n/DirectionView';
import { useForwardSign } from '@/i18n/language';
import { colors, radius, space } from '@/theme';
import { Pager } from './Pager';
import { useDesktopInput } from './useDesktopInput';
import { useZoom } from './useZoom';
import { ZoomArea } from './ZoomArea';

const ZOOM_STEP = 1.6;
const KEY_STEP = 80;

interface ViewedPhoto extends Pick<ImageProps, 'source' | 'placeholder' | 'cachePolicy'> {
  /** Read out in place of the photo. */
  label: string;
}

interface Props {
  photos: readonly ViewedPhoto[];
  startAt?: number;
  /** Given the photo that was in view. */
  onClose: (index: number) => void;
}

/** Photos over the whole screen, to zoom into. Render it only while it is open. */
export function PhotoViewer({ photos, startAt = 0, onClose }: Props) {
  const { t } = useTranslation(['product', 'common']);
  const insets = useSafeAreaInsets();
  const frame = useWindowDimensions();
  const forward = useForwardSign();
  const [index, setIndex] = useState(startAt);
  const [ratios, setRatios] = useState<Record<number, number>>({});
  const [failed, setFailed] = useState<number[]>([]);
  const { zoomer, zoomed } = useZoom(frame, ratios[index]);
  const last = photos.length - 1;

  function turnTo(page: number) {
    zoomer.fit();
    setIndex(clamp(page, 0, last));
  }
  const zoomIn = () => zoomer.scaleBy(ZOOM_STEP, undefined, true);
  const zoomOut = () => zoomer.scaleBy(1 / ZOOM_STEP, undefined, true);
  const look = (x: number, y: number) =>
    zoomed ? zoomer.moveBy({ x: -x * KEY_STEP, y: -y * KEY_STEP }) : turnTo(index + x * forward);
  const keys: Record<string, () => void> = {
    ArrowLeft: () => look(-1, 0),
    ArrowRight: () => look(1, 0),
    ArrowUp: () => look(0, -1),
    ArrowDown: () => look(0, 1),
    '+': zoomIn,
    '=': zoomIn,
    '-': zoomOut,
    '0': () => zoomer.fit(true),
  };
  useDesktopInput({
    onKey: (key) => {
      keys[key]?.();
      return key in keys;
    },
    onWheel: zoomer.scaleBy,
  });

  function renderPage(page: number) {
    const photo = photos[page];
    if (!photo) return null;
    const { label, ...image } = photo;
    const transform = page === index ? zoomer.transform : [];
    return (
      <Animated.View style={[styles.fill, { transform }]} testID={`viewed-photo-${page}`}>
        <Image
          {...image}
          accessibilityLabel={label}
          contentFit="contain"
          placeholderContentFit="contain"
          allowDownscaling={false}
          draggable={false}
          onLoad={({ source }) =>
            setRatios((known) => ({ ...known, [page]: source.width / source.height }))
          }
          onError={() => setFailed((pages) => [...pages, page])}
          style={styles.fill}
        />
      </Animated.View>
    );
  }

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('photos.title')}
      onRequestClose={() => onClose(index)}
    >
      <DirectionView style={[styles.fill, styles.ground]} testID="photo-viewer">
        <GestureHandlerRootView style={styles.fill}>
          <ZoomArea zoomer={zoomer} zoomed={zoomed}>
            <Pager
              count={photos.length}
              index={index}
              onIndexChange={turnTo}
              width={frame.width}
              swipeable={!zoomed}
              renderPage={renderPage}
            />
          </ZoomArea>
        </GestureHandlerRootView>
        <Row spread style={[styles.bar, { top: insets.top }]}>
          <IconButton
            icon={X}
            label={t('common:close')}
            ground="scrim"
            onPress={() => onClose(index)}
          />
          <AppText variant="caption" aria-live="polite" style={styles.position}>
            {failed.includes(index)
              ? t('common:photoFailed')
              : t('photos.position', { number: index + 1, total: photos.length })}
          </AppText>
        </Row>
        <Row gap="ms" style={[styles.bar, styles.tools, { bottom: insets.bottom }]}>
          {last > 0 && (
            <IconButton
              {...tool}
              icon={ChevronLeft}
              mirror
              label={t('photos.previous')}
              disabled={index === 0}
              onPress={() => turnTo(index - 1)}
            />
          )}
          <IconButton {...tool} icon={ZoomOut} label={t('photos.zoomOut')} onPress={zoomOut} />
          <IconButton {...tool} icon={ZoomIn} label={t('photos.zoomIn')} onPress={zoomIn} />
          {last > 0 && (
            <IconButton
              {...tool}
              icon={ChevronRight}
              mirror
              label={t('photos.next')}
              disabled={index === last}
              onPress={() => turnTo(index + 1)}
            />
          )}
        </Row>
      </DirectionView>
    </Modal>
  );
}

const tool = { ground: 'raised' } as const;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  ground: { backgroundColor: colors.page },
  bar: { position: 'absolute', start: 0, end: 0, padding: space.md, pointerEvents: 'box-none' },
  tools: { justifyContent: 'center' },
  position: {
    overflow: 'hidden',
    paddingHorizontal: space.ms,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.scrim,
  },
});

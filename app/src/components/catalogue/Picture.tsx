import { FRAME_RATIO } from '@showroom/domain/pictures';
import { Image, type ImageProps } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Hint } from '@/components/ui/Hint';
import { Icon } from '@/components/ui/Icon';
import { firstPicture } from '@/firstView/handover';
import { useOnline } from '@/hooks/useOnline';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { mediaUrl } from '@/services/api';
import { noteReachability } from '@/services/connectivity';
import { colors, space } from '@/theme';

/** Denser pictures cost bytes that the eye does not repay. */
const MAX_DENSITY = 2;
const BACKDROP_BLUR = 24;
const ROOM_FOR_WORDS = 120;

/** The address of the stored size that suits a picture shown `width` points wide. */
export const pictureUrl = (imageKey: string, width: number, framed = true) =>
  mediaUrl(imageKey, width * Math.min(PixelRatio.get(), MAX_DENSITY), framed);

type Passed = 'contentFit' | 'priority' | 'draggable' | 'loading';

interface Props extends Pick<ImageProps, Passed> {
  imageKey: string | null | undefined;
  blurhash?: string | null;
  /** As shown, in points. It also decides which stored size is fetched. */
  width: number;
  /** Best left out: the server then frames the picture, and a studio shot's backdrop has no seam. */
  height?: number;
  /** Left out where the text beside the picture already names it. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function Picture({ imageKey, blurhash, width, height, label = '', style, ...props }: Props) {
  const { t } = useTranslation();
  const still = useReducedMotion();
  // A failure holds for one picture in one state of the line, so it is retried on reconnection.
  const attempt = `${imageKey} ${useOnline()}`;
  const [failedAttempt, setFailedAttempt] = useState<string>();
  const framed = height === undefined;
  const url =
    imageKey && failedAttempt !== attempt ? pictureUrl(imageKey, width, framed) : undefined;

  return (
    <View style={[styles.frame, { width, height: height ?? width / FRAME_RATIO }, style]}>
      {url && !framed && !props.contentFit && (
        <Image
          source={url}
          blurRadius={BACKDROP_BLUR}
          accessibilityLabel=""
          style={styles.backdrop}
        />
      )}
      {imageKey && url ? (
        <Image
          source={url}
          contentFit={framed ? 'cover' : 'contain'}
          placeholder={
            firstPicture(imageKey) ?? (blurhash ? { blurhash, width: 16, height: 12 } : null)
          }
          placeholderContentFit="cover"
          recyclingKey={imageKey}
          cachePolicy="memory-disk"
          transition={still ? 0 : 150}
          accessibilityLabel={label}
          onError={() => {
            setFailedAttempt(attempt);
            noteReachability(false);
          }}
          style={StyleSheet.absoluteFill}
          {...props}
        />
      ) : (
        <>
          <Icon icon={ImageOff} color="quiet" />
          {width >= ROOM_FOR_WORDS && (
            <Hint align="center">{t(imageKey ? 'photoFailed' : 'noPhoto')}</Hint>
          )}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: -BACKDROP_BLUR, opacity: 0.35 },
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    overflow: 'hidden',
    // A browser drops a tap whose target, such as a picture that has just failed, is replaced.
    pointerEvents: 'box-only',
    backgroundColor: colors.raised,
  },
});

import { PICTURE_WIDTHS, nearestPictureWidth } from '@showroom/domain/pictures';
import { skipToken, useQuery } from '@tanstack/react-query';
import { Image, type ImageProps } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { fetchPicture } from '@/services/photos/fetchPicture';
import { colors, radius } from '@/theme';

const DENSITY = 2;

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

interface Props extends Pick<ImageProps, 'contentFit' | 'testID'> {
  imageKey: string;
  /** A guest sees the picture with this order's token. */
  orderId?: string;
  label: string;
  width: number;
  height?: number;
  style?: StyleProp<ViewStyle>;
}

export function PrivatePicture(props: Props) {
  const { imageKey, orderId, label, width, height = width, style, ...image } = props;
  const { t } = useTranslation();
  const { data, error } = usePrivatePicture(imageKey, { orderId, pixels: width * DENSITY });
  return (
    <View style={[styles.frame, { width, height }, style]}>
      {data ? (
        <Image
          source={data}
          cachePolicy="none"
          accessibilityLabel={label}
          style={StyleSheet.absoluteFill}
          {...image}
        />
      ) : (
        <View role="img" aria-label={`${label}: ${t(error ? 'photoFailed' : 'loading')}`}>
          {error ? (
            <Icon icon={ImageOff} color="quiet" />
          ) : (
            <ActivityIndicator aria-hidden color={colors.quiet} />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.button,
    backgroundColor: colors.raised,
  },
});

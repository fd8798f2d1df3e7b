import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { usePrivatePicture } from '@/services/photos/privatePicture';
import { colors, radius } from '@/theme';

const DENSITY = 2;

interface Props {
  imageKey: string;
  /** A guest sees the picture with this order's token. */
  orderId?: string;
  label: string;
  width: number;
  height?: number;
}

export function PrivatePicture({ imageKey, orderId, label, width, height = width }: Props) {
  const { t } = useTranslation();
  const { data, error } = usePrivatePicture(imageKey, { orderId, pixels: width * DENSITY });
  return (
    <View style={[styles.frame, { width, height }]}>
      {data ? (
        <Image
          source={data}
          cachePolicy="none"
          accessibilityLabel={label}
          style={StyleSheet.absoluteFill}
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

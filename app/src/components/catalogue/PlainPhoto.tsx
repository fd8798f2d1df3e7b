import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

export interface PlainPhotoProps {
  url: string;
  label: string;
}

/** Fills its parent with no placeholder and no fade, so a photo on the device shows at once. */
export const PlainPhoto = ({ url, label }: PlainPhotoProps) => (
  <Image
    source={url}
    accessibilityLabel={label}
    cachePolicy="memory-disk"
    style={StyleSheet.absoluteFill}
  />
);

import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

export interface FetchedPhotoProps {
  url: string;
  label: string;
}

/** A photo that is on the device already, shown with no placeholder and no fade. */
export const FetchedPhoto = ({ url, label }: FetchedPhotoProps) => (
  <Image
    source={url}
    accessibilityLabel={label}
    cachePolicy="memory-disk"
    style={StyleSheet.absoluteFill}
  />
);

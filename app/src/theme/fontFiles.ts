import { ElMessiri_700Bold } from '@expo-google-fonts/el-messiri/700Bold';
import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold';

/** By family name: an asset on a phone, an address on the web. */
export const fontFiles = {
  'shop-heading': ElMessiri_700Bold,
  'shop-body': IBMPlexSansArabic_400Regular,
  'shop-strong': IBMPlexSansArabic_600SemiBold,
};

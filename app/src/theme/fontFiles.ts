import { ElMessiri_700Bold } from '@expo-google-fonts/el-messiri/700Bold';
import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold';
import { FontDisplay, loadAsync } from 'expo-font';

/** Registers each face as `shop-<face>`. */
export const fetchFontFiles = () =>
  loadAsync({
    'shop-heading': { uri: ElMessiri_700Bold, display: FontDisplay.SWAP },
    'shop-body': { uri: IBMPlexSansArabic_400Regular, display: FontDisplay.SWAP },
    'shop-strong': { uri: IBMPlexSansArabic_600SemiBold, display: FontDisplay.SWAP },
  });

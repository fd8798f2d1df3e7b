import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';

const page = '#1C1410';
const action = '#E8845C';

/** The shop's address, as a phone reaches it. The web app always calls its own origin. */
const shopUrl = process.env.SHOWROOM_URL;
const appId = process.env.SHOWROOM_APP_ID ?? 'com.example.showroom';

const config: ExpoConfig = {
  name: 'المعرض',
  slug: 'showroom',
  version: '2.0.0',
  scheme: 'showroom',
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: page,
  icon: './assets/icon.png',
  extra: { shopUrl },
  ios: {
    bundleIdentifier: appId,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleDevelopmentRegion: 'ar',
      // The share sheet's "Save Image" fails without it.
      NSPhotoLibraryAddUsageDescription: 'نحفظ رمز الدفع في صورك لتفتحه من تطبيق التحويل.',
    },
  },
  android: {
    package: appId,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: page },
    // Expo's template asks for these. Writing to storage stays: the camera needs it up to Android 9.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    // The iOS 27 SDK refuses to launch an app that has no scene manifest.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 220, backgroundColor: page }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'نستخدم الكاميرا لتصوير إيصال التحويل أو القطعة التي تريد إرجاعها.',
        photosPermission: 'نفتح صورك لتختار إيصال التحويل أو صورة القطعة التي تريد إرجاعها.',
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-notifications', { icon: './assets/notification.png', color: action }],
    'expo-background-task',
  ],
};

// expo-notifications asks for Apple's push service, and the shop's notices never go through it.
export default withEntitlementsPlist(config, (mod) => {
  delete mod.modResults['aps-environment'];
  return mod;
});

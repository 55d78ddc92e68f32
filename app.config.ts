import type { ExpoConfig } from 'expo/config';

import englishPermissions from './locales/en/permissions.json';

const ACCENT = '#6A48F5';
const reasons = englishPermissions.ios;

const config: ExpoConfig = {
  name: 'Kurinji',
  slug: 'kurinji',
  scheme: 'kurinji',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  locales: { en: './locales/en/permissions.json', ta: './locales/ta/permissions.json' },
  ios: { bundleIdentifier: 'app.kurinji', infoPlist: { CFBundleAllowMixedLocalizations: true } },
  android: {
    package: 'app.kurinji',
    // A cloud backup would copy the cached chats off the phone.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/images/adaptive-icon.png', backgroundColor: ACCENT },
    blockedPermissions: [
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_CONTACTS',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { output: 'single', favicon: './assets/images/favicon.png' },
  experiments: { typedRoutes: true, reactCompiler: true },
  plugins: [
    'expo-router',
    '@react-native-community/datetimepicker',
    ['expo-localization', { supportedLocales: ['en', 'ta'] }],
    [
      'expo-splash-screen',
      { image: './assets/images/splash-icon.png', imageWidth: 160, backgroundColor: ACCENT },
    ],
    ['expo-notifications', { icon: './assets/images/splash-icon.png', color: ACCENT }],
    [
      'expo-secure-store',
      { configureAndroidBackup: false, faceIDPermission: reasons.NSFaceIDUsageDescription },
    ],
    ['expo-local-authentication', { faceIDPermission: reasons.NSFaceIDUsageDescription }],
    ['expo-contacts', { contactsPermission: reasons.NSContactsUsageDescription }],
    [
      'expo-camera',
      {
        cameraPermission: reasons.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: reasons.NSPhotoLibraryUsageDescription,
        cameraPermission: reasons.NSCameraUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: reasons.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
  ],
};

export default config;

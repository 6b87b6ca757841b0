import type { ExpoConfig } from 'expo/config';
import { withGradleProperties } from 'expo/config-plugins';

const BLUE = '#2563EB';
const APP_ID = process.env.APP_ID ?? 'uz.retailcrm.app';
const CAMERA = 'The camera scans product barcodes.';

const config: ExpoConfig = {
  name: 'Retail CRM',
  slug: 'retail-crm',
  scheme: 'retail-crm',
  version: '0.1.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
      NSLocalNetworkUsageDescription: "The app connects to your shop's server.",
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: BLUE },
    // A restored backup would bring back an old queue and old receipt numbers.
    allowBackup: false,
    blockedPermissions: [
      'SYSTEM_ALERT_WINDOW',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SCHEDULE_EXACT_ALARM',
    ].map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', favicon: './assets/icon.png', themeColor: BLUE },
  extra: { serverAddress: process.env.SERVER_ADDRESS },
  plugins: [
    'expo-router',
    'expo-localization',
    '@react-native-community/datetimepicker',
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: BLUE }],
    ['expo-camera', { cameraPermission: CAMERA }],
    [
      'expo-image-picker',
      { cameraPermission: CAMERA, photosPermission: 'Photos that you pick are sent to the team chat.' },
    ],
    [
      'expo-audio',
      { microphonePermission: "Talk sends your voice to a camera's speaker.", enableBackgroundPlayback: false },
    ],
    ['expo-local-authentication', { faceIDPermission: 'Face ID unlocks the till.' }],
    ['expo-secure-store', { configureAndroidBackup: false }],
    [
      'expo-build-properties',
      {
        android: {
          // Notifee ships its core as a local Maven repository, which on-demand configuration does not find.
          extraMavenRepos: ['../../../../node_modules/@notifee/react-native/android/libs'],
          usesCleartextTraffic: process.env.ALLOW_HTTP === 'true',
        },
      },
    ],
  ],
};

// Android's default of 6 MB for AsyncStorage holds about 20,000 products.
export default withGradleProperties(config, (gradle) => {
  const key = 'AsyncStorage_db_size_in_MB';
  gradle.modResults = gradle.modResults.filter((item) => item.type !== 'property' || item.key !== key);
  gradle.modResults.push({ type: 'property', key, value: '500' });
  return gradle;
});

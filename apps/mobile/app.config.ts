import type { ExpoConfig } from 'expo/config';

const BRAND = '#7C3AED';
const APP_ID = process.env.APP_ID ?? 'com.example.loyalty';
const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_KEY;
const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_KEY;

const config: ExpoConfig = {
  name: 'Universal Loyalty Rewards',
  slug: 'universal-loyalty-rewards',
  version: '0.1.0',
  scheme: 'loyalty',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: BRAND,
    },
    // The media library adds these whatever its options say, and the app only ever writes to it.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
    ],
  },
  web: { output: 'single', bundler: 'metro', themeColor: BRAND },
  experiments: { reactCompiler: true },
  extra: { googleMaps: { ios: Boolean(iosGoogleMapsApiKey), android: Boolean(androidGoogleMapsApiKey) } },
  plugins: [
    'expo-router',
    'expo-font',
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 240, backgroundColor: BRAND }],
    '@react-native-community/datetimepicker',
    ['expo-localization', { supportsRTL: true, supportedLocales: ['en', 'fr', 'ar'] }],
    [
      'expo-camera',
      {
        cameraPermission: 'The camera scans your customers’ loyalty cards.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Your position shows the shops near you.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-media-library',
      {
        savePhotosPermission: 'Your loyalty card is saved to your photos.',
        photosPermission: false,
        granularPermissions: [],
      },
    ],
    ['expo-notifications', { icon: './assets/notification.png', color: BRAND }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['react-native-maps', { iosGoogleMapsApiKey, androidGoogleMapsApiKey }],
  ],
};

export default config;

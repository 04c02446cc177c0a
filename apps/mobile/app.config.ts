import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Universal Loyalty Rewards',
  slug: 'universal-loyalty-rewards',
  version: '0.1.0',
  scheme: 'loyalty',
  userInterfaceStyle: 'automatic',
  web: { output: 'single', bundler: 'metro' },
  experiments: { reactCompiler: true },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-splash-screen',
    '@react-native-community/datetimepicker',
    ['expo-localization', { supportsRTL: true, supportedLocales: ['en', 'fr', 'ar'] }],
  ],
};

export default config;

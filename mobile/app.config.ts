import type { ExpoConfig } from 'expo/config';

const NAVY = '#2B5A8C';
const APP_ID = process.env.APP_ID ?? 'app.godwit';
const CAMERA_REASON = 'Godwit uses the camera to scan boarding passes and to take trip and document photos.';

const mapKeys = {
  androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_KEY,
  iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_KEY,
};

const config: ExpoConfig = {
  name: 'Godwit',
  slug: 'godwit',
  scheme: 'godwit',
  version: '1.0.0',
  platforms: ['ios', 'android', 'web'],
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/mark.png', monochromeImage: './assets/mark.png', backgroundColor: NAVY },
  },
  web: { bundler: 'metro', output: 'single', lang: 'en-GB' },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-secure-store',
    'expo-sqlite',
    '@react-native-community/datetimepicker',
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 220, backgroundColor: NAVY }],
    ['expo-camera', { cameraPermission: CAMERA_REASON, microphonePermission: false, recordAudioAndroid: false }],
    ['react-native-maps', mapKeys],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
  extra: {
    googleMaps: { android: Boolean(mapKeys.androidGoogleMapsApiKey), ios: Boolean(mapKeys.iosGoogleMapsApiKey) },
  },
};

export default config;

import type { ExpoConfig } from 'expo/config';

const NAVY = '#2B5A8C';
const APP_ID = process.env.APP_ID ?? 'app.godwit';
const CAMERA_REASON = 'Godwit uses the camera to scan boarding passes and to take trip and document photos.';
const PHOTOS_REASON =
  'Godwit adds the pictures that you choose to a trip or a document, and pins trip photos where they were taken.';
const SAVING_REASON = 'Godwit saves a picture to your library when you choose Save Image.';
const FACE_ID_REASON = 'Godwit uses Face ID to unlock your travel documents.';

const usesAppleSignIn = process.env.EXPO_PUBLIC_APPLE_SIGN_IN === 'true';
// Google returns to the app through a scheme that is its iOS client id backwards.
const iosUrlScheme = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID?.split('.').reverse().join('.');
const googleSignIn: ExpoConfig['plugins'] = iosUrlScheme
  ? [['@react-native-google-signin/google-signin', { iosUrlScheme }]]
  : [];

const mapKeys = {
  androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_KEY,
  iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_KEY,
};

const config: ExpoConfig = {
  name: 'Godwit',
  slug: 'godwit',
  scheme: 'godwit',
  version: '1.1.0',
  platforms: ['ios', 'android', 'web'],
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    usesAppleSignIn,
    // The share sheet's Save Image writes to the library in the app's name.
    infoPlist: { NSPhotoLibraryAddUsageDescription: SAVING_REASON },
  },
  android: {
    package: APP_ID,
    permissions: ['android.permission.ACCESS_MEDIA_LOCATION'],
    // Libraries ask for these for features that Godwit doesn't use. DETECT_SCREEN_CAPTURE has to stay, or the app won't start.
    blockedPermissions: [
      'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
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
    [
      'expo-image-picker',
      { photosPermission: PHOTOS_REASON, cameraPermission: CAMERA_REASON, microphonePermission: false },
    ],
    ['expo-local-authentication', { faceIDPermission: FACE_ID_REASON }],
    ['react-native-maps', mapKeys],
    ...googleSignIn,
    ...(usesAppleSignIn ? [] : ['./plugins/without-apple-sign-in.ts']),
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
  extra: {
    googleMaps: { android: Boolean(mapKeys.androidGoogleMapsApiKey), ios: Boolean(mapKeys.iosGoogleMapsApiKey) },
  },
};

export default config;

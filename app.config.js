const path = require('node:path');

const { version } = require('./package.json');
const withAsyncStorageSize = require('./plugins/withAsyncStorageSize');
const withHealthConnectRationale = require('./plugins/withHealthConnectRationale');
const withLegacyCameraStorage = require('./plugins/withLegacyCameraStorage');

/** Raise it for each upload to either store. Release 1.0.0 is build 1. */
const BUILD_NUMBER = 2;

const LIGHT_BACKGROUND = '#FFFAF6';
const DARK_BACKGROUND = '#17141B';
const APP_ID = process.env.DAYLILY_APP_ID ?? 'app.daylily';
const PRIVACY_POLICY_URL = process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL || 'daylily://your-data';
const APP_STORE_URL = process.env.DAYLILY_APP_STORE_URL ?? 'itms-apps://apps.apple.com';

module.exports = ({ projectRoot }) => {
  const getAssetPath = (fileName, baseDirectory = projectRoot) =>
    path.relative(baseDirectory, path.join(__dirname, 'assets', fileName));

  return {
    name: 'Daylily',
    slug: 'daylily',
    scheme: 'daylily',
    version,
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: getAssetPath('icon.png'),
    ios: {
      bundleIdentifier: APP_ID,
      buildNumber: String(BUILD_NUMBER),
      appStoreUrl: APP_STORE_URL,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APP_ID,
      versionCode: BUILD_NUMBER,
      playStoreUrl: `https://play.google.com/store/apps/details?id=${APP_ID}`,
      adaptiveIcon: { foregroundImage: getAssetPath('adaptive-icon.png'), backgroundColor: LIGHT_BACKGROUND },
      // A backup would copy her auth token and health data off the phone.
      allowBackup: false,
      permissions: ['android.permission.health.READ_EXERCISE'],
      // Declared by Expo's template or by a library, and unused by the app.
      blockedPermissions: [
        'android.permission.ACCESS_WIFI_STATE',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.RECORD_AUDIO',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    // Expo resolves this one path against the working directory, not the project.
    web: { output: 'single', favicon: getAssetPath('favicon.png', process.cwd()) },
    plugins: [
      'expo-router',
      [
        'expo-image-picker',
        {
          cameraPermission: 'Daylily uses the camera when you take a progress, profile or message photo.',
          photosPermission:
            'Daylily opens your photos when you choose one for your progress, profile or a message.',
          microphonePermission: false,
        },
      ],
      [
        'expo-splash-screen',
        {
          image: getAssetPath('splash-icon.png'),
          imageWidth: 160,
          backgroundColor: LIGHT_BACKGROUND,
          dark: { backgroundColor: DARK_BACKGROUND },
        },
      ],
      [
        'expo-audio',
        { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: true },
      ],
      [
        'react-native-health',
        {
          healthSharePermission:
            'Daylily reads your workouts from Apple Health so that they count in your progress. They are uploaded to your account, where your coach and nutritionist see them.',
          // Never displayed. App Store validation requires it because the library links HealthKit's write API.
          healthUpdatePermission:
            'Daylily only reads your workouts. It never adds to or changes your health data.',
        },
      ],
      [withHealthConnectRationale, { url: PRIVACY_POLICY_URL }],
      // Health Connect's client library requires API 26.
      ['expo-build-properties', { android: { minSdkVersion: 26 } }],
      [withAsyncStorageSize, { sizeInMb: 50 }],
      withLegacyCameraStorage,
    ],
  };
};

const path = require('node:path');

const { version } = require('./package.json');

const LIGHT_BACKGROUND = '#FFFAF6';
const DARK_BACKGROUND = '#17141B';
const APP_ID = process.env.DAYLILY_APP_ID ?? 'app.daylily';

module.exports = ({ projectRoot }) => {
  const getAssetPath = (fileName) => path.relative(projectRoot, path.join(__dirname, 'assets', fileName));

  return {
    name: 'Daylily',
    slug: 'daylily',
    scheme: 'daylily',
    version,
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: getAssetPath('icon.png'),
    ios: { bundleIdentifier: APP_ID, config: { usesNonExemptEncryption: false } },
    android: {
      package: APP_ID,
      adaptiveIcon: { foregroundImage: getAssetPath('adaptive-icon.png'), backgroundColor: LIGHT_BACKGROUND },
      // A backup would copy her session token and health data off the phone.
      allowBackup: false,
    },
    web: { output: 'single', favicon: getAssetPath('favicon.png') },
    plugins: [
      'expo-router',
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
    ],
  };
};

// The app's identity, permissions and native build settings, for both stores.
import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APPLICATION_ID = 'app.tagdeck';
const NAVY = '#1e3a5f';

const config: ExpoConfig = {
  name: 'Tagdeck',
  slug: 'tagdeck',
  scheme: 'tagdeck',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '2',
    supportsTablet: true,
    infoPlist: {
      NSLocalNetworkUsageDescription:
        'Tagdeck connects to the PLCs and other devices on your local network that you add to a project.',
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 2,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: NAVY,
    },
    // A restored backup would bring pending releases and trust decisions to another phone.
    allowBackup: false,
    permissions: ['INTERNET', 'ACCESS_NETWORK_STATE', 'CHANGE_NETWORK_STATE', 'VIBRATE'],
    // The template and libraries add these; the system pickers need none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/adaptive-icon.png',
        imageWidth: 240,
        backgroundColor: NAVY,
        dark: { backgroundColor: '#0f2640' },
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Tagdeck shows the pictures that you choose on your panels.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-localization', { supportedLocales: ['en', 'de', 'fr', 'es'] }],
    'expo-sqlite',
    'react-native-quick-crypto',
  ],
};

export default config;

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import palette from './src/config/palette.json';
import { parserVersion } from './src/config/parserVersion.json';
import { app } from './src/locales/en/app.json';

const APP_ID = 'example.divecomputerexport';

const config: ExpoConfig = {
  name: app.name,
  slug: 'dive-computer-export',
  scheme: 'divecomputerexport',
  version,
  orientation: 'portrait',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    // At the top level this would need expo-system-ui. Android's theme follows the system already.
    userInterfaceStyle: 'automatic',
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: palette.light.accent },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: [
    'expo-router',
    './plugins/withOfflineRelease',
    // Built with Xcode 27, an app without a scene manifest closes at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    // The text is English only, so a Hebrew or Arabic phone must not mirror it.
    ['expo-localization', { supportsRTL: false }],
    [
      'react-native-ble-plx',
      {
        neverForLocation: true,
        modes: ['central'],
        bluetoothAlwaysPermission: app.bluetoothReason,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/mark.png',
        imageWidth: 240,
        backgroundColor: palette.light.accent,
        dark: { backgroundColor: palette.dark.page },
      },
    ],
  ],
  experiments: { typedRoutes: true, baseUrl: process.env.WEB_BASE_URL },
  extra: { parserVersion },
};

export default config;

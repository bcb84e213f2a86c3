import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'app.doughbook';
const BUILD_NUMBER = 1;

/** The default manifest requests these. A development build needs them to reach Metro. */
const BLOCKED_RELEASE_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

const config: ExpoConfig = {
  name: 'Doughbook',
  slug: 'doughbook',
  scheme: 'doughbook',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: '#C2185B',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    // Auto Backup would upload the database without any action by the user.
    allowBackup: false,
    permissions: ['android.permission.VIBRATE'],
    blockedPermissions:
      process.env.APP_VARIANT === 'development' ? [] : BLOCKED_RELEASE_PERMISSIONS,
    // Sheets and the question before a form is discarded rely on BackHandler.
    predictiveBackGestureEnabled: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon-foreground.png',
      backgroundImage: './assets/adaptive-icon-background.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
    },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-localization', { supportedLocales: { ios: ['en', 'id'] } }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: '#F5F2F2',
        dark: { image: './assets/splash-icon.png', backgroundColor: '#110D0F' },
      },
    ],
    ['expo-navigation-bar', { enforceContrast: false }],
    ['./plugins/withAndroidAccentColor', { light: '#C2185B', dark: '#FF7FB0' }],
    './plugins/withIosBackupExclusion',
  ],
  experiments: { reactCompiler: true },
};

export default config;

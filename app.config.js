const { version } = require('./package.json');

const LIGHT_BACKGROUND = '#F6F3EC';
const DARK_BACKGROUND = '#151614';
const ICON_BACKGROUND = '#174A37';
const APPLICATION_ID = 'kr.naite.app';

/** The permissions in Expo's Android template, other than INTERNET. The app uses none of them. */
const TEMPLATE_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE',
];

// A debug build loads its JavaScript from the development server, so it alone keeps INTERNET.
const isDebugBuild = process.env.APP_VARIANT === 'development';
const blockedPermissions = isDebugBuild ? TEMPLATE_PERMISSIONS : [...TEMPLATE_PERMISSIONS, 'INTERNET'];

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Naite',
  slug: 'naite',
  scheme: 'naite',
  version,
  orientation: 'portrait',
  updates: { enabled: false },
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: ICON_BACKGROUND,
  locales: {
    ko: { ios: { CFBundleDisplayName: '가점나이테' }, android: { app_name: '가점나이테' } },
    en: { ios: { CFBundleDisplayName: 'Naite' }, android: { app_name: 'Naite' } },
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    allowBackup: false,
    blockedPermissions: blockedPermissions.map((name) => `android.permission.${name}`),
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: ICON_BACKGROUND,
    },
  },
  web: { output: 'single', name: '가점나이테', lang: 'ko', favicon: './assets/favicon.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-localization', { supportedLocales: ['ko', 'en'] }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 140,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: './assets/splash-dark.png', backgroundColor: DARK_BACKGROUND },
      },
    ],
  ],
  experiments: { reactCompiler: true },
};

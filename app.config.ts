import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidColorsNight, withAndroidStyles } from 'expo/config-plugins';

import englishPermissionTexts from './locales/en/ios-permissions.json';
import { version } from './package.json';

const APPLICATION_ID = 'id.paraf.app';
const PRIMARY_COLOR = { light: '#46664f', dark: '#93b89a' };

const config: ExpoConfig = {
  name: 'Paraf',
  slug: 'paraf',
  scheme: 'paraf',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  newArchEnabled: true,
  icon: './assets/images/icon.png',
  primaryColor: PRIMARY_COLOR.light,
  locales: {
    en: './locales/en/ios-permissions.json',
    id: './locales/id/ios-permissions.json',
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    // expo-calendar raises a fatal error at launch if a calendar or a reminders text is missing.
    infoPlist: englishPermissionTexts.ios,
  },
  android: {
    package: APPLICATION_ID,
    edgeToEdgeEnabled: true,
    // A backup would copy the session token, the cached records and the drafts off the phone.
    allowBackup: false,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon.png',
      backgroundColor: PRIMARY_COLOR.light,
    },
    // The system's document picker and event form need no permission.
    blockedPermissions: [
      'android.permission.READ_CALENDAR',
      'android.permission.WRITE_CALENDAR',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    'expo-router',
    'expo-font',
    [
      'expo-localization',
      { supportedLocales: { ios: ['en', 'id'] }, allowDynamicLocaleChangesAndroid: true },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        imageWidth: 160,
        backgroundColor: '#f3f6f1',
        dark: { image: './assets/images/splash-icon-dark.png', backgroundColor: '#111813' },
      },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/images/notification-icon.png',
        color: PRIMARY_COLOR.light,
        defaultChannel: 'default',
      },
    ],
    [
      '@sentry/react-native/expo',
      { organization: process.env.SENTRY_ORG, project: process.env.SENTRY_PROJECT },
    ],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
  // The keys are the variables' names, so that lib/config can name a missing one.
  extra: {
    FIREBASE_API_KEY: process.env.FIREBASE_API_KEY,
    FIREBASE_PROJECT_ID: process.env.FIREBASE_PROJECT_ID,
    SENTRY_DSN: process.env.SENTRY_DSN,
  },
};

/** Colours Android's alerts and pickers. The picker's own plugin would force a light dialog. */
function applyAndroidAccentColor(baseConfig: ExpoConfig): ExpoConfig {
  const styledConfig = withAndroidStyles(baseConfig, (mod) => ({
    ...mod,
    modResults: AndroidConfig.Styles.assignStylesValue(mod.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'colorAccent',
      value: '@color/colorPrimary',
    }),
  }));

  return withAndroidColorsNight(styledConfig, (mod) => ({
    ...mod,
    modResults: AndroidConfig.Colors.assignColorValue(mod.modResults, {
      name: 'colorPrimary',
      value: PRIMARY_COLOR.dark,
    }),
  }));
}

export default applyAndroidAccentColor(config);

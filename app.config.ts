import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { PALETTES } from './constants/theme';
import { BACKUP_CONFIG } from './plugins/config/backup';
import { PLAYBACK_CONFIG } from './plugins/config/playback';
import { PRAYER_CONFIG } from './plugins/config/prayer';
import type { FeatureConfig } from './plugins/config/types';
import { USAGE_DESCRIPTIONS } from './plugins/config/usageDescriptions';
import { WIDGET_CONFIG } from './plugins/config/widget';

const APPLICATION_ID = 'app.qurancompanion.mobile';
const IMAGE_DIRECTORY = './assets/generated/images';

// The prayer plugins come first: the one that removes the push entitlement works only in that position.
const FEATURE_CONFIGS: FeatureConfig[] = [PRAYER_CONFIG, PLAYBACK_CONFIG, BACKUP_CONFIG, WIDGET_CONFIG];

const config: ExpoConfig = {
  name: 'Quran Companion',
  slug: 'quran-companion',
  version: '1.0.0',
  // Google redirects its sign-in to a scheme that equals the application id.
  scheme: ['qurancompanion', APPLICATION_ID],
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: `${IMAGE_DIRECTORY}/icon.png`,
  locales: {
    en: {
      ios: { CFBundleDisplayName: 'Quran Companion', ...USAGE_DESCRIPTIONS.en },
      android: { app_name: 'Quran Companion' },
    },
    ar: {
      ios: { CFBundleDisplayName: 'رفيق القرآن', ...USAGE_DESCRIPTIONS.ar },
      android: { app_name: 'رفيق القرآن' },
    },
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true, ...USAGE_DESCRIPTIONS.en },
    entitlements: Object.assign({}, ...FEATURE_CONFIGS.map((feature) => feature.iosEntitlements)),
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    predictiveBackGestureEnabled: false,
    adaptiveIcon: {
      foregroundImage: `${IMAGE_DIRECTORY}/adaptive-foreground.png`,
      backgroundImage: `${IMAGE_DIRECTORY}/adaptive-background.png`,
      monochromeImage: `${IMAGE_DIRECTORY}/adaptive-monochrome.png`,
    },
    permissions: FEATURE_CONFIGS.flatMap((feature) => feature.androidPermissions ?? []),
    blockedPermissions: [
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    ...FEATURE_CONFIGS.flatMap((feature) => feature.plugins),
    'expo-router',
    'expo-sqlite',
    'expo-font',
    'expo-asset',
    '@react-native-community/datetimepicker',
    // The app mirrors itself with a `direction` style. The native flag would also mirror the Mushaf.
    ['expo-localization', { supportsRTL: false }],
    [
      'expo-splash-screen',
      {
        image: `${IMAGE_DIRECTORY}/splash.png`,
        imageWidth: 160,
        backgroundColor: PALETTES.light.heroStart,
        dark: { backgroundColor: PALETTES.dark.background },
      },
    ],
  ],
  experiments: { typedRoutes: true },
};

export default config;

import type { FeatureConfig } from './types';
import { PALETTES } from '../../constants/theme';

export const PRAYER_CONFIG: FeatureConfig = {
  plugins: [
    './plugins/withoutPushEntitlement.ts',
    './plugins/withExactAlarms.ts',
    './plugins/withAdhanSounds.ts',
    [
      'expo-notifications',
      { icon: './assets/generated/images/notification.png', color: PALETTES.light.accent },
    ],
    // The location is read only while the app is in use.
    ['expo-location', { locationAlwaysPermission: false, locationAlwaysAndWhenInUsePermission: false }],
    'expo-sensors',
    'expo-background-task',
  ],
  iosEntitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
};

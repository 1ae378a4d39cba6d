import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/** Both are granted at install: SCHEDULE_EXACT_ALARM up to API 32, and USE_EXACT_ALARM from API 33. */
const PERMISSION_ATTRIBUTES = [
  { 'android:name': 'android.permission.USE_EXACT_ALARM' },
  { 'android:name': 'android.permission.SCHEDULE_EXACT_ALARM', 'android:maxSdkVersion': '32' },
];

/** Without these permissions, expo-notifications silently schedules alarms that can be an hour late. */
const withExactAlarms: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    const names = PERMISSION_ATTRIBUTES.map((attributes) => attributes['android:name']);
    const otherPermissions = (manifest['uses-permission'] ?? []).filter(
      ({ $ }) => !names.includes($['android:name']),
    );
    manifest['uses-permission'] = [...otherPermissions, ...PERMISSION_ATTRIBUTES.map(($) => ({ $ }))];
    return modConfig;
  });

export default withExactAlarms;

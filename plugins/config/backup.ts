import type { FeatureConfig } from './types';

export const BACKUP_CONFIG: FeatureConfig = {
  plugins: [
    // The library's own backup rules would let shared preferences leave the phone.
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
    './plugins/withoutAndroidBackup.ts',
  ],
};

import type { ExpoConfig } from 'expo/config';

/** The native configuration of one feature. app.config.ts merges them. */
export interface FeatureConfig {
  plugins: NonNullable<ExpoConfig['plugins']>;
  androidPermissions?: string[];
  iosEntitlements?: Record<string, unknown>;
}

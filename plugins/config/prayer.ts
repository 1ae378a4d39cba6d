import type { FeatureConfig } from './types';

export const PRAYER_CONFIG: FeatureConfig = { plugins: [] };

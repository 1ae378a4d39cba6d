import type { FeatureConfig } from './types';

export const PLAYBACK_CONFIG: FeatureConfig = { plugins: [] };

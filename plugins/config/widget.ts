import type { FeatureConfig } from './types';

export const WIDGET_CONFIG: FeatureConfig = { plugins: [] };

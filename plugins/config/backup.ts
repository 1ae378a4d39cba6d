import type { FeatureConfig } from './types';

export const BACKUP_CONFIG: FeatureConfig = { plugins: [] };

import type { FeatureConfig } from './types';
import { USAGE_DESCRIPTIONS } from './usageDescriptions';

export const PLAYBACK_CONFIG: FeatureConfig = {
  plugins: [
    [
      'expo-audio',
      {
        microphonePermission: USAGE_DESCRIPTIONS.en.NSMicrophoneUsageDescription,
        recordAudioAndroid: true,
        enableBackgroundPlayback: true,
        enableBackgroundRecording: false,
      },
    ],
  ],
};

import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { AlarmPlatform } from '@/src/core/domain/adhan/alarm';
import type { AdhanManifest } from '@/src/core/domain/adhan/voices';

import { GENERATED_DIRECTORY } from '../paths';

export function readAdhanManifest(): AdhanManifest {
  return JSON.parse(readFileSync(path.join(GENERATED_DIRECTORY, 'adhan/manifest.json'), 'utf8'));
}

export function listSoundFileNames({ voices }: AdhanManifest, platform: AlarmPlatform): string[] {
  return voices
    .flatMap((voice) => (platform === 'ios' ? voice.segments : voice.recording))
    .map(({ fileName }) => fileName);
}

import { ExpoBeadSoundPool } from './ExpoBeadSoundPool';
import type { MisbahaPorts } from '../../application/ports/misbaha';

export function createMisbahaPorts(): MisbahaPorts {
  return { loadBeadSounds: (material) => new ExpoBeadSoundPool(material) };
}

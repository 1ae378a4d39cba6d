import type { BeadMaterial } from '../../domain/misbaha/beadStyles';

/** Preloaded recordings of one material. Playback is best effort and never throws. */
export interface BeadSoundPool {
  playBead(): void;
  playTargetReached(): void;
  release(): void;
}

export interface MisbahaPorts {
  loadBeadSounds(material: BeadMaterial): BeadSoundPool;
}

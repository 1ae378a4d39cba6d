import type { BeadSoundPool } from '@/src/core/application/ports/misbaha';
import type { BeadMaterial } from '@/src/core/domain/misbaha/beadStyles';

export function createFakeMisbahaPorts() {
  const beadSounds = {
    loadedMaterials: new Set<BeadMaterial>(),
    played: [] as (BeadMaterial | 'targetReached')[],
  };
  return {
    beadSounds,
    loadBeadSounds(material: BeadMaterial): BeadSoundPool {
      beadSounds.loadedMaterials.add(material);
      return {
        playBead: () => beadSounds.played.push(material),
        playTargetReached: () => beadSounds.played.push('targetReached'),
        release: () => beadSounds.loadedMaterials.delete(material),
      };
    },
  };
}

import { createAudioPlayer, type AudioPlayer } from 'expo-audio';

import { BEAD_SOUNDS, TARGET_SOUND } from '@/assets/generated/sounds/beads';

import type { BeadSoundPool } from '../../application/ports/misbaha';
import type { BeadMaterial } from '../../domain/misbaha/beadStyles';
import { acquireAudioSession, releaseAudioSession } from '../playback/audioSession';

/** Without this option, iOS deactivates the audio session after every sound. */
const PLAYER_OPTIONS = { keepAudioSessionActive: true };

/** A sound that cannot play, such as during a phone call, must not interrupt counting. */
function ignoreAudioError(): void {}

export class ExpoBeadSoundPool implements BeadSoundPool {
  private readonly beadPlayers: AudioPlayer[];
  private readonly targetPlayer = createAudioPlayer(TARGET_SOUND, PLAYER_OPTIONS);
  private readonly sessionAcquisition = acquireAudioSession('beads').catch(ignoreAudioError);
  private playCount = 0;
  private isReleased = false;

  constructor(material: BeadMaterial) {
    this.beadPlayers = BEAD_SOUNDS[material].map((source) => createAudioPlayer(source, PLAYER_OPTIONS));
  }

  playBead(): void {
    this.playCount += 1;
    this.replay(this.beadPlayers[this.playCount % this.beadPlayers.length]).catch(ignoreAudioError);
  }

  playTargetReached(): void {
    this.replay(this.targetPlayer).catch(ignoreAudioError);
  }

  release(): void {
    this.isReleased = true;
    for (const player of [...this.beadPlayers, this.targetPlayer]) {
      // `remove` only unregisters a player. `release` frees the native one.
      player.remove();
      player.release();
    }
    releaseAudioSession('beads').catch(ignoreAudioError);
  }

  /** A finished player stays at its end, so it must rewind first. */
  private async replay(player: AudioPlayer): Promise<void> {
    await Promise.all([this.sessionAcquisition, player.seekTo(0, 0, 0)]);
    if (!this.isReleased) player.play();
  }
}

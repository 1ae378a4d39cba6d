import { createAudioPlayer, type AudioSource } from 'expo-audio';

import type { AdhanAudio } from '../../application/ports/prayer';
import type { SoundFile, Voice } from '../../domain/adhan/voices';
import { acquireAudioSession, releaseAudioSession } from '../playback/audioSession';

/** A player that a silent ringer or a call holds back never reports its end. */
const END_TIMEOUT_MARGIN_MS = 5000;

export interface PlayableFile extends Pick<SoundFile, 'durationMs'> {
  source: AudioSource;
}

async function playFile({ source, durationMs }: PlayableFile, signal: AbortSignal): Promise<void> {
  // Without `keepAudioSessionActive`, iOS would let other apps resume between two segments.
  const player = createAudioPlayer(source, { keepAudioSessionActive: true });
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    await new Promise<unknown>((resolve, reject) => {
      timer = setTimeout(resolve, durationMs + END_TIMEOUT_MARGIN_MS);
      signal.addEventListener('abort', resolve);
      player.addListener('playbackStatusUpdate', (status) => {
        if (status.error) reject(new Error(status.error));
        if (status.didJustFinish) resolve(status);
      });
      player.play();
    });
  } finally {
    clearTimeout(timer);
    player.pause();
    player.remove();
    player.release();
  }
}

/** Plays the files that `listFiles` returns for a voice, one after another. */
export class ExpoAdhanAudio implements AdhanAudio {
  constructor(private readonly listFiles: (voice: Voice) => PlayableFile[]) {}

  async playVoice(
    voice: Voice,
    { playsWhenSilent, signal }: Parameters<AdhanAudio['playVoice']>[1],
  ): Promise<void> {
    const audioUse = playsWhenSilent ? 'adhan' : 'ringerAdhan';
    try {
      await acquireAudioSession(audioUse);
      for (const file of this.listFiles(voice)) {
        if (!signal.aborted) await playFile(file, signal);
      }
    } finally {
      await releaseAudioSession(audioUse);
    }
  }
}

import type { Voice } from '../../domain/adhan/voices';
import type { AdhanAudio } from '../ports/prayer';
import { Store } from '../Store';

export interface AdhanPlayback {
  voice: Voice;
  /** The title of the alarm that started the adhan, or null for a preview. */
  alarmTitle: string | null;
  playsWhenSilent: boolean;
}

/** Plays one adhan at a time inside the app. */
export class AdhanPlayer {
  readonly playback = new Store<AdhanPlayback | null>(null);
  private controller: AbortController | null = null;
  private lastRun: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly audio: AdhanAudio,
    private readonly pauseRecitation: () => void,
  ) {}

  /** Replaces the current adhan. Settles when this one ends, and rejects when it cannot be played. */
  async playAdhan(playback: AdhanPlayback): Promise<void> {
    this.controller?.abort();
    const controller = new AbortController();
    this.controller = controller;
    this.pauseRecitation();
    this.playback.setState(playback);

    // The previous adhan must release the audio session before this one acquires it.
    const { voice, playsWhenSilent } = playback;
    const run = this.lastRun.then(() =>
      this.audio.playVoice(voice, { playsWhenSilent, signal: controller.signal }),
    );
    this.lastRun = run.catch(() => undefined);
    try {
      await run;
    } finally {
      if (this.controller === controller) this.playback.setState(null);
    }
  }

  stopAdhan = (): void => {
    this.controller?.abort();
    this.playback.setState(null);
  };

  stopPreview = (): void => {
    if (this.playback.getState()?.alarmTitle === null) this.stopAdhan();
  };
}

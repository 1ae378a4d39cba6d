export interface AudioProgress {
  phase: 'playing' | 'buffering' | 'paused' | 'ended' | 'error';
  positionMs: number;
}

export interface LockScreenText {
  title: string;
  artist: string;
}

/** The one audio output for recitation. The OS may also pause and resume it, which `subscribe` reports. */
export interface RecitationAudio {
  /** Resolves, paused, once `uri` can seek. A later `load` or `unload` leaves the promise unsettled. */
  load(uri: string, text: LockScreenText): Promise<void>;
  play(): Promise<void>;
  pause(): void;
  seekTo(positionMs: number): Promise<void>;
  setRate(rate: number): void;
  /** Frees the output, the lock screen and the audio session. */
  unload(): void;
  /** Reports each change of phase, and the position every `PROGRESS_INTERVAL_MS` while playing. */
  subscribe(listener: (progress: AudioProgress) => void): () => void;
}

export interface PlaybackPorts {
  recitationAudio: RecitationAudio;
}

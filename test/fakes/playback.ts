import type { AudioProgress, LockScreenText, RecitationAudio } from '@/src/core/application/ports/playback';
import { PROGRESS_INTERVAL_MS } from '@/src/core/domain/playback/timeline';

class FakeRecitationAudio implements RecitationAudio {
  uri: string | null = null;
  lockScreenText: LockScreenText | null = null;
  isPlaying = false;
  positionMs = 0;
  rate = 1;
  /** The position at the end of each interval that was audible. */
  readonly playedPositions: number[] = [];
  private readonly listeners = new Set<(progress: AudioProgress) => void>();

  async load(uri: string, text: LockScreenText) {
    Object.assign(this, { uri, lockScreenText: text, isPlaying: false, positionMs: 0 });
  }

  async play() {
    this.isPlaying = true;
    this.emitProgress('playing');
  }

  pause() {
    this.isPlaying = false;
  }

  async seekTo(positionMs: number) {
    this.positionMs = positionMs;
  }

  setRate(rate: number) {
    this.rate = rate;
  }

  unload() {
    Object.assign(this, { uri: null, lockScreenText: null, isPlaying: false });
  }

  subscribe(listener: (progress: AudioProgress) => void) {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Reports `phase` as the OS would, for a call, a stall, an error or the end of the file. */
  emitProgress(phase: AudioProgress['phase']) {
    this.isPlaying = phase === 'playing';
    this.listeners.forEach((listener) => listener({ phase, positionMs: this.positionMs }));
  }

  /** Plays for `durationMs` of wall time, or until paused. */
  async advance(durationMs: number) {
    for (let elapsedMs = 0; elapsedMs < durationMs && this.isPlaying; elapsedMs += PROGRESS_INTERVAL_MS) {
      this.positionMs += PROGRESS_INTERVAL_MS * this.rate;
      this.playedPositions.push(this.positionMs);
      this.emitProgress('playing');
      // A seek that the event caused settles within these microtasks.
      for (let turn = 0; turn < 5; turn += 1) await Promise.resolve();
    }
  }
}

export function createFakePlaybackPorts() {
  return { recitationAudio: new FakeRecitationAudio() };
}

import type { AudioProgress, RecitationAudio } from '@/src/core/application/ports/playback';
import { PROGRESS_INTERVAL_MS } from '@/src/core/domain/playback/timeline';

/** expo-audio's web player reports progress only four times a second, too seldom to stop at an ayah's end. */
export class BrowserRecitationAudio implements RecitationAudio {
  private readonly listeners = new Set<(progress: AudioProgress) => void>();
  private element: HTMLAudioElement | null = null;
  private timer: ReturnType<typeof setInterval> | undefined;

  load(uri: string): Promise<void> {
    this.unload();
    const element = new Audio(uri);
    this.element = element;
    element.onpause = () => this.emitProgress('paused');
    element.onwaiting = () => this.emitProgress('buffering');
    element.onended = () => this.emitProgress('ended');
    this.timer = setInterval(() => {
      if (!element.paused && element.readyState >= element.HAVE_FUTURE_DATA) this.emitProgress('playing');
    }, PROGRESS_INTERVAL_MS);

    return new Promise((resolve, reject) => {
      element.onerror = () => reject(new Error(`${uri} failed to load: ${element.error?.message}`));
      element.onloadedmetadata = () => {
        element.onerror = () => this.emitProgress('error');
        resolve();
      };
    });
  }

  async play(): Promise<void> {
    // A pause before the sound has started rejects with AbortError.
    await this.element?.play().catch((error: DOMException) => {
      if (error.name !== 'AbortError') throw error;
    });
  }

  pause(): void {
    this.element?.pause();
  }

  async seekTo(positionMs: number): Promise<void> {
    if (this.element) this.element.currentTime = positionMs / 1000;
  }

  setRate(rate: number): void {
    if (this.element) this.element.playbackRate = rate;
  }

  unload(): void {
    clearInterval(this.timer);
    if (!this.element) return;
    Object.assign(this.element, { onpause: null, onwaiting: null, onended: null, onerror: null });
    this.element.removeAttribute('src');
    this.element.load();
    this.element = null;
  }

  subscribe(listener: (progress: AudioProgress) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private emitProgress(phase: AudioProgress['phase']): void {
    const positionMs = (this.element?.currentTime ?? 0) * 1000;
    this.listeners.forEach((listener) => listener({ phase, positionMs }));
  }
}

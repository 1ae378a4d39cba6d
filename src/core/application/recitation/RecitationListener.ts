import { StreamTranscriber } from './StreamTranscriber';
import type { WindowKind } from '../../domain/recitation/AudioWindows';
import { calculateLevel, calculateRms, resample } from '../../domain/recitation/pcm';
import type { MicrophoneBuffer, RecitationPorts, SpeechRecognizer } from '../ports/recitation';
import { Store } from '../Store';

/** During a call iOS stops the buffers and Android fills them with zeros. Neither reports it. */
const DEAD_STREAM_TIMEOUT_MS = 3000;
/** Stop and a pause keep the words so far rather than wait for an engine that has hung. */
const LAST_CALL_TIMEOUT_MS = 30_000;

const PAUSE_REASONS = ['paused', 'interrupted', 'microphoneFailed', 'recognitionFailed'] as const;

type PauseReason = (typeof PAUSE_REASONS)[number];
export type ListenerStatus = 'idle' | 'starting' | 'listening' | 'finishing' | 'modelFailed' | PauseReason;

export function isPauseReason(status: ListenerStatus): status is PauseReason {
  return PAUSE_REASONS.some((reason) => reason === status);
}

/**
 * Device calls run in order, also across listeners. So a pause during a slow start cannot leave the microphone on,
 * and a second model is not loaded before the first is freed.
 */
const deviceQueues = new WeakMap<RecitationPorts, Promise<void>>();

/** Owns the microphone and the loaded model during one recitation. */
export class RecitationListener {
  readonly status = new Store<ListenerStatus>('idle');
  /** The input level, from 0 to 1. */
  readonly level = new Store(0);
  private recognizer: SpeechRecognizer | null = null;
  private transcriber: StreamTranscriber | null = null;
  private stopStream: (() => Promise<void>) | null = null;
  private startCount = 0;
  private deadStreamTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly ports: RecitationPorts,
    private readonly onTranscript: (text: string, kind: WindowKind) => void,
  ) {}

  /** Starts or resumes. */
  start(modelUri: string): void {
    if (this.isActive()) return;
    this.status.setState('starting');
    this.startCount += 1;
    const { startCount } = this;
    const isCurrent = (): boolean => startCount === this.startCount && this.status.getState() === 'starting';
    this.enqueue(async () => {
      if (!isCurrent()) return;
      await this.loadModel(modelUri).catch(() => isCurrent() && this.status.setState('modelFailed'));
      if (!isCurrent()) return;
      await this.openStream().catch(() => isCurrent() && this.pause('microphoneFailed'));
      if (!isCurrent()) return;
      this.status.setState('listening');
      this.restartDeadStreamTimer();
    });
  }

  /**
   * Stops the microphone, transcribes what has been said, and frees the model. The system ends a background app that
   * holds that much memory, and on iOS a GPU call that fails in the background disables the loaded model.
   */
  pause(reason: PauseReason): void {
    if (!this.isActive()) return;
    this.status.setState(reason);
    this.closeStream();
    this.enqueue(() => this.unloadModel());
  }

  /** Stops the microphone, and resolves after the last transcript. */
  async finish(): Promise<void> {
    this.status.setState('finishing');
    this.closeStream();
    await this.flushAudio();
  }

  discardAudio(): void {
    this.transcriber?.discard();
  }

  /** Frees the microphone and the model's memory. */
  release(): void {
    this.status.setState('idle');
    this.discardAudio();
    this.closeStream();
    this.enqueue(() => this.unloadModel());
  }

  private isActive(): boolean {
    return this.status.getState() === 'starting' || this.status.getState() === 'listening';
  }

  /** A failure to free a device has no remedy, and must not block the next start. */
  private enqueue(task: () => Promise<void>): void {
    const queue = deviceQueues.get(this.ports) ?? Promise.resolve();
    deviceQueues.set(
      this.ports,
      queue.then(task).catch(() => undefined),
    );
  }

  private async loadModel(modelUri: string): Promise<void> {
    this.recognizer = await this.ports.loadSpeechRecognizer(modelUri);
    this.transcriber = new StreamTranscriber(this.recognizer, {
      onTranscript: this.onTranscript,
      // A call that fails after a pause must not stop the start that waits behind it.
      onError: () => this.status.getState() === 'listening' && this.pause('recognitionFailed'),
    });
  }

  private async unloadModel(): Promise<void> {
    await this.flushAudio();
    const { recognizer } = this;
    this.recognizer = null;
    this.transcriber = null;
    await recognizer?.release();
  }

  private async flushAudio(): Promise<void> {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const timeout = new Promise((resolve) => {
      timer = setTimeout(resolve, LAST_CALL_TIMEOUT_MS);
    });
    await Promise.race([this.transcriber?.flush(), timeout]);
    clearTimeout(timer);
    this.discardAudio();
  }

  private async openStream(): Promise<void> {
    this.stopStream = await this.ports.microphone.startStream((buffer) => this.handleBuffer(buffer));
  }

  private closeStream(): void {
    clearTimeout(this.deadStreamTimer);
    this.level.setState(0);
    this.enqueue(async () => {
      const { stopStream } = this;
      this.stopStream = null;
      await stopStream?.();
    });
  }

  private handleBuffer({ samples, sampleRate }: MicrophoneBuffer): void {
    if (this.status.getState() !== 'listening') return;
    const resampled = resample(samples, sampleRate);
    const rms = calculateRms(resampled);
    if (rms > 0) this.restartDeadStreamTimer();
    this.level.setState(calculateLevel(rms));
    this.transcriber?.append(resampled, rms);
  }

  private restartDeadStreamTimer(): void {
    clearTimeout(this.deadStreamTimer);
    this.deadStreamTimer = setTimeout(() => this.pause('interrupted'), DEAD_STREAM_TIMEOUT_MS);
  }
}

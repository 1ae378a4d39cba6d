import { AudioWindows, type AudioWindow, type WindowKind } from '../../domain/recitation/AudioWindows';
import type { SpeechRecognizer } from '../ports/recitation';

interface TranscriberListeners {
  onTranscript(text: string, kind: WindowKind): void;
  onError(): void;
}

/** Feeds a stream to a recogniser with one call in flight, always sending the newest audio next. */
export class StreamTranscriber {
  private readonly windows = new AudioWindows();
  private activeCall: Promise<void> | null = null;
  private isActiveCallDiscarded = false;

  constructor(
    private readonly recognizer: Pick<SpeechRecognizer, 'transcribe'>,
    private readonly listeners: TranscriberListeners,
  ) {}

  append(samples: Int16Array, rms: number): void {
    this.windows.append(samples, rms);
    this.startNextCall();
  }

  /** Ends the utterance, and resolves once all held audio has been transcribed. */
  async flush(): Promise<void> {
    this.windows.endUtterance();
    this.startNextCall();
    while (this.activeCall) await this.activeCall;
  }

  /** Forgets the held audio and the result of the call in flight. */
  discard(): void {
    this.windows.clear();
    this.isActiveCallDiscarded = true;
  }

  countHeldSamples(): number {
    return this.windows.countHeldSamples();
  }

  private startNextCall(): void {
    if (this.activeCall) return;
    const audioWindow = this.windows.takeWindow();
    if (!audioWindow) return;
    this.isActiveCallDiscarded = false;
    this.activeCall = this.transcribeWindow(audioWindow).finally(() => {
      this.activeCall = null;
      this.startNextCall();
    });
  }

  /** Speech without a transcript is reported as an empty final one, so that its words are not marked skipped. */
  private async transcribeWindow({ samples, kind, isAfterLostAudio }: AudioWindow): Promise<void> {
    if (isAfterLostAudio) this.listeners.onTranscript('', 'final');
    const text = await this.recognizer.transcribe(samples).catch(() => null);
    if (this.isActiveCallDiscarded) return;
    if (text === null) {
      this.windows.clear();
      this.listeners.onError();
    }
    this.listeners.onTranscript(text ?? '', text === null ? 'final' : kind);
  }
}

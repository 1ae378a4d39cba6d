import type { Microphone, SpeechRecognizer } from '@/src/core/application/ports/recitation';
import { countSamples, SAMPLE_RATE } from '@/src/core/domain/recitation/pcm';

const BUFFER_DURATION_MS = 100;
const BUFFERS_PER_WORD = 3;
const ROOM_NOISE_AMPLITUDE = 10;
const FIRST_WORD_AMPLITUDE = 2000;

/**
 * A microphone and a recogniser that agree on a code: each word is a constant amplitude. The audio between them
 * passes through the app's real silence gate and windowing.
 */
export class ScriptedSpeech {
  /** While true, the stream delivers no buffers, as during a phone call. */
  isStreamDead = false;
  openStreamCount = 0;
  loadedModelCount = 0;
  private readonly spokenWords: string[] = [];
  private readonly queuedAmplitudes: number[] = [];

  /** Queues `text`, which is then spoken at 300 ms a word. */
  speak(text: string): void {
    for (const word of text.split(' ').filter(Boolean)) {
      const amplitude = FIRST_WORD_AMPLITUDE + this.spokenWords.length;
      this.spokenWords.push(word);
      this.queuedAmplitudes.push(...Array<number>(BUFFERS_PER_WORD).fill(amplitude));
    }
  }

  readBuffer(): Int16Array {
    const amplitude = this.queuedAmplitudes.shift() ?? ROOM_NOISE_AMPLITUDE;
    return new Int16Array(countSamples(BUFFER_DURATION_MS)).fill(amplitude);
  }

  decodeSamples(samples: Int16Array): string {
    const amplitudes = new Set<number>();
    for (let index = 0; index < samples.length; index += countSamples(BUFFER_DURATION_MS))
      amplitudes.add(samples[index]);
    return [...amplitudes]
      .flatMap((amplitude) => this.spokenWords[amplitude - FIRST_WORD_AMPLITUDE] ?? [])
      .join(' ');
  }

  startStream: Microphone['startStream'] = async (onBuffer) => {
    const timer = setInterval(() => {
      if (!this.isStreamDead) onBuffer({ samples: this.readBuffer(), sampleRate: SAMPLE_RATE });
    }, BUFFER_DURATION_MS);
    this.openStreamCount += 1;
    return async () => {
      clearInterval(timer);
      this.openStreamCount -= 1;
    };
  };

  loadRecognizer = async (): Promise<SpeechRecognizer> => {
    this.loadedModelCount += 1;
    return {
      transcribe: async (samples) => this.decodeSamples(samples),
      release: async () => {
        this.loadedModelCount -= 1;
      },
    };
  };
}

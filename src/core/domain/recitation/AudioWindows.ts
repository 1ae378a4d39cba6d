import { countSamples } from './pcm';

const LEAD_IN_SAMPLE_COUNT = countSamples(300);
const MIN_SPEECH_SAMPLE_COUNT = countSamples(200);
const PARTIAL_INTERVAL_SAMPLE_COUNT = countSamples(500);
const END_SILENCE_SAMPLE_COUNT = countSamples(1000);
const MAX_UTTERANCE_SAMPLE_COUNT = countSamples(22_000);
const OVERLAP_SAMPLE_COUNT = countSamples(2500);
/** Whisper encodes 30 s a call. */
const MAX_WINDOW_SAMPLE_COUNT = countSamples(28_000);
const MAX_WAITING_WINDOW_COUNT = 2;

// The gate follows the room's noise, because phones differ widely in gain. The values are int16 RMS.
const MIN_NOISE_RMS = 25;
const MAX_NOISE_RMS = 300;
/** Slow enough that a quiet voice held for a whole breath does not become the noise level. */
const NOISE_RISE_PER_BUFFER = 1.004;
const SPEECH_TO_NOISE_RATIO = 2.5;

/** `partial` will be revised. `final` ends in silence. `cut` ends mid-speech, and the next window overlaps it. */
export type WindowKind = 'partial' | 'final' | 'cut';

export interface AudioWindow {
  kind: WindowKind;
  samples: Int16Array<ArrayBuffer>;
  /** True when the engine was too slow, and audio before this window was dropped. */
  isAfterLostAudio: boolean;
}

interface WaitingWindow extends Omit<AudioWindow, 'samples'> {
  buffers: Int16Array[];
}

function countBufferSamples(buffers: readonly Int16Array[]): number {
  return buffers.reduce((sum, buffer) => sum + buffer.length, 0);
}

function joinBuffers(buffers: readonly Int16Array[]): Int16Array<ArrayBuffer> {
  const samples = new Int16Array(countBufferSamples(buffers));
  let offset = 0;
  for (const buffer of buffers) {
    samples.set(buffer, offset);
    offset += buffer.length;
  }
  return samples;
}

/** Cuts a microphone stream into windows for the engine. It holds a bounded amount of audio at any engine speed. */
export class AudioWindows {
  private buffers: Int16Array[] = [];
  private waitingWindows: WaitingWindow[] = [];
  private noiseRms = MAX_NOISE_RMS;
  private speechSampleCount = 0;
  private unsentSpeechSampleCount = 0;
  private silenceSampleCount = 0;

  /** `samples` is about 100 ms of mono audio at `SAMPLE_RATE`. */
  append(samples: Int16Array, rms: number): void {
    const isSpeech = rms > this.noiseRms * SPEECH_TO_NOISE_RATIO;
    this.updateNoiseRms(rms);
    this.buffers.push(samples);
    if (isSpeech) {
      this.speechSampleCount += samples.length;
      this.unsentSpeechSampleCount += samples.length;
      this.silenceSampleCount = 0;
    } else {
      this.silenceSampleCount += samples.length;
    }

    if (this.speechSampleCount === 0) {
      this.keepLastSamples(LEAD_IN_SAMPLE_COUNT);
    } else if (this.silenceSampleCount >= END_SILENCE_SAMPLE_COUNT) {
      this.endUtterance();
    } else if (countBufferSamples(this.buffers) >= MAX_UTTERANCE_SAMPLE_COUNT) {
      this.addWaitingWindow('cut');
      this.keepLastSamples(OVERLAP_SAMPLE_COUNT);
    }
  }

  /** Queues the current utterance, unless it is too short to be speech. */
  endUtterance(): void {
    if (this.speechSampleCount >= MIN_SPEECH_SAMPLE_COUNT) this.addWaitingWindow('final');
    this.resetUtterance();
  }

  clear(): void {
    this.waitingWindows = [];
    this.resetUtterance();
  }

  /** Returns the oldest finished window, else the utterance so far if it has grown enough, else null. */
  takeWindow(): AudioWindow | null {
    const waiting = this.waitingWindows.shift();
    if (waiting) {
      return {
        kind: waiting.kind,
        isAfterLostAudio: waiting.isAfterLostAudio,
        samples: joinBuffers(waiting.buffers),
      };
    }
    if (this.unsentSpeechSampleCount < PARTIAL_INTERVAL_SAMPLE_COUNT) return null;
    this.unsentSpeechSampleCount = 0;
    return { kind: 'partial', isAfterLostAudio: false, samples: joinBuffers(this.buffers) };
  }

  countHeldSamples(): number {
    return countBufferSamples([...this.buffers, ...this.waitingWindows.flatMap(({ buffers }) => buffers)]);
  }

  /** A buffer of zeros comes from a microphone that is starting or muted, and does not measure the room. */
  private updateNoiseRms(rms: number): void {
    if (rms === 0) return;
    const noiseRms = Math.min(rms, this.noiseRms * NOISE_RISE_PER_BUFFER, MAX_NOISE_RMS);
    this.noiseRms = Math.max(noiseRms, MIN_NOISE_RMS);
  }

  /** A call costs the same for any length, so waiting utterances share a window and a slow engine catches up. */
  private addWaitingWindow(kind: WindowKind): void {
    const last = this.waitingWindows.at(-1);
    if (
      last?.kind === 'final' &&
      countBufferSamples([...last.buffers, ...this.buffers]) <= MAX_WINDOW_SAMPLE_COUNT
    ) {
      last.buffers.push(...this.buffers);
      last.kind = kind;
      return;
    }
    this.waitingWindows.push({ kind, buffers: [...this.buffers], isAfterLostAudio: false });
    if (this.waitingWindows.length > MAX_WAITING_WINDOW_COUNT) {
      this.waitingWindows.shift();
      this.waitingWindows[0].isAfterLostAudio = true;
    }
  }

  private keepLastSamples(sampleCount: number): void {
    while (countBufferSamples(this.buffers.slice(1)) >= sampleCount) this.buffers.shift();
  }

  private resetUtterance(): void {
    this.buffers = [];
    this.speechSampleCount = 0;
    this.unsentSpeechSampleCount = 0;
  }
}

import type { PermissionStatus } from './core';

export interface MicrophoneBuffer {
  /** Mono audio, about 100 ms long. */
  samples: Int16Array;
  sampleRate: number;
}

export interface Microphone {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Resolves to the function that stops the stream. Rejects when the microphone is in use. */
  startStream(onBuffer: (buffer: MicrophoneBuffer) => void): Promise<() => Promise<void>>;
}

export interface SpeechRecognizer {
  /** `samples` is 16 kHz mono audio that fills its buffer. Only one call may be in flight. */
  transcribe(samples: Int16Array<ArrayBuffer>): Promise<string>;
  /** Aborts a call in flight, and waits for it to end. */
  release(): Promise<void>;
}

export interface RecitationPorts {
  microphone: Microphone;
  loadSpeechRecognizer(modelUri: string): Promise<SpeechRecognizer>;
}

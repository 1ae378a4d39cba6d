import { initWhisper, type TranscribeOptions } from 'whisper.rn/index';

import type { SpeechRecognizer } from '../../application/ports/recitation';

// The native default language is English, and the default temperature step allows five more decoding passes.
// There is no `prompt`: given the expected ayah, the model would repeat it and hide mistakes.
const TRANSCRIBE_OPTIONS: TranscribeOptions = { language: 'ar', temperatureInc: 0 };

export async function loadWhisperRecognizer(modelUri: string): Promise<SpeechRecognizer> {
  // The library removes the `file://` scheme but does not decode the path.
  const context = await initWhisper({ filePath: decodeURIComponent(modelUri), useCoreMLIos: false });
  return {
    // The native side reads the buffer as int16 PCM, although the library's comment says float32.
    transcribe: async (samples) =>
      (await context.transcribeData(samples.buffer, TRANSCRIBE_OPTIONS).promise).result,
    release: () => context.release(),
  };
}

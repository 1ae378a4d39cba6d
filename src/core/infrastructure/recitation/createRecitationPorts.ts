import { deviceMicrophone } from './deviceMicrophone';
import { loadWhisperRecognizer } from './loadWhisperRecognizer';
import type { RecitationPorts } from '../../application/ports/recitation';

export function createRecitationPorts(): RecitationPorts {
  return {
    microphone: deviceMicrophone,
    // With inline requires, this call is the first to evaluate whisper.rn.
    loadSpeechRecognizer: (modelUri) => loadWhisperRecognizer(modelUri),
  };
}

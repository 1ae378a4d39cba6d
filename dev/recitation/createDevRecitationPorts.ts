import type { Microphone, RecitationPorts } from '@/src/core/application/ports/recitation';
import { createRecitationPorts } from '@/src/core/infrastructure/recitation/createRecitationPorts';

import { ScriptedSpeech } from './ScriptedSpeech';
import { createDevControl, registerDevAction } from '../controls/registry';
import { IS_BROWSER } from '../isBrowser';

const SAMPLE_SCRIPTS = {
  'Recite Al-Fatihah with stumbles':
    'بسم الله الرحمن الرحيم الحمد لله رب العالمين الرحمن الرحيم مالك الدين إياك نسجد وإياك نستعين ثم اهدنا الصراط المستقيم صراط الذين أنعمت عليكم غير المغضوب عليهم ولا الضالين',
  'Recite Al-Fatihah with a skipped ayah':
    'بسم الله الرحمن الرحيم الحمد لله رب العالمين الرحمن الرحيم إياك نعبد وإياك نستعين',
  'Say something unrelated': 'اشتركوا في القناة',
};

export function createDevRecitationPorts(): RecitationPorts {
  const speech = new ScriptedSpeech();
  const sourceControl = createDevControl('recitation source', IS_BROWSER ? ['script'] : ['device', 'script']);
  const permissionControl = createDevControl('microphone permission', [
    'undetermined',
    'granted',
    'denied',
    'blocked',
  ]);
  const faultControl = createDevControl('recitation fault', ['none', 'dead stream', 'broken model']);
  const scriptControl = createDevControl('recitation script');

  faultControl.subscribe(() => {
    speech.isStreamDead = faultControl.getState() === 'dead stream';
  });
  registerDevAction('Recite the script', () => speech.speak(scriptControl.getState()));
  for (const [name, script] of Object.entries(SAMPLE_SCRIPTS))
    registerDevAction(name, () => speech.speak(script));

  const scriptedMicrophone: Microphone = {
    getPermission: async () => permissionControl.getState(),
    async requestPermission() {
      if (permissionControl.getState() === 'undetermined') permissionControl.setState('granted');
      return permissionControl.getState();
    },
    startStream: speech.startStream,
  };
  const scriptedPorts: RecitationPorts = {
    microphone: scriptedMicrophone,
    async loadSpeechRecognizer(modelUri) {
      if (faultControl.getState() === 'broken model') throw new Error(`cannot load the model at ${modelUri}`);
      return speech.loadRecognizer();
    },
  };
  const getPorts = (): RecitationPorts =>
    sourceControl.getState() === 'script' ? scriptedPorts : createRecitationPorts();

  return {
    microphone: {
      getPermission: () => getPorts().microphone.getPermission(),
      requestPermission: () => getPorts().microphone.requestPermission(),
      startStream: (onBuffer) => getPorts().microphone.startStream(onBuffer),
    },
    loadSpeechRecognizer: (modelUri) => getPorts().loadSpeechRecognizer(modelUri),
  };
}

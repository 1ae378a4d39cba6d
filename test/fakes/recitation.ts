import { ScriptedSpeech } from '@/dev/recitation/ScriptedSpeech';
import type { PermissionStatus } from '@/src/core/application/ports/core';
import type { Microphone } from '@/src/core/application/ports/recitation';

class FakeMicrophone implements Microphone {
  permission: PermissionStatus = 'granted';
  /** What the user answers in the system dialog. */
  permissionAnswer: PermissionStatus = 'granted';

  constructor(public startStream: Microphone['startStream']) {}

  getPermission = async () => this.permission;
  requestPermission = async () => (this.permission = this.permissionAnswer);
}

export function createFakeRecitationPorts() {
  const speech = new ScriptedSpeech();
  return {
    speech,
    microphone: new FakeMicrophone(speech.startStream),
    loadSpeechRecognizer: speech.loadRecognizer,
  };
}

import { AudioModule, getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';

import type { Microphone } from '../../application/ports/recitation';
import { SAMPLE_RATE } from '../../domain/recitation/pcm';
import { getPermissionStatus } from '../device/getPermissionStatus';
import { acquireAudioSession, releaseAudioSession } from '../playback/audioSession';

/** Streams PCM buffers to memory. No recorder is created, so nothing reaches a file. */
export const deviceMicrophone: Microphone = {
  getPermission: async () => getPermissionStatus(await getRecordingPermissionsAsync()),
  requestPermission: async () => getPermissionStatus(await requestRecordingPermissionsAsync()),

  async startStream(onBuffer) {
    const stream = new AudioModule.AudioStream({ sampleRate: SAMPLE_RATE, channels: 1, encoding: 'int16' });
    const subscription = stream.addListener('audioStreamBuffer', ({ data, sampleRate }) =>
      onBuffer({ samples: new Int16Array(data), sampleRate }),
    );

    async function stopStream(): Promise<void> {
      subscription.remove();
      stream.stop();
      stream.release();
      // On iOS the stream leaves the session in the record category, which silences playback.
      await releaseAudioSession('microphone');
    }

    try {
      await acquireAudioSession('microphone');
      await stream.start();
    } catch (error) {
      await stopStream();
      throw error;
    }
    return stopStream;
  },
};

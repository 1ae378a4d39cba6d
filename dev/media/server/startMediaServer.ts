import { createMediaSite } from '@/scripts/media/createMediaSite';
import { openModelFile, readMediaSource } from '@/scripts/media/readMediaSource';
import { once } from 'node:events';

import { MEDIA_SERVER_PORT } from '../serverAddress';
import { createMediaServer } from './createMediaServer';
import { createTestSource, readTestModel } from './createTestSource';

/**
 * Serves the recordings in `MEDIA_DIR`, or test tones, and the model in `MODEL_FILE`, or filler. By default it
 * listens on every interface, as Metro does, so that a phone can reach it.
 */
export async function startMediaServer(host?: string): Promise<void> {
  const mediaDirectory = process.env.MEDIA_DIR;
  const modelPath = process.env.MODEL_FILE;
  const source = mediaDirectory ? readMediaSource(mediaDirectory) : createTestSource();
  const readModel = modelPath ? openModelFile(modelPath) : (source.readModel ?? readTestModel);
  const server = createMediaServer(createMediaSite({ ...source, readModel }));
  await once(server.listen(MEDIA_SERVER_PORT, host), 'listening');
  console.log(`Media server on port ${MEDIA_SERVER_PORT}, serving ${mediaDirectory || 'test tones'}`);
}

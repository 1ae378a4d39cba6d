import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { createMediaServer } from '@/dev/media/server/createMediaServer';
import { createTestSource } from '@/dev/media/server/createTestSource';
import { getStubCatalogueUrl, type MediaFault } from '@/dev/media/serverAddress';
import { createMediaSite } from '@/scripts/media/createMediaSite';

export const STUB_RECITER_ID = 'test-tones-short';
const SLOW_DURATION_MS = 600;

/** Starts the dev media server on a free loopback port, with four surahs and a model. */
export async function startStubMediaServer() {
  const source = createTestSource();
  const reciters = source.reciters.filter(({ id }) => id === STUB_RECITER_ID);
  const server = createMediaServer(createMediaSite({ ...source, reciters }), SLOW_DURATION_MS);
  const requests: { url?: string; range?: string }[] = [];
  server.on('request', ({ url, headers }) => requests.push({ url, range: headers.range }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  return {
    requests,
    getCatalogueUrl: (fault: MediaFault) => getStubCatalogueUrl('127.0.0.1', port, fault),
    async stop() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}

export type StubMediaServer = Awaited<ReturnType<typeof startStubMediaServer>>;

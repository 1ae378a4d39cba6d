import type { MediaFault } from '@/dev/media/serverAddress';
import { createNodeRepositories } from '@/scripts/node/createNodeRepositories';
import { CatalogueClient } from '@/src/core/application/media/CatalogueClient';
import { createMediaHost } from '@/src/core/infrastructure/media/createMediaHost';
import { FakeNetwork } from '@/test/fakes/core';
import { startStubMediaServer, STUB_RECITER_ID, type StubMediaServer } from '@/test/support/stubMediaServer';

let server: StubMediaServer;

function createClientFactory() {
  const network = new FakeNetwork();
  const { downloads } = createNodeRepositories();
  function createClient(fault: MediaFault | null = 'none') {
    return new CatalogueClient(
      createMediaHost(() => fault && server.getCatalogueUrl(fault)),
      network,
      downloads,
    );
  }
  return { network, createClient };
}

beforeAll(async () => {
  server = await startStubMediaServer();
});
beforeEach(() => {
  server.requests.length = 0;
});
afterAll(() => server.stop());

it('fetches no timings with the catalogue', async () => {
  await createClientFactory().createClient().fetchCatalogue();
  expect(server.requests.map(({ url }) => url)).toEqual(['/none/catalogue.json']);
});

it('lists recordings offline after a relaunch', async () => {
  const { network, createClient } = createClientFactory();
  await createClient().loadRecordings(STUB_RECITER_ID);
  network.setConnectionType('offline');
  const recordings = await createClient().loadRecordings(STUB_RECITER_ID);
  expect(recordings.map(({ surah }) => surah)).toEqual([1, 112, 113, 114]);
});

it('does not fetch an unchanged manifest again', async () => {
  const { createClient } = createClientFactory();
  await createClient().loadRecordings(STUB_RECITER_ID);
  await createClient().loadRecordings(STUB_RECITER_ID);
  expect(server.requests.filter(({ url }) => url?.includes('manifest'))).toHaveLength(1);
});

it('keeps the cached catalogue when the server fails', async () => {
  const { createClient } = createClientFactory();
  const expected = await createClient().fetchCatalogue();
  const client = createClient('down');
  await expect(client.fetchCatalogue()).rejects.toMatchObject({ issue: 'unavailable' });
  expect(await client.readCachedCatalogue()).toEqual(expected);
});

it('reports a build with no catalogue address', async () => {
  await expect(createClientFactory().createClient(null).loadCatalogue()).rejects.toMatchObject({
    issue: 'unconfigured',
  });
});

it('can fetch the last bytes of a file with a range request', async () => {
  const client = createClientFactory().createClient();
  const [recording] = await client.loadRecordings(STUB_RECITER_ID);
  const response = await fetch(client.getFileUrl(recording), { headers: { Range: 'bytes=-10' } });
  expect([response.status, (await response.arrayBuffer()).byteLength]).toEqual([206, 10]);
});

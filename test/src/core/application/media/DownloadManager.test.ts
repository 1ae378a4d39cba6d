import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import type { MediaFault } from '@/dev/media/serverAddress';
import { createNodeRepositories } from '@/scripts/node/createNodeRepositories';
import { openMemoryConnection } from '@/scripts/node/nodeSqlite';
import { CatalogueClient } from '@/src/core/application/media/CatalogueClient';
import { DownloadManager, MAX_ACTIVE_COUNT } from '@/src/core/application/media/DownloadManager';
import {
  createRecordingRequest,
  getDownloadId,
  type DownloadRequest,
  type DownloadState,
} from '@/src/core/domain/media/download';
import { createMediaHost } from '@/src/core/infrastructure/media/createMediaHost';
import { FakeNetwork } from '@/test/fakes/core';
import { NodeDownloadFiles } from '@/test/support/NodeDownloadFiles';
import { startStubMediaServer, STUB_RECITER_ID, type StubMediaServer } from '@/test/support/stubMediaServer';

const ID = `audio.${STUB_RECITER_ID}.1`;
const FILE_NAME = `${ID}.wav`;
const WIFI_ONLY = { allowsCellular: false };

let server: StubMediaServer;
let directory: string;
let connection: ReturnType<typeof openMemoryConnection>;
let network: FakeNetwork;
let fault: MediaFault;
let files: NodeDownloadFiles;
let manager: DownloadManager;
let requests: DownloadRequest[];
let modelRequest: DownloadRequest;
let disconnect = () => {};

function killProcess() {
  disconnect();
  files?.kill();
}

async function launchManager() {
  killProcess();
  const records = createNodeRepositories(connection).downloads;
  const host = createMediaHost(() => server.getCatalogueUrl(fault));
  const catalogue = new CatalogueClient(host, network, records);
  const { reciters, model } = await catalogue.loadCatalogue();
  const recordings = await catalogue.loadRecordings(STUB_RECITER_ID);
  requests = recordings.map((recording) => createRecordingRequest(reciters[0], recording));
  modelRequest = { target: { kind: 'model', file: model! } };
  files = new NodeDownloadFiles(directory);
  manager = new DownloadManager({
    records,
    files,
    network,
    createId: randomUUID,
    getFileUrl: (file) => catalogue.getFileUrl(file),
    retryDelayMs: 10,
  });
  disconnect = manager.connect();
  await manager.load();
}

async function waitUntil(isMet: () => boolean) {
  const deadline = Date.now() + 20_000;
  while (!isMet()) {
    if (Date.now() > deadline) throw new Error(`condition was not met within 20 s: ${isMet}`);
    await sleep(2);
  }
}

function waitForState(state: DownloadState, id = ID) {
  return waitUntil(() => manager.getDownload(id)?.state === state);
}

async function startDownload(selectedFault: MediaFault) {
  fault = selectedFault;
  await manager.enqueue([requests[0]], WIFI_ONLY);
}

async function startPartialDownload() {
  await startDownload('slow');
  await waitUntil(() => manager.receivedBytes.getState()[ID] > 0);
}

function listStates() {
  return [...manager.downloads.getState().values()].map(({ state }) => state);
}

beforeAll(async () => {
  server = await startStubMediaServer();
});

beforeEach(async () => {
  directory = mkdtempSync(path.join(tmpdir(), 'downloads-'));
  connection = openMemoryConnection();
  network = new FakeNetwork();
  fault = 'none';
  await launchManager();
  server.requests.length = 0;
});

afterEach(() => {
  killProcess();
  rmSync(directory, { recursive: true });
});

afterAll(() => server.stop());

describe('a successful download', () => {
  it('leaves only the verified file, and is still done after a relaunch', async () => {
    await startDownload('none');
    await waitForState('done');
    await launchManager();
    expect(listStates()).toEqual(['done']);
    expect(files.listNames()).toEqual([FILE_NAME]);
  });

  it('transfers once after a double tap', async () => {
    await Promise.all([startDownload('none'), startDownload('none')]);
    await waitForState('done');
    expect(server.requests).toHaveLength(1);
  });

  it('runs a bounded number of transfers at a time', async () => {
    const activeCounts: number[] = [];
    manager.downloads.subscribe(() =>
      activeCounts.push(listStates().filter((state) => state === 'downloading').length),
    );
    await manager.enqueue([...requests, modelRequest], WIFI_ONLY);
    await waitUntil(() => listStates().every((state) => state === 'done'));
    expect(Math.max(...activeCounts)).toBe(MAX_ACTIVE_COUNT);
  });

  it('replaces the installed model only once the new one is verified', async () => {
    const oldModel: DownloadRequest = { target: { kind: 'model', file: requests[0].target.file } };
    const [oldId, newId] = [oldModel, modelRequest].map(({ target }) => getDownloadId(target));
    await manager.enqueue([oldModel], WIFI_ONLY);
    await waitForState('done', oldId);

    fault = 'corrupt';
    await manager.enqueue([modelRequest], WIFI_ONLY);
    await waitForState('failed', newId);
    expect(manager.getDownload(oldId)?.state).toBe('done');

    fault = 'none';
    await manager.enqueue([modelRequest], WIFI_ONLY);
    await waitUntil(() => !manager.getDownload(oldId));
    expect(files.listNames()).toEqual([`${newId}.bin`]);
  });

  it('keeps the new model when the old one cannot be deleted', async () => {
    const oldModel: DownloadRequest = { target: { kind: 'model', file: requests[0].target.file } };
    const [oldId, newId] = [oldModel, modelRequest].map(({ target }) => getDownloadId(target));
    await manager.enqueue([oldModel], WIFI_ONLY);
    await waitForState('done', oldId);

    jest.spyOn(files, 'deleteFile').mockRejectedValue(new Error('EBUSY'));
    await manager.enqueue([modelRequest], WIFI_ONLY);
    await waitUntil(() => !manager.getDownload(oldId) && !(newId in manager.receivedBytes.getState()));
    expect(manager.getDownload(newId)?.state).toBe('done');
  });
});

describe('a failed download', () => {
  it.each([
    ['404', 'server'],
    ['500', 'server'],
    ['corrupt', 'corrupt'],
    ['cut', 'connection'],
  ] as const)(
    'leaves no file after the fault %s, and stores the failure %s',
    async (selectedFault, failure) => {
      await startDownload(selectedFault);
      await waitForState('failed');
      expect(files.listNames()).toEqual([]);
      await launchManager();
      expect(manager.getDownload(ID)).toMatchObject({ state: 'failed', failure });
    },
  );

  it('succeeds on a retry', async () => {
    await startDownload('500');
    await waitForState('failed');
    await startDownload('none');
    await waitForState('done');
    expect(files.listNames()).toEqual([FILE_NAME]);
  });

  it('sends no request when the disk is already full', async () => {
    files.freeBytes = 1000;
    await startDownload('none');
    await waitForState('failed');
    expect(manager.getDownload(ID)?.failure).toBe('storage');
    expect(server.requests).toEqual([]);
  });

  it('leaves no file when the disk fills during the transfer', async () => {
    await startPartialDownload();
    files.freeBytes = 0;
    await waitForState('failed');
    expect(manager.getDownload(ID)?.failure).toBe('storage');
    expect(files.listNames()).toEqual([]);
  });

  it('is not shown as done when its record cannot be written', async () => {
    await startPartialDownload();
    await connection.execute('PRAGMA query_only = true');
    await waitForState('failed');
    expect(files.listNames()).toEqual([]);
  });
});

describe('the connection', () => {
  it('restarts a transfer that was cut once', async () => {
    await startDownload('cut');
    fault = 'none';
    await waitForState('done');
    expect(server.requests).toHaveLength(2);
    expect(files.listNames()).toEqual([FILE_NAME]);
  });

  it('deletes the partial file when offline, and finishes after reconnection', async () => {
    await startPartialDownload();
    network.setConnectionType('offline');
    expect(listStates()).toEqual(['queued']);
    await waitUntil(() => files.listNames().length === 0);

    fault = 'none';
    network.setConnectionType('wifi');
    await waitForState('done');
    expect(files.listNames()).toEqual([FILE_NAME]);
  });

  it('does not continue over cellular without consent', async () => {
    await startPartialDownload();
    network.setConnectionType('cellular');
    expect(listStates()).toEqual(['queued']);
  });

  it('downloads over cellular with consent', async () => {
    network.setConnectionType('cellular');
    await manager.enqueue([requests[0]], { allowsCellular: true });
    await waitForState('done');
    expect(files.listNames()).toEqual([FILE_NAME]);
  });
});

describe('pause and cancel', () => {
  it('resumes from the bytes already received', async () => {
    await startPartialDownload();
    manager.pauseDownloads([ID]);
    expect(listStates()).toEqual(['paused']);
    const receivedBytes = manager.receivedBytes.getState()[ID];

    await manager.enqueue([requests[0]], WIFI_ONLY);
    await waitForState('done');
    expect(server.requests.at(-1)?.range).toBe(`bytes=${receivedBytes}-`);
  });

  it('leaves no file and no record after a cancel', async () => {
    await startPartialDownload();
    await manager.deleteDownloads([ID]);
    expect(files.listNames()).toEqual([]);
    await launchManager();
    expect(listStates()).toEqual([]);
  });

  it('frees the slot of a cancelled transfer that never settles', async () => {
    fault = 'slow';
    await manager.enqueue(requests, WIFI_ONLY);
    files.kill();
    await manager.deleteDownloads([ID]);
    expect(listStates()).toEqual(['downloading', 'downloading', 'downloading']);
  });
});

describe('a launch', () => {
  it('deletes the partial file of a killed download, and shows it as paused', async () => {
    await startPartialDownload();
    killProcess();
    expect(files.listNames()).toHaveLength(1);
    await launchManager();
    expect(files.listNames()).toEqual([]);
    expect(listStates()).toEqual(['paused']);
  });

  it.each([
    ['missing', (filePath: string) => rmSync(filePath)],
    ['truncated', (filePath: string) => truncateSync(filePath, 10)],
  ])('forgets a download whose file is %s', async (_, damageFile) => {
    await startDownload('none');
    await waitForState('done');
    damageFile(files.getPath(FILE_NAME));
    await launchManager();
    expect(listStates()).toEqual([]);
    expect(files.listNames()).toEqual([]);
  });

  it('deletes a file whose record is invalid', async () => {
    writeFileSync(files.getPath(FILE_NAME), 'content');
    await connection.run("INSERT INTO download (id, state, target_json) VALUES (?, 'done', '{')", [ID]);
    await launchManager();
    expect(files.listNames()).toEqual([]);
  });
});

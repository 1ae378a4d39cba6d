import { randomFillSync } from 'node:crypto';
import type { ServerResponse } from 'node:http';

import { MAX_BACKUP_BYTES } from '@/src/core/domain/backup/backupFormat';
import { DriveBackupStore, UPLOAD_CHUNK_BYTES } from '@/src/core/infrastructure/backup/DriveBackupStore';
import { DriveClient, type DriveClientOptions } from '@/src/core/infrastructure/backup/DriveClient';
import { DriveStub, sendDriveError } from '@/test/support/DriveStub';

const JANUARY = '2027-01-01T00:00:00.000Z';
const SMALL_CONTENT = new TextEncoder().encode('{"note":"نور"}');
const LARGE_CONTENT = randomFillSync(new Uint8Array(UPLOAD_CHUNK_BYTES * 2.5));

let drive: DriveStub;
let renewalCount: number;

function createStore(options: Partial<DriveClientOptions> = {}) {
  let accessToken = 'token';
  const tokens = {
    getAccessToken: async () => accessToken,
    async renewAccessToken() {
      renewalCount += 1;
      accessToken = 'renewed';
      return accessToken;
    },
  };
  return new DriveBackupStore(
    new DriveClient({ fetch, tokens, retryDelaysMs: [1, 1], ...options }),
    drive.baseUrl,
  );
}

async function downloadText(store = createStore()) {
  return Buffer.from((await store.downloadBackup())!.content).toString();
}

function interceptRequests(respond: (response: ServerResponse) => unknown, isTarget = (_url: URL) => true) {
  drive.intercept = (url, _request, response) => {
    if (!isTarget(url)) return false;
    respond(response);
    return true;
  };
}

function interceptDownload(respond: (response: ServerResponse) => unknown) {
  drive.addFile('0123456789', JANUARY);
  interceptRequests(respond, (url) => url.searchParams.has('alt'));
}

beforeEach(async () => {
  renewalCount = 0;
  drive = new DriveStub();
  await drive.start();
});

afterEach(async () => {
  jest.useRealTimers();
  await drive.stop();
});

describe('finding the backup', () => {
  it('reports none in an empty Drive', async () => {
    expect(await createStore().downloadBackup()).toBeNull();
    expect(await createStore().getLastModifiedTime()).toBeNull();
  });

  it('follows page tokens past empty pages', async () => {
    drive.emptyPageCount = 3;
    drive.addFile('found', JANUARY);
    expect(await downloadText()).toBe('found');
  });

  it('takes the newest of duplicate names', async () => {
    drive.addFile('older', JANUARY);
    drive.addFile('newest', '2027-01-03T00:00:00.000Z');
    drive.addFile('old', '2027-01-02T00:00:00.000Z');
    drive.addFile('other name', '2027-01-04T00:00:00.000Z', 'other.json');
    expect(await downloadText()).toBe('newest');
  });

  it('does not take an HTML page for an empty Drive', async () => {
    interceptRequests((response) => response.end('<html></html>'));
    await expect(createStore().getLastModifiedTime()).rejects.toMatchObject({ reason: 'driveUnavailable' });
  });
});

describe('uploading', () => {
  it('creates a file that downloads with the same bytes and modified time', async () => {
    const modifiedTime = await createStore().uploadBackup(SMALL_CONTENT);
    expect(await createStore().downloadBackup()).toEqual({ content: SMALL_CONTENT, modifiedTime });
  });

  it('updates the existing file instead of adding a duplicate', async () => {
    drive.addFile('old', JANUARY);
    await createStore().uploadBackup(SMALL_CONTENT);
    expect(drive.files.map(({ content }) => content.toString())).toEqual(['{"note":"نور"}']);
  });

  it('continues each chunk from the byte that Drive acknowledges', async () => {
    drive.droppedByteCount = 1000;
    await createStore().uploadBackup(LARGE_CONTENT);
    expect(Buffer.compare((await createStore().downloadBackup())!.content, LARGE_CONTENT)).toBe(0);
  });

  it('stops when Drive acknowledges no new byte', async () => {
    interceptRequests(
      (response) => response.writeHead(308).end(),
      (url) => url.pathname === '/upload/session',
    );
    await expect(createStore().uploadBackup(LARGE_CONTENT)).rejects.toMatchObject({ reason: 'interrupted' });
  });

  it('reports a full Drive', async () => {
    interceptRequests(
      (response) => sendDriveError(response, 403, 'storageQuotaExceeded'),
      (url) => url.pathname.startsWith('/upload'),
    );
    await expect(createStore().uploadBackup(SMALL_CONTENT)).rejects.toMatchObject({ reason: 'driveFull' });
  });
});

describe('downloading', () => {
  it('reports a connection that drops in the body', async () => {
    interceptDownload((response) =>
      response.writeHead(200, { 'Content-Length': 10 }).write('01234', () => response.socket!.end()),
    );
    await expect(createStore().downloadBackup()).rejects.toMatchObject({ reason: 'interrupted' });
  });

  it('reports a body that ends before the size of the file', async () => {
    interceptDownload((response) => response.end('01234'));
    await expect(createStore().downloadBackup()).rejects.toMatchObject({ reason: 'interrupted' });
  });

  it('times out when the body stalls', async () => {
    interceptDownload((response) => response.write('01234'));
    await expect(createStore({ timeoutMs: 300 }).downloadBackup()).rejects.toMatchObject({
      reason: 'timeout',
    });
  });

  it('refuses an oversized backup without downloading it', async () => {
    drive.files.push({
      id: 'large',
      name: 'backup.json',
      content: Buffer.alloc(MAX_BACKUP_BYTES + 1),
      modifiedTime: JANUARY,
    });
    await expect(createStore().downloadBackup()).rejects.toMatchObject({ reason: 'tooLarge' });
    expect(drive.requestLines).toEqual(['GET /drive/v3/files']);
  });
});

describe('failed requests', () => {
  it('renews an expired token once and repeats the request', async () => {
    drive.validToken = 'renewed';
    drive.addFile('found', JANUARY);
    expect(await downloadText()).toBe('found');
    expect(renewalCount).toBe(1);
  });

  it('reports a refusal when the renewed token also gets 401', async () => {
    drive.validToken = 'neither';
    await expect(createStore().downloadBackup()).rejects.toMatchObject({ reason: 'refused' });
    expect(renewalCount).toBe(1);
  });

  it('reports a 403 as a refusal without a retry', async () => {
    interceptRequests((response) => sendDriveError(response, 403, 'insufficientPermissions'));
    await expect(createStore().downloadBackup()).rejects.toMatchObject({ reason: 'refused' });
    expect(drive.requestLines).toHaveLength(1);
  });

  it.each([
    [403, 'userRateLimitExceeded'],
    [429, 'rateLimitExceeded'],
    [503, 'backendError'],
  ])('retries after %d %s', async (status, reason) => {
    drive.addFile('found', JANUARY);
    interceptRequests(
      (response) => sendDriveError(response, status, reason),
      () => drive.requestLines.length <= 2,
    );
    expect(await downloadText()).toBe('found');
  });

  it('reports Drive as unavailable when the retries run out', async () => {
    interceptRequests((response) => sendDriveError(response, 503, 'backendError'));
    await expect(createStore().downloadBackup()).rejects.toMatchObject({ reason: 'driveUnavailable' });
    expect(drive.requestLines).toHaveLength(3);
  });

  it('reports offline when the connection fails before a response', async () => {
    interceptRequests((response) => response.destroy());
    await expect(createStore().downloadBackup()).rejects.toMatchObject({ reason: 'offline' });
  });

  it('times out when the server never responds', async () => {
    interceptRequests(() => undefined);
    await expect(createStore({ timeoutMs: 50 }).downloadBackup()).rejects.toMatchObject({
      reason: 'timeout',
    });
  });

  it('aborts a request after 15 seconds by default', async () => {
    jest.useFakeTimers();
    const pendingFetch = jest.fn(
      (_url: string, _request: RequestInit) => new Promise<Response>(() => undefined),
    );
    const result = createStore({ fetch: pendingFetch })
      .downloadBackup()
      .catch((error) => error);

    await jest.advanceTimersByTimeAsync(14_999);
    const { signal } = pendingFetch.mock.calls[0][1];
    expect(signal!.aborted).toBe(false);
    await jest.advanceTimersByTimeAsync(1);
    expect(signal!.aborted).toBe(true);
    expect(await result).toMatchObject({ reason: 'timeout' });
  });
});

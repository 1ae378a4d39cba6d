import { z } from 'zod';

import { parseBody, type DriveClient, type DriveResponse } from './DriveClient';
import type { BackupStore, StoredBackup } from '../../application/ports/backup';
import { BackupError } from '../../domain/backup/BackupError';
import { assertBackupSize } from '../../domain/backup/backupFormat';
import type { Instant } from '../../domain/time/civilDate';

const FILE_NAME = 'backup.json';
const APP_DATA_SPACE = 'appDataFolder';
const FILE_FIELDS = 'id,modifiedTime,size';
/** Drive requires a multiple of 256 KiB. Each chunk is one request with its own timeout. */
export const UPLOAD_CHUNK_BYTES = 256 * 1024;
const RESUME_INCOMPLETE_STATUS = 308;

const fileSchema = z.object({
  id: z.string(),
  modifiedTime: z.iso.datetime({ offset: true }).transform(Date.parse),
  size: z.coerce.number().default(0),
});
const fileListSchema = z.object({
  files: z.array(fileSchema).default([]),
  nextPageToken: z.string().optional(),
});

type DriveFile = z.infer<typeof fileSchema>;

function requireBody<Body>(response: DriveResponse, schema: z.ZodType<Body>): Body {
  const body = parseBody(response, schema);
  if (!body) throw new BackupError('driveUnavailable', `status ${response.status} has an unexpected body`);
  return body;
}

/** The Range header of an incomplete upload is "bytes=0-N", and is absent while Drive holds no byte. */
function getReceivedByteCount({ headers }: DriveResponse): number {
  const range = headers.get('Range');
  return range ? Number(range.split('-')[1]) + 1 : 0;
}

/** Keeps the backup in Drive's application data space, which only this app can read. */
export class DriveBackupStore implements BackupStore {
  constructor(
    private readonly client: DriveClient,
    private readonly baseUrl: string,
  ) {}

  async getLastModifiedTime(): Promise<Instant | null> {
    return (await this.findNewestFile())?.modifiedTime ?? null;
  }

  async downloadBackup(): Promise<StoredBackup | null> {
    const file = await this.findNewestFile();
    if (!file) return null;
    assertBackupSize(file.size);

    const { body } = await this.client.sendRequest(`${this.baseUrl}/drive/v3/files/${file.id}?alt=media`);
    if (body.byteLength !== file.size) {
      throw new BackupError('interrupted', `expected ${file.size} bytes, received ${body.byteLength}`);
    }
    return { content: body, modifiedTime: file.modifiedTime };
  }

  /** Drive replaces the file only after the last chunk, so a failed upload keeps the previous backup. */
  async uploadBackup(content: Uint8Array<ArrayBuffer>): Promise<Instant> {
    const sessionUrl = await this.startUploadSession(content.byteLength);
    let offset = 0;
    while (true) {
      const chunk = content.slice(offset, offset + UPLOAD_CHUNK_BYTES);
      const response = await this.client.sendRequest(sessionUrl, {
        method: 'PUT',
        headers: {
          'Content-Range': `bytes ${offset}-${offset + chunk.byteLength - 1}/${content.byteLength}`,
        },
        body: chunk,
      });
      if (response.status !== RESUME_INCOMPLETE_STATUS) return requireBody(response, fileSchema).modifiedTime;

      const receivedByteCount = getReceivedByteCount(response);
      if (!(receivedByteCount > offset))
        throw new BackupError('interrupted', `the upload stalled at offset ${offset}`);
      offset = receivedByteCount;
    }
  }

  private async startUploadSession(byteCount: number): Promise<string> {
    const file = await this.findNewestFile();
    const query = new URLSearchParams({ uploadType: 'resumable', fields: FILE_FIELDS });
    const response = await this.client.sendRequest(
      `${this.baseUrl}/upload/drive/v3/files${file ? `/${file.id}` : ''}?${query}`,
      {
        method: file ? 'PATCH' : 'POST',
        headers: {
          'Content-Type': 'application/json; charset=UTF-8',
          'X-Upload-Content-Type': 'application/json',
          'X-Upload-Content-Length': String(byteCount),
        },
        // Drive refuses `parents` in an update.
        body: JSON.stringify(file ? {} : { name: FILE_NAME, parents: [APP_DATA_SPACE] }),
      },
    );
    const sessionUrl = response.headers.get('Location');
    if (!sessionUrl) throw new BackupError('driveUnavailable', 'the upload session has no Location header');
    return sessionUrl;
  }

  /** Names are not unique in Drive, and a page may be empty although more pages follow. */
  private async findNewestFile(): Promise<DriveFile | null> {
    const query = new URLSearchParams({
      spaces: APP_DATA_SPACE,
      q: `name = '${FILE_NAME}'`,
      orderBy: 'modifiedTime desc',
      fields: `nextPageToken,files(${FILE_FIELDS})`,
    });
    while (true) {
      const response = await this.client.sendRequest(`${this.baseUrl}/drive/v3/files?${query}`);
      const { files, nextPageToken } = requireBody(response, fileListSchema);
      if (files.length > 0) return files[0];
      if (!nextPageToken) return null;
      query.set('pageToken', nextPageToken);
    }
  }
}

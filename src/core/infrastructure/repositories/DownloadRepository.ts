import { z } from 'zod';

import type { DownloadRecords, StoredDownload, StoredState } from '../../application/media/DownloadRecords';
import type { SqlDatabase } from '../../application/ports/database';
import { recordingSchema, type Recording } from '../../domain/media/catalogue';
import {
  downloadFailureSchema,
  downloadTargetSchema,
  getDownloadId,
  type DownloadFailure,
  type DownloadRequest,
} from '../../domain/media/download';

const jsonSchema = z.string().transform((json, context): unknown => {
  try {
    return JSON.parse(json);
  } catch {
    context.addIssue('column must hold JSON');
    return z.NEVER;
  }
});

const downloadRowSchema = z
  .object({
    id: z.string(),
    state: z.enum(['queued', 'done', 'failed']),
    failure: downloadFailureSchema.nullable(),
    target: jsonSchema.pipe(downloadTargetSchema),
  })
  .refine(({ id, target }) => id === getDownloadId(target));

export class DownloadRepository implements DownloadRecords {
  constructor(private readonly database: SqlDatabase) {}

  /** Skips invalid rows: their files can be downloaded again. */
  async listDownloads(): Promise<StoredDownload[]> {
    const rows = await this.database.getAll(
      'SELECT id, state, failure, target_json AS target FROM download ORDER BY rowid',
    );
    return rows.flatMap((row) => downloadRowSchema.safeParse(row).data ?? []);
  }

  async findRecording(id: string): Promise<Recording | null> {
    const [row] = await this.database.getAll<{ json: unknown }>(
      'SELECT recording_json AS json FROM download WHERE id = ?',
      [id],
    );
    return jsonSchema.pipe(recordingSchema).safeParse(row?.json).data ?? null;
  }

  async addDownloads(requests: DownloadRequest[]): Promise<void> {
    if (requests.length === 0) return;
    await this.database.run(
      `INSERT OR REPLACE INTO download (id, state, target_json, recording_json)
       VALUES ${requests.map(() => "(?, 'queued', ?, ?)").join(', ')}`,
      requests.flatMap(({ target, recording }) => [
        getDownloadId(target),
        JSON.stringify(target),
        recording ? JSON.stringify(recording) : null,
      ]),
    );
  }

  async setDownloadState(id: string, state: StoredState, failure: DownloadFailure | null): Promise<void> {
    await this.database.run('UPDATE download SET state = ?, failure = ? WHERE id = ?', [state, failure, id]);
  }

  async deleteDownloads(ids: string[]): Promise<void> {
    if (ids.length === 0) return;
    await this.database.run(`DELETE FROM download WHERE id IN (${ids.map(() => '?').join(', ')})`, ids);
  }

  async readDocument(key: string): Promise<unknown> {
    const [row] = await this.database.getAll<{ json: unknown }>(
      'SELECT json FROM media_cache WHERE key = ?',
      [key],
    );
    return jsonSchema.safeParse(row?.json).data;
  }

  async writeDocument(key: string, document: unknown): Promise<void> {
    await this.database.run('INSERT OR REPLACE INTO media_cache (key, json) VALUES (?, ?)', [
      key,
      JSON.stringify(document),
    ]);
  }
}

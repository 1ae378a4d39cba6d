import { z } from 'zod';

import { raceTimeout, REQUEST_TIMEOUT_MS } from './raceTimeout';
import { BackupError, type BackupFailureReason } from '../../domain/backup/BackupError';

const RETRY_DELAYS_MS = [1000, 2000, 4000];
const RATE_LIMIT_REASONS = ['rateLimitExceeded', 'userRateLimitExceeded'];

const errorSchema = z.object({ error: z.object({ errors: z.array(z.object({ reason: z.string() })) }) });

export interface AccessTokenSource {
  getAccessToken(): Promise<string>;
  renewAccessToken(): Promise<string>;
}

export interface DriveClientOptions {
  fetch(url: string, request: RequestInit): Promise<Response>;
  tokens: AccessTokenSource;
  timeoutMs?: number;
  retryDelaysMs?: readonly number[];
}

interface DriveRequest {
  method?: 'GET' | 'POST' | 'PATCH' | 'PUT';
  headers?: Record<string, string>;
  body?: string | Uint8Array<ArrayBuffer>;
}

export interface DriveResponse {
  status: number;
  headers: Headers;
  body: Uint8Array;
}

/** Returns undefined for a body of another shape, such as a proxy's HTML page. */
export function parseBody<Body>({ body }: DriveResponse, schema: z.ZodType<Body>): Body | undefined {
  try {
    return schema.parse(JSON.parse(new TextDecoder().decode(body)));
  } catch {
    return undefined;
  }
}

function getFailureReason(response: DriveResponse): BackupFailureReason {
  const reasons = parseBody(response, errorSchema)?.error.errors.map(({ reason }) => reason) ?? [];
  if (reasons.includes('storageQuotaExceeded')) return 'driveFull';
  const isRateLimited =
    response.status === 429 || reasons.some((reason) => RATE_LIMIT_REASONS.includes(reason));
  return isRateLimited || response.status >= 500 ? 'driveUnavailable' : 'refused';
}

/**
 * Reads the stream because, on Android, Expo's `arrayBuffer` and `text` never settle after a dropped connection.
 * The timeout applies to each chunk, so a slow download that progresses succeeds.
 */
async function readBody(response: Response, timeoutMs: number): Promise<Uint8Array> {
  const reader = response.body?.getReader();
  const chunks: Uint8Array[] = [];
  while (reader) {
    const { done, value } = await raceTimeout(reader.read(), timeoutMs);
    if (done) break;
    chunks.push(value);
  }

  const body = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.byteLength, 0));
  let offset = 0;
  for (const chunk of chunks) {
    body.set(chunk, offset);
    offset += chunk.byteLength;
  }
  return body;
}

/** Sends authorised requests to Google Drive, and turns every failure into a `BackupError`. */
export class DriveClient {
  constructor(private readonly options: DriveClientOptions) {}

  /** Returns a response with a status below 400. Rate limits and server errors are retried with backoff. */
  async sendRequest(url: string, request: DriveRequest = {}): Promise<DriveResponse> {
    const { retryDelaysMs = RETRY_DELAYS_MS } = this.options;
    for (let retryIndex = 0; ; retryIndex += 1) {
      const response = await this.sendAuthorized(url, request);
      if (response.status < 400) return response;

      const reason = getFailureReason(response);
      if (reason !== 'driveUnavailable' || retryIndex === retryDelaysMs.length) {
        throw new BackupError(reason, `Drive responded with status ${response.status}`);
      }
      await new Promise((resolve) => setTimeout(resolve, retryDelaysMs[retryIndex]));
    }
  }

  private async sendAuthorized(url: string, request: DriveRequest): Promise<DriveResponse> {
    const { tokens } = this.options;
    const response = await this.sendOnce(url, request, await tokens.getAccessToken());
    return response.status === 401 ? this.sendOnce(url, request, await tokens.renewAccessToken()) : response;
  }

  private async sendOnce(url: string, request: DriveRequest, accessToken: string): Promise<DriveResponse> {
    const { fetch, timeoutMs = REQUEST_TIMEOUT_MS } = this.options;
    const controller = new AbortController();
    const headers = { ...request.headers, Authorization: `Bearer ${accessToken}` };
    let response: Response | undefined;
    try {
      response = await raceTimeout(fetch(url, { ...request, headers, signal: controller.signal }), timeoutMs);
      return {
        status: response.status,
        headers: response.headers,
        body: await readBody(response, timeoutMs),
      };
    } catch (cause) {
      controller.abort();
      if (cause instanceof BackupError) throw cause;
      throw new BackupError(response ? 'interrupted' : 'offline', 'the connection to Drive failed', {
        cause,
      });
    }
  }
}

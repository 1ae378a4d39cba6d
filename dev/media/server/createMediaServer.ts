import {
  calculateMd5,
  CATALOGUE_NAME,
  createMediaSite,
  type MediaSite,
} from '@/scripts/media/createMediaSite';
import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { MEDIA_FAULTS, type MediaFault } from '../serverAddress';

const SLOW_CHUNK_COUNT = 100;
const CUT_DELAY_MS = 50;
const CONTENT_TYPES: Record<string, string> = {
  '.json': 'application/json',
  '.mp3': 'audio/mpeg',
  '.wav': 'audio/wav',
};
const EMPTY_SITE = createMediaSite({ reciters: [], readModel: null });

/** Returns the inclusive bounds of a `Range` header, or null when they lie outside the content. */
function parseRange(header: string, sizeBytes: number): { start: number; end: number } | null {
  const match = /^bytes=(\d*)-(\d*)$/.exec(header);
  if (!match) return null;
  const [, first, last] = match;
  const start = first === '' ? Math.max(sizeBytes - Number(last), 0) : Number(first);
  const end = first === '' || last === '' ? sizeBytes - 1 : Math.min(Number(last), sizeBytes - 1);
  return start <= end ? { start, end } : null;
}

function corruptContent(content: Buffer): Buffer {
  const corrupted = Buffer.from(content);
  corrupted[corrupted.length >> 1] ^= 0xff;
  return corrupted;
}

async function sendSlowly(response: ServerResponse, body: Buffer, durationMs: number): Promise<void> {
  const chunkSize = Math.ceil(body.length / SLOW_CHUNK_COUNT);
  for (let offset = 0; offset < body.length && !response.destroyed; offset += chunkSize) {
    response.write(body.subarray(offset, offset + chunkSize));
    await sleep(durationMs / SLOW_CHUNK_COUNT);
  }
  response.end();
}

function selectFault(requestedFault: MediaFault, url: string): MediaFault {
  if (requestedFault === 'down') return '500';
  return url.endsWith('.json') ? 'none' : requestedFault;
}

/** Serves `site` under one path prefix for each fault. A slow response takes `slowDurationMs`. */
export function createMediaServer(site: MediaSite, slowDurationMs = 30_000): Server {
  async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const [, prefix, ...segments] = (request.url ?? '').split('/');
    const url = segments.join('/');
    const requestedFault = MEDIA_FAULTS.find((candidate) => candidate === prefix);
    const readContent = (requestedFault === 'empty' && url === CATALOGUE_NAME ? EMPTY_SITE : site).get(url);
    response.setHeader('Access-Control-Allow-Origin', '*');
    response.setHeader('Access-Control-Expose-Headers', 'ETag');
    response.setHeader('Cache-Control', 'no-store');
    if (!requestedFault || !readContent) return void response.writeHead(404).end();

    const fault = selectFault(requestedFault, url);
    if (fault === '404' || fault === '500') return void response.writeHead(Number(fault)).end();

    const content = fault === 'corrupt' ? corruptContent(readContent()) : readContent();
    const range = parseRange(request.headers.range ?? 'bytes=0-', content.length);
    if (!range) return void response.writeHead(416, { 'Content-Range': `bytes */${content.length}` }).end();

    const body = content.subarray(range.start, range.end + 1);
    response.writeHead(request.headers.range ? 206 : 200, {
      'Accept-Ranges': 'bytes',
      'Content-Type': CONTENT_TYPES[path.extname(url)] ?? 'application/octet-stream',
      'Content-Length': body.length,
      // iOS resumes a paused download only when the response has a validator.
      ETag: `"${calculateMd5(content)}"`,
      ...(request.headers.range && {
        'Content-Range': `bytes ${range.start}-${range.end}/${content.length}`,
      }),
    });
    if (fault === 'slow') return sendSlowly(response, body, slowDurationMs);
    if (fault !== 'cut') return void response.end(body);
    response.write(body.subarray(0, body.length >> 1));
    await sleep(CUT_DELAY_MS);
    response.destroy();
  }

  return createServer((request, response) => {
    handleRequest(request, response).catch((error: unknown) => {
      console.error(`Media request ${request.url} failed:`, error);
      response.destroy();
    });
  });
}

import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

const CHUNK_ALIGNMENT_BYTES = 256 * 1024;

interface StubFile {
  id: string;
  name: string;
  content: Buffer;
  modifiedTime: string;
}

/** Returns true when it has taken over the response. */
type Interceptor = (url: URL, request: IncomingMessage, response: ServerResponse) => boolean;

function sendJson(response: ServerResponse, status: number, body: object) {
  response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
}

export function sendDriveError(response: ServerResponse, code: number, reason: string) {
  sendJson(response, code, { error: { code, message: reason, errors: [{ domain: 'global', reason }] } });
}

/** Like Drive, returns only the fields that the request names. */
function describeFile({ id, name, content, modifiedTime }: StubFile, fields: string | null) {
  const entries = Object.entries({ id, name, modifiedTime, size: String(content.byteLength) });
  return Object.fromEntries(entries.filter(([field]) => (fields ?? 'id,name').split(/\W/).includes(field)));
}

/** The part of the Drive v3 REST API that the app uses, on a loopback port. */
export class DriveStub {
  readonly files: StubFile[] = [];
  readonly requestLines: string[] = [];
  validToken = 'token';
  /** Drive may return short or empty pages. This many empty pages precede the files. */
  emptyPageCount = 0;
  /** The number of bytes dropped from the end of each incomplete chunk. */
  droppedByteCount = 0;
  intercept: Interceptor = () => false;
  baseUrl = '';

  private readonly server = createServer((request, response) => void this.handleRequest(request, response));
  private upload: { file: StubFile; content: Buffer; fields: string | null } | null = null;

  async start() {
    await new Promise<void>((resolve) => this.server.listen(0, '127.0.0.1', resolve));
    this.baseUrl = `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  async stop() {
    this.server.closeAllConnections();
    await new Promise((resolve) => this.server.close(resolve));
  }

  addFile(content: string, modifiedTime: string, name = 'backup.json') {
    this.files.push({ id: `file-${this.files.length}`, name, content: Buffer.from(content), modifiedTime });
  }

  private async handleRequest(request: IncomingMessage, response: ServerResponse) {
    const url = new URL(request.url!, this.baseUrl);
    const body = await buffer(request);
    const route = `${request.method} ${url.pathname}`;
    const file = this.files.find(({ id }) => url.pathname.endsWith(`/files/${id}`));
    this.requestLines.push(route);

    if (this.intercept(url, request, response)) return;
    if (request.headers.authorization !== `Bearer ${this.validToken}`)
      return sendDriveError(response, 401, 'authError');
    if (route === 'GET /drive/v3/files') return this.listFiles(url.searchParams, response);
    if (file && request.method === 'GET' && url.searchParams.get('alt') === 'media')
      return response.end(file.content);
    if (route === 'PUT /upload/session') return this.receiveChunk(request, body, response);
    const isUploadStart =
      route === (file ? `PATCH /upload/drive/v3/files/${file.id}` : 'POST /upload/drive/v3/files');
    if (isUploadStart && url.searchParams.get('uploadType') === 'resumable') {
      return this.startUpload(url.searchParams, JSON.parse(body.toString()), file, response);
    }
    sendDriveError(response, 404, 'notFound');
  }

  private listFiles(query: URLSearchParams, response: ServerResponse) {
    if (query.get('spaces') !== 'appDataFolder') return sendDriveError(response, 403, 'insufficientScopes');
    const matches = this.files.filter(({ name }) => !query.has('q') || query.get('q') === `name = '${name}'`);
    if (query.get('orderBy') === 'modifiedTime desc') {
      matches.sort((first, second) => second.modifiedTime.localeCompare(first.modifiedTime));
    }
    const pageIndex = Number(query.get('pageToken') ?? 0);
    const file = matches[pageIndex - this.emptyPageCount];
    const hasNextPage = pageIndex + 1 < this.emptyPageCount + matches.length;
    sendJson(response, 200, {
      files: file ? [describeFile(file, query.get('fields'))] : [],
      nextPageToken:
        hasNextPage && query.get('fields')?.includes('nextPageToken') ? String(pageIndex + 1) : undefined,
    });
  }

  private startUpload(
    query: URLSearchParams,
    metadata: { name: string; parents?: string[] },
    existingFile: StubFile | undefined,
    response: ServerResponse,
  ) {
    if (existingFile && metadata.parents) return sendDriveError(response, 403, 'fieldNotWritable');
    if (!existingFile && metadata.parents?.[0] !== 'appDataFolder') {
      return sendDriveError(response, 403, 'insufficientScopes');
    }
    const file = existingFile ?? {
      id: `file-${this.files.length}`,
      name: metadata.name,
      content: Buffer.alloc(0),
      modifiedTime: '',
    };
    this.upload = { file, content: Buffer.alloc(0), fields: query.get('fields') };
    response.writeHead(200, { Location: `${this.baseUrl}/upload/session` }).end();
  }

  private receiveChunk(request: IncomingMessage, chunk: Buffer, response: ServerResponse) {
    const upload = this.upload!;
    const [start, end, total] = request.headers['content-range']!.match(/\d+/g)!.map(Number);
    const isLast = end + 1 === total;
    const isAligned = isLast || chunk.byteLength % CHUNK_ALIGNMENT_BYTES === 0;
    if (start !== upload.content.byteLength || end - start + 1 !== chunk.byteLength || !isAligned) {
      return sendDriveError(response, 400, 'badContent');
    }

    upload.content = Buffer.concat([upload.content, chunk], end + 1 - (isLast ? 0 : this.droppedByteCount));
    if (!isLast) return response.writeHead(308, { Range: `bytes=0-${upload.content.byteLength - 1}` }).end();

    Object.assign(upload.file, { content: upload.content, modifiedTime: '2027-01-10T12:00:00.123Z' });
    if (!this.files.includes(upload.file)) this.files.push(upload.file);
    sendJson(response, 200, describeFile(upload.file, upload.fields));
  }
}

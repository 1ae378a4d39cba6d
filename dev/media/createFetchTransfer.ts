import { HttpStatusError, type Transfer } from '@/src/core/application/ports/media';

/** A transfer over `fetch` for platforms with no download task. It resumes with a range request. */
export function createFetchTransfer(
  url: string,
  appendChunk: (chunk: Uint8Array<ArrayBuffer>, headers: Headers) => void,
  onProgress: (receivedBytes: number) => void,
): Transfer {
  let receivedBytes = 0;
  let controller = new AbortController();

  async function readResponse(signal: AbortSignal): Promise<void> {
    const headers: Record<string, string> = receivedBytes > 0 ? { Range: `bytes=${receivedBytes}-` } : {};
    const response = await fetch(url, { headers, signal });
    if (!response.ok || !response.body) throw new HttpStatusError(url, response.status);
    const reader = response.body.getReader();
    for (let result = await reader.read(); !result.done; result = await reader.read()) {
      signal.throwIfAborted();
      appendChunk(result.value, response.headers);
      receivedBytes += result.value.length;
      onProgress(receivedBytes);
    }
  }

  return {
    async run() {
      controller = new AbortController();
      try {
        await readResponse(controller.signal);
        return 'completed';
      } catch (error) {
        if (controller.signal.reason === 'paused') return 'paused';
        throw error;
      }
    },
    pause: () => controller.abort('paused'),
    cancel: () => controller.abort('cancelled'),
  };
}

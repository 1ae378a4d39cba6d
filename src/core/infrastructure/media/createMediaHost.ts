import { HttpStatusError, type MediaHost } from '../../application/ports/media';

const TIMEOUT_MS = 15_000;

async function fetchJson(url: string): Promise<unknown> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), TIMEOUT_MS);
  try {
    const response = await fetch(url, { signal: controller.signal, credentials: 'omit' });
    if (!response.ok) throw new HttpStatusError(url, response.status);
    return await response.json();
  } finally {
    clearTimeout(timer);
  }
}

export function createMediaHost(getCatalogueUrl: () => string | null): MediaHost {
  return { getCatalogueUrl, fetchJson };
}

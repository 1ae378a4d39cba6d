import { createMediaHost } from './createMediaHost';
import { expoDownloadFiles } from './expoDownloadFiles';
import type { MediaPorts } from '../../application/ports/media';

function getCatalogueUrl(): string | null {
  const url = process.env.EXPO_PUBLIC_CATALOGUE_URL;
  return url?.startsWith('https://') ? url : null;
}

export function createMediaPorts(): MediaPorts {
  return { mediaHost: createMediaHost(getCatalogueUrl), downloadFiles: expoDownloadFiles };
}

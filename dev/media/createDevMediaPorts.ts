import type { MediaPorts } from '@/src/core/application/ports/media';
import { createMediaHost } from '@/src/core/infrastructure/media/createMediaHost';
import { createMediaPorts } from '@/src/core/infrastructure/media/createMediaPorts';
import Constants from 'expo-constants';

import { createDevControl } from '../controls/registry';
import { IS_BROWSER } from '../isBrowser';
import { BrowserDownloadFiles } from './BrowserDownloadFiles';
import { getStubCatalogueUrl, MEDIA_FAULTS, MEDIA_SERVER_PORT } from './serverAddress';

const faultControl = createDevControl('mediaServer', [...MEDIA_FAULTS, 'unconfigured']);
const diskControl = createDevControl('disk', ['normal', 'full']);

/** The stub server runs beside Metro, and on a phone `localhost` would be the phone itself. */
function getMetroHost(): string {
  if (IS_BROWSER) return location.hostname;
  return Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
}

function getCatalogueUrl(): string | null {
  const fault = faultControl.getState();
  return fault === 'unconfigured' ? null : getStubCatalogueUrl(getMetroHost(), MEDIA_SERVER_PORT, fault);
}

export function createDevMediaPorts(): MediaPorts {
  const files = IS_BROWSER ? new BrowserDownloadFiles() : createMediaPorts().downloadFiles;
  const { getFreeBytes } = files;
  files.getFreeBytes = () => (diskControl.getState() === 'full' ? 0 : getFreeBytes());
  return { mediaHost: createMediaHost(getCatalogueUrl), downloadFiles: files };
}

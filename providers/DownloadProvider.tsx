import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

import { CatalogueClient } from '@/src/core/application/media/CatalogueClient';
import { DownloadManager } from '@/src/core/application/media/DownloadManager';
import type { Services } from '@/src/core/infrastructure/createServices';

import { createRequiredContext } from './createRequiredContext';
import { useServices } from './ServicesProvider';

interface Media {
  catalogue: CatalogueClient;
  manager: DownloadManager;
}

const [MediaContext, useMedia] = createRequiredContext<Media>('DownloadProvider');

export { useMedia };

function createMedia({ mediaHost, downloadFiles, network, repositories, createId }: Services): Media {
  const catalogue = new CatalogueClient(mediaHost, network, repositories.downloads);
  const manager = new DownloadManager({
    records: repositories.downloads,
    files: downloadFiles,
    network,
    createId,
    getFileUrl: (file) => catalogue.getFileUrl(file),
  });
  return { catalogue, manager };
}

export function DownloadProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const [media] = useState(() => createMedia(services));

  useEffect(() => {
    // The screens that need the downloads load them again, and show the failure.
    media.manager.load().catch(() => undefined);
    return media.manager.connect();
  }, [media]);

  return <MediaContext value={media}>{children}</MediaContext>;
}

export const MEDIA_SERVER_PORT = 8090;

/** `down` and `empty` affect the catalogue; the others affect only audio and model files. */
export const MEDIA_FAULTS = ['none', 'slow', 'cut', 'corrupt', '404', '500', 'down', 'empty'] as const;

export type MediaFault = (typeof MEDIA_FAULTS)[number];

/** The fault is the first path segment, so each client chooses its own and every relative URL inherits it. */
export function getStubCatalogueUrl(host: string, port: number, fault: MediaFault): string {
  return `http://${host}:${port}/${fault}/catalogue.json`;
}

/** `missing` means that the catalogue does not list what was asked for. */
export type MediaIssue = 'unconfigured' | 'offline' | 'unavailable' | 'missing';

export class MediaError extends Error {
  constructor(
    readonly issue: MediaIssue,
    options?: ErrorOptions,
  ) {
    super(`media request failed with issue "${issue}"`, options);
    this.name = 'MediaError';
  }
}

export function getMediaIssue(error: unknown): MediaIssue {
  return error instanceof MediaError ? error.issue : 'unavailable';
}

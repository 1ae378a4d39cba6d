import { BackupError } from '../../domain/backup/BackupError';

export const REQUEST_TIMEOUT_MS = 15_000;

/** Rejects after `timeoutMs` even if `promise` ignores an abort signal or accepts none. */
export function raceTimeout<Result>(promise: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new BackupError('timeout', `no response within ${timeoutMs} ms`)),
      timeoutMs,
    );
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

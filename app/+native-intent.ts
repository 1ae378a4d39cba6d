import { isSignInRedirect } from '@/src/core/domain/backup/signInRedirect';

/**
 * Android also hands Google's sign-in redirect to the router. The running sign-in consumes it, so the screen
 * stays. If the system ended the app meanwhile, the Backup screen opens for another attempt.
 */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  if (!isSignInRedirect(path)) return path;
  return initial ? '/backup' : null;
}

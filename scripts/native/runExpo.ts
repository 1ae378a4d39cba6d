import { execFileSync } from 'node:child_process';

const OFFLINE_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_GIT_STATUS: '1', CI: '1' };

/** Runs a script of an installed package and returns its output. A failure throws with the error output. */
export function runPackageScript(
  specifier: string,
  commandArguments: string[],
  workingDirectory: string,
): string {
  return execFileSync(process.execPath, [require.resolve(specifier), ...commandArguments], {
    cwd: workingDirectory,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT },
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: 2 ** 26,
  });
}

export function runExpo(commandArguments: string[], workingDirectory: string): string {
  return runPackageScript('expo/bin/cli', commandArguments, workingDirectory);
}

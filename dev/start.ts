import { spawn } from 'node:child_process';

import { startMediaServer } from './media/server/startMediaServer';

/** Starts the stub media server and Metro. Arguments are passed on to `expo start`. */
async function startDevelopment(): Promise<void> {
  await startMediaServer();
  const metro = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', __dirname, '--dev-client', ...process.argv.slice(2)],
    {
      // NativeWind registers its styles on a phone only when Metro's working directory is the project root.
      cwd: __dirname,
      stdio: 'inherit',
      // The app needs no Expo service, and offline mode lets the command start with no network.
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_TYPESCRIPT_SETUP: '1', ...process.env },
    },
  );
  metro.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  process.on('SIGTERM', () => metro.kill());
}

void startDevelopment();

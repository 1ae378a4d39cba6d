import { defineConfig } from '@playwright/test';
import { execFileSync } from 'node:child_process';

const PREVIEW_URL = 'http://localhost:8081';

function findChromium(): string {
  return process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
}

export default defineConfig({
  outputDir: 'output/playwright',
  reporter: 'list',
  // Metro and the browser already occupy two cores.
  workers: 1,
  // The report marks a flow that needed the retry as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 480_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    launchOptions: {
      executablePath: findChromium(),
      args: ['--autoplay-policy=no-user-gesture-required', '--mute-audio', '--disable-quic'],
    },
  },
  projects: [
    { name: 'flows', testDir: 'test/e2e', testMatch: '*.flow.ts' },
    {
      name: 'screenshots',
      testDir: 'scripts/screenshots',
      testMatch: '*.scenes.ts',
      timeout: 600_000,
      use: { deviceScaleFactor: 1.5, contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
  webServer: {
    command: 'npm run dev',
    url: `${PREVIEW_URL}/status`,
    reuseExistingServer: true,
    timeout: 120_000,
    env: { EXPO_UNSTABLE_HEADLESS: '1' },
  },
});

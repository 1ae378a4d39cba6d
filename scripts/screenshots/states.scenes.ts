import { test, type PreviewApp } from '@/test/e2e/PreviewApp';

import { captureScene } from './captureScene';

/** Every screen that reads the user database. */
const URLS = [
  ...['/', '/recite', '/prayer', '/adhkar', '/reflections', '/ribbons', '/khatma', '/my-words'],
  ...['/listen', '/storage', '/prayer-settings', '/qibla', '/hisn/morning', '/misbaha', '/cabinet'],
];

async function captureWithDatabase(app: PreviewApp, url: string, databaseState: string): Promise<void> {
  await app.setControl('database', databaseState);
  await app.page.evaluate(() => {
    void devBridge.queryClient?.resetQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'startup' });
  });
  await captureScene(app, `state${url === '/' ? '-home' : url.replaceAll('/', '-')}-${databaseState}`);
}

for (const url of URLS) {
  test(`loading and failed reads at ${url}`, async ({ app }) => {
    await app.launch(url);
    await captureWithDatabase(app, url, 'slow');
    await captureWithDatabase(app, url, 'readFails');
  });
}

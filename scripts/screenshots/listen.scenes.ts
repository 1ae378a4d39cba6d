import { expect, test } from '@/test/e2e/PreviewApp';

import { captureScene } from './captureScene';

test('catalogue states', async ({ app }) => {
  await app.launch('/listen', { controls: { mediaServer: 'down' } });
  await app.getControl('Try again').waitFor();
  await captureScene(app, 'listen-error');
  await app.setControl('network', 'offline');
  await captureScene(app, 'listen-offline');
  await app.setControl('mediaServer', 'empty');
  await app.setControl('network', 'wifi');
  await app.getText('No reciters yet').waitFor();
  await captureScene(app, 'listen-empty');
  await app.navigateTo('/storage');
  await captureScene(app, 'storage-empty');
  await app.navigateTo('/player');
  await captureScene(app, 'player-empty');
});

test('downloads', async ({ app }) => {
  await app.launch('/listen/test-tones');
  await app.getControl('Download Al-Fatihah').click();
  await app.getControl('Delete Al-Fatihah').waitFor();
  await app.setControl('mediaServer', 'corrupt');
  await app.getControl('Download Al-Baqarah').click();
  await app.getControl('Retry the download of Al-Baqarah').waitFor();
  await app.setControl('mediaServer', 'slow');
  await app.getControl('Download Ali ‘Imran').click();
  await captureScene(app, 'listen-surahs');
  await app.setControl('network', 'cellular');
  await app.getControl('Download An-Nisa').click();
  await captureScene(app, 'listen-cellular');
  await app.getControl('Cancel').click();
  await app.setControl('network', 'offline');
  await captureScene(app, 'listen-surahs-offline');
  await app.navigateTo('/storage');
  await captureScene(app, 'storage');
});

test('player', async ({ app }) => {
  await app.launch('/reader?page=562');
  await app.page.getByTestId('mushaf-page-562').waitFor();
  await app.longPress({ x: 200, y: 300 });
  await app.getControl('Play from here').click();
  await expect(app.getControl('Pause')).toHaveAttribute('aria-busy', 'false');
  await app.getControl('Repeat ayah').click();
  await app.page.mouse.click(200, 400);
  await captureScene(app, 'listen-reader');
  await app.getControl(/^Open the player/).click();
  await captureScene(app, 'player');
  await app.getControl(/^Repeat range/).click();
  await app.getControl('To ayah').fill('31');
  await app.getControl('Play range').click();
  await captureScene(app, 'player-repeat');
  await app.getControl('Close').click();
  await app.getControl('Sleep timer').click();
  await captureScene(app, 'player-sleep');
  await app.getControl('Close').click();
  await app.navigateTo('/listen');
  await app.getControl('Pause').click();
  await app.getControl('Close the player').click();
  await captureScene(app, 'listen-reciters');
});

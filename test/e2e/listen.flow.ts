import { expect, test } from './PreviewApp';

test('a listener downloads a surah, hears it offline after a relaunch, and deletes it', async ({ app }) => {
  await app.launch('/listen');
  await app.getControl(/ 4 surahs$/).click();
  await app.getControl('Download Al-Ikhlas').click();
  await expect(app.getText('1 of 4 downloaded')).toBeVisible();

  await app.relaunch('/');
  await app.setControl('network', 'offline');
  await app.navigateTo('/listen');
  await app.getControl(/ 1 of 4 downloaded$/).click();
  await expect(app.getControl('Al-Falaq, Download to listen offline')).toBeVisible();
  await app.getControl(/^Al-Ikhlas/).click();
  await expect(app.getText('Al-Ikhlas 112:2')).toBeVisible();

  await app.navigateTo('/storage');
  await app.getControl(/^Delete the downloads of/).click();
  await app.getControl('Delete').click();
  await expect(app.getText('Nothing downloaded')).toBeVisible();
  await app.getControl('Back').click();
  await expect(app.getControl('Play')).toBeVisible();
});

test('a reader streams from an ayah, and the page turns with the next surah', async ({ app }) => {
  await app.launch('/reader?page=1');
  await app.page.getByTestId('mushaf-page-1').waitFor();
  await app.longPress({ x: 195, y: 430 });
  await app.getControl('Play from here').click();
  await expect(app.getText('Al-Fatihah 1:7')).toBeVisible();
  await expect(app.page.getByTestId('mushaf-page-1')).not.toBeInViewport({ ratio: 0.1 });
  await expect(app.getControl('Pause')).toBeVisible();
});

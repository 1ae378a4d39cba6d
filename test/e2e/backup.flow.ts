import { expect, PreviewApp, test } from './PreviewApp';

test('a library moves to a fresh install through an exported file', async ({ app, browser }, testInfo) => {
  await app.launch('/backup');
  await app.runAction('Add sample words');
  const download = app.page.waitForEvent('download');
  await app.getControl('Export file').click();
  const filePath = testInfo.outputPath('backup.json');
  await (await download).saveAs(filePath);

  const freshApp = new PreviewApp(await browser.newPage());
  await freshApp.launch('/backup');
  const fileChooser = freshApp.page.waitForEvent('filechooser');
  await freshApp.getControl('Import file').click();
  await (await fileChooser).setFiles(filePath);
  await expect(freshApp.getControl('My words: 6 in the backup, 0 on this phone')).toBeVisible();
  await freshApp.getControl('Replace my library').click();
  await expect(freshApp.getText('Your library is restored')).toBeVisible();

  await freshApp.navigateTo('/my-words');
  await expect(freshApp.getText('3 words left')).toBeVisible();
  await freshApp.page.close();
});

import { test } from '@/test/e2e/PreviewApp';

import { captureScene } from './captureScene';

test('lists', async ({ app }) => {
  await app.launch('/bookmarks');
  await captureScene(app, 'bookmarks-empty');
  await app.navigateTo('/reflections');
  await captureScene(app, 'reflections-empty');
  await app.runAction('Add sample library');
  await captureScene(app, 'reflections');
  await app.navigateTo('/bookmarks');
  await captureScene(app, 'bookmarks');
});

test('editor', async ({ app }) => {
  await app.launch('/reflection?ayah=13:28');
  await captureScene(app, 'reflection-new');
  await app.getControl('Your reflection').fill('Rest comes from remembering, not from finishing the list.');
  await app.getControl('Your reflection').fill('a'.repeat(5200));
  await captureScene(app, 'reflection-too-long');
});

test('ribbons', async ({ app }) => {
  await app.launch('/reader?page=562');
  await app.runAction('Add sample library');
  await app.page.getByTestId('mushaf-page-562').waitFor();
  await app.page.mouse.click(200, 400);
  await captureScene(app, 'ribbon-on-page');
  await app.longPress({ x: 200, y: 400 });
  await captureScene(app, 'ribbon-picker');
  await app.getControl('Close').click();
  await app.navigateTo('/reader?page=564');
  await app.navigateTo('/ribbons');
  await captureScene(app, 'ribbons');
});

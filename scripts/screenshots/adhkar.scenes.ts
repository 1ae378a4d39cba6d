import { test } from '@/test/e2e/PreviewApp';

import { captureScene } from './captureScene';

test('tab', async ({ app }) => {
  await app.launch('/adhkar');
  await app.getControl('Favourites').click();
  await captureScene(app, 'adhkar-favourites-empty');
  await app.runAction('Sample adhkar progress');
  await captureScene(app, 'adhkar-favourites');
  await app.getControl('All chapters').click();
  await captureScene(app, 'adhkar-index');
  await app.getControl('Search adhkar').fill('النوم');
  await captureScene(app, 'adhkar-search-titles');
  await app.getControl('Search adhkar').fill('الحي القيوم');
  await captureScene(app, 'adhkar-search-text');
  await app.getControl('Search adhkar').fill('zzz');
  await captureScene(app, 'adhkar-search-empty');
});

test('chapter', async ({ app }) => {
  await app.launch('/hisn/morning');
  await captureScene(app, 'adhkar-morning');
  await app.runAction('Sample adhkar progress');
  await captureScene(app, 'adhkar-completed');
  await app.navigateTo('/hisn/evening');
  await app.page
    .getByTestId('dhikr-evening.15')
    .getByLabel(/^Count/)
    .click();
  await captureScene(app, 'adhkar-counting');
  await app.navigateTo('/hisn/124');
  await captureScene(app, 'adhkar-steps');
  await app.navigateTo('/hisn/27');
  await captureScene(app, 'adhkar-daily-chapter');
});

test('reminders', async ({ app }) => {
  await app.launch('/reminders', {
    controls: { notifications: 'blocked' },
    preferences: { morningReminder: '06:30' },
  });
  await captureScene(app, 'adhkar-reminders');
});

import { test } from '@/test/e2e/PreviewApp';

import { captureScene } from './captureScene';

test('new plan', async ({ app }) => {
  await app.launch('/khatma');
  await captureScene(app, 'khatma-empty');
  await app.getControl('Start a khatma').click();
  await captureScene(app, 'khatma-new');
  await app.getControl('By pages a day').click();
  await app.getControl('Start page').fill('605');
  await captureScene(app, 'khatma-new-invalid');
});

test('plan states', async ({ app }) => {
  await app.launch('/khatma');
  await app.runAction('Sample khatma plan: missed days');
  await captureScene(app, 'khatma-missed-days');
  await app.getControl('Mark done').click();
  await captureScene(app, 'khatma-done');
  await app.getControl('I read up to…').click();
  await captureScene(app, 'khatma-read-up-to');
  await app.getControl('Close').click();
  for (const state of ['overdue', 'paused', 'completed', 'upcoming']) {
    await app.runAction(`Sample khatma plan: ${state}`);
    await captureScene(app, `khatma-${state}`);
  }
});

test('home card', async ({ app }) => {
  await app.launch('/');
  await app.getControl(/^Evening adhkar/).scrollIntoViewIfNeeded();
  await captureScene(app, 'khatma-home-invitation');
  await app.runAction('Sample khatma plan');
  await app.runAction('Sample adhkar progress');
  await app.getControl(/^Evening adhkar/).scrollIntoViewIfNeeded();
  await captureScene(app, 'khatma-home-portion');
});

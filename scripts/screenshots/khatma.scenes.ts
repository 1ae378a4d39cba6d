import { test } from '@/test/e2e/PreviewApp';

import { captureScene, takeShot, writeContactSheet } from './captureScene';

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

test('home cards in large text', async ({ app }) => {
  await app.launch('/', { preferences: { textScale: 2 } });
  await app.page.setViewportSize({ width: 360, height: 1700 });
  const shots = [await takeShot(app)];
  for (const action of ['Sample khatma plan', 'Sample adhkar progress', 'Sample khatma plan: overdue']) {
    await app.runAction(action);
    shots.push(await takeShot(app));
  }
  writeContactSheet('khatma-home-large-text', shots);
});

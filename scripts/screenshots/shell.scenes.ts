import { ar } from '@/locales/ar';
import { test } from '@/test/e2e/PreviewApp';

import { captureScene } from './captureScene';

test('bad link', async ({ app }) => {
  await app.launch('/reader?page=605');
  await captureScene(app, 'shell-not-found');
});

test('database that fails to open', async ({ app }) => {
  await app.launch('/', { controls: { database: 'openFails' } });
  await captureScene(app, 'shell-startup-failed');
});

test('database from a newer version', async ({ app }) => {
  await app.launch('/', { controls: { database: 'newerVersion' } });
  await captureScene(app, 'shell-newer-database');
});

test('loading and failed reads', async ({ app }) => {
  await app.launch('/mushaf');
  await app.setControl('database', 'slow');
  await app.navigateTo('/bookmarks');
  await captureScene(app, 'shell-loading');
  await app.setControl('database', 'readFails');
  await app.getText('This could not be loaded').waitFor();
  await captureScene(app, 'shell-load-failed');
});

// A dialog or toast keeps the language in which it opened, and the other scenes open theirs in English.
test('a dialog opened in Arabic', async ({ app }) => {
  await app.launch('/khatma', { preferences: { language: 'ar' } });
  await app.runAction('Sample khatma plan');
  await app.getControl(ar.khatma.actions.delete).click();
  await captureScene(app, 'shell-dialog-arabic');
});

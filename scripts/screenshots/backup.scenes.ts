import { test } from '@/test/e2e/PreviewApp';

import { captureScene } from './captureScene';

test('Drive backup and restore', async ({ app }) => {
  await app.launch('/backup');
  await app.getControl('Sign in with Google').waitFor();
  await captureScene(app, 'backup-signed-out');

  await app.runAction('Add sample library');
  await app.getControl('Sign in with Google').click();
  await app.setControl('drive', 'slow');
  await app.getControl('Back up now').click();
  await captureScene(app, 'backup-running');

  await app.setControl('drive', 'driveFull');
  await app.getControl('Try again').waitFor();
  await captureScene(app, 'backup-failed');

  await app.setControl('drive', 'normal');
  await app.getControl('Try again').click();
  await app.getText('Your library is backed up').waitFor();
  await captureScene(app, 'backup-signed-in');

  await app.getText('Your library is backed up').waitFor({ state: 'hidden' });
  await app.runAction('Add sample words');
  await app.getControl('Restore').click();
  await app.getControl('Replace my library').waitFor();
  await captureScene(app, 'backup-restore');

  await app.getControl('Cancel').click();
  await app.updatePreferences({ lastBackupAt: null });
  await app.getControl('Back up now').click();
  await app.getControl('Replace backup').waitFor();
  await captureScene(app, 'backup-overwrite');
});

test('a build without Google sign-in, and a refused file', async ({ app }) => {
  await app.launch('/backup', { controls: { googleSignIn: 'unconfigured' } });
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.getControl('Import file').click();
  await (
    await fileChooser
  ).setFiles({ name: 'notes.txt', mimeType: 'text/plain', buffer: Buffer.from('notes') });
  await app.getText(/not a Quran Companion backup/).waitFor();
  await captureScene(app, 'backup-unconfigured');
});

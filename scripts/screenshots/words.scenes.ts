import { test } from '@/test/e2e/PreviewApp';

import { captureScene } from './captureScene';

test('My words', async ({ app }) => {
  await app.launch('/my-words');
  await app.getText('No words to review').waitFor();
  await captureScene(app, 'words-empty');

  await app.runAction('Add sample words');
  await app.getControl('Show word').waitFor();
  await captureScene(app, 'words-hidden');

  await app.getControl('Show word').click();
  await app.getControl(/^Good/).click();
  await app.getControl('Show word').click();
  await captureScene(app, 'words-revealed');

  await app.getControl(/^Hard/).click();
  await app.getControl('Show word').click();
  await captureScene(app, 'words-previous-ayah');

  await app.getControl(/^Again/).click();
  await app.getText('No words to review').waitFor();
  await captureScene(app, 'words-done');

  await app.getControl('All words').click();
  await captureScene(app, 'words-list');
});

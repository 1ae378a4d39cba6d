import { expect, test } from './PreviewApp';

test('a memoriser downloads the model, recites offline and keeps a skipped word', async ({ app }) => {
  await app.launch('/recite', { controls: { 'recitation script': 'بسم الله الرحيم' } });
  await app.getControl(/^Download model/).click();
  await app.getControl('Start reciting').click();
  await app.getControl('Allow the microphone').click();
  await app.setControl('network', 'offline');
  await expect(app.getText('Begin when you are ready.')).toBeVisible();

  await app.runAction('Recite the script');
  await expect(app.getControl(/^Skipped: /)).toBeVisible();
  await app.getControl('Stop').click();
  await expect(app.getControl('Accuracy 75%')).toBeVisible();
  await app.getControl('Add 1 word to My words').click();
  await app.getControl('Done').click();

  await expect(app.getControl(/^My words, 1 word/)).toBeVisible();
  await expect(app.getControl(/^Al-Fatihah 1, .*1 stumble$/)).toBeVisible();
});

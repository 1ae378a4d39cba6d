import { test, type PreviewApp } from '@/test/e2e/PreviewApp';

import { captureScene } from './captureScene';

const MULK_WITH_STUMBLES =
  'تبارك الذي بيده الملك وهو على كل شيء قدير الذي خلق الموت ليبلوكم أيكم أحسن عملا وهو العزيز الغفور هو الذي خلق سبع سماوات طباقا ما ترى في خلق الرحمن من تفاوت فانظر البصر هل ترى من فطور ثم ارجع البصر كرتين ينقلب إليكم البصر خاسئا وهو حسير';

async function speak(app: PreviewApp, script: string): Promise<void> {
  await app.setControl('recitation script', script);
  await app.runAction('Recite the script');
  await app.page.waitForTimeout(script.split(' ').length * 330 + 1500);
}

async function downloadModel(app: PreviewApp): Promise<void> {
  await app.getControl(/^Download model/).click();
  await app.getText('Recitation model').waitFor({ state: 'hidden' });
}

test('tab', async ({ app }) => {
  await app.launch('/recite', { controls: { network: 'offline' } });
  await captureScene(app, 'recite-tab-offline');
  await app.setControl('network', 'wifi');
  await downloadModel(app);
  await app.runAction('Add sample recitations');
  await app.runAction('Add sample library');
  await captureScene(app, 'recite-tab');
  await app.getControl(/^Choose a passage/).click();
  await captureScene(app, 'recite-picker-surah');
  await app.getControl(/^Al-Baqarah, 286/).click();
  await app.getControl('To ayah').fill('300');
  await app.getControl('Use this passage').click();
  await captureScene(app, 'recite-picker-ayahs');
  await app.getControl('¼ Hizb').click();
  await captureScene(app, 'recite-picker-hizb');
});

test('setup', async ({ app }) => {
  await app.launch('/recitation?from=1:1&to=1:7', { controls: { 'microphone permission': 'blocked' } });
  await app.getControl(/^Download model/).waitFor();
  await captureScene(app, 'recite-model-absent');
  await downloadModel(app);
  await captureScene(app, 'recite-microphone-blocked');
  await app.setControl('recitation fault', 'broken model');
  await app.setControl('microphone permission', 'undetermined');
  await app.page.evaluate(() => devBridge.queryClient?.invalidateQueries());
  await app.getControl('Allow the microphone').click();
  await captureScene(app, 'recite-model-failed');
  await app.getControl('Reveal by tap').click();
  for (let count = 0; count < 6; count += 1) await app.getControl('Next word').click();
  await app.getControl('I stumbled').click();
  await captureScene(app, 'recite-by-tap');
});

test('recitation', async ({ app }) => {
  await app.launch('/recitation?from=67:1&to=67:12');
  await downloadModel(app);
  await captureScene(app, 'recite-microphone-request');
  await app.getControl('Allow the microphone').click();
  await app.getText('Begin when you are ready.').waitFor();
  await speak(app, MULK_WITH_STUMBLES);
  await captureScene(app, 'recite-listening');
  await speak(app, 'وجعلناها رجوما للشياطين وأعتدنا');
  await captureScene(app, 'recite-prompt');
  await app.getControl('Retry from there').click();
  await app.getControl('Options and marks').click();
  await captureScene(app, 'recite-options');
  await app.getControl('Pause').click();
  await captureScene(app, 'recite-paused');
  await app.getControl('Stop').click();
  await captureScene(app, 'recite-summary');
  await app.page.mouse.move(200, 400);
  await app.page.mouse.wheel(0, 600);
  await captureScene(app, 'recite-summary-stumbles');
});

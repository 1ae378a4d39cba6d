import { getTranslate } from '@/locales/getTranslate';
import { expect, test } from '@/test/e2e/PreviewApp';

import { takeShot, writeContactSheet, type Shot } from './captureScene';

const DAYS_OF_MONTH = [10, 11, 12, 13, 14, 15, 16];
const MISSED_DAYS = [12, 13];
const SAMPLE_ACTIONS = [
  'Set location to London',
  'Sample khatma plan',
  'Add sample words',
  'Sample adhkar progress',
];

for (const language of ['en', 'ar'] as const) {
  test(`Home over a week of reading, with two days missed, in ${language}`, async ({ app }) => {
    const t = getTranslate(language);
    const shots: Shot[] = [];
    await app.launch('/', { preferences: { language }, controls: { clock: '2027-01-10T09:00:00Z' } });
    for (const action of SAMPLE_ACTIONS) await app.runAction(action);

    for (const day of DAYS_OF_MONTH) {
      await app.setControl('clock', `2027-01-${day}T${day}:30:00Z`);
      await app.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
      shots.push(await takeShot(app));
      if (MISSED_DAYS.includes(day)) continue;

      await app.navigateTo('/khatma');
      const markDone = app.getControl(t('khatma.actions.markDone'));
      await markDone.click();
      await expect(markDone).toBeDisabled();
      await app.getControl(t('common.back')).click();
    }
    writeContactSheet(`week-${language}`, shots);
  });
}

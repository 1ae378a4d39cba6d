import { expect, test } from './PreviewApp';

test('a worshipper chooses a city, sets a bell and hears the adhan at the prayer time', async ({ app }) => {
  await app.launch('/prayer', { controls: { clock: '2027-01-10T12:00:00Z', hourFormat: '24' } });
  await app.getControl('Choose location').click();
  await app.getControl('Search for a city').fill('Mecca');
  await app.getControl('Makkah, Saudi Arabia').click();
  await app.getControl('Asr alert, Adhan').click();
  await app.getControl(/^Beep/).click();
  await expect(app.getControl('Asr alert, Beep')).toBeVisible();

  await app.relaunch('/prayer');
  await expect(app.getControl('Asr alert, Beep')).toBeVisible();
  // A browser plays sound only after an interaction with the page.
  await app.getControl('Maghrib, 17:56').click();

  await app.setControl('clock', '2027-01-10T17:55:59+03:00');
  await app.getControl('Stop the adhan').click();
  await expect(app.getControl('Stop the adhan')).toBeHidden();
});

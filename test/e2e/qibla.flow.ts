import { expect, test } from './PreviewApp';

test('a worshipper turns to the Qibla, then uses the sun when the compass degrades', async ({ app }) => {
  await app.launch('/qibla', { controls: { clock: '2027-01-10T12:00:00Z', heading: '95' } });
  await app.runAction('Set location to London');
  await expect(app.getText('Turn right 24°')).toBeVisible();

  await app.setControl('heading', '119');
  await expect(app.getText('You are facing the Qibla')).toBeVisible();

  await app.setControl('compass', 'low');
  await app.getControl('Use the sun instead').click();
  await expect(app.getText(/^12\d° right of your shadow$/)).toBeVisible();
});

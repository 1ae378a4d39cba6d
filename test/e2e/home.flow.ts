import { expect, test } from './PreviewApp';

const FRESH_INSTALL = { preferences: { isOnboardingComplete: false } };

test('acceptance check 1: a new user skips onboarding and finds no bookmarks', async ({ app }) => {
  await app.launch('/', FRESH_INSTALL);
  await app.getControl('Skip').click();
  await expect(app.getText('Set your location')).toBeVisible();

  await app.getControl('Bookmarks').click();
  await expect(app.getText('No bookmarks')).toBeVisible();
});

test('a new user chooses a city and notifications, and is not asked again', async ({ app }) => {
  await app.launch('/', { ...FRESH_INSTALL, controls: { notifications: 'undetermined' } });
  await app.getControl('Continue').click();
  await app.getControl('Dark').click();
  await app.getControl('Continue').click();
  await app.getControl('Search for a city').fill('Cairo');
  await app.getControl(/^Cairo, Egypt/).click();
  await expect(app.getControl(/method.*Egypt/i)).toBeVisible();

  await app.getControl('Continue').click();
  await app.getControl('Turn on notifications').click();
  await expect(app.getText('Notifications are on')).toBeVisible();
  await app.getControl('Get started').click();
  await expect(app.getControl(/^Next prayer.*Cairo$/)).toBeVisible();

  await app.relaunch();
  await expect(app.getControl(/^Next prayer.*Cairo$/)).toBeVisible();
});

import { test, type PreviewApp } from '@/test/e2e/PreviewApp';

import { captureScene } from './captureScene';

const LONDON_AFTERNOON = { clock: '2027-01-10T12:43:50Z', timeZone: 'Europe/London', hourFormat: '24' };

async function captureSheet(app: PreviewApp, rowLabel: RegExp, name: string): Promise<void> {
  await app.getControl(rowLabel).click();
  await captureScene(app, name);
  await app.getControl('Close').click();
  await app.page.getByRole('dialog').waitFor({ state: 'hidden' });
}

test('prayer times', async ({ app }) => {
  await app.launch('/prayer', { controls: LONDON_AFTERNOON });
  await captureScene(app, 'prayer-no-location');
  await app.runAction('Set location to London');
  await captureScene(app, 'prayer-times');
  await captureSheet(app, /^Fajr alert/, 'prayer-alert-sheet');
  await app.navigateTo('/');
  await captureScene(app, 'prayer-home-card');
});

test('prayer notices', async ({ app }) => {
  const controls = { clock: '2027-06-20T23:10:00Z', timeZone: 'Europe/Oslo', hourFormat: '12' };
  await app.launch('/prayer', { controls: { ...controls, notifications: 'blocked' } });
  await app.runAction('Set location to Tromsø');
  await captureScene(app, 'prayer-polar-blocked');
  await app.setControl('notifications', 'undetermined');
  await app.setControl('clock', '2027-01-10T20:00:00Z');
  await app.runAction('Set location to London');
  await app.setControl('timeZone', 'Asia/Riyadh');
  await app.getControl('Next day').click();
  await captureScene(app, 'prayer-night-travelled');
});

test('location', async ({ app }) => {
  await app.launch('/', { controls: { ...LONDON_AFTERNOON, gps: 'blocked' } });
  await captureScene(app, 'prayer-home-card-no-location');
  await app.navigateTo('/location');
  await captureScene(app, 'prayer-location');
  await app.getControl('Use my location').click();
  await captureScene(app, 'prayer-location-blocked');
  await app.getControl('Search for a city').fill('Spring');
  await captureScene(app, 'prayer-location-matches');
  await app.getControl('Search for a city').fill('Qqq');
  await captureScene(app, 'prayer-location-no-matches');
});

test('prayer settings', async ({ app }) => {
  await app.launch('/prayer-settings', { controls: LONDON_AFTERNOON });
  await app.runAction('Set location to London');
  await captureScene(app, 'prayer-settings');
  await captureSheet(app, /^Calculation method/, 'prayer-method-sheet');
  await captureSheet(app, /^Adjust times/, 'prayer-offsets-sheet');
  await captureSheet(app, /^Fajr muezzin/, 'prayer-voice-sheet');
});

test('adhan in the foreground', async ({ app }) => {
  await app.launch('/prayer-settings', { controls: { ...LONDON_AFTERNOON, alarmPlatform: 'ios' } });
  await app.runAction('Set location to London');
  await app.getControl('Test the Fajr alarm').click();
  await app.getControl('Hijri date one day forward').click();
  await app.getControl('Stop the adhan').waitFor();
  await captureScene(app, 'prayer-adhan-playing');
  await app.getControl(/^Fajr muezzin/).click();
  await captureScene(app, 'prayer-adhan-over-sheet');
});

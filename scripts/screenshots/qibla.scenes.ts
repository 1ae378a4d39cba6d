import { test, type PreviewApp } from '@/test/e2e/PreviewApp';

import { captureScene } from './captureScene';

const WINTER_NOON = '2027-01-10T12:00:00Z';

async function openSunMode(app: PreviewApp, isoInstant: string): Promise<void> {
  await app.getControl('Compass').click();
  await app.setControl('clock', isoInstant);
  await app.getControl('Sun').click();
}

test('compass and sun', async ({ app }) => {
  await app.launch('/qibla', { controls: { clock: WINTER_NOON } });
  await app.runAction('Set location to London');
  await captureScene(app, 'qibla-compass');

  await app.setControl('heading', '119');
  await app.getText('You are facing the Qibla').waitFor();
  await captureScene(app, 'qibla-aligned');

  await app.setControl('heading', '250');
  await app.setControl('compass', 'low');
  await app.getText('Turn left 131°').waitFor();
  await captureScene(app, 'qibla-low-accuracy');

  await openSunMode(app, WINTER_NOON);
  await captureScene(app, 'qibla-sun');
});

test('states without a direction', async ({ app }) => {
  await app.launch('/qibla', { controls: { compass: 'upright' } });
  await captureScene(app, 'qibla-no-location');

  await app.runAction('Set location to London');
  await captureScene(app, 'qibla-upright');

  await app.setControl('compass', 'missing');
  await captureScene(app, 'qibla-no-compass');

  await openSunMode(app, '2027-01-10T22:00:00Z');
  await captureScene(app, 'qibla-sun-below-horizon');

  await app.runAction('Set location to Makkah');
  await captureScene(app, 'qibla-at-kaaba');

  await app.page.evaluate(async () => {
    const { prayerSettings } = devBridge.services.repositories;
    const makkah = (await prayerSettings.getSettings())!;
    await prayerSettings.saveSettings({
      ...makkah,
      lat: 21.54,
      lon: 39.17,
      cityLabel: 'Jeddah',
      cityLabelArabic: 'جدة',
    });
    await devBridge.queryClient?.invalidateQueries();
  });
  await openSunMode(app, '2027-05-28T09:18:00Z');
  await captureScene(app, 'qibla-sun-overhead');
});

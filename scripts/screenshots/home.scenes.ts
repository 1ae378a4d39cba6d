import { test, type PreviewApp } from '@/test/e2e/PreviewApp';

import { captureScene } from './captureScene';

async function addSampleData(app: PreviewApp): Promise<void> {
  for (const actionName of [
    'Set location to London',
    'Add sample library',
    'Sample khatma plan',
    'Sample adhkar progress',
    'Add sample words',
  ]) {
    await app.runAction(actionName);
  }
  await app.navigateTo('/reader?page=562');
  await app.page.getByTestId('mushaf-page-562').waitFor();
  await app.page.goBack();
}

test('onboarding', async ({ app }) => {
  await app.launch('/', {
    preferences: { isOnboardingComplete: false },
    controls: { notifications: 'undetermined' },
  });
  for (const stepName of ['language', 'theme', 'location']) {
    await captureScene(app, `onboarding-${stepName}`);
    await app.getControl('Continue').click();
  }
  await captureScene(app, 'onboarding-alerts');
});

test('home', async ({ app }) => {
  await app.launch('/');
  await captureScene(app, 'home-fresh');
  await addSampleData(app);
  await captureScene(app, 'home');
  await app.page.mouse.move(180, 400);
  await app.page.mouse.wheel(0, 2000);
  await captureScene(app, 'home-scrolled');
});

test('more', async ({ app }) => {
  await app.launch('/more');
  await captureScene(app, 'more');
  await app.getText(/^Version/).scrollIntoViewIfNeeded();
  await captureScene(app, 'more-scrolled');
  await app.getControl(/^Theme/).click();
  await captureScene(app, 'more-theme');
  await app.getControl('Close').click();
  await app.navigateTo('/settings/text-size');
  await captureScene(app, 'more-text-size');
  await app.navigateTo('/privacy');
  await captureScene(app, 'more-privacy');
  await app.navigateTo('/credits');
  await captureScene(app, 'more-credits');
});

test('widgets', async ({ app }) => {
  await app.launch('/widgets');
  await captureScene(app, 'widgets-empty');
  await addSampleData(app);
  await captureScene(app, 'widgets');
});

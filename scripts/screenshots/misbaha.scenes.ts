import { BEAD_MATERIALS, getStyleId } from '@/src/core/domain/misbaha/beadStyles';
import type { MisbahaState } from '@/src/core/domain/misbaha/misbahaState';
import { test, type PreviewApp } from '@/test/e2e/PreviewApp';

import { captureScene, takeShot, writeContactSheet, type Shot } from './captureScene';

function storeState({ page }: PreviewApp, state: MisbahaState): Promise<void> {
  return page.evaluate(async (stored) => {
    await devBridge.services.repositories.misbaha.saveState(stored);
    await devBridge.queryClient?.invalidateQueries();
  }, state);
}

/** Each count puts the tassel or a separator in another position. */
const STYLE_COUNTS = [0, 33, 12, 1, 35, 21, 66, 32];

test('eight styles', async ({ app }) => {
  await app.launch('/misbaha');
  await app.page.locator('canvas').waitFor();
  const shots: Shot[] = [];
  for (const [index, material] of BEAD_MATERIALS.entries()) {
    await app.updatePreferences({ theme: index % 2 === Math.floor(index / 4) ? 'dark' : 'light' });
    await storeState(app, {
      styleId: getStyleId(material),
      count: STYLE_COUNTS[index],
      target: 33,
    });
    shots.push(await takeShot(app));
  }
  writeContactSheet('misbaha-styles', shots, 4);
});

test('counting states and the cabinet', async ({ app }) => {
  await app.launch('/misbaha');
  await app.page.locator('canvas').waitFor();
  await storeState(app, { styleId: 1, count: 66, target: 33 });
  await captureScene(app, 'misbaha-target-reached');

  await storeState(app, { styleId: 6, count: 11_233, target: 9999 });
  await app.getControl('Custom').click();
  await app.getControl('Beads in a round').fill('0');
  await app.getControl('Set target').click();
  await captureScene(app, 'misbaha-custom-target');
  await app.getControl('Close').click();

  await app.getControl(/^Open cabinet/).click();
  await captureScene(app, 'misbaha-cabinet');
});

test('GL failure', async ({ app }) => {
  await app.page.addInitScript(() => {
    HTMLCanvasElement.prototype.getContext = () => null;
  });
  await app.launch('/misbaha');
  await app.getText(/^The 3D beads cannot be shown/).waitFor();
  await captureScene(app, 'misbaha-without-gl');
  await app.navigateTo('/cabinet');
  await captureScene(app, 'misbaha-cabinet-without-gl');
});

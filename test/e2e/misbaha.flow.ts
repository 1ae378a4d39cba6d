import { countDrawnFrames, installGraphicsProbe, readGraphicsStatistics } from './graphicsProbe';
import { expect, test, type PreviewApp } from './PreviewApp';

const BEAD = { x: 270, y: 440 };

async function slideBead({ page }: PreviewApp) {
  await page.mouse.move(BEAD.x, BEAD.y);
  await page.mouse.down();
  await page.mouse.move(BEAD.x - 120, BEAD.y + 45, { steps: 3 });
  await page.mouse.up();
}

async function waitUntilIdle({ page }: PreviewApp) {
  await expect.poll(async () => (await readGraphicsStatistics(page)).frameCount).toBeGreaterThan(0);
  await expect.poll(() => countDrawnFrames(page)).toBe(0);
}

test('acceptance check 10: 33 slid beads of style 5 reach the target and survive a relaunch', async ({
  app,
}) => {
  await app.launch('/misbaha');
  await app.getControl(/^Open cabinet/).click();
  await app.page.getByRole('radio').nth(4).click();
  await expect(app.getControl('Open cabinet · Turquoise')).toBeVisible();

  for (let beadIndex = 0; beadIndex < 33; beadIndex += 1) await slideBead(app);

  await expect(app.page.getByTestId('misbaha-count')).toHaveText('33');
  await expect(app.getText('Target reached · 1 round')).toBeVisible();
  await expect
    .poll(() => app.page.evaluate(() => devBridge.services.repositories.misbaha.getState()))
    .toMatchObject({ count: 33 });

  await app.relaunch('/misbaha');
  await expect(app.getControl('Open cabinet · Turquoise')).toBeVisible();
  await expect(app.page.getByTestId('misbaha-count')).toHaveText('33');
});

test('a visit to the misbaha stays within its rendering budget', async ({ app }) => {
  const { page } = app;
  const isThreeEvaluated = () => page.evaluate(() => '__THREE__' in globalThis);
  await installGraphicsProbe(page);
  await app.launch('/more');

  await test.step('three is evaluated only when the misbaha opens', async () => {
    expect(await isThreeEvaluated()).toBe(false);
    await app.navigateTo('/misbaha');
    await waitUntilIdle(app);
    expect(await isThreeEvaluated()).toBe(true);
  });

  await test.step('a held bead draws frames with no React render', async () => {
    await page.mouse.move(BEAD.x, BEAD.y);
    await page.mouse.down();
    const before = await readGraphicsStatistics(page);
    await page.mouse.move(BEAD.x - 36, BEAD.y, { steps: 12 });
    const after = await readGraphicsStatistics(page);
    expect(after.frameCount).toBeGreaterThan(before.frameCount);
    expect(before.reactCommitCount).toBeGreaterThan(0);
    expect(after.reactCommitCount).toBe(before.reactCommitCount);
    await page.mouse.up();
    await waitUntilIdle(app);
  });

  await test.step('100 rapid taps count 100', async () => {
    await page.mouse.click(BEAD.x, BEAD.y, { clickCount: 100 });
    await expect(app.getText('3 rounds · 100 in all')).toBeVisible();
  });

  await test.step('drawing stops in the cabinet and after returning from it', async () => {
    await app.getControl(/^Open cabinet/).click();
    await expect(page.getByRole('radiogroup').locator('canvas')).toBeVisible();
    await waitUntilIdle(app);
    await page.getByRole('radio').last().click();
    await expect(page.getByTestId('misbaha-stage').locator('canvas')).toBeVisible();
    await waitUntilIdle(app);
  });

  await test.step('no frame exceeded 10 draw calls or 50,000 triangles', async () => {
    const { maxDrawCallCount, maxTriangleCount } = await readGraphicsStatistics(page);
    expect(maxDrawCallCount).toBeLessThanOrEqual(10);
    expect(maxTriangleCount).toBeLessThanOrEqual(50_000);
  });

  await test.step('leaving frees every buffer and program', async () => {
    await app.getControl('Back').click();
    await expect
      .poll(() => readGraphicsStatistics(page))
      .toMatchObject({ liveBufferCount: 0, liveProgramCount: 0 });
  });
});

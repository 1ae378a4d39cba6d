import { getAyahPage } from '@/src/core/domain/quran/quranIndex';
import { test, type PreviewApp } from '@/test/e2e/PreviewApp';

import { captureScene, takeShot, writeContactSheet, type Shot } from './captureScene';

async function jumpToPage(app: PreviewApp, page: number): Promise<void> {
  await app.page.evaluate((target) => devBridge.navigateTo(`/reader?page=${target}`), page);
  await app.page.getByTestId(`mushaf-page-${page}`).last().waitFor();
}

test('index', async ({ app }) => {
  await app.launch('/mushaf');
  await captureScene(app, 'mushaf-index-surah');
  await app.getControl('Juz').click();
  await captureScene(app, 'mushaf-index-juz');
  await app.getControl('Page').click();
  await captureScene(app, 'mushaf-index-page');
});

test('reader', async ({ app }) => {
  await app.launch('/reader?ayah=67:2');
  await captureScene(app, 'reader-toolbars');
  await app.longPress({ x: 200, y: 400 });
  await captureScene(app, 'reader-ayah-sheet');
  await app.getControl('Close').click();
  await app.getControl('Go to').click();
  await app.getControl('Surah, ayah, page or juz').fill('18');
  await captureScene(app, 'reader-jump');
  await app.getControl('Surah, ayah, page or juz').fill('2:287');
  await captureScene(app, 'reader-jump-out-of-range');
  await app.getControl('Close').click();
  await app.getControl('Read in large text').click();
  await captureScene(app, 'reader-text');
  await app.getControl('Show the printed page').click();
  await app.getControl('Scroll continuously').click();
  await app.page.mouse.move(200, 400);
  await app.page.mouse.wheel(0, 400);
  await captureScene(app, 'reader-scroll');
  await app.updatePreferences({ readMode: 'paged' });
  await app.navigateTo('/reader?page=176');
  await app.getControl('Focus mode').click();
  await captureScene(app, 'reader-focus');
});

test('reference pages', async ({ app }) => {
  await app.launch('/mushaf');
  const shots: Shot[] = [];
  for (const page of [1, 2, 3, 17, 50, 187, 586, 604]) {
    await jumpToPage(app, page);
    await app.page.mouse.click(200, 400);
    shots.push(await takeShot(app));
  }
  writeContactSheet('reader-pages-1', shots.slice(0, 4));
  writeContactSheet('reader-pages-2', shots.slice(4));
});

test('display sizes', async ({ app }) => {
  await app.launch('/reader?page=176');
  const shots: Shot[] = [];
  for (const viewport of [
    { width: 320, height: 568 },
    { width: 844, height: 390 },
    { width: 820, height: 1180 },
  ]) {
    await app.page.setViewportSize(viewport);
    shots.push(await takeShot(app));
  }
  writeContactSheet('reader-sizes', shots);
});

test('surah headers', async ({ app }) => {
  const shots: Shot[] = [];
  await app.launch('/reader?page=1');
  for (let surah = 1; surah <= 114; surah += 1) {
    // A header that closes the previous page is mounted too, but only the current page is on screen.
    const page = getAyahPage({ surah, ayah: 1 });
    const band = app.page.getByTestId(`surah-band-${surah}`);
    await app.page.evaluate((target) => devBridge.setParameters({ page: target }), page);
    await band.waitFor({ state: 'attached' });
    if ((await band.boundingBox())!.x > 390)
      await app.page.evaluate((target) => devBridge.setParameters({ page: target }), page - 1);
    await band.waitFor();
    shots.push({ png: await band.screenshot(), width: 366, height: 40 });
  }
  writeContactSheet('reader-surah-headers-1', shots.slice(0, 57), 3);
  writeContactSheet('reader-surah-headers-2', shots.slice(57), 3);
});

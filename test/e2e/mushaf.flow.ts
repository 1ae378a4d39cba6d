import { expect, test } from './PreviewApp';

test('a reader turns a page, bookmarks an ayah and finds both after a relaunch', async ({ app }) => {
  await app.launch('/mushaf');
  await app.getControl(/^Ali ‘Imran/).click();
  await expect(app.page.getByTestId('mushaf-page-50')).toBeInViewport();

  await app.drag({ x: 60, y: 400 }, { x: 340, y: 400 });
  await expect(app.page.getByTestId('mushaf-page-51')).toBeInViewport({ ratio: 1 });

  await app.longPress({ x: 340, y: 120 });
  await app.getControl('Bookmark').click();
  await expect(app.page.getByRole('dialog')).toBeHidden();

  await app.relaunch('/mushaf');
  await expect(app.getControl('Continue reading, Ali ‘Imran · page 51')).toBeVisible();
  await app.getControl('Bookmarks').click();
  await expect(app.getText('Ali ‘Imran 3:10')).toBeVisible();
});

test('scrolling moves the position, and switching modes keeps it', async ({ app }) => {
  await app.launch('/reader?page=300');
  await app.getControl('Scroll continuously').click();
  await expect(app.page.getByTestId('page-scroller').getByTestId('mushaf-page-300')).toBeInViewport({
    ratio: 0.9,
  });

  await app.page.mouse.move(200, 400);
  for (let step = 0; step < 10; step += 1) {
    await app.page.mouse.wheel(0, 142);
    await app.page.waitForTimeout(50);
  }
  await expect
    .poll(() => app.page.evaluate(() => devBridge.services.repositories.readingPosition.getPosition()))
    .toMatchObject({ page: 302 });
  await expect(app.getControl('Turn pages')).toBeHidden();
  await app.page.mouse.click(200, 400);
  await app.getControl('Turn pages').click();

  await expect(app.page.getByTestId('page-scroller')).toBeHidden();
  await expect(app.page.getByTestId('mushaf-page-302')).toBeInViewport({ ratio: 1 });
});

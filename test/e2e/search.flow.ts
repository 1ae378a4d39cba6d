import { expect, test } from './PreviewApp';

test('a reader searches for a word, scrolls to its last match and opens that page', async ({ app }) => {
  await app.launch('/mushaf');
  await app.getControl('Search, or go to 2:255').click();
  await app.getControl('Search the Quran').pressSequentially('الصلاة');
  await expect(app.getText('61 ayahs')).toBeVisible();

  const lastResult = app.getControl(/^Al-Bayyinah 98:5/);
  await app.page.mouse.move(200, 500);
  await expect(async () => {
    await app.page.mouse.wheel(0, 4000);
    await expect(lastResult).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });

  await lastResult.click();
  await expect(app.page.getByTestId('mushaf-page-598')).toBeInViewport();
});
